import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PhotoGrid } from '@/components/photo/PhotoGrid';

export function SitePhotos({ siteId, onAdd }: { siteId: string; onAdd(): void }) {
  const navigation = useNavigation();
  return (
    <PhotoGrid
      siteId={siteId}
      onSelect={photoId => navigation.navigate('PhotoViewer', { photoId })}
      emptyState={
        <EmptyState
          icon={Camera}
          title="No photos yet"
          message="Photograph the work before and after."
        >
          <Button label="Add a photo" variant="secondary" onPress={onAdd} />
        </EmptyState>
      }
    />
  );
}
