import type { SkCanvas } from '@shopify/react-native-skia';

import type { Layer, LineLayer } from '@/types/layer';

import type { DrawingTarget } from './drawingTarget';
import { drawLabel } from './drawLabel';
import { strokeWithHalo } from './strokeWithHalo';

/** In drawing units. */
const LINE_WIDTH = 1.75;

function drawLine(
  canvas: SkCanvas,
  layer: LineLayer,
  { width, height, unit }: DrawingTarget,
): void {
  strokeWithHalo(layer.color, LINE_WIDTH * unit, paint =>
    canvas.drawLine(layer.x * width, layer.y * height, layer.x2 * width, layer.y2 * height, paint),
  );
}

/**
 * The drawing routine of the screen, the magnifier and the flattened PNG.
 * The canvas origin must be the photo's top left corner.
 */
export function drawLayers(canvas: SkCanvas, layers: Layer[], target: DrawingTarget): void {
  for (const layer of layers) {
    switch (layer.type) {
      case 'line':
        drawLine(canvas, layer, target);
        break;
      case 'text':
        drawLabel(canvas, layer, target);
        break;
    }
  }
}
