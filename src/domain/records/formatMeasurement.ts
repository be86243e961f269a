import type { MeasurementKind, MeasurementResult, ReadingMethod } from '@/types/measurement';
import type { Judgment } from '@/types/reading';

import { formatDegrees, formatSignedDegrees } from './formatDegrees';

export const JUDGMENT_LABELS: Record<Judgment, string> = { OK: 'OK', NG: 'NG', NONE: 'Not judged' };

export const KIND_LABELS: Record<MeasurementKind, string> = {
  angle: 'Angle',
  level: 'Level',
  calc: 'Calc',
};

export const PLACEMENT_LABELS: Record<ReadingMethod['placement'], string> = {
  faceUp: 'Back',
  faceDown: 'Back, overhead',
  leftEdge: 'Left edge',
  rightEdge: 'Right edge',
  uprightBack: 'Back, upright',
  uprightEdge: 'Edge, upright',
  camera: 'As seen from the camera',
};

/** "21.8°", "X 0.3° / Y −1.2°" or "33.06 m²". A camera reading that was not judged gets "≈". */
export function formatResultValue(result: MeasurementResult): string {
  switch (result.kind) {
    case 'angle': {
      const isApproximate = result.method?.placement === 'camera' && result.judgment === 'NONE';
      return `${isApproximate ? '≈ ' : ''}${formatDegrees(result.valueDeg)}`;
    }
    case 'level':
      return `X ${formatDegrees(result.xDeg)} / Y ${formatDegrees(result.yDeg)}`;
    case 'calc':
      return result.calcOutput.text;
  }
}

/** "Not calibrated", "Calibrated", or "Zeroed +1.2°" with the largest component of the offset. */
export function formatOffsetBasis({
  offset,
  offsetMethod,
}: Omit<ReadingMethod, 'placement'>): string {
  if (offsetMethod !== 'zero') {
    return offsetMethod === null ? 'Not calibrated' : 'Calibrated';
  }
  const largestDeg = [offset.xDeg, offset.yDeg, offset.angleDeg].reduce((a, b) =>
    Math.abs(b) > Math.abs(a) ? b : a,
  );
  return `Zeroed ${formatSignedDegrees(largestDeg)}`;
}

/** "Left edge · Zeroed +1.2°". */
function formatReadingMethod(method: ReadingMethod): string {
  return `${PLACEMENT_LABELS[method.placement]} · ${formatOffsetBasis(method)}`;
}

/** The method of a reading or the inputs of a calculation. An imported record has neither. */
export function formatResultSource(result: MeasurementResult): string {
  const source =
    result.kind === 'calc'
      ? result.calcInput?.text
      : result.method && formatReadingMethod(result.method);
  return source ?? 'Imported';
}

/** "Angle · Left edge · Calibrated" or "Calc · 10 tsubo". */
export function formatResultContext(result: MeasurementResult): string {
  return `${KIND_LABELS[result.kind]} · ${formatResultSource(result)}`;
}
