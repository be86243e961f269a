import { PaintStyle, Skia, type SkPaint } from '@shopify/react-native-skia';

import { colors, markupColors } from '@/theme';
import type { MarkupColor } from '@/types/settings';

/** The width of a halo, as a multiple of the width of its stroke. */
const HALO_WIDTH_RATIO = 1.7;

/** Calls `drawShape` twice: for a contrasting halo, then for the stroke itself. */
export function strokeWithHalo(
  color: MarkupColor,
  strokeWidth: number,
  drawShape: (paint: SkPaint) => void,
): void {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);

  paint.setColor(Skia.Color(color === 'black' ? colors.surface : colors.imageScrim));
  paint.setStrokeWidth(strokeWidth * HALO_WIDTH_RATIO);
  drawShape(paint);

  paint.setColor(Skia.Color(markupColors[color]));
  paint.setStrokeWidth(strokeWidth);
  drawShape(paint);
  paint.dispose();
}
