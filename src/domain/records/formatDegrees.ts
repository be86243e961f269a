import { roundToTenth } from '@/domain/math/numbers';

/** "0.3°" or "−1.2°". */
export function formatDegrees(angleDeg: number): string {
  const roundedDeg = roundToTenth(angleDeg);
  return `${roundedDeg < 0 ? '−' : ''}${Math.abs(roundedDeg).toFixed(1)}°`;
}

/** "+0.3°", "0.0°" or "−1.2°". */
export function formatSignedDegrees(angleDeg: number): string {
  return `${roundToTenth(angleDeg) > 0 ? '+' : ''}${formatDegrees(angleDeg)}`;
}
