import { computeArcsineDeg, convertToDegrees } from '@/domain/math/angles';
import { normalizeVector } from '@/domain/math/vectors';
import type { Vector3 } from '@/types/geometry';
import type { Placement, UprightFace } from '@/types/reading';

// Both limits are inclusive, so each allows for floating-point error.
const LIMIT_TOLERANCE_DEG = 1e-9;
const MIN_UPRIGHT_DEG = 80 - LIMIT_TOLERANCE_DEG;
const MAX_EDGE_ROLL_DEG = 30 + LIMIT_TOLERANCE_DEG;

const UPRIGHT_PLACEMENTS = { back: 'uprightBack', edge: 'uprightEdge' } as const;

/** True when the long side is at 80° or more, top end up. `upVector` has unit length. */
export function isUprightPose(upVector: Vector3): boolean {
  return computeArcsineDeg(upVector.y) >= MIN_UPRIGHT_DEG;
}

/** True when the long side is at 80° or more, top end down. `upVector` has unit length. */
export function isInvertedPose(upVector: Vector3): boolean {
  return computeArcsineDeg(upVector.y) <= -MIN_UPRIGHT_DEG;
}

export function isFlatPlacement(placement: Placement | null): boolean {
  return placement === 'faceUp' || placement === 'faceDown';
}

export function isUprightPlacement(placement: Placement | null): boolean {
  return placement === 'uprightBack' || placement === 'uprightEdge';
}

/** Returns null for an unusable pose, and for an upright one while `uprightFace` is null. */
export function detectPlacement(
  upVector: Vector3,
  uprightFace: UprightFace | null,
): Placement | null {
  const unitVector = normalizeVector(upVector);
  if (!unitVector || isInvertedPose(unitVector)) {
    return null;
  }
  if (isUprightPose(unitVector)) {
    return uprightFace && UPRIGHT_PLACEMENTS[uprightFace];
  }
  const { x, z } = unitVector;
  if (Math.abs(z) >= Math.abs(x)) {
    return z > 0 ? 'faceUp' : 'faceDown';
  }
  if (convertToDegrees(Math.atan(Math.abs(z / x))) > MAX_EDGE_ROLL_DEG) {
    return null;
  }
  return x > 0 ? 'leftEdge' : 'rightEdge';
}
