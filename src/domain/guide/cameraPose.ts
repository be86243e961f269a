import { computeArcsineDeg, convertToDegrees } from '@/domain/math/angles';
import type { Vector3 } from '@/types/geometry';

export type CameraPose = {
  /** The direction of true vertical, clockwise from the top of the image; −180 to 180. */
  rollDeg: number;
  /** The elevation of the lens axis; −90 at the floor to 90 at the ceiling. */
  pitchDeg: number;
};

/** `upVector` must have unit length. The result is unrounded. */
export function computeCameraPose(upVector: Vector3): CameraPose {
  return {
    rollDeg: convertToDegrees(Math.atan2(upVector.x, upVector.y)),
    pitchDeg: computeArcsineDeg(-upVector.z),
  };
}
