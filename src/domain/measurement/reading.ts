import { computeArcsineDeg, convertToRadians } from '@/domain/math/angles';
import { roundToTenth } from '@/domain/math/numbers';
import type { Vector3 } from '@/types/geometry';
import type { Offset, Placement, Reading } from '@/types/reading';

import { NO_OFFSET } from './offsets';
import { isFlatPlacement, isUprightPlacement } from './placement';

/** The signed, unrounded tilt of a unit `upVector`. Axes that `placement` does not use are 0. */
export function computeRawTilt({ x, y, z }: Vector3, placement: Placement): Offset {
  switch (placement) {
    case 'faceUp':
    case 'faceDown':
      return { ...NO_OFFSET, xDeg: computeArcsineDeg(x), yDeg: computeArcsineDeg(y) };
    case 'leftEdge':
    case 'rightEdge':
      return { ...NO_OFFSET, angleDeg: computeArcsineDeg(y) };
    case 'uprightBack':
      return { ...NO_OFFSET, angleDeg: computeArcsineDeg(z) };
    case 'uprightEdge':
      return { ...NO_OFFSET, angleDeg: computeArcsineDeg(x) };
  }
}

/** The signed, unrounded tilt less `offset`. */
export function computeTilt(upVector: Vector3, placement: Placement, offset: Offset): Offset {
  const { xDeg, yDeg, angleDeg } = computeRawTilt(upVector, placement);
  return isFlatPlacement(placement)
    ? { ...NO_OFFSET, xDeg: xDeg - offset.xDeg, yDeg: yDeg - offset.yDeg }
    : { ...NO_OFFSET, angleDeg: angleDeg - offset.angleDeg };
}

/** The unsigned, unrounded inclination of the work that a phone with `tilt` touches. */
export function computeInclinationDeg(tilt: Offset, placement: Placement): number {
  if (isFlatPlacement(placement)) {
    return computeArcsineDeg(
      Math.hypot(Math.sin(convertToRadians(tilt.xDeg)), Math.sin(convertToRadians(tilt.yDeg))),
    );
  }
  const magnitudeDeg = Math.abs(tilt.angleDeg);
  return isUprightPlacement(placement) ? 90 - magnitudeDeg : magnitudeDeg;
}

/** The angles of a unit `upVector` less `offset`, each rounded once to 0.1°. */
export function computeReading(
  upVector: Vector3,
  placement: Placement,
  offset: Offset = NO_OFFSET,
): Reading {
  const tilt = computeTilt(upVector, placement, offset);
  return {
    angleDeg: roundToTenth(computeInclinationDeg(tilt, placement)),
    xDeg: roundToTenth(tilt.xDeg),
    yDeg: roundToTenth(tilt.yDeg),
  };
}
