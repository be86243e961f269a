import { clampValue } from '@/domain/math/numbers';
import type { PixelSize, Point } from '@/types/geometry';

export type Size = { width: number; height: number };
export type Rect = Point & Size;

export function computeDistance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Converts layer coordinates, 0 to 1 across the photo, to pixels. */
export function convertToPixels(point: Point, { widthPx, heightPx }: PixelSize): Point {
  return { x: point.x * widthPx, y: point.y * heightPx };
}

export function convertFromPixels(pixel: Point, { widthPx, heightPx }: PixelSize): Point {
  return { x: pixel.x / widthPx, y: pixel.y / heightPx };
}

/** Converts layer coordinates to those of a photo drawn at `width` by `height`. */
export function scalePoint(point: Point, { width, height }: Size): Point {
  return { x: point.x * width, y: point.y * height };
}

/** Converts layer coordinates to those of the viewport in which the photo occupies `photoRect`. */
export function convertToViewport(point: Point, photoRect: Rect): Point {
  return {
    x: photoRect.x + point.x * photoRect.width,
    y: photoRect.y + point.y * photoRect.height,
  };
}

export function clampToPhoto(point: Point): Point {
  return { x: clampValue(point.x, 0, 1), y: clampValue(point.y, 0, 1) };
}

/** The largest centered rectangle in `viewport` that has the photo's aspect ratio. */
export function fitPhoto({ widthPx, heightPx }: PixelSize, viewport: Size): Rect {
  const scale = Math.min(viewport.width / widthPx, viewport.height / heightPx);
  const width = widthPx * scale;
  const height = heightPx * scale;
  return { x: (viewport.width - width) / 2, y: (viewport.height - height) / 2, width, height };
}

/** Scales a size down, never up, until its long side is at most `maxSidePx`. */
export function limitSize({ widthPx, heightPx }: PixelSize, maxSidePx: number): PixelSize {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}
