import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { useCalibrations } from '@/hooks/useCalibrations';
import { useServices } from '@/hooks/useServices';
import { useSubmission } from '@/hooks/useSubmission';
import { capturePhotoWithPose, type CapturedPhoto } from '@/services/capturePhotoWithPose';
import type { CameraHandle } from '@/types/camera';

import type { LiveGuide } from './useLiveGuide';

// The camera library has no error code for a full disk, so the message names that cause too.
const FAILURE_MESSAGE =
  'The photo was not taken. Check that the phone has free storage, then try again.';

/** Attach `cameraRef` to the camera's preview. */
export function useShutter(
  guide: LiveGuide,
  zoom: number,
  onCapture: (photo: CapturedPhoto) => void,
) {
  const { fileStore } = useServices();
  const { showToast } = useOverlayHost();
  const navigation = useNavigation();
  const calibrations = useCalibrations();
  const cameraRef = useRef<CameraHandle>(null);

  async function takePhoto(camera: CameraHandle) {
    const { quarterTurn } = guide.store.getState();
    const photo = await capturePhotoWithPose(camera, guide.tracker, {
      quarterTurn,
      zoom,
      calibrations,
    });
    if (navigation.isFocused()) {
      onCapture(photo);
    } else {
      await fileStore.deleteTemporaryFile(photo.temporaryUri);
    }
  }

  const { handleSubmit, isSubmitting } = useSubmission(async () => {
    if (cameraRef.current) {
      await takePhoto(cameraRef.current).catch(() =>
        showToast({ message: FAILURE_MESSAGE, isError: true }),
      );
    }
  });

  return { cameraRef, handleShutterPress: handleSubmit, isCapturing: isSubmitting };
}
