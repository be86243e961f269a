import type { SkCanvas } from '@shopify/react-native-skia';

import type { Layer } from '@/types/layer';

import type { DrawingTarget } from './drawingTarget';
import { drawLabel } from './drawLabel';
import { drawArrow, drawCircle, drawLine } from './drawShapes';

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
      case 'arrow':
        drawArrow(canvas, layer, target);
        break;
      case 'circle':
        drawCircle(canvas, layer, target);
        break;
      default:
        drawLabel(canvas, layer, target);
    }
  }
}
