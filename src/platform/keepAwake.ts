import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '@/types/services';

/** The native module sets a single flag and does not count its callers. */
const locks = new Set<symbol>();

export const keepAwake: KeepAwake = {
  acquireLock() {
    const lock = Symbol('keepAwakeLock');
    locks.add(lock);
    activateKeepAwake();
    return () => {
      locks.delete(lock);
      if (locks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
