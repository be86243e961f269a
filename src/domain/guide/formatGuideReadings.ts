import { formatSlope, VERTICAL_DEG } from '@/domain/calc/slope';
import { formatDegrees } from '@/domain/records/formatDegrees';

import type { PlumbReading } from './checkPlumb';
import type { AxisOffset, MarkerReading } from './findCenter';

/** "0.8° out of plumb, top leans left, 14 mm/m". A reading that is not judged starts with "≈". */
export function formatPlumbReading({ result, leanSide, caveat }: PlumbReading): string {
  const deviationDeg = VERTICAL_DEG - result.valueDeg;
  const deviationText = `${caveat ? '≈ ' : ''}${formatDegrees(deviationDeg)} out of plumb`;
  return leanSide === null || caveat === 'notUpright'
    ? deviationText
    : `${deviationText}, top leans ${leanSide}, ${formatSlope(deviationDeg, 'mmPerM')}`;
}

function formatAxisOffset(
  { offsetMm, marginMm }: AxisOffset,
  words: { negative: string; zero: string; positive: string },
): string {
  const offsetText =
    offsetMm === 0
      ? words.zero
      : `${Math.abs(offsetMm)} mm ${offsetMm < 0 ? words.negative : words.positive} centre`;
  return `${offsetText}, ±${marginMm} mm`;
}

const ACROSS_WORDS = { negative: 'left of', zero: 'Centred left to right', positive: 'right of' };
const DOWN_WORDS = { negative: 'above', zero: 'Centred top to bottom', positive: 'below' };

/** "23 mm left of centre, ±4 mm", on one line for each axis whose real length is known. */
export function formatMarkerReading({ x, y }: MarkerReading): string {
  return [x && formatAxisOffset(x, ACROSS_WORDS), y && formatAxisOffset(y, DOWN_WORDS)]
    .filter(Boolean)
    .join('\n');
}
