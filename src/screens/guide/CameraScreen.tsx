import Images from 'lucide-react-native/icons/images';

import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { CameraLayout } from '@/components/guide/CameraLayout';
import { LiveCamera } from '@/components/guide/LiveCamera';
import { CameraAccessState } from '@/components/photo/CameraAccessState';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useLibraryImport } from '@/hooks/useLibraryImport';
import type { RouteProps } from '@/navigation/routes';
import type { CapturedPhoto } from '@/services/capturePhotoWithPose';

export function CameraScreen({ navigation, route }: RouteProps<'Camera'>) {
  const { status, handleUnavailable, handleRetry } = useCameraAccess();
  const isActive = useIsScreenActive();
  const handleImport = useLibraryImport();

  function handleCapture(photo: CapturedPhoto) {
    navigation.navigate('PhotoEditor', {
      type: 'new',
      ...photo,
      hasCenterLine: route.params.origin === 'measure',
    });
  }

  if (status === null) {
    return (
      <CameraLayout footer={null}>
        <LoadingState />
      </CameraLayout>
    );
  }
  if (status === 'granted') {
    return (
      <LiveCamera isActive={isActive} onCapture={handleCapture} onUnavailable={handleUnavailable} />
    );
  }
  return (
    <Screen
      title="Camera"
      footer={<Button label="Choose from library" icon={Images} onPress={handleImport} />}
    >
      <CameraAccessState
        reason={status === 'refused' ? 'refused' : 'unavailable'}
        onRetry={handleRetry}
      />
    </Screen>
  );
}
