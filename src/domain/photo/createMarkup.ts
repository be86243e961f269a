import type { Annotation, Layer, Markup } from '@/types/layer';
import type { EditedPhoto } from '@/types/photo';
import type { MarkupColor } from '@/types/settings';

function isAnnotation(layer: Layer): layer is Annotation {
  return !('guideTool' in layer);
}

/** The markup with which the editor opens `source`. `color` applies to a new photo only. */
export function createMarkup(source: EditedPhoto, color: MarkupColor): Markup {
  if (source.type === 'saved') {
    const { guide, layers } = source.photo;
    return { guide, annotations: layers.filter(isAnnotation) };
  }
  return {
    guide: { color, hasCenterLine: source.hasCenterLine, findCenter: null, checkPlumb: null },
    annotations: [],
  };
}
