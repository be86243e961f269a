import type { Calibration, CalibrationPlacement } from '@/types/calibration';
import type { Offset, OffsetMethod } from '@/types/reading';

export const NO_OFFSET: Offset = { xDeg: 0, yDeg: 0, angleDeg: 0 };

export function findZero(
  calibrations: Calibration[],
  placement: CalibrationPlacement | null,
): Calibration | undefined {
  return calibrations.find(entry => entry.placement === placement && entry.method === 'zero');
}

/** The offset in force for `placement`. A Zero takes precedence over a calibration. */
export function selectOffsetBasis(
  calibrations: Calibration[],
  placement: CalibrationPlacement | null,
): { offset: Offset; offsetMethod: OffsetMethod | null } {
  const calibration =
    findZero(calibrations, placement) ?? calibrations.find(entry => entry.placement === placement);
  return { offset: calibration?.offset ?? NO_OFFSET, offsetMethod: calibration?.method ?? null };
}
