import { buildLayers } from '@/domain/guide/guideLayers';
import { listSaveWarnings } from '@/domain/guide/toolStatus';

import { buildCheckPlumb, buildFindCenter, buildMarkup, parsePoints } from '../support/guides';
import { createPinholeCamera, getOpeningPoint, OPENING_CORNERS } from '../support/pinholeCamera';

const { photo, projectToLayer } = createPinholeCamera({ yawDeg: 5, pitchDeg: 5, rollDeg: 7 });

function computeBearingDeg({ x, y, x2, y2 }) {
  return (Math.atan2((x2 - x) * photo.widthPx, (y - y2) * photo.heightPx) * 180) / Math.PI;
}

test('the plumb and level lines cross at the center, turned by the roll', () => {
  const layers = buildLayers(buildMarkup({ hasCenterLine: true }), photo);

  expect(layers.map(computeBearingDeg)).toEqual([expect.closeTo(7), expect.closeTo(97)]);
  expect(layers.flatMap(({ x, y, x2, y2 }) => [x + x2, y + y2])).toEqual(
    Array(4).fill(expect.closeTo(1, 9)),
  );
});

test.each([
  ['a library photo', null],
  ['a photo of the floor', createPinholeCamera({ pitchDeg: -85 }).photo.capturePose],
])('%s gets a small center mark and no plumb line', (_name, capturePose) => {
  const layers = buildLayers(buildMarkup({ hasCenterLine: true }), { ...photo, capturePose });

  expect(layers.map(computeBearingDeg)).toEqual([expect.closeTo(135), expect.closeTo(45)]);
  expect(layers[0].x2 - layers[0].x).toBeLessThan(0.05);
});

test('divisions are equal on the real rectangle', () => {
  const findCenter = buildFindCenter(OPENING_CORNERS.map(projectToLayer), {
    columnCount: 12,
    rowCount: 3,
  });
  const layers = buildLayers(buildMarkup({ findCenter }), photo);

  expect(layers).toHaveLength(13 + 4);
  layers.slice(0, 13).forEach((layer, index) => {
    expect(layer.x).toBeCloseTo(projectToLayer(getOpeningPoint({ x: index / 12, y: 0 })).x, 9);
  });
});

test('a plumb check is a line and a label with its judgment', () => {
  const checkPlumb = buildCheckPlumb(parsePoints('0.5,0.2 0.5,0.7'));

  expect(buildLayers(buildMarkup({ checkPlumb }), createPinholeCamera().photo)).toMatchObject([
    { type: 'line', guideTool: 'checkPlumb', x: 0.5, x2: 0.5 },
    { type: 'text', guideTool: 'checkPlumb', text: 'OK · 0.0° out of plumb' },
  ]);
});

test.each([
  [
    'crossed corners',
    { findCenter: buildFindCenter(parsePoints('0.9,0.1 0.1,0.1 0.9,0.9 0.1,0.9')) },
  ],
  ['one plumb handle', { checkPlumb: buildCheckPlumb(parsePoints('0.5,0.2')) }],
])('%s: no layers, and a warning before saving', (_name, guideOverrides) => {
  const markup = buildMarkup(guideOverrides);

  expect(buildLayers(markup, photo)).toEqual([]);
  expect(listSaveWarnings(markup.guide, photo)).toEqual([expect.stringContaining('unfinished')]);
});

test.each([
  ['below the rectangle', '0.2,0.2 0.8,0.2 0.8,0.7 0.2,0.7 0.4,0.3', 0.805],
  ['beside the marker when the rectangle fills the photo', '0,0 1,0 1,1 0,1 0.4,0.9', 0.795],
])('the label of a marker is %s', (_name, pointsText, expectedY) => {
  const findCenter = buildFindCenter(parsePoints(pointsText), { widthMm: 1820 });

  expect(buildLayers(buildMarkup({ findCenter }), photo).at(-1).y).toBeCloseTo(expectedY, 3);
});
