import type { Vector3 } from '@/types/geometry';

import { createCameraPose, RADIANS_PER_DEGREE } from '../poses';
import { FLOOR_MARK, type RoomPoint } from './landmarks';

const EYE_HEIGHT_MM = 1400;

export type RoomView = {
  upVector: Vector3;
  viewpoint: RoomPoint;
  /** 0 faces the wall with the opening; positive turns to the right. */
  headingDeg: number;
};

type AimOptions = {
  /** 90 is landscape with the left edge down, and −90 with the right edge down. */
  rollDeg?: number;
  /** Defaults to the elevation of the target. */
  pitchDeg?: number;
  /** Turns the camera to the right of the target. */
  aimErrorDeg?: number;
  /** Moves the viewpoint to the right, on a circle around the target. */
  offSquareDeg?: number;
  /** The horizontal distance to the target. */
  distanceMm?: number;
};

export const FLOOR_VIEW: RoomView = {
  upVector: { x: 0, y: 0, z: 1 },
  viewpoint: [FLOOR_MARK[0], EYE_HEIGHT_MM, FLOOR_MARK[2]],
  headingDeg: 0,
};

export function createAimedView([x, y, z]: RoomPoint, options: AimOptions = {}): RoomView {
  const { rollDeg = 0, aimErrorDeg = 0, offSquareDeg = 0, distanceMm = 3000 } = options;
  const elevationDeg = Math.atan2(y - EYE_HEIGHT_MM, distanceMm) / RADIANS_PER_DEGREE;
  const offSquareRad = offSquareDeg * RADIANS_PER_DEGREE;
  return {
    upVector: createCameraPose(rollDeg, options.pitchDeg ?? elevationDeg),
    viewpoint: [
      x + distanceMm * Math.sin(offSquareRad),
      EYE_HEIGHT_MM,
      z + distanceMm * Math.cos(offSquareRad),
    ],
    headingDeg: aimErrorDeg - offSquareDeg,
  };
}
