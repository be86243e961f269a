import { convertToRadians } from '@/domain/math/angles';
import { clampToPhoto, convertFromPixels, convertToPixels } from '@/domain/photo/photoCoordinates';
import { JUDGMENT_LABELS } from '@/domain/records/formatMeasurement';
import type { Corners, PixelSize, Point } from '@/types/geometry';
import type { GuideLayer, GuideState, GuideTool, Layer, Markup } from '@/types/layer';
import type { PhotoGeometry } from '@/types/photo';

import { computeCameraPose } from './cameraPose';
import { resolveCapturePose } from './capturePose';
import { checkPlumb } from './checkPlumb';
import { findCenter } from './findCenter';
import { formatMarkerReading, formatPlumbReading } from './formatGuideReadings';
import { mapPointToPhoto } from './rectangleMapping';

/** Fractions of the photo's short side. */
const CROSS_RADIUS_RATIO = 0.025;
const LABEL_OFFSET_RATIO = 0.14;
const LABEL_EXTENT_RATIO = 0.19;

/** A line or a label, in pixels. */
type Shape = { start: Point; end: Point } | { center: Point; text: string };

function createCross({ x, y }: Point, size: PixelSize): Shape[] {
  // Diagonal, so that it is not taken for a plumb or a level line.
  const radiusPx = CROSS_RADIUS_RATIO * Math.min(size.widthPx, size.heightPx) * Math.SQRT1_2;
  return [radiusPx, -radiusPx].map(risePx => ({
    start: { x: x - radiusPx, y: y - risePx },
    end: { x: x + radiusPx, y: y + risePx },
  }));
}

/** Below all of `subject` when there is room; otherwise beside `anchor`, toward the middle. */
function createLabel(text: string, anchor: Point, subject: Point[], size: PixelSize): Shape {
  const shortSidePx = Math.min(size.widthPx, size.heightPx);
  const gapPx = LABEL_OFFSET_RATIO * shortSidePx;
  const bottomPx = Math.max(anchor.y, ...subject.map(point => point.y));
  if (bottomPx + LABEL_EXTENT_RATIO * shortSidePx <= size.heightPx) {
    return { text, center: { x: anchor.x, y: bottomPx + gapPx } };
  }
  const offsetPx = anchor.y < size.heightPx / 2 ? gapPx : -gapPx;
  return { text, center: { x: anchor.x, y: anchor.y + offsetPx } };
}

/** Through the photo's center from edge to edge, `angleDeg` clockwise from the top. */
function createDiameter(angleDeg: number, { widthPx, heightPx }: PixelSize): Shape {
  const x = Math.sin(convertToRadians(angleDeg));
  const y = -Math.cos(convertToRadians(angleDeg));
  const radiusPx = Math.min(widthPx / Math.abs(x), heightPx / Math.abs(y)) / 2;
  return {
    start: { x: widthPx / 2 - x * radiusPx, y: heightPx / 2 - y * radiusPx },
    end: { x: widthPx / 2 + x * radiusPx, y: heightPx / 2 + y * radiusPx },
  };
}

/** The outline and the division lines. */
function createGrid(corners: Corners, columnCount: number, rowCount: number): Shape[] {
  const listFractions = (count: number) =>
    Array.from({ length: count + 1 }, (_, index) => index / count);
  const createLine = (start: Point, end: Point) => ({
    start: mapPointToPhoto(corners, start),
    end: mapPointToPhoto(corners, end),
  });
  return [
    ...listFractions(columnCount).map(x => createLine({ x, y: 0 }, { x, y: 1 })),
    ...listFractions(rowCount).map(y => createLine({ x: 0, y }, { x: 1, y })),
  ];
}

function listCenterLineShapes(guide: GuideState, photo: PhotoGeometry): Shape[] {
  if (!guide.hasCenterLine) {
    return [];
  }
  const pose = resolveCapturePose(photo.capturePose);
  if (pose.fault) {
    return createCross(convertToPixels({ x: 0.5, y: 0.5 }, photo), photo);
  }
  const { rollDeg } = computeCameraPose(pose.meanUpVector);
  return [createDiameter(rollDeg, photo), createDiameter(rollDeg + 90, photo)];
}

function listFindCenterShapes({ findCenter: state }: GuideState, photo: PhotoGeometry): Shape[] {
  const result = findCenter(state, photo);
  if (!state || !('corners' in result)) {
    return [];
  }
  const grid = createGrid(result.corners, state.columnCount, state.rowCount);
  if (result.status !== 'measured') {
    return grid;
  }
  const { marker } = result;
  const label = createLabel(formatMarkerReading(marker), marker.pixel, result.corners, photo);
  return [...grid, ...createCross(marker.pixel, photo), label];
}

function listCheckPlumbShapes({ checkPlumb: state }: GuideState, photo: PhotoGeometry): Shape[] {
  const { reading } = checkPlumb(state, photo);
  if (!reading || !state?.handles.start || !state.handles.end) {
    return [];
  }
  const start = convertToPixels(state.handles.start, photo);
  const end = convertToPixels(state.handles.end, photo);
  const readingLines = formatPlumbReading(reading).replace(', ', ',\n');
  const text = `${JUDGMENT_LABELS[reading.result.judgment]} · ${readingLines}`;
  return [{ start, end }, createLabel(text, end, [start, end], photo)];
}

/** The guide's layers in drawing order: lines, then labels. */
export function buildGuideLayers(guide: GuideState, photo: PhotoGeometry): GuideLayer[] {
  const convertPixel = (pixel: Point) => clampToPhoto(convertFromPixels(pixel, photo));
  function createLayer(shape: Shape, guideTool: GuideTool): GuideLayer {
    const base = { color: guide.color, guideTool };
    if ('text' in shape) {
      return { type: 'text', ...base, ...convertPixel(shape.center), text: shape.text };
    }
    const { x: x2, y: y2 } = convertPixel(shape.end);
    return { type: 'line', ...base, ...convertPixel(shape.start), x2, y2 };
  }
  const guideLayers = [
    ...listCenterLineShapes(guide, photo).map(shape => createLayer(shape, 'centerLine')),
    ...listFindCenterShapes(guide, photo).map(shape => createLayer(shape, 'findCenter')),
    ...listCheckPlumbShapes(guide, photo).map(shape => createLayer(shape, 'checkPlumb')),
  ];
  return [
    ...guideLayers.filter(layer => layer.type === 'line'),
    ...guideLayers.filter(layer => layer.type === 'text'),
  ];
}

/** Every layer of a photo in drawing order. */
export function buildLayers({ guide, annotations }: Markup, photo: PhotoGeometry): Layer[] {
  return [...buildGuideLayers(guide, photo), ...annotations];
}
