import { convertToRadians } from '@/domain/math/angles';
import type { QuarterTurn, Vector3 } from '@/types/geometry';

import { computeCameraPose } from './cameraPose';

/** Beyond this pitch the camera points at the floor or the ceiling, where roll is ill-conditioned. */
export const MAX_UPRIGHT_PITCH_DEG = 70;
const QUARTER_TURN_HYSTERESIS_DEG = 5;
const QUARTER_TURNS: QuarterTurn[] = [0, 1, 2, 3];

/** Rotates `upVector` about the lens axis, so that its roll decreases by `angleDeg`. */
export function subtractRoll({ x, y, z }: Vector3, angleDeg: number): Vector3 {
  const angleRad = convertToRadians(angleDeg);
  const [sine, cosine] = [Math.sin(angleRad), Math.cos(angleRad)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
}

/** Converts `upVector` from device axes to those of a photo that is upright at `quarterTurn`. */
export function convertToPhotoAxes(upVector: Vector3, quarterTurn: QuarterTurn): Vector3 {
  return subtractRoll(upVector, quarterTurn * 90);
}

/**
 * The quarter turn nearest to the roll. `previousTurn` is kept a little past 45°, and
 * while the camera points at the floor or the ceiling, where the default is portrait.
 */
export function selectQuarterTurn(
  upVector: Vector3,
  previousTurn: QuarterTurn | null,
): QuarterTurn {
  if (Math.abs(computeCameraPose(upVector).pitchDeg) > MAX_UPRIGHT_PITCH_DEG) {
    return previousTurn ?? 0;
  }
  const computeDeviationDeg = (quarterTurn: QuarterTurn) =>
    Math.abs(computeCameraPose(convertToPhotoAxes(upVector, quarterTurn)).rollDeg);
  if (
    previousTurn !== null &&
    computeDeviationDeg(previousTurn) <= 45 + QUARTER_TURN_HYSTERESIS_DEG
  ) {
    return previousTurn;
  }
  return QUARTER_TURNS.reduce((a, b) => (computeDeviationDeg(b) < computeDeviationDeg(a) ? b : a));
}
