import { createHash } from 'node:crypto';

import { Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';

import { getImageSize } from '@/services/photo/renderImage';
import { encodeReportJpeg } from '@/services/report/encodeReportJpeg';

import { createSolidImage } from '../support/images';

function decodeImage(bytes) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

function createNoiseImage(sidePx) {
  const png = new PNG({ width: sidePx, height: sidePx });
  const noise = createHash('shake128', { outputLength: png.data.length }).digest();
  png.data.set(noise.map((value, index) => (index % 4 === 3 || value > 127 ? 255 : 0)));
  return decodeImage(PNG.sync.write(png, { filterType: 0 }));
}

test.each([
  [2048, 1536, { widthPx: 1200, heightPx: 900 }],
  [1536, 2048, { widthPx: 900, heightPx: 1200 }],
  [400, 300, { widthPx: 400, heightPx: 300 }],
])('encodes a plain %i × %i photo at %j', (widthPx, heightPx, expectedSize) => {
  const bytes = Buffer.from(encodeReportJpeg(createSolidImage(widthPx, heightPx)), 'base64');

  expect(getImageSize(decodeImage(bytes))).toEqual(expectedSize);
});

test.each([450, 1200])('keeps a %i px square of pure noise within 165 kB', sidePx => {
  const base64Data = encodeReportJpeg(createNoiseImage(sidePx));

  expect(Buffer.byteLength(base64Data, 'base64')).toBeLessThanOrEqual(165_000);
});
