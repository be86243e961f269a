import { computeArcsineDeg } from '@/domain/math/angles';
import { stabilizeDigits } from '@/domain/measurement/digits';
import { judgeAngle } from '@/domain/measurement/judgment';
import type { Vector3 } from '@/types/geometry';

import { MAX_UPRIGHT_PITCH_DEG } from './cameraOrientation';
import { computeCameraPose } from './cameraPose';

const AIM_HYSTERESIS_DEG = 2;
/** The next vibration needs the phone to have been this far outside the threshold. */
const VIBRATION_HYSTERESIS_DEG = 0.5;

type CameraAim = 'wall' | 'floor' | 'ceiling';

export type GuideReadout = {
  aim: CameraAim;
  /** Roll at a wall; otherwise the rise of the photo's right side. */
  lateralDeg: number;
  /** Pitch at a wall; otherwise the rise of the photo's top. */
  longitudinalDeg: number;
};

function selectAim(pitchDeg: number, previousAim: CameraAim): CameraAim {
  const limitDeg = MAX_UPRIGHT_PITCH_DEG - (previousAim === 'wall' ? 0 : AIM_HYSTERESIS_DEG);
  if (Math.abs(pitchDeg) <= limitDeg) {
    return 'wall';
  }
  return pitchDeg < 0 ? 'floor' : 'ceiling';
}

/** The displayed angles, to 0.1°. `previousReadout` keeps the aim and the digits from flickering. */
export function computeGuideReadout(
  photoUpVector: Vector3,
  previousReadout: GuideReadout | null,
): GuideReadout {
  const { rollDeg, pitchDeg } = computeCameraPose(photoUpVector);
  const aim = selectAim(pitchDeg, previousReadout?.aim ?? 'wall');
  const displayed = previousReadout?.aim === aim ? previousReadout : null;
  const lateralDeg = aim === 'wall' ? rollDeg : computeArcsineDeg(photoUpVector.x);
  const longitudinalDeg = aim === 'wall' ? pitchDeg : computeArcsineDeg(photoUpVector.y);
  return {
    aim,
    lateralDeg: stabilizeDigits(lateralDeg, displayed?.lateralDeg ?? null),
    longitudinalDeg: stabilizeDigits(longitudinalDeg, displayed?.longitudinalDeg ?? null),
  };
}

/** At a wall only roll counts, since the crosshair is then plumb at any pitch. */
export function isPhoneSquare(readout: GuideReadout, thresholdDeg: number): boolean {
  const { aim, lateralDeg, longitudinalDeg } = readout;
  const deviationDeg = aim === 'wall' ? lateralDeg : Math.hypot(lateralDeg, longitudinalDeg);
  return judgeAngle(deviationDeg, 0, thresholdDeg) === 'OK';
}

export function isClearlyOffSquare(readout: GuideReadout, thresholdDeg: number): boolean {
  return !isPhoneSquare(readout, thresholdDeg + VIBRATION_HYSTERESIS_DEG);
}
