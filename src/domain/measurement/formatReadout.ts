import { formatSlope, VERTICAL_DEG } from '@/domain/calc/slope';
import { formatDegrees } from '@/domain/records/formatDegrees';
import { formatThreshold } from '@/domain/records/measurementProperties';
import type { SlopeUnit } from '@/types/settings';

import { getLevelDeviationDeg } from './judgment';
import type { BlockedReadout, ContactResult, Readout, ReadyReadout } from './readout';

/** Why a pose has no reading, and what to do about it. */
export const BLOCKED_HINTS: Record<BlockedReadout['status'], { title: string; advice: string }> = {
  noSignal: { title: 'No reading', advice: 'Waiting for the sensor' },
  unusablePose: {
    title: 'No reading in this position',
    advice: 'Lay the phone on its back or a long edge, or stand it upright',
  },
  needsFace: { title: 'Back or edge?', advice: 'Choose the side that touches the work' },
  needsAngleMode: { title: 'Not lying flat', advice: 'Level mode needs the phone on its back' },
};

/** The advice for a reading that has a target but that `judgeSlope` did not judge. */
export function getSlopeAdvice({ result }: ReadyReadout): string | null {
  return result.kind === 'angle' && result.targetDeg !== null && result.judgment === 'NONE'
    ? 'Point the phone along the slope, or use its edge'
    : null;
}

function getJudgedValueDeg(result: ContactResult): number {
  return result.kind === 'angle' ? result.valueDeg : getLevelDeviationDeg(result.xDeg, result.yDeg);
}

/** The large number. */
export function formatReadoutValue(readout: Readout): string {
  const valueDeg =
    readout.status === 'ready' ? getJudgedValueDeg(readout.result) : readout.inclinationDeg;
  return valueDeg === null ? '–' : formatDegrees(valueDeg);
}

/** The large number as a slope in `unit` or, upright, as the lean in mm/m. */
export function formatReadoutSlope({ result, isUpright }: ReadyReadout, unit: SlopeUnit): string {
  const valueDeg = getJudgedValueDeg(result);
  return isUpright
    ? `Lean ${formatSlope(VERTICAL_DEG - valueDeg, 'mmPerM')}`
    : formatSlope(valueDeg, unit);
}

/** "21.8° ± 0.5°" or "No target". */
export function formatTolerance(targetDeg: number | null, thresholdDeg: number): string {
  return targetDeg === null
    ? 'No target'
    : `${formatDegrees(targetDeg)} ${formatThreshold(thresholdDeg)}`;
}
