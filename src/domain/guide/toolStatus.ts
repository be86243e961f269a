import { formatResultSource } from '@/domain/records/formatMeasurement';
import { formatThreshold } from '@/domain/records/measurementProperties';
import type { GuideState, GuideTool } from '@/types/layer';
import type { PhotoGeometry } from '@/types/photo';

import { resolveCapturePose, type PoseFault } from './capturePose';
import { checkPlumb, MAX_JUDGED_LEAN_DEG, type PlumbCaveat } from './checkPlumb';
import { findCenter, hasRealSize } from './findCenter';
import { formatMarkerReading, formatPlumbReading } from './formatGuideReadings';

/** A tool's result or next step, as the editor shows it under the photo. */
export type ToolStatus = { title: string; detail: string; isWarning?: boolean };

const POSE_FAULT_REASONS: Record<PoseFault, string> = {
  noPose: 'A library photo, or one taken without the sensor, has no level data.',
  steepPitch: 'The camera was pointing at the floor or ceiling.',
};

const CAVEAT_REMEDIES: Record<PlumbCaveat, string> = {
  notUpright: `Only edges within ${MAX_JUDGED_LEAN_DEG}° of plumb are judged. For level or slope, put the phone on the work.`,
  shortSpan: "Spread the handles over a quarter of the photo's height or more, or retake closer.",
  ambiguous: 'Too close to call. Retake with the post on the centre line, or put the phone on it.',
};

function describeCenterLine(guide: GuideState, photo: PhotoGeometry): ToolStatus {
  const { fault } = resolveCapturePose(photo.capturePose);
  if (fault) {
    return { title: 'Centre mark only, no plumb or level line', detail: POSE_FAULT_REASONS[fault] };
  }
  return {
    title: `Plumb and level lines are ${guide.hasCenterLine ? 'on' : 'off'}`,
    detail:
      'Compare a post only with the plumb line on top of it. To either side, perspective tilts it.',
  };
}

function describeFindCenter(guide: GuideState, photo: PhotoGeometry): ToolStatus {
  const result = findCenter(guide.findCenter, photo);
  switch (result.status) {
    case 'unplaced':
      return {
        title: `Drag a handle to each corner (${result.placedCount} of 4)`,
        detail: 'Any rectangle, from any angle: a wall, an opening, a ceiling or a board.',
      };
    case 'crossed':
      return {
        title: 'The corners are crossed',
        detail: 'Put each handle on its own corner, in order around the rectangle.',
        isWarning: true,
      };
    case 'collinear':
      return {
        title: 'The corners are in a line',
        detail: 'Move them apart, or retake the photo more square on.',
        isWarning: true,
      };
    case 'centered':
      return hasRealSize(guide.findCenter)
        ? {
            title: 'Drag the square marker onto the fixture',
            detail: 'It must be in the same plane as the four corners.',
          }
        : {
            title: 'Centre found',
            detail:
              'Tap Size and enter the real width or height to see how far off centre a fixture is.',
          };
    case 'markerOffPlane':
      return {
        title: 'The marker is off this surface',
        detail: 'Move it closer to the rectangle.',
        isWarning: true,
      };
    case 'measured':
      return {
        title: formatMarkerReading(result.marker),
        detail: `For ${formatRealSize(guide)}, in the same plane`,
      };
  }
}

/** Repeats the typed size as it was understood: "1820 mm wide, 2000 mm high". */
function formatRealSize({ findCenter: state }: GuideState): string {
  return [
    state?.widthMm && `${state.widthMm} mm wide`,
    state?.heightMm && `${state.heightMm} mm high`,
  ]
    .filter(Boolean)
    .join(', ');
}

function describeCheckPlumb(guide: GuideState, photo: PhotoGeometry): ToolStatus {
  const { status, reading } = checkPlumb(guide.checkPlumb, photo);
  switch (status) {
    case 'noPose':
    case 'steepPitch':
      return {
        title: 'No plumb check on this photo',
        detail: `${POSE_FAULT_REASONS[status]} Retake it, or put the phone on the post.`,
        isWarning: true,
      };
    case 'unplaced':
      return {
        title: 'Drag both handles onto one edge',
        detail: 'One near the top of the post or frame, and one near the bottom.',
      };
    case 'degenerate':
      return {
        title: 'No reading from these two points',
        detail: 'Move the handles apart, or step back and retake with the camera nearer level.',
        isWarning: true,
      };
    case 'measured': {
      const { result, caveat } = reading;
      const basis = `${formatThreshold(result.thresholdDeg)} · ${formatResultSource(result)}`;
      return {
        title: formatPlumbReading(reading),
        detail: caveat ? CAVEAT_REMEDIES[caveat] : basis,
      };
    }
  }
}

const DESCRIBERS = {
  centerLine: describeCenterLine,
  findCenter: describeFindCenter,
  checkPlumb: describeCheckPlumb,
};

export function describeTool(tool: GuideTool, guide: GuideState, photo: PhotoGeometry): ToolStatus {
  return DESCRIBERS[tool](guide, photo);
}

/** One warning for each tool that is in use but will draw nothing on the saved photo. */
export function listSaveWarnings(guide: GuideState, photo: PhotoGeometry): string[] {
  const warnings = [];
  if (guide.findCenter && !('corners' in findCenter(guide.findCenter, photo))) {
    warnings.push('Find centre is unfinished, so the photo will not show its lines.');
  }
  if (guide.checkPlumb && !checkPlumb(guide.checkPlumb, photo).reading) {
    warnings.push('Check plumb is unfinished, so no measurement will be saved.');
  }
  return warnings;
}
