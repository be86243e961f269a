import { roundToTenth } from '@/domain/math/numbers';
import { computeRawTilt, computeReading, computeTilt } from '@/domain/measurement/reading';
import { PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import { UserFacingError } from '@/types/errors';
import type { Vector3 } from '@/types/geometry';
import type { Offset, Placement, Reading } from '@/types/reading';

const MAX_OFFSET_DEG = 5;
/** Two captures of a phone that has not moved can differ by this much. */
const REPEATABILITY_DEG = 0.1;

export type ReversalCapture = { placement: Placement; upVector: Vector3 };

export type Reversal = {
  placement: Placement;
  offset: Offset;
  /** The first capture, corrected by `offset`. */
  surfaceReading: Reading;
  /** Either the surface is level or plumb, or the phone was not turned and `offset` is wrong. */
  hasEqualTilts: boolean;
};

function computeLargestMagnitudeDeg({ xDeg, yDeg, angleDeg }: Offset): number {
  return Math.max(Math.abs(xDeg), Math.abs(yDeg), Math.abs(angleDeg));
}

/**
 * A half turn about the vertical negates the surface's tilt but not the phone's bias, so the
 * mean of the two raw tilts is the offset. Throws `UserFacingError` when the placements differ
 * or the offset exceeds 5°.
 */
export function computeReversal(first: ReversalCapture, second: ReversalCapture): Reversal {
  const { placement } = first;
  if (second.placement !== placement) {
    throw new UserFacingError(
      `The placement changed from “${PLACEMENT_LABELS[placement]}” to ` +
        `“${PLACEMENT_LABELS[second.placement]}”. Use the same one both times.`,
    );
  }
  const firstTilt = computeRawTilt(first.upVector, placement);
  const secondTilt = computeRawTilt(second.upVector, placement);
  const offset = {
    xDeg: (firstTilt.xDeg + secondTilt.xDeg) / 2,
    yDeg: (firstTilt.yDeg + secondTilt.yDeg) / 2,
    angleDeg: (firstTilt.angleDeg + secondTilt.angleDeg) / 2,
  };
  if (computeLargestMagnitudeDeg(offset) > MAX_OFFSET_DEG) {
    throw new UserFacingError(
      `Not saved: the offset is over ${MAX_OFFSET_DEG}°. Start again, and turn the phone on the same spot.`,
    );
  }
  const tiltChange = computeTilt(second.upVector, placement, firstTilt);
  return {
    placement,
    offset,
    surfaceReading: computeReading(first.upVector, placement, offset),
    hasEqualTilts: roundToTenth(computeLargestMagnitudeDeg(tiltChange)) <= REPEATABILITY_DEG,
  };
}
