import type { AreaUnit } from '@/types/settings';

export const AREA_UNIT_LABELS: Record<AreaUnit, string> = {
  m2: 'm²',
  tsubo: 'tsubo',
  tatami: 'tatami',
  ft2: 'ft²',
};
