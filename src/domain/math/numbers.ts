// Absorbs floating-point error, so that a computed 0.2499999999999 rounds as the 0.25 it stands for.
const HALF_TOLERANCE = 1e-9;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Rounds halves away from zero, and never returns −0. */
export function roundToInteger(value: number): number {
  const magnitude = Math.round(Math.abs(value) + HALF_TOLERANCE);
  return magnitude === 0 ? 0 : Math.sign(value) * magnitude;
}

export function countTenths(value: number): number {
  return roundToInteger(value * 10);
}

export function roundToTenth(value: number): number {
  return countTenths(value) / 10;
}
