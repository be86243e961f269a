import { MAX_RENDERED_PHOTO_SIZE_PX } from '@/constants/limits';
import { roundToInteger } from '@/domain/math/numbers';
import { convertToPixels, limitSize } from '@/domain/photo/photoCoordinates';
import type { Corners, PixelSize, Point } from '@/types/geometry';
import type { FindCenterState } from '@/types/layer';

import { findCornerFault, orientCorners, type CornerFault } from './rectangleCorners';
import { isPointOnPlane, mapPointToRectangle } from './rectangleMapping';

export const MIN_DIVISION_COUNT = 2;
export const MAX_DIVISION_COUNT = 12;

/** The assumed error of a handle, in pixels of the scaled-down image that the editor shows. */
const HANDLE_ERROR_PX = 2;

/** `offsetMm` is positive to the right of, or below, the center. Both are whole millimeters. */
export type AxisOffset = { offsetMm: number; marginMm: number };

/** An axis is null while its real length is unknown. */
export type MarkerReading = { pixel: Point; x: AxisOffset | null; y: AxisOffset | null };

/** `corners` are in pixels. */
type FindCenterResult =
  | { status: 'unplaced'; placedCount: number }
  | { status: CornerFault }
  | { status: 'centered' | 'markerOffPlane'; corners: Corners }
  | { status: 'measured'; corners: Corners; marker: MarkerReading };

function measureMarker(
  corners: Corners,
  pixel: Point,
  { widthMm, heightMm }: FindCenterState,
  size: PixelSize,
): MarkerReading {
  const errorPx =
    (HANDLE_ERROR_PX * size.widthPx) / limitSize(size, MAX_RENDERED_PHOTO_SIZE_PX).widthPx;
  const position = mapPointToRectangle(corners, pixel);
  const shiftedRight = mapPointToRectangle(corners, { x: pixel.x + errorPx, y: pixel.y });
  const shiftedDown = mapPointToRectangle(corners, { x: pixel.x, y: pixel.y + errorPx });

  function measureAxis(axis: keyof Point, lengthMm: number | null): AxisOffset | null {
    if (lengthMm === null) {
      return null;
    }
    const margin = Math.hypot(
      shiftedRight[axis] - position[axis],
      shiftedDown[axis] - position[axis],
    );
    return {
      offsetMm: roundToInteger((position[axis] - 0.5) * lengthMm),
      marginMm: Math.max(1, roundToInteger(margin * lengthMm)),
    };
  }
  return { pixel, x: measureAxis('x', widthMm), y: measureAxis('y', heightMm) };
}

export function findCenter(state: FindCenterState | null, size: PixelSize): FindCenterResult {
  const { topLeft, topRight, bottomRight, bottomLeft, marker } = state?.handles ?? {};
  if (!state || !topLeft || !topRight || !bottomRight || !bottomLeft) {
    const placedCount = [topLeft, topRight, bottomRight, bottomLeft].filter(Boolean).length;
    return { status: 'unplaced', placedCount };
  }
  const placedCorners: Corners = [
    convertToPixels(topLeft, size),
    convertToPixels(topRight, size),
    convertToPixels(bottomRight, size),
    convertToPixels(bottomLeft, size),
  ];
  const fault = findCornerFault(placedCorners, size);
  if (fault) {
    return { status: fault };
  }
  const corners = orientCorners(placedCorners);
  if (!marker || !hasRealSize(state)) {
    return { status: 'centered', corners };
  }
  const markerPixel = convertToPixels(marker, size);
  return isPointOnPlane(corners, markerPixel)
    ? { status: 'measured', corners, marker: measureMarker(corners, markerPixel, state, size) }
    : { status: 'markerOffPlane', corners };
}

/** The marker exists only once the real width or height is known. */
export function hasRealSize(state: FindCenterState | null): boolean {
  return state !== null && (state.widthMm !== null || state.heightMm !== null);
}
