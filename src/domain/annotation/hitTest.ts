import { clampValue } from '@/domain/math/numbers';
import { computeDistance, scalePoint, type Rect, type Size } from '@/domain/photo/photoCoordinates';
import { sizes } from '@/theme';
import type { Point } from '@/types/geometry';
import type { LabelLayer, Layer } from '@/types/layer';

import { computeEndpoints, computeRadius } from './shapes';

const HIT_RADIUS = sizes.touchTarget / 2;

/** The photo's size on screen. Points and rectangles are relative to its top left corner. */
export type LayerLayout = Size & { measureLabel(layer: LabelLayer): Rect };

export function computeBounds(layer: Layer, layout: LayerLayout): Rect {
  switch (layer.type) {
    case 'line':
    case 'arrow': {
      const [start, end] = computeEndpoints(layer, layout);
      return {
        x: Math.min(start.x, end.x),
        y: Math.min(start.y, end.y),
        width: Math.abs(end.x - start.x),
        height: Math.abs(end.y - start.y),
      };
    }
    case 'circle': {
      const { x, y } = scalePoint(layer, layout);
      const radius = computeRadius(layer, layout);
      return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    }
    default:
      return layout.measureLabel(layer);
  }
}

function computeRectDistance(point: Point, { x, y, width, height }: Rect): number {
  return computeDistance(point, {
    x: clampValue(point.x, x, x + width),
    y: clampValue(point.y, y, y + height),
  });
}

function computeSegmentDistance(point: Point, [start, end]: [Point, Point]): number {
  const run = end.x - start.x;
  const rise = end.y - start.y;
  const projection = (point.x - start.x) * run + (point.y - start.y) * rise;
  const fraction = projection <= 0 ? 0 : Math.min(1, projection / (run ** 2 + rise ** 2));
  return computeDistance(point, { x: start.x + fraction * run, y: start.y + fraction * rise });
}

function computeLayerDistance(point: Point, layer: Layer, layout: LayerLayout): number {
  switch (layer.type) {
    case 'line':
    case 'arrow':
      return computeSegmentDistance(point, computeEndpoints(layer, layout));
    case 'circle': {
      const gap = computeDistance(point, scalePoint(layer, layout)) - computeRadius(layer, layout);
      // The interior is a hit, but any other layer within `HIT_RADIUS` takes precedence.
      return gap < 0 ? Math.min(-gap, HIT_RADIUS) : gap;
    }
    default:
      return computeRectDistance(point, layout.measureLabel(layer));
  }
}

/**
 * The index of the nearest layer within half a touch target of `point`, or null. A tie goes to
 * `selectedIndex`, then to the topmost layer. The selected layer's whole bounding box is a hit.
 */
export function findLayerIndexAt(
  point: Point,
  layers: Layer[],
  layout: LayerLayout,
  selectedIndex: number | null = null,
): number | null {
  const [nearest] = layers
    .map((layer, index) => {
      const isSelected = index === selectedIndex;
      const distance = computeLayerDistance(point, layer, layout);
      const isInSelection =
        isSelected && computeRectDistance(point, computeBounds(layer, layout)) === 0;
      return {
        index,
        distance: isInSelection ? Math.min(distance, HIT_RADIUS) : distance,
        zIndex: isSelected ? layers.length : index,
      };
    })
    .filter(({ distance }) => distance <= HIT_RADIUS)
    .sort((a, b) => a.distance - b.distance || b.zIndex - a.zIndex);
  return nearest?.index ?? null;
}
