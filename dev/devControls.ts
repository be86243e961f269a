import type { Services } from '@/types/services';

import { pressBackButton } from './rendererShims';
import { storeDatabaseFile } from './services/browserDatabase';
import {
  setCameraView,
  setQrCodeText,
  setSwitches,
  setUpVector,
  useSimulation,
} from './simulation';

function createDevControls(services: Services) {
  return {
    services,
    setUpVector,
    setCameraView,
    setQrCodeText,
    setSwitches,
    pressBackButton,
    storeDatabaseFile,
    getSimulation: useSimulation.getState,
  };
}

declare global {
  interface Window {
    /** Drives the simulated phone from browser tests and benchmarks. */
    devControls: ReturnType<typeof createDevControls>;
  }
}

export function installDevControls(services: Services): void {
  window.devControls = createDevControls(services);
}
