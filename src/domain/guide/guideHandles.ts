import { clampToPhoto, convertFromPixels } from '@/domain/photo/photoCoordinates';
import type { Point } from '@/types/geometry';
import type { FindCenterState, GuideState, GuideTool, HandleId } from '@/types/layer';
import type { PhotoGeometry } from '@/types/photo';

import { resolveCapturePose } from './capturePose';
import { findCenter, hasRealSize, MIN_DIVISION_COUNT } from './findCenter';
import { mapPointToPhoto } from './rectangleMapping';

/** `point` is in layer coordinates, and is a default position while `isPlaced` is false. */
export type Handle = { id: HandleId; point: Point; isPlaced: boolean };

const DEFAULT_FIND_CENTER: FindCenterState = {
  handles: {},
  columnCount: MIN_DIVISION_COUNT,
  rowCount: MIN_DIVISION_COUNT,
  widthMm: null,
  heightMm: null,
};

/** 0 to 1 across the rectangle. */
const DEFAULT_MARKER_POSITION = { x: 0.5, y: 0.5 };

function createHandle(id: HandleId, placedPoint: Point | undefined, defaultPoint: Point): Handle {
  return { id, point: placedPoint ?? defaultPoint, isPlaced: placedPoint !== undefined };
}

function listFindCenterHandles(guide: GuideState, photo: PhotoGeometry): Handle[] {
  const state = getFindCenterState(guide);
  const cornerHandles = [
    createHandle('topLeft', state.handles.topLeft, { x: 0.25, y: 0.3 }),
    createHandle('topRight', state.handles.topRight, { x: 0.75, y: 0.3 }),
    createHandle('bottomRight', state.handles.bottomRight, { x: 0.75, y: 0.7 }),
    createHandle('bottomLeft', state.handles.bottomLeft, { x: 0.25, y: 0.7 }),
  ];
  const result = findCenter(state, photo);
  if (!('corners' in result) || !hasRealSize(state)) {
    return cornerHandles;
  }
  const defaultPixel = mapPointToPhoto(result.corners, DEFAULT_MARKER_POSITION);
  return [
    ...cornerHandles,
    createHandle('marker', state.handles.marker, convertFromPixels(defaultPixel, photo)),
  ];
}

export function listHandles(tool: GuideTool, guide: GuideState, photo: PhotoGeometry): Handle[] {
  if (tool === 'findCenter') {
    return listFindCenterHandles(guide, photo);
  }
  if (tool === 'checkPlumb' && !resolveCapturePose(photo.capturePose).fault) {
    return [
      createHandle('start', guide.checkPlumb?.handles.start, { x: 0.4, y: 0.25 }),
      createHandle('end', guide.checkPlumb?.handles.end, { x: 0.4, y: 0.75 }),
    ];
  }
  return [];
}

export function getFindCenterState(guide: GuideState): FindCenterState {
  return guide.findCenter ?? DEFAULT_FIND_CENTER;
}

export function updateFindCenter(guide: GuideState, changes: Partial<FindCenterState>): GuideState {
  return { ...guide, findCenter: { ...getFindCenterState(guide), ...changes } };
}

/** `thresholdDeg` applies only when Check plumb is not yet in use. */
export function placeHandle(
  guide: GuideState,
  id: HandleId,
  point: Point,
  thresholdDeg: number,
): GuideState {
  if (id === 'start' || id === 'end') {
    const handles = { ...guide.checkPlumb?.handles, [id]: clampToPhoto(point) };
    return { ...guide, checkPlumb: { thresholdDeg, ...guide.checkPlumb, handles } };
  }
  return updateFindCenter(guide, {
    handles: { ...guide.findCenter?.handles, [id]: clampToPhoto(point) },
  });
}
