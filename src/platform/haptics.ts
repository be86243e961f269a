import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@/types/services';

export const haptics: Haptics = {
  // A single short pulse: a longer pattern would disturb the accelerometer reading.
  triggerVibration: () => trigger('impactMedium'),
};
