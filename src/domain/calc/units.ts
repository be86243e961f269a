import type { AreaUnit } from '@/types/settings';

export type AngleUnit = 'degrees' | 'radians';

export type LengthUnit = 'm' | 'mm' | 'ft';

export const AREA_UNITS: AreaUnit[] = ['m2', 'tsubo', 'tatami', 'ft2'];
export const ANGLE_UNITS: AngleUnit[] = ['degrees', 'radians'];
export const LENGTH_UNITS: LengthUnit[] = ['m', 'mm', 'ft'];

export const AREA_UNIT_LABELS: Record<AreaUnit, string> = {
  m2: 'm²',
  tsubo: 'tsubo',
  tatami: 'tatami',
  ft2: 'ft²',
};

export const UNIT_LABELS: Record<AreaUnit | AngleUnit | LengthUnit, string> = {
  ...AREA_UNIT_LABELS,
  degrees: 'degrees',
  radians: 'radians',
  m: 'm',
  mm: 'mm',
  ft: 'ft',
};
