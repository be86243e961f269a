import { findCenter } from '@/domain/guide/findCenter';
import { formatMarkerReading } from '@/domain/guide/formatGuideReadings';
import { parseLengthMm } from '@/domain/guide/parseLength';

import { buildFindCenter, parsePoints } from '../support/guides';
import { createPinholeCamera, OPENING_CORNERS } from '../support/pinholeCamera';

const { photo, projectToLayer } = createPinholeCamera({ yawDeg: 10, rollDeg: 4 });
const CORNERS = OPENING_CORNERS.map(projectToLayer);

function readMarker(corners, rightMm, upMm, realSize) {
  const marker = projectToLayer({ x: rightMm, y: upMm, z: -3000 });
  return formatMarkerReading(
    findCenter(buildFindCenter([...corners, marker], realSize), photo).marker,
  );
}

test.each([
  [-23, 0, { widthMm: 1820 }, '23 mm left of centre, ±4 mm'],
  [1200, 0, { widthMm: 1820 }, '1200 mm right of centre, ±4 mm'],
  [0, 300, { widthMm: 1820 }, 'Centred left to right, ±4 mm'],
  [50, -40, { heightMm: 2000 }, '40 mm below centre, ±4 mm'],
  [
    50,
    40,
    { widthMm: 1820, heightMm: 2000 },
    '50 mm right of centre, ±4 mm\n40 mm above centre, ±4 mm',
  ],
])('reads a marker %i mm right and %i mm up, given %j', (rightMm, upMm, realSize, expected) => {
  expect(readMarker(CORNERS, rightMm, upMm, realSize)).toBe(expected);
});

test.each([1, 2, 3])('the reading is the same with the handles rotated by %i corners', shift => {
  const corners = [...CORNERS.slice(shift), ...CORNERS.slice(0, shift)];

  expect(readMarker(corners, -23, 400, { widthMm: 1820 })).toBe('23 mm left of centre, ±4 mm');
});

test('the margin is larger on a low-resolution photo', () => {
  const state = buildFindCenter(parsePoints('0,0 1,0 1,1 0,1 0.4,0.4'), { widthMm: 3000 });

  expect(findCenter(state, { widthPx: 300, heightPx: 400 }).marker.x).toEqual({
    offsetMm: -300,
    marginMm: 20,
  });
});

test.each([
  ['three corners', '0.1,0.1 0.9,0.1 0.9,0.9', 'unplaced'],
  ['no marker', '0.1,0.1 0.9,0.1 0.9,0.9 0.1,0.9', 'centered'],
  ['intersecting sides', '0.9,0.1 0.1,0.1 0.9,0.9 0.1,0.9', 'crossed'],
  ['mirrored corners', '0.9,0.1 0.1,0.1 0.1,0.9 0.9,0.9', 'crossed'],
  ['a concave outline', '0.7,0.7 0.9,0.1 0.9,0.9 0.1,0.9', 'crossed'],
  ['three collinear corners', '0.5,0.5 0.9,0.1 0.9,0.9 0.1,0.9', 'collinear'],
  ['four collinear corners', '0.1,0.5 0.3,0.5 0.6,0.5 0.9,0.5', 'collinear'],
  ['coincident corners', '0.1,0.1 0.1,0.1 0.9,0.9 0.1,0.9', 'collinear'],
  [
    'a marker beyond the vanishing line',
    '0.4,0.5 0.6,0.5 0.9,0.9 0.1,0.9 0.3,0.1',
    'markerOffPlane',
  ],
])('the status for %s (%s) is %s', (_name, pointsText, expectedStatus) => {
  const state = buildFindCenter(parsePoints(pointsText), { widthMm: 1820 });

  expect(findCenter(state, photo).status).toBe(expectedStatus);
});

describe('parseLengthMm', () => {
  test.each(['1820', ' 1,820 ', '１８２０', '1820 mm', '１８２０ｍｍ', '1820㎜'])(
    'reads "%s" as 1820',
    text => {
      expect(parseLengthMm(text)).toEqual({ value: 1820, error: null });
    },
  );

  test.each(['1.82', '1.82 m', '182cm', '0', '-1820', '100001', '1e3', 'mm'])(
    'rejects "%s"',
    text => {
      expect(parseLengthMm(text)).toEqual({ value: null, error: expect.stringMatching(/^Enter /) });
    },
  );

  test('an empty field is neither a value nor an error', () => {
    expect(parseLengthMm(' ')).toEqual({ value: null, error: null });
  });
});
