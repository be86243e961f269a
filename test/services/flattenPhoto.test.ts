import { Skia } from '@shopify/react-native-skia';

import { flattenPhoto } from '@/services/photo/flattenPhoto';
import { getImageSize } from '@/services/photo/renderImage';

import { ANGLE, ARROW, CIRCLE, STAMP, TEXT } from '../support/annotations';
import { createSolidImage, decodePng, loadTestFonts } from '../support/images';
import { measureColor, OK_GREEN, YELLOW } from '../support/pixels';

const fonts = loadTestFonts();
const LINE = { type: 'line', color: 'yellow', x: 0.25, y: 0.1, x2: 0.25, y2: 0.7 };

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

describe.each([LINE, ARROW, CIRCLE, TEXT, ANGLE])('a $type layer', layer => {
  test.each([
    ['white', [255, 255, 255]],
    ['black', [0, 0, 0]],
  ])('in %s is visible on a photo of the same color', (color, channels) => {
    const png = drawPng({ ...layer, color }, createSolidImage(600, 800, color));

    expect(600 * 800 - measureColor(png, channels).pixelCount).toBeGreaterThan(500);
  });
});

test.each([
  [600, 800],
  [1600, 400],
])('draws a round circle on a %i × %i photo', (widthPx, heightPx) => {
  const box = measureColor(drawPng(CIRCLE, createSolidImage(widthPx, heightPx)), YELLOW);

  expect(Math.abs(box.right - box.left - (box.bottom - box.top))).toBeLessThanOrEqual(2);
  expect((box.right - box.left) / Math.min(widthPx, heightPx)).toBeCloseTo(2 * CIRCLE.r, 1);
});

test('draws the arrowhead at the second point', () => {
  const png = drawPng(ARROW);
  const [tail, tip] = [{ right: 180 }, { left: 180 }].map(half => measureColor(png, YELLOW, half));

  expect(tip.bottom - tip.top).toBeGreaterThan(4 * (tail.bottom - tail.top));
});

describe.each([
  [TEXT.type, TEXT, YELLOW],
  [ANGLE.type, ANGLE, YELLOW],
  [STAMP.type, STAMP, OK_GREEN],
])('a %s label', (_type, layer, color) => {
  test.each([
    [0, 0],
    [1, 1],
  ])('centered at (%i, %i) is wholly inside the photo', (x, y) => {
    const centeredBox = measureColor(drawPng(layer), color);
    const box = measureColor(drawPng({ ...layer, x, y }), color);

    expect(box.pixelCount / centeredBox.pixelCount).toBeCloseTo(1, 1);
  });

  test('has the same opaque plate on a light and on a dark photo', () => {
    const [onLight, onDark] = ['white', 'black'].map(background =>
      measureColor(drawPng(layer, createSolidImage(600, 800, background)), color),
    );

    expect(onLight.pixelCount / onDark.pixelCount).toBeCloseTo(1, 1);
  });
});

test.each(['柱梁', 'WW', 'a\n'])('fits %j repeated 100 times on a narrow photo', pair => {
  const png = drawPng({ ...TEXT, text: pair.repeat(100) }, createSolidImage(1200, 400));
  const { left, top, right, bottom } = measureColor(png, YELLOW);

  expect(Math.min(left, top, 1200 - right, 400 - bottom, right - left)).toBeGreaterThan(0);
});

test('draws Japanese characters as distinct glyphs', () => {
  const [first, second] = ['柱', '梁'].map(text => drawPng({ ...TEXT, text }).data);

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
