import { MAX_LENGTH } from '@/constants/limits';
import { formatTolerance } from '@/domain/measurement/formatReadout';
import { computeDistance } from '@/domain/photo/photoCoordinates';
import {
  formatOffsetBasis,
  formatResultValue,
  JUDGMENT_LABELS,
  PLACEMENT_LABELS,
} from '@/domain/records/formatMeasurement';
import { countCharacters, validateLength } from '@/domain/text/textLength';
import type { Point } from '@/types/geometry';
import type { Layer } from '@/types/layer';
import type { AngleResult, LevelResult, ReadingMethod } from '@/types/measurement';

const PHOTO_CENTER = { x: 0.5, y: 0.5 };
const LABEL_POSITIONS = [0.5, 0.68, 0.32, 0.86, 0.14].map(y => ({ x: PHOTO_CENTER.x, y }));
const MIN_LABEL_DISTANCE = 0.1;

/** A label can be as wide as the photo, so only its vertical distance counts. */
function computeClearance(layer: Layer, position: Point): number {
  switch (layer.type) {
    case 'line':
      return Infinity;
    case 'arrow':
    case 'circle':
      return computeDistance(layer, position);
    default:
      return Math.abs(layer.y - position.y);
  }
}

/** The initial center of a new label: near the photo's center, and clear of `layers` if possible. */
export function selectLabelPosition(layers: Layer[]): Point {
  const isAvailable = (position: Point) =>
    layers.every(layer => computeClearance(layer, position) >= MIN_LABEL_DISTANCE);
  return LABEL_POSITIONS.find(isAvailable) ?? PHOTO_CENTER;
}

/** Replaces control characters other than line feeds, which fonts would draw as boxes. */
export function normalizeLabelText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(line => line.replace(/\p{Cc}/gu, ' '))
    .join('\n')
    .trim();
}

/** Returns the message to show beside the field, or null when `text` is valid. */
export function validateLabelText(text: string): string | null {
  return countCharacters(text) === 0
    ? 'Enter some text'
    : validateLength(text, MAX_LENGTH.textLayer);
}

function listMethodCaveats(method: ReadingMethod | null): string[] {
  if (!method) {
    return ['Imported, method unknown'];
  }
  const caveats = method.placement === 'camera' ? [PLACEMENT_LABELS.camera] : [];
  if (method.offsetMethod === 'zero') {
    caveats.push(`${formatOffsetBasis(method)}, relative reading`);
  } else if (method.offsetMethod === null) {
    caveats.push(formatOffsetBasis(method));
  }
  return caveats;
}

/**
 * The value and judgment, then a line for the tolerance and for each caveat. A record's number is
 * omitted, because it would name another record when the photo is saved to a different site.
 */
export function formatAngleLabel(result: AngleResult | LevelResult): string {
  const { judgment, thresholdDeg, method } = result;
  const value = formatResultValue(result);
  const targetDeg = result.kind === 'level' ? 0 : result.targetDeg;
  const lines = [judgment === 'NONE' ? value : `${value} · ${JUDGMENT_LABELS[judgment]}`];
  if (judgment !== 'NONE' && targetDeg !== null && thresholdDeg !== null) {
    lines.push(`Target ${formatTolerance(targetDeg, thresholdDeg)}`);
  } else if (method?.placement === 'camera') {
    lines.push('Approximate, not judged');
  }
  return [...lines, ...listMethodCaveats(method)].join('\n');
}
