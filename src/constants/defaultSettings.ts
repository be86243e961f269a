import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  thresholdDeg: 0.5,
  tatamiM2: 1.62,
  areaUnit: 'm2',
  measureMode: 'level',
  targetDeg: 0,
  uprightTargetDeg: 90,
  slopeUnit: 'mmPerM',
  isCalibrationPromptDismissed: false,
  guideColor: 'yellow',
  isGuideGridVisible: false,
  isMicrophoneRefused: false,
};
