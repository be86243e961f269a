import {
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

import { getLayerColors } from '@/domain/annotation/layerColors';
import type { LabelLayer } from '@/types/layer';

import type { DrawingTarget } from './drawingTarget';
import { layoutLabel } from './layoutLabel';

/** In drawing units. */
const CORNER_RADIUS = 4;
const LABEL_BORDER_WIDTH = 0.6;
const STAMP_BORDER_WIDTH = 1.5;
const CHECK_MARK_WIDTH = 2.75;

/** Stroked, because the phone's fonts may lack the glyph or draw it as an emoji. */
function drawCheckMark(canvas: SkCanvas, centerY: number, paint: SkPaint): void {
  paint.setStrokeWidth(CHECK_MARK_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  canvas.drawLine(10, centerY, 14.5, centerY + 5, paint);
  canvas.drawLine(14.5, centerY + 5, 23, centerY - 5, paint);
}

/** Draws text on an opaque plate with a contrasting border, so that it is legible on any photo. */
export function drawLabel(canvas: SkCanvas, layer: LabelLayer, target: DrawingTarget): void {
  const { paragraph, padding, scale, bounds } = layoutLabel(layer, target);
  const { background, foreground } = getLayerColors(layer.color);
  const isStamp = layer.type === 'levelOk';
  const height = bounds.height / scale;
  const plateRect = Skia.XYWHRect(0, 0, bounds.width / scale, height);
  const plate = Skia.RRectXY(plateRect, CORNER_RADIUS, CORNER_RADIUS);
  const paint = Skia.Paint();
  canvas.save();
  canvas.translate(bounds.x, bounds.y);
  canvas.scale(scale, scale);

  paint.setColor(Skia.Color(background));
  canvas.drawRRect(plate, paint);
  paint.setColor(Skia.Color(foreground));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(isStamp ? STAMP_BORDER_WIDTH : LABEL_BORDER_WIDTH);
  canvas.drawRRect(plate, paint);
  if (isStamp) {
    drawCheckMark(canvas, height / 2, paint);
  }
  paragraph.paint(canvas, padding.left, padding.vertical);

  canvas.restore();
  paint.dispose();
  paragraph.dispose();
}
