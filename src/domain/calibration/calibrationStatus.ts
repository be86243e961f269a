import type { Calibration } from '@/types/calibration';
import type { Placement } from '@/types/reading';

export const PLACEMENTS: readonly Placement[] = [
  'faceUp',
  'faceDown',
  'leftEdge',
  'rightEdge',
  'uprightBack',
  'uprightEdge',
];

/** "2 of 6 placements calibrated". A Zero and a camera calibration are not counted. */
export function formatCalibrationStatus(calibrations: Calibration[]): string {
  const calibratedCount = calibrations.filter(({ method }) => method === 'reversal').length;
  return calibratedCount === 0
    ? 'Not calibrated yet'
    : `${calibratedCount} of ${PLACEMENTS.length} placements calibrated`;
}
