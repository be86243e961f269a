import { useNavigation } from '@react-navigation/native';

import { QueryContent } from '@/components/common/QueryContent';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { usePhoto } from '@/hooks/usePhotos';

export function LinkedPhoto({ photoId }: { photoId: string }) {
  const navigation = useNavigation();
  const query = usePhoto(photoId);
  return (
    <QueryContent query={query}>
      {photo => (
        <PhotoTile photo={photo} onSelect={() => navigation.navigate('PhotoViewer', { photoId })} />
      )}
    </QueryContent>
  );
}
