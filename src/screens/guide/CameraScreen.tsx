import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { CameraLayout } from '@/components/guide/CameraLayout';
import { LiveCamera } from '@/components/guide/LiveCamera';
import { CameraAccessState } from '@/components/photo/CameraAccessState';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useLibraryImport } from '@/hooks/useLibraryImport';
import type { RouteProps } from '@/navigation/routes';
import type { CapturedPhoto } from '@/services/capturePhotoWithPose';

export function CameraScreen({ navigation, route }: RouteProps<'Camera'>) {
  const permission = useCameraPermission();
  const isActive = useIsScreenActive();
  const handleImport = useLibraryImport();
  const [hasFailed, setHasFailed] = useState(false);

  // The app that held the camera may have released it while this screen was inactive.
  useEffect(() => {
    if (isActive) {
      setHasFailed(false);
    }
  }, [isActive]);

  function handleCapture(photo: CapturedPhoto) {
    navigation.navigate('PhotoEditor', {
      type: 'new',
      ...photo,
      hasCenterLine: route.params.origin === 'measure',
    });
  }

  if (permission === null) {
    return (
      <CameraLayout footer={null}>
        <LoadingState />
      </CameraLayout>
    );
  }
  if (permission === 'granted' && !hasFailed) {
    return (
      <LiveCamera
        isActive={isActive}
        onCapture={handleCapture}
        onUnavailable={() => setHasFailed(true)}
      />
    );
  }
  return (
    <Screen
      title="Camera"
      footer={<Button label="Choose from library" icon={Images} onPress={handleImport} />}
    >
      <CameraAccessState
        reason={permission === 'refused' ? 'refused' : 'unavailable'}
        onRetry={hasFailed ? () => setHasFailed(false) : undefined}
      />
    </Screen>
  );
}
