import { LoadingState } from '@/components/common/LoadingState';
import { CameraAccessState } from '@/components/photo/CameraAccessState';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { ImportedSite } from '@/types/importedSite';

import { ScanViewfinder } from './ScanViewfinder';

export function ReportScanner({ onDecode }: { onDecode(site: ImportedSite): void }) {
  const { status, handleUnavailable, handleRetry } = useCameraAccess();
  if (status === null) {
    return <LoadingState />;
  }
  if (status === 'granted') {
    return <ScanViewfinder onDecode={onDecode} onUnavailable={handleUnavailable} />;
  }
  return (
    <CameraAccessState
      reason={status}
      alternative="You can ask the sender for a PDF instead."
      onRetry={handleRetry}
    />
  );
}
