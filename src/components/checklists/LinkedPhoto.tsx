import { useNavigation } from '@react-navigation/native';

import { Chip } from '@/components/common/Chip';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { formatDateTime } from '@/domain/records/formatTime';
import { PHASE_LABELS } from '@/domain/records/photoPhase';
import { usePhoto } from '@/hooks/usePhotos';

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
            <PhotoThumbnail photo={photo} size={56} />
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
