import { VERTICAL_DEG } from '@/domain/calc/slope';
import { roundToTenth } from '@/domain/math/numbers';
import { judgeAngle } from '@/domain/measurement/judgment';
import { computeDistance, convertToPixels } from '@/domain/photo/photoCoordinates';
import type { Vector3 } from '@/types/geometry';
import type { CheckPlumbState } from '@/types/layer';
import type { AngleResult } from '@/types/measurement';
import type { PhotoGeometry } from '@/types/photo';

import { resolveCapturePose, type PoseFault } from './capturePose';
import {
  computeSightAngleDeg,
  measureEdge,
  type CameraFrame,
  type EdgeMeasurement,
} from './measureEdge';

/** 35 mm equivalents. The camera library reports no field of view, so a range is assumed. */
const NOMINAL_FOCAL_LENGTH_MM = 26;
const PLAUSIBLE_FOCAL_LENGTHS_MM = [23, NOMINAL_FOCAL_LENGTH_MM, 30];
const FULL_FRAME_DIAGONAL_MM = 43.27;

export const MAX_JUDGED_LEAN_DEG = 10;
/** A fraction of the photo's height. */
const MIN_SPAN_RATIO = 0.25;
/** Beyond this angle from the heading, a line of sight grazes the plane that is measured in. */
const MAX_SIGHT_ANGLE_DEG = 75;

/** Why a reading is not judged. */
export type PlumbCaveat = 'notUpright' | 'shortSpan' | 'ambiguous';

export type PlumbReading = {
  result: AngleResult;
  /** Null when the rounded reading is plumb. */
  leanSide: 'left' | 'right' | null;
  caveat: PlumbCaveat | null;
};

type PlumbCheck =
  | { status: PoseFault | 'unplaced' | 'degenerate'; reading: null }
  | { status: 'measured'; reading: PlumbReading };

/** 0 when the edge is within `thresholdDeg` of plumb; otherwise the sign of its lean. */
function classifyLean({ inclinationDeg, leanDeg }: EdgeMeasurement, thresholdDeg: number): number {
  return judgeAngle(inclinationDeg, VERTICAL_DEG, thresholdDeg) === 'OK' ? 0 : Math.sign(leanDeg);
}

function findCaveat(
  edge: EdgeMeasurement,
  plausibleEdges: EdgeMeasurement[],
  spanRatio: number,
  thresholdDeg: number,
): PlumbCaveat | null {
  if (classifyLean(edge, MAX_JUDGED_LEAN_DEG) !== 0) {
    return 'notUpright';
  }
  if (spanRatio < MIN_SPAN_RATIO) {
    return 'shortSpan';
  }
  const leanClass = classifyLean(edge, thresholdDeg);
  return plausibleEdges.every(other => classifyLean(other, thresholdDeg) === leanClass)
    ? null
    : 'ambiguous';
}

function getLeanSide({ inclinationDeg, leanDeg }: EdgeMeasurement): PlumbReading['leanSide'] {
  if (roundToTenth(inclinationDeg) === VERTICAL_DEG) {
    return null;
  }
  return leanDeg < 0 ? 'left' : 'right';
}

export function checkPlumb(state: CheckPlumbState | null, photo: PhotoGeometry): PlumbCheck {
  const pose = resolveCapturePose(photo.capturePose);
  if (pose.fault) {
    return { status: pose.fault, reading: null };
  }
  if (!state?.handles.start || !state.handles.end) {
    return { status: 'unplaced', reading: null };
  }

  const { widthPx, heightPx } = photo;
  const pixelsPerMm = (Math.hypot(widthPx, heightPx) / FULL_FRAME_DIAGONAL_MM) * pose.zoom;
  function createFrame(photoUpVector: Vector3, focalLengthMm: number): CameraFrame {
    return { widthPx, heightPx, photoUpVector, focalLengthPx: focalLengthMm * pixelsPerMm };
  }
  const nominalFrame = createFrame(pose.meanUpVector, NOMINAL_FOCAL_LENGTH_MM);
  const plausibleFrames = [pose.upVectorAtTap, pose.upVectorAtCapture].flatMap(upVector =>
    PLAUSIBLE_FOCAL_LENGTHS_MM.map(focalLengthMm => createFrame(upVector, focalLengthMm)),
  );

  const start = convertToPixels(state.handles.start, photo);
  const end = convertToPixels(state.handles.end, photo);
  const spanPx = computeDistance(start, end);
  const isInView = [nominalFrame, ...plausibleFrames].every(frame =>
    [start, end].every(pixel => computeSightAngleDeg(pixel, frame) <= MAX_SIGHT_ANGLE_DEG),
  );
  if (spanPx < 1 || !isInView) {
    return { status: 'degenerate', reading: null };
  }

  const { thresholdDeg } = state;
  const edge = measureEdge(start, end, nominalFrame);
  const plausibleEdges = plausibleFrames.map(frame => measureEdge(start, end, frame));
  const caveat = findCaveat(edge, plausibleEdges, spanPx / heightPx, thresholdDeg);
  const result: AngleResult = {
    kind: 'angle',
    valueDeg: roundToTenth(edge.inclinationDeg),
    targetDeg: VERTICAL_DEG,
    thresholdDeg,
    judgment: caveat ? 'NONE' : judgeAngle(edge.inclinationDeg, VERTICAL_DEG, thresholdDeg),
    method: {
      placement: 'camera',
      offset: { xDeg: 0, yDeg: 0, angleDeg: pose.offsetDeg ?? 0 },
      offsetMethod: pose.offsetDeg === null ? null : 'plumbLine',
    },
  };
  return { status: 'measured', reading: { result, leanSide: getLeanSide(edge), caveat } };
}
