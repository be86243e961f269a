import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/components/common/Button';
import { Fill, Row } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { RenderedPhoto } from '@/components/photo/RenderedPhoto';
import { formatDateTime } from '@/domain/records/formatTime';
import { PHASE_LABELS } from '@/domain/records/photoPhase';
import { useGoBack } from '@/hooks/useGoBack';
import { useDeletePhoto, usePhoto } from '@/hooks/usePhotos';
import type { RouteProps } from '@/navigation/routes';

const DELETE_DIALOG = {
  title: 'Delete this photo?',
  message:
    'The photo and its markings will be gone for good. Measurements and checklist items linked to it are kept.',
  confirmLabel: 'Delete photo',
};

export function PhotoViewerScreen({ navigation, route }: RouteProps<'PhotoViewer'>) {
  const { photoId } = route.params;
  const query = usePhoto(photoId);
  const photo = query.data;
  const goBack = useGoBack();
  const deletePhoto = useDeletePhoto();
  const { confirmAction, showError } = useOverlayHost();

  async function handleDelete() {
    if (photo && (await confirmAction(DELETE_DIALOG))) {
      await deletePhoto(photo).then(goBack, showError);
    }
  }

  const footer = photo && (
    <>
      <Text
        variant="label"
        align="center"
      >{`${PHASE_LABELS[photo.phase]} · ${formatDateTime(photo.createdAt)}`}</Text>
      <Row>
        <Button label="Delete" icon={Trash} variant="secondary" onPress={handleDelete} />
        <Fill>
          <Button
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('PhotoEditor', { type: 'saved', photoId })}
          />
        </Fill>
      </Row>
    </>
  );
  return (
    <Screen title="Photo" footer={footer}>
      <QueryContent query={query}>
        {({ renderedPath }) => <RenderedPhoto path={renderedPath} />}
      </QueryContent>
    </Screen>
  );
}
