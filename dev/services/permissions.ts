import type { PermissionName, Permissions } from '@/types/services';

import { setSwitches, useSimulation } from '../simulation';

const SETTINGS_VISIT_MS = 300;

function isDenied(name: PermissionName): boolean {
  const { isCameraDenied, isMicrophoneDenied } = useSimulation.getState();
  return name === 'camera' ? isCameraDenied : isMicrophoneDenied;
}

/** Behaves as Android does, where only a request reveals a refusal. */
export const permissions: Permissions = {
  checkPermission: async name => (isDenied(name) ? 'requestable' : 'granted'),
  requestPermission: async name => (isDenied(name) ? 'refused' : 'granted'),
  /** Simulates a user who leaves for Settings, allows everything, and returns. */
  async openSettings() {
    setSwitches({ isInBackground: true, isCameraDenied: false, isMicrophoneDenied: false });
    setTimeout(() => setSwitches({ isInBackground: false }), SETTINGS_VISIT_MS);
  },
};
