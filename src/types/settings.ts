import type { MeasureMode } from './reading';

export type AreaUnit = 'm2' | 'tsubo' | 'tatami' | 'ft2';

export type SlopeUnit = 'mmPerM' | 'percent' | 'sun' | 'ratio';

export type MarkupColor = 'red' | 'yellow' | 'blue' | 'white' | 'black';

export type Settings = {
  thresholdDeg: number;
  tatamiM2: number;
  areaUnit: AreaUnit;
  measureMode: MeasureMode;
  /** Null means that the reading is not judged. */
  targetDeg: number | null;
  uprightTargetDeg: number | null;
  slopeUnit: SlopeUnit;
  isCalibrationPromptDismissed: boolean;
  guideColor: MarkupColor;
  isGuideGridVisible: boolean;
  /** Stored because a permission check on Android does not report a refusal. */
  isMicrophoneRefused: boolean;
};

export interface SettingsStore {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
