import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { PhotoEditor } from '@/components/editor/PhotoEditor';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { usePhoto, usePhotoImage } from '@/hooks/usePhotos';
import { useServices } from '@/hooks/useServices';
import type { RouteProps } from '@/navigation/routes';
import type { EditedPhoto, NewPhotoSource } from '@/types/photo';

const EDITOR_TITLE = 'Edit photo';

function DecodingState({ source }: { source: EditedPhoto }) {
  useDiscardGuard(source.type === 'new');
  return <LoadingState />;
}

function DecodingErrorState({ source }: { source: EditedPhoto }) {
  const goBack = useGoBack();
  return (
    <EmptyState
      icon={ImageOff}
      title="Could not open this photo"
      message={
        source.type === 'new'
          ? 'The file is damaged, or is not a JPEG or PNG. Take or choose another photo.'
          : 'Its original file is missing or damaged. The saved photo has not been changed.'
      }
    >
      <Button label="Close" onPress={goBack} />
    </EmptyState>
  );
}

function ImageLoader({ source }: { source: EditedPhoto }) {
  const { data: loadedPhoto, isError } = usePhotoImage(source);
  if (loadedPhoto) {
    return <PhotoEditor source={source} {...loadedPhoto} />;
  }
  return (
    <Screen title={EDITOR_TITLE}>
      {isError ? <DecodingErrorState source={source} /> : <DecodingState source={source} />}
    </Screen>
  );
}

function NewPhotoLoader({ source }: { source: NewPhotoSource }) {
  const { fileStore } = useServices();
  const { temporaryUri } = source;
  useEffect(
    () => () => {
      // A file that cannot be deleted is in a cache directory, which the system purges.
      Promise.allSettled([fileStore.deleteTemporaryFile(temporaryUri)]);
    },
    [fileStore, temporaryUri],
  );
  return <ImageLoader source={source} />;
}

function SavedPhotoLoader({ photoId }: { photoId: string }) {
  const query = usePhoto(photoId);
  if (query.data) {
    return <ImageLoader source={{ type: 'saved', photo: query.data }} />;
  }
  return (
    <Screen title={EDITOR_TITLE}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

export function PhotoEditorScreen({ route: { params } }: RouteProps<'PhotoEditor'>) {
  return params.type === 'new' ? (
    <NewPhotoLoader key={params.temporaryUri} source={params} />
  ) : (
    <SavedPhotoLoader key={params.photoId} photoId={params.photoId} />
  );
}
