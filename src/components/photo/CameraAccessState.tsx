import CameraOff from 'lucide-react-native/icons/camera-off';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { useServices } from '@/hooks/useServices';

type CameraAccessStateProps = {
  reason: 'refused' | 'unavailable';
  /** A sentence that says what the user can do without the camera. */
  alternative?: string;
  /** Offered when the camera is unavailable. */
  onRetry?(): void;
};

export function CameraAccessState({
  reason,
  alternative = 'You can still choose a photo from the library.',
  onRetry,
}: CameraAccessStateProps) {
  const { permissions } = useServices();
  const { showError } = useOverlayHost();
  if (reason === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff}
        title="Camera not available"
        message={`This phone has no camera, or another app is using it. ${alternative}`}
      >
        {onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CameraOff}
      title="Camera access is off"
      message={`Allow Shinzumi to use the camera in your phone's Settings. ${alternative}`}
    >
      <Button
        label="Open Settings"
        variant="secondary"
        onPress={() => permissions.openSettings().catch(showError)}
      />
    </EmptyState>
  );
}
