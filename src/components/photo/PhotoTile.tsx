import styled from 'styled-components/native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatDateTime } from '@/domain/records/formatTime';
import { PHASE_LABELS } from '@/domain/records/photoPhase';
import { colors, radii, spacing } from '@/theme';
import type { Photo } from '@/types/photo';

import { PhotoImage } from './PhotoImage';

type PhotoTileProps = { photo: Photo; onSelect(photoId: string): void };

/** A captioned thumbnail, half as wide as its parent. */
export function PhotoTile({ photo, onSelect }: PhotoTileProps) {
  const phaseLabel = PHASE_LABELS[photo.phase];
  const timeLabel = formatDateTime(photo.createdAt);
  return (
    <Tile
      testID="photo-tile"
      aria-label={`${phaseLabel} photo, ${timeLabel}`}
      onPress={() => onSelect(photo.id)}
    >
      <ImageFrame>
        <PhotoImage path={photo.thumbnailPath} resizeMode="cover" />
      </ImageFrame>
      <Caption>
        <Text variant="label">{phaseLabel}</Text>
        <Text variant="caption" color="textSecondary">
          {timeLabel}
        </Text>
      </Caption>
    </Tile>
  );
}

const Tile = styled(Touchable)`
  width: 48.5%;
  overflow: hidden;
  border-width: 1px;
  border-color: ${colors.border};
  border-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;

const ImageFrame = styled.View`
  aspect-ratio: 1;
  background-color: ${colors.border};
`;

const Caption = styled.View`
  padding: ${spacing.sm}px ${spacing.md}px;
`;
