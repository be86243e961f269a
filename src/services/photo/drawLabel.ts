import {
  FontWeight,
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkParagraphBuilder,
} from '@shopify/react-native-skia';

import { clampValue } from '@/domain/math/numbers';
import { markupColors } from '@/theme';
import type { TextLayer } from '@/types/layer';
import type { CanvasFonts } from '@/types/services';

import type { DrawingTarget } from './drawingTarget';

/** In drawing units. */
const FONT_SIZE = 12;
const PADDING = { x: 6, y: 3 };
const CORNER_RADIUS = 4;
const EDGE_MARGIN = 4;

// A builder holds the font cache and has no `dispose` on the phone, so one is kept and reset.
const builderByFonts = new WeakMap<CanvasFonts, SkParagraphBuilder>();

function buildParagraph({ text, color }: TextLayer, fonts: CanvasFonts): SkParagraph {
  const builder =
    builderByFonts.get(fonts) ?? Skia.ParagraphBuilder.Make({}, fonts.provider ?? undefined);
  builderByFonts.set(fonts, builder);
  builder.reset();
  builder.pushStyle({
    color: Skia.Color(color === 'black' ? markupColors.white : markupColors.black),
    fontFamilies: fonts.families,
    fontSize: FONT_SIZE,
    fontStyle: { weight: FontWeight.Bold },
  });
  builder.addText(text);
  return builder.build();
}

/** Draws text on an opaque plate, which is wrapped, shrunk and moved to stay inside the photo. */
export function drawLabel(canvas: SkCanvas, layer: TextLayer, target: DrawingTarget): void {
  const margin = EDGE_MARGIN * target.unit;
  const maxWidth = target.width - 2 * margin;
  const maxHeight = target.height - 2 * margin;

  const paragraph = buildParagraph(layer, target.fonts);
  paragraph.layout(maxWidth / target.unit - 2 * PADDING.x);
  const width = paragraph.getLongestLine() + 2 * PADDING.x;
  const height = paragraph.getHeight() + 2 * PADDING.y;
  const scale = Math.min(target.unit, maxHeight / height);

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(markupColors[layer.color]));
  canvas.save();
  canvas.translate(
    computeStart(layer.x, width * scale, target.width, margin),
    computeStart(layer.y, height * scale, target.height, margin),
  );
  canvas.scale(scale, scale);
  canvas.drawRRect(
    Skia.RRectXY(Skia.XYWHRect(0, 0, width, height), CORNER_RADIUS, CORNER_RADIUS),
    paint,
  );
  paragraph.paint(canvas, PADDING.x, PADDING.y);
  canvas.restore();
  paint.dispose();
  paragraph.dispose();
}

/** The start of a span of `length` centered at `fraction` of `extent`, kept `margin` inside it. */
function computeStart(fraction: number, length: number, extent: number, margin: number): number {
  return clampValue(fraction * extent - length / 2, margin, extent - margin - length);
}
