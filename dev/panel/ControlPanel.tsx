import { CameraSection } from './CameraSection';
import { MicrophoneSection } from './MicrophoneSection';
import { ScanSection } from './ScanSection';
import { ShareSection } from './ShareSection';
import { SystemSection } from './SystemSection';
import { TiltSection } from './TiltSection';

export function ControlPanel() {
  return (
    <>
      <TiltSection />
      <CameraSection />
      <MicrophoneSection />
      <ScanSection />
      <ShareSection />
      <SystemSection />
    </>
  );
}
