import { convertToRadians } from '@/domain/math/angles';
import { countTenths, roundToInteger } from '@/domain/math/numbers';
import type { SlopeUnit } from '@/types/settings';

export const VERTICAL_DEG = 90;

/** The run over which each unit states its rise. */
export const UNIT_RUNS = { mmPerM: 1000, percent: 100, sun: 10 } as const;

const UNIT_SYMBOLS = { mmPerM: 'mm/m', percent: '%', sun: 'sun' } as const;

const READING_STEP_RAD = convertToRadians(0.1);

/** `scale` × tan(`angleDeg`), rounded at the most significant digit that a 0.1° step changes. */
function formatTangent(angleDeg: number, scale: number): string {
  const tangent = Math.abs(Math.tan(convertToRadians(angleDeg)));
  const changePerStep = scale * (1 + tangent ** 2) * READING_STEP_RAD;
  const exponent = Math.floor(Math.log10(changePerStep));
  const significand = roundToInteger((scale * tangent) / 10 ** exponent);
  return String(Number(`${significand}e${exponent}`));
}

/** The magnitude of a reading as "5 mm/m", "40 %", "4 sun" or "1/2.5". */
export function formatSlope(angleDeg: number, unit: SlopeUnit): string {
  if (!Number.isFinite(angleDeg)) {
    return '–';
  }
  const angleTenths = Math.abs(countTenths(angleDeg));
  if (angleTenths === countTenths(VERTICAL_DEG)) {
    return 'Vertical';
  }
  if (unit === 'ratio') {
    return angleTenths === 0 ? 'No slope' : `1/${formatTangent(VERTICAL_DEG - angleDeg, 1)}`;
  }
  return `${formatTangent(angleDeg, UNIT_RUNS[unit])} ${UNIT_SYMBOLS[unit]}`;
}
