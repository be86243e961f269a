import { StrokeCap, type SkCanvas } from '@shopify/react-native-skia';

import { computeEndpoints, computeRadius } from '@/domain/annotation/shapes';
import { convertToRadians } from '@/domain/math/angles';
import { computeDistance, scalePoint } from '@/domain/photo/photoCoordinates';
import type { ArrowLayer, CircleLayer, LineLayer } from '@/types/layer';

import type { DrawingTarget } from './drawingTarget';
import { strokeWithHalo } from './strokeWithHalo';

/** In drawing units. */
const LINE_WIDTH = 1.75;
const SHAPE_WIDTH = 3;
const ARROWHEAD_LENGTH = 16;

const ARROWHEAD_ANGLE_RAD = convertToRadians(28);
/** The longest arrowhead, as a fraction of its arrow's length. */
const MAX_ARROWHEAD_RATIO = 0.6;

export function drawLine(canvas: SkCanvas, layer: LineLayer, target: DrawingTarget): void {
  const [start, end] = computeEndpoints(layer, target);
  strokeWithHalo(layer.color, LINE_WIDTH * target.unit, paint =>
    canvas.drawLine(start.x, start.y, end.x, end.y, paint),
  );
}

export function drawArrow(canvas: SkCanvas, layer: ArrowLayer, target: DrawingTarget): void {
  const [tail, tip] = computeEndpoints(layer, target);
  const tailAngleRad = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = Math.min(
    ARROWHEAD_LENGTH * target.unit,
    MAX_ARROWHEAD_RATIO * computeDistance(tail, tip),
  );
  const headPoints = [ARROWHEAD_ANGLE_RAD, -ARROWHEAD_ANGLE_RAD].map(offsetRad => ({
    x: tip.x + headLength * Math.cos(tailAngleRad + offsetRad),
    y: tip.y + headLength * Math.sin(tailAngleRad + offsetRad),
  }));
  strokeWithHalo(layer.color, SHAPE_WIDTH * target.unit, paint => {
    paint.setStrokeCap(StrokeCap.Round);
    for (const { x, y } of [tail, ...headPoints]) {
      canvas.drawLine(x, y, tip.x, tip.y, paint);
    }
  });
}

export function drawCircle(canvas: SkCanvas, layer: CircleLayer, target: DrawingTarget): void {
  const { x, y } = scalePoint(layer, target);
  strokeWithHalo(layer.color, SHAPE_WIDTH * target.unit, paint =>
    canvas.drawCircle(x, y, computeRadius(layer, target), paint),
  );
}
