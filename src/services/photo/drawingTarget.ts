import type { Size } from '@/domain/photo/photoCoordinates';
import type { CanvasFonts } from '@/types/services';

/** A square photo is this many drawing units wide, so a unit is about one point on a phone. */
const UNITS_PER_SIDE = 360;

/** The photo's size on a canvas. Stroke widths and font sizes are multiples of `unit`. */
export type DrawingTarget = Size & { unit: number; fonts: CanvasFonts };

/** `unit` follows the photo's area, so that layers have the same proportions at every scale. */
export function createDrawingTarget({ width, height }: Size, fonts: CanvasFonts): DrawingTarget {
  return { width, height, unit: Math.sqrt(width * height) / UNITS_PER_SIDE, fonts };
}
