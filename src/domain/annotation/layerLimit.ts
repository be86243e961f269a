import { MAX_LAYER_COUNT } from '@/constants/limits';
import { buildLayers } from '@/domain/guide/guideLayers';
import type { Markup } from '@/types/layer';
import type { PhotoGeometry } from '@/types/photo';

/**
 * The message to show when `action` would exceed the layer limit, or null. Saving is checked too,
 * because a guide tool can generate its lines after the limit is reached.
 */
export function validateLayerCount(
  markup: Markup,
  photo: PhotoGeometry,
  action: 'add' | 'save',
): string | null {
  const layerCount = buildLayers(markup, photo).length + (action === 'add' ? 1 : 0);
  if (layerCount <= MAX_LAYER_COUNT) {
    return null;
  }
  const remedy = `Delete ${layerCount - MAX_LAYER_COUNT} to ${action === 'add' ? 'add another' : 'save'}.`;
  return `A photo holds up to ${MAX_LAYER_COUNT} marks and guide lines. ${remedy}`;
}
