import {
  FontWeight,
  Skia,
  type SkParagraph,
  type SkParagraphBuilder,
} from '@shopify/react-native-skia';

import type { LayerLayout } from '@/domain/annotation/hitTest';
import { getLayerColors } from '@/domain/annotation/layerColors';
import { clampValue } from '@/domain/math/numbers';
import type { Rect } from '@/domain/photo/photoCoordinates';
import type { LabelLayer } from '@/types/layer';
import type { CanvasFonts } from '@/types/services';

import type { DrawingTarget } from './drawingTarget';

/** In drawing units. */
const FONT_SIZES = { note: 10, guide: 12, text: 14, value: 15, stamp: 17 };
const LABEL_PADDING = { left: 6, right: 6, vertical: 3 };
/** The left side holds the check mark. */
const STAMP_PADDING = { left: 30, right: 10, vertical: 6 };
const EDGE_MARGIN = 4;

const LINE_HEIGHT_RATIO = 1.22;
const STAMP_TEXT = 'LEVEL OK';

/** `paragraph` and `padding` are in drawing units, which `scale` converts to those of `bounds`. */
type LabelLayout = {
  paragraph: SkParagraph;
  padding: typeof LABEL_PADDING;
  scale: number;
  bounds: Rect;
};

// A builder holds the font cache and has no `dispose` on the phone, so one is kept and reset.
const builderByFonts = new WeakMap<CanvasFonts, SkParagraphBuilder>();

function listTextRuns(layer: LabelLayer): { text: string; fontSize: number }[] {
  switch (layer.type) {
    case 'levelOk':
      return [{ text: STAMP_TEXT, fontSize: FONT_SIZES.stamp }];
    case 'text':
      return [{ text: layer.text, fontSize: FONT_SIZES[layer.guideTool ? 'guide' : 'text'] }];
    case 'angle':
      return layer.text
        .split(/(?=\n)/)
        .map((text, index) => ({ text, fontSize: FONT_SIZES[index === 0 ? 'value' : 'note'] }));
  }
}

function buildParagraph(layer: LabelLayer, fonts: CanvasFonts): SkParagraph {
  const builder =
    builderByFonts.get(fonts) ?? Skia.ParagraphBuilder.Make({}, fonts.provider ?? undefined);
  builderByFonts.set(fonts, builder);
  builder.reset();
  for (const { text, fontSize } of listTextRuns(layer)) {
    builder.pushStyle({
      color: Skia.Color(getLayerColors(layer.color).foreground),
      fontFamilies: fonts.families,
      fontSize,
      fontStyle: { weight: FontWeight.Bold },
      heightMultiplier: LINE_HEIGHT_RATIO,
      // Makes Android's font fallback choose the Japanese forms of kanji over the Chinese ones.
      locale: 'ja',
    });
    builder.addText(text);
    builder.pop();
  }
  return builder.build();
}

/** The start of a span of `length` centered at `fraction` of `extent`, kept `margin` inside it. */
function computeStart(fraction: number, length: number, extent: number, margin: number): number {
  return clampValue(fraction * extent - length / 2, margin, extent - margin - length);
}

/** Wraps, shrinks and moves a label to fit inside the photo. The caller disposes of `paragraph`. */
export function layoutLabel(layer: LabelLayer, target: DrawingTarget): LabelLayout {
  const margin = EDGE_MARGIN * target.unit;
  const maxWidth = target.width - 2 * margin;
  const maxHeight = target.height - 2 * margin;
  const padding = layer.type === 'levelOk' ? STAMP_PADDING : LABEL_PADDING;

  const paragraph = buildParagraph(layer, target.fonts);
  paragraph.layout(maxWidth / target.unit - padding.left - padding.right);
  const width = paragraph.getLongestLine() + padding.left + padding.right;
  const height = paragraph.getHeight() + 2 * padding.vertical;
  const scale = Math.min(target.unit, maxWidth / width, maxHeight / height);
  const bounds = {
    x: computeStart(layer.x, width * scale, target.width, margin),
    y: computeStart(layer.y, height * scale, target.height, margin),
    width: width * scale,
    height: height * scale,
  };
  return { paragraph, padding, scale, bounds };
}

export function createLayerLayout(target: DrawingTarget): LayerLayout {
  return {
    width: target.width,
    height: target.height,
    measureLabel(layer) {
      const { paragraph, bounds } = layoutLabel(layer, target);
      paragraph.dispose();
      return bounds;
    },
  };
}
