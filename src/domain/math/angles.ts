import { clampValue } from './numbers';

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Clamps `sine` to ±1 first, since rounding error can push a unit vector's component past it. */
export function computeArcsineDeg(sine: number): number {
  return convertToDegrees(Math.asin(clampValue(sine, -1, 1)));
}
