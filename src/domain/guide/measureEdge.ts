import { convertToDegrees } from '@/domain/math/angles';
import {
  computeAngleBetweenDeg,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
} from '@/domain/math/vectors';
import type { PixelSize, Point, Vector3 } from '@/types/geometry';

const LENS_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

/** `photoUpVector` has unit length and is in the upright photo's axes. */
export type CameraFrame = PixelSize & { focalLengthPx: number; photoUpVector: Vector3 };

export type EdgeMeasurement = {
  /** 0 is level and 90 is plumb. */
  inclinationDeg: number;
  /** The angle from plumb; positive when the top leans to the right. */
  leanDeg: number;
};

function computeRay(pixel: Point, { widthPx, heightPx, focalLengthPx }: CameraFrame): Vector3 {
  return {
    x: (pixel.x - widthPx / 2) / focalLengthPx,
    y: -(pixel.y - heightPx / 2) / focalLengthPx,
    z: -1,
  };
}

/** The lens axis projected onto the horizontal plane; zero when the lens axis is vertical. */
function computeHeading(upVector: Vector3): Vector3 {
  return computeCrossProduct(upVector, computeCrossProduct(LENS_AXIS, upVector));
}

/** The angle between the line of sight through `pixel` and the camera's horizontal heading. */
export function computeSightAngleDeg(pixel: Point, frame: CameraFrame): number {
  return computeAngleBetweenDeg(computeRay(pixel, frame), computeHeading(frame.photoUpVector));
}

/**
 * Measures the edge between two pixels, in the vertical plane that faces the camera. Unrounded.
 * Throws `RangeError` when the pixels coincide or the lens axis is vertical.
 */
export function measureEdge(start: Point, end: Point, frame: CameraFrame): EdgeMeasurement {
  const heading = computeHeading(frame.photoUpVector);
  const sightPlaneNormal = computeCrossProduct(computeRay(start, frame), computeRay(end, frame));
  const direction = normalizeVector(computeCrossProduct(sightPlaneNormal, heading));
  const rightVector = normalizeVector(computeCrossProduct(heading, frame.photoUpVector));
  if (!direction || !rightVector) {
    throw new RangeError(`edge has no direction: ${JSON.stringify({ start, end, frame })}`);
  }
  const run = computeDotProduct(direction, rightVector);
  const rise = computeDotProduct(direction, frame.photoUpVector);
  const leanDeg = convertToDegrees(Math.atan(run / rise));
  return { inclinationDeg: 90 - Math.abs(leanDeg), leanDeg };
}
