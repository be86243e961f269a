import { roundToTenth } from '@/domain/math/numbers';
import { NO_OFFSET, selectOffsetBasis } from '@/domain/measurement/offsets';
import { getCurrentTime } from '@/domain/records/identity';
import type { Calibration, CalibrationKey } from '@/types/calibration';
import { UserFacingError } from '@/types/errors';
import type { QuarterTurn, Vector3 } from '@/types/geometry';

import { convertToPhotoAxes, subtractRoll } from './cameraOrientation';
import { computeCameraPose } from './cameraPose';

const MAX_OFFSET_DEG = 3;
/** A sensor's error in roll grows with pitch, so a steeper calibration would not hold when level. */
const MAX_PITCH_DEG = 30;

export function getCameraCalibrationKey(quarterTurn: QuarterTurn): CalibrationKey {
  return { placement: `camera${quarterTurn}`, method: 'plumbLine' };
}

/** Returns null when the camera is not calibrated for `quarterTurn`. */
export function selectCameraOffsetDeg(
  calibrations: Calibration[],
  quarterTurn: QuarterTurn,
): number | null {
  const basis = selectOffsetBasis(calibrations, getCameraCalibrationKey(quarterTurn).placement);
  return basis.offsetMethod === null ? null : basis.offset.angleDeg;
}

/** Converts the sensor's `upVector` to the upright photo's axes and applies the calibration. */
export function computePhotoUpVector(
  upVector: Vector3,
  quarterTurn: QuarterTurn,
  calibrations: Calibration[],
): Vector3 {
  const offsetDeg = selectCameraOffsetDeg(calibrations, quarterTurn) ?? 0;
  return subtractRoll(convertToPhotoAxes(upVector, quarterTurn), offsetDeg);
}

/** `upVector` is the sensor's, taken while the crosshair lies along a hanging plumb line. */
export function createCameraCalibration(upVector: Vector3, quarterTurn: QuarterTurn): Calibration {
  const { rollDeg, pitchDeg } = computeCameraPose(convertToPhotoAxes(upVector, quarterTurn));
  if (Math.abs(roundToTenth(pitchDeg)) > MAX_PITCH_DEG) {
    throw new UserFacingError('Not saved. Point the camera straight ahead at the plumb line.');
  }
  if (Math.abs(rollDeg) > MAX_OFFSET_DEG) {
    throw new UserFacingError(
      `Not saved. The phone is more than ${MAX_OFFSET_DEG}° from plumb. Line it up again.`,
    );
  }
  return {
    ...getCameraCalibrationKey(quarterTurn),
    offset: { ...NO_OFFSET, angleDeg: rollDeg },
    setAt: getCurrentTime(),
  };
}
