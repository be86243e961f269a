import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { loadPhotoImage } from '@/services/photo/loadPhotoImage';
import { getImageSize, renderImage } from '@/services/photo/renderImage';

import { createSolidImage, decodePng, mockImageFile } from '../support/images';
import { hasColorAt, measureColor } from '../support/pixels';

const URI = 'file:///cache/photo.jpg';

/** 64 × 32 and white, with a 16 px black square at the top left. */
function createJpeg() {
  const image = renderImage({ widthPx: 64, heightPx: 32 }, canvas => {
    canvas.clear(Skia.Color('white'));
    canvas.drawRect(Skia.XYWHRect(0, 0, 16, 16), Skia.Paint());
  });
  return Buffer.from(image.encodeToBytes(ImageFormat.JPEG, 100));
}

/** Inserts an APP1 segment whose only tag is 0x0112, Orientation. */
function addExifOrientation(jpeg, orientation) {
  const segmentHex = `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`;
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(segmentHex, 'hex'), jpeg.subarray(2)]);
}

test.each([
  [1, 64, 8, 8],
  [2, 64, 56, 8],
  [3, 64, 56, 24],
  [4, 64, 8, 24],
  [5, 32, 8, 8],
  [6, 32, 24, 8],
  [7, 32, 24, 56],
  [8, 32, 8, 56],
])('applies EXIF orientation %i once', async (orientation, expectedWidthPx, x, y) => {
  mockImageFile(addExifOrientation(createJpeg(), orientation));

  const { image, originalSize } = await loadPhotoImage(URI);

  expect(originalSize.widthPx).toBe(expectedWidthPx);
  expect(measureColor(decodePng(image.encodeToBase64()), [0, 0, 0]).center).toEqual({ x, y });
});

test.each([
  [4096, 300, 2048, 150],
  [1, 5000, 1, 2048],
  [300, 200, 300, 200],
])('scales %i × %i to %i × %i', async (widthPx, heightPx, expectedWidthPx, expectedHeightPx) => {
  mockImageFile(createSolidImage(widthPx, heightPx).encodeToBytes(ImageFormat.JPEG, 90));

  const { image, originalSize } = await loadPhotoImage(URI);

  expect(originalSize).toEqual({ widthPx, heightPx });
  expect(getImageSize(image)).toEqual({ widthPx: expectedWidthPx, heightPx: expectedHeightPx });
});

test('scales to maxSidePx when it is given', async () => {
  mockImageFile(createSolidImage(300, 200).encodeToBytes());

  const { image } = await loadPhotoImage(URI, 150);

  expect(getImageSize(image)).toEqual({ widthPx: 150, heightPx: 100 });
});

test('puts a transparent image on white', async () => {
  mockImageFile(createSolidImage(8, 8, 'transparent').encodeToBytes());

  const { image } = await loadPhotoImage(URI);

  expect(hasColorAt(decodePng(image.encodeToBase64()), 4, 4, [255, 255, 255])).toBe(true);
});

test.each([
  ['empty data, which a phone returns for a missing file', ''],
  ['a text file', 'not an image'],
])('rejects %s', async (_name, content) => {
  mockImageFile(Buffer.from(content));

  await expect(loadPhotoImage(URI)).rejects.toThrow('not in a supported image format');
});

test.each([1, 3, 6, 8])('rejects a truncated JPEG with EXIF orientation %i', async orientation => {
  const jpeg = Buffer.from(createSolidImage(2400, 600).encodeToBytes(ImageFormat.JPEG, 90));
  mockImageFile(addExifOrientation(jpeg.subarray(0, jpeg.length / 2), orientation));

  await expect(loadPhotoImage(URI)).rejects.toThrow('could not be decoded');
});
