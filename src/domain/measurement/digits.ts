import { roundToTenth } from '@/domain/math/numbers';

/** The interval at which a live readout refreshes. */
export const READOUT_INTERVAL_MS = 200;
const HYSTERESIS_DEG = 0.09;

/** Keeps `displayedDeg` until `unroundedDeg` is more than 0.09° from it. Null rounds afresh. */
export function stabilizeDigits(unroundedDeg: number, displayedDeg: number | null): number {
  return displayedDeg !== null && Math.abs(unroundedDeg - displayedDeg) <= HYSTERESIS_DEG
    ? displayedDeg
    : roundToTenth(unroundedDeg);
}
