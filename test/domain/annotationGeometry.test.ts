import { findLayerIndexAt } from '@/domain/annotation/hitTest';
import { createShape, moveAnnotation } from '@/domain/annotation/shapes';

import { ARROW, CIRCLE, LAYER_LAYOUT, STAMP, TEXT } from '../support/annotations';
import { parsePoints } from '../support/guides';

describe('createShape', () => {
  function dragShape(type, pointsText, photoSize = LAYER_LAYOUT) {
    const [start, end] = parsePoints(pointsText);
    return createShape({ type, color: 'yellow', start, end }, photoSize);
  }

  test('an arrow ends at the edge of the photo', () => {
    expect(dragShape('arrow', '0.1,0.25 1.4,-2')).toEqual({ ...ARROW, x2: 1, y2: 0 });
  });

  test.each([
    ['0.5,0.5 0.7,0.5', { width: 300, height: 400 }],
    ['0.5,0.5 0.5,0.65', { width: 300, height: 400 }],
    ['0.5,0.5 0.55,0.5', { width: 1200, height: 300 }],
  ])('the drag %s on %j gives a radius relative to the short side', (pointsText, photoSize) => {
    expect(dragShape('circle', pointsText, photoSize).r).toBeCloseTo(0.2);
  });

  test("a circle's diameter is limited to the long side", () => {
    expect(dragShape('circle', '0,0 1,1').r).toBeCloseTo(200 / 300);
  });

  test.each([
    ['arrow', '0.5,0.5 0.52,0.5'],
    ['circle', '0.5,0.5 0.5,0.5'],
    ['arrow', '-0.5,0.5 -0.1,0.5'],
  ])('the %s drag %s is too short on the photo', (type, pointsText) => {
    expect(dragShape(type, pointsText)).toBeNull();
  });
});

describe('moveAnnotation', () => {
  test('an arrow keeps its length and direction at an edge', () => {
    expect(moveAnnotation(ARROW, { x: 2, y: -2 })).toEqual({
      ...ARROW,
      x: 0.6,
      y: 0,
      x2: 1,
      y2: 0,
    });
  });

  test.each([CIRCLE, TEXT, STAMP])('the center of a $type layer stays on the photo', layer => {
    expect(moveAnnotation(layer, { x: -2, y: 0.25 })).toEqual({ ...layer, x: 0, y: 0.75 });
  });
});

describe('findLayerIndexAt', () => {
  const DIAGONAL = { ...ARROW, x: 0, y: 0, x2: 1, y2: 1 };

  test.each([
    ['hits an arrow within half a touch target', '90,123', [ARROW], null, 0],
    ['misses an arrow beyond it', '90,126', [ARROW], null, null],
    ['misses the extension of an arrow', '200,100', [ARROW], null, null],
    ['hits the interior of a circle', '150,200', [CIRCLE], null, 0],
    ['prefers a label inside a later circle', '150,200', [TEXT, CIRCLE], null, 0],
    ['prefers the topmost of two labels', '150,200', [TEXT, STAMP], null, 1],
    ['prefers the selected one of two labels', '150,200', [TEXT, STAMP], 0, 0],
    ["misses the corner of an arrow's bounds", '280,20', [DIAGONAL], null, null],
    ['hits that corner once the arrow is selected', '280,20', [DIAGONAL], 0, 0],
  ])('%s', (_name, pointText, layers, selectedIndex, expectedIndex) => {
    const [point] = parsePoints(pointText);

    expect(findLayerIndexAt(point, layers, LAYER_LAYOUT, selectedIndex)).toBe(expectedIndex);
  });
});
