import styled from 'styled-components/native';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { colors, radii } from '@/theme';
import type { Photo } from '@/types/photo';

const MAX_THUMBNAIL_COUNT = 5;

export function ThumbnailStrip({ photos }: { photos: Photo[] }) {
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row aria-hidden>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map(photo => (
        <Thumbnail key={photo.id}>
          <PhotoImage path={photo.thumbnailPath} />
        </Thumbnail>
      ))}
      {photos.length > MAX_THUMBNAIL_COUNT && (
        <Text variant="label" color="textSecondary">
          +{photos.length - MAX_THUMBNAIL_COUNT}
        </Text>
      )}
    </Row>
  );
}

const Thumbnail = styled.View`
  width: 42px;
  height: 42px;
  overflow: hidden;
  border-radius: ${radii.input}px;
  background-color: ${colors.surfaceMuted};
`;
