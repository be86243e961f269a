import { CameraSection } from './CameraSection';
import { SystemSection } from './SystemSection';
import { TiltSection } from './TiltSection';

export function ControlPanel() {
  return (
    <>
      <TiltSection />
      <CameraSection />
      <SystemSection />
    </>
  );
}
