import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import type { Photo } from '@/types/photo';

const MAX_THUMBNAIL_COUNT = 5;

export function ThumbnailStrip({ photos }: { photos: Photo[] }) {
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row aria-hidden>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map(photo => (
        <PhotoThumbnail key={photo.id} photo={photo} size={42} />
      ))}
      {photos.length > MAX_THUMBNAIL_COUNT && (
        <Text variant="label" color="textSecondary">
          +{photos.length - MAX_THUMBNAIL_COUNT}
        </Text>
      )}
    </Row>
  );
}
