import { Skia } from '@shopify/react-native-skia';

import { flattenPhoto } from '@/services/photo/flattenPhoto';
import { getImageSize } from '@/services/photo/renderImage';

import { createSolidImage, decodePng, loadTestFonts } from '../support/images';
import { measureColor, YELLOW } from '../support/pixels';

const fonts = loadTestFonts();
const LINE = { type: 'line', color: 'yellow', x: 0.25, y: 0.1, x2: 0.25, y2: 0.7 };
const LABEL = { type: 'text', color: 'yellow', x: 0.5, y: 0.5, text: '≈ 0.8° ±4 mm' };

function drawPng(layer, image = createSolidImage(600, 800)) {
  return decodePng(flattenPhoto(image, [layer], fonts).pngBase64);
}

test.each([
  [600, 800],
  [800, 600],
])('draws a line at its coordinates on a %i × %i photo', (widthPx, heightPx) => {
  const png = drawPng(LINE, createSolidImage(widthPx, heightPx));

  expect(measureColor(png, YELLOW)).toMatchObject({
    top: 0.1 * heightPx,
    bottom: 0.7 * heightPx,
    center: { x: 0.25 * widthPx },
  });
});

describe.each([LINE, LABEL])('a $type layer', layer => {
  test.each([
    ['white', [255, 255, 255]],
    ['black', [0, 0, 0]],
  ])('in %s is visible on a photo of the same color', (color, channels) => {
    const png = drawPng({ ...layer, color }, createSolidImage(600, 800, color));

    expect(600 * 800 - measureColor(png, channels).pixelCount).toBeGreaterThan(500);
  });
});

test.each([
  [0, 0],
  [1, 1],
])('keeps the whole of a label centered at (%i, %i) inside the photo', (x, y) => {
  const centeredBox = measureColor(drawPng(LABEL), YELLOW);
  const box = measureColor(drawPng({ ...LABEL, x, y }), YELLOW);

  expect(box.pixelCount / centeredBox.pixelCount).toBeCloseTo(1, 1);
});

test('wraps a long label to fit a narrow photo', () => {
  const png = drawPng({ ...LABEL, text: '柱'.repeat(200) }, createSolidImage(300, 100));
  const { left, top, right, bottom } = measureColor(png, YELLOW);

  expect(Math.min(left, top, 300 - right, 100 - bottom, right - left)).toBeGreaterThan(0);
});

test('draws Japanese characters as distinct glyphs', () => {
  const [first, second] = ['柱', '梁'].map(text => drawPng({ ...LABEL, text }).data);

  expect(first.equals(second)).toBe(false);
});

test('leaves the source image unchanged', () => {
  const image = createSolidImage(600, 800);
  flattenPhoto(image, [LINE], fonts);

  expect(measureColor(decodePng(image.encodeToBase64()), YELLOW).pixelCount).toBe(0);
});

test('the thumbnail is a JPEG of at most 640 px', () => {
  const { thumbnailBase64 } = flattenPhoto(createSolidImage(1200, 900), [], fonts);
  const thumbnail = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(thumbnailBase64));

  expect(Buffer.from(thumbnailBase64, 'base64').toString('hex', 0, 2)).toBe('ffd8');
  expect(getImageSize(thumbnail)).toEqual({ widthPx: 640, heightPx: 480 });
});
