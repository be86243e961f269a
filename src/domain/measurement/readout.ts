import { computeArcsineDeg } from '@/domain/math/angles';
import type { Calibration } from '@/types/calibration';
import type { QuarterTurn, Vector3 } from '@/types/geometry';
import type { AngleResult, LevelResult, ReadingMethod } from '@/types/measurement';
import type { MeasureMode, Placement, Reading, UprightFace } from '@/types/reading';
import type { Settings } from '@/types/settings';

import { stabilizeDigits } from './digits';
import { judgeLevel, judgeSlope } from './judgment';
import { selectOffsetBasis } from './offsets';
import {
  detectPlacement,
  isFlatPlacement,
  isInvertedPose,
  isUprightPlacement,
  isUprightPose,
} from './placement';
import { computeInclinationDeg, computeTilt } from './reading';

export type ReadoutOptions = Pick<Settings, 'thresholdDeg' | 'targetDeg' | 'uprightTargetDeg'> & {
  mode: MeasureMode;
  uprightFace: UprightFace | null;
  calibrations: Calibration[];
};

export type ContactResult = (AngleResult | LevelResult) & {
  thresholdDeg: number;
  method: ReadingMethod;
};

type Pose = { placement: Placement | null; quarterTurn: QuarterTurn; isUpright: boolean };

export type ReadyReadout = Pose & {
  status: 'ready';
  placement: Placement;
  reading: Reading;
  /** The sign of the tilt of an edge or upright placement, which `reading.angleDeg` omits. */
  isTiltPositive: boolean;
  /** What the screen shows and what Save stores. */
  result: ContactResult;
};

/** A pose with nothing to judge or save. `inclinationDeg` is the long side's, or null without a signal. */
export type BlockedReadout = Pose & {
  status: 'noSignal' | 'unusablePose' | 'needsFace' | 'needsAngleMode';
  inclinationDeg: number | null;
};

export type Readout = ReadyReadout | BlockedReadout;

export const NO_SIGNAL_READOUT: Readout = {
  status: 'noSignal',
  placement: null,
  quarterTurn: 0,
  isUpright: false,
  inclinationDeg: null,
};

export function isReadoutOk(readout: Readout): boolean {
  return readout.status === 'ready' && readout.result.judgment === 'OK';
}

/** An edge keeps its turn at every slope, so that the digits cannot flip back and forth at 45°. */
function selectReadoutTurn(upVector: Vector3, placement: Placement | null): QuarterTurn {
  if (isFlatPlacement(placement) || isUprightPose(upVector)) {
    return 0;
  }
  if (isInvertedPose(upVector)) {
    return 2;
  }
  return upVector.x > 0 ? 1 : 3;
}

function selectBlockedStatus({ placement, isUpright }: Pose, mode: MeasureMode) {
  if (placement === null && !isUpright) {
    return 'unusablePose';
  }
  return mode === 'level' ? 'needsAngleMode' : 'needsFace';
}

function buildResult(
  reading: Reading,
  placement: Placement,
  options: ReadoutOptions,
): ContactResult {
  const { thresholdDeg } = options;
  const method = { placement, ...selectOffsetBasis(options.calibrations, placement) };
  if (options.mode === 'level') {
    const { xDeg, yDeg } = reading;
    const judgment = judgeLevel(xDeg, yDeg, thresholdDeg);
    return { kind: 'level', xDeg, yDeg, thresholdDeg, judgment, method };
  }
  const targetDeg = isUprightPlacement(placement) ? options.uprightTargetDeg : options.targetDeg;
  const judgment = judgeSlope(reading, placement, targetDeg, thresholdDeg);
  return { kind: 'angle', valueDeg: reading.angleDeg, targetDeg, thresholdDeg, judgment, method };
}

/**
 * Everything that is displayed for a unit `upVector`. With `displayed`, its digits are kept
 * within the hysteresis; without it, they are those of `computeReading`.
 */
export function computeReadout(
  upVector: Vector3 | null,
  options: ReadoutOptions,
  displayed: Readout = NO_SIGNAL_READOUT,
): Readout {
  if (!upVector) {
    return NO_SIGNAL_READOUT;
  }
  const placement = detectPlacement(upVector, options.uprightFace);
  const quarterTurn = selectReadoutTurn(upVector, placement);
  const pose = { placement, quarterTurn, isUpright: isUprightPose(upVector) };

  if (placement === null || (options.mode === 'level' && !isFlatPlacement(placement))) {
    const inclinationDeg = stabilizeDigits(
      Math.abs(computeArcsineDeg(upVector.y)),
      displayed.status === 'ready' ? null : displayed.inclinationDeg,
    );
    return { ...pose, status: selectBlockedStatus(pose, options.mode), inclinationDeg };
  }

  const { offset } = selectOffsetBasis(options.calibrations, placement);
  const tilt = computeTilt(upVector, placement, offset);
  const digits = displayed.status === 'ready' ? displayed.reading : null;
  const reading = {
    angleDeg: stabilizeDigits(computeInclinationDeg(tilt, placement), digits && digits.angleDeg),
    xDeg: stabilizeDigits(tilt.xDeg, digits && digits.xDeg),
    yDeg: stabilizeDigits(tilt.yDeg, digits && digits.yDeg),
  };
  const result = buildResult(reading, placement, options);
  return {
    ...pose,
    status: 'ready',
    placement,
    reading,
    isTiltPositive: tilt.angleDeg > 0,
    result,
  };
}
