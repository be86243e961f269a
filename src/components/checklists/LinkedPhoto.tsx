import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { formatDateTime } from '@/domain/records/formatTime';
import { PHASE_LABELS } from '@/domain/records/photoPhase';
import { usePhoto } from '@/hooks/usePhotos';
import { colors, radii } from '@/theme';

type LinkedPhotoProps = { photoId: string; itemNumber: number; onUnlink(): void };

/** Has its full height while the photo loads, so that the buttons below it do not shift. */
export function LinkedPhoto({ photoId, itemNumber, onUnlink }: LinkedPhotoProps) {
  const navigation = useNavigation();
  const photo = usePhoto(photoId).data;
  return (
    <Row>
      <Fill>
        <Touchable
          aria-label={`Open photo, item ${itemNumber}`}
          onPress={() => navigation.navigate('PhotoViewer', { photoId })}
        >
          <Row>
            <Thumbnail>
              {photo && <PhotoImage path={photo.thumbnailPath} resizeMode="cover" />}
            </Thumbnail>
            {photo && (
              <Fill>
                <Text variant="label">{PHASE_LABELS[photo.phase]}</Text>
                <Text variant="caption" color="textSecondary">
                  {formatDateTime(photo.createdAt)}
                </Text>
              </Fill>
            )}
          </Row>
        </Touchable>
      </Fill>
      <Chip label="Unlink" aria-label={`Unlink photo, item ${itemNumber}`} onPress={onUnlink} />
    </Row>
  );
}

const Thumbnail = styled.View`
  width: 56px;
  height: 56px;
  overflow: hidden;
  border-radius: ${radii.input}px;
  background-color: ${colors.border};
`;
