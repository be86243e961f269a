import { clampValue } from '@/domain/math/numbers';
import {
  clampToPhoto,
  computeDistance,
  scalePoint,
  type Size,
} from '@/domain/photo/photoCoordinates';
import type { Point } from '@/types/geometry';
import type { Annotation, ArrowLayer, CircleLayer, LineLayer, ShapeLayer } from '@/types/layer';

/** In points. A shorter drag is a slipped tap, and its shape would be too small to see. */
const MIN_DRAG_LENGTH = 12;

type ShapeDrag = Pick<ShapeLayer, 'type' | 'color'> & { start: Point; end: Point };

export function computeEndpoints(layer: ArrowLayer | LineLayer, photoSize: Size): [Point, Point] {
  return [scalePoint(layer, photoSize), scalePoint({ x: layer.x2, y: layer.y2 }, photoSize)];
}

/** The radius of `circle` on a photo drawn at `width` by `height`. */
export function computeRadius(circle: CircleLayer, { width, height }: Size): number {
  return circle.r * Math.min(width, height);
}

/**
 * An arrow from `start` to `end`, or a circle around `start` through `end`, both in layer
 * coordinates. Null when the drag is too short on a photo drawn at `photoSize`.
 */
export function createShape(drag: ShapeDrag, photoSize: Size): ShapeLayer | null {
  const { type, color } = drag;
  const start = clampToPhoto(drag.start);
  const end = clampToPhoto(drag.end);
  const length = computeDistance(scalePoint(start, photoSize), scalePoint(end, photoSize));
  if (length < MIN_DRAG_LENGTH) {
    return null;
  }
  if (type === 'arrow') {
    return { type, color, ...start, x2: end.x, y2: end.y };
  }
  // A larger circle could be moved until none of its outline is on the photo.
  const radius = Math.min(length, Math.max(photoSize.width, photoSize.height) / 2);
  return { type, color, ...start, r: radius / Math.min(photoSize.width, photoSize.height) };
}

function limitOffset(offset: number, coordinates: number[]): number {
  return clampValue(offset, -Math.min(...coordinates), 1 - Math.max(...coordinates));
}

/** Translates by `offset`, as far as the center, or both ends of an arrow, stay on the photo. */
export function moveAnnotation(annotation: Annotation, offset: Point): Annotation {
  const { x, y } = annotation;
  if (annotation.type !== 'arrow') {
    return { ...annotation, ...clampToPhoto({ x: x + offset.x, y: y + offset.y }) };
  }
  const { x2, y2 } = annotation;
  const offsetX = limitOffset(offset.x, [x, x2]);
  const offsetY = limitOffset(offset.y, [y, y2]);
  return { ...annotation, x: x + offsetX, y: y + offsetY, x2: x2 + offsetX, y2: y2 + offsetY };
}
