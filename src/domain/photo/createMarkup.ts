import type { Markup } from '@/types/layer';
import type { EditedPhoto } from '@/types/photo';
import type { MarkupColor } from '@/types/settings';

/** The markup with which the editor opens `source`. `color` applies to a new photo only. */
export function createMarkup(source: EditedPhoto, color: MarkupColor): Markup {
  if (source.type === 'saved') {
    const { guide, layers } = source.photo;
    return { guide, annotations: layers.filter(layer => layer.guideTool === undefined) };
  }
  return {
    guide: { color, hasCenterLine: source.hasCenterLine, findCenter: null, checkPlumb: null },
    annotations: [],
  };
}
