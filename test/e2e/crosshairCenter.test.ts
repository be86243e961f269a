import { PNG } from 'pngjs';

import { openApp } from './support/openApp';
import { LARGE_SCREEN, SMALL_SCREEN } from './support/phone';
import { aimAtLandmark, openCamera, selectZoom, takePhoto } from './support/room';
import { captureViewport, computeCentroid, findPixels, FIXTURE_COLOR } from './support/roomPixels';

const CROP_SIZE_PX = 400;

/** The size of the last captured photo, and the pixels of a square at its center. */
async function readCapturedPhoto(page) {
  const { dataUrl, size } = await page.evaluate(async cropSizePx => {
    const response = await fetch(window.devControls.getSimulation().lastPhotoUri);
    const bitmap = await window.createImageBitmap(await response.blob());
    const { width, height } = bitmap;
    const canvas = Object.assign(document.createElement('canvas'), {
      width: cropSizePx,
      height: cropSizePx,
    });
    canvas.getContext('2d').drawImage(bitmap, (cropSizePx - width) / 2, (cropSizePx - height) / 2);
    return { dataUrl: canvas.toDataURL(), size: [width, height] };
  }, CROP_SIZE_PX);
  return { size, crop: PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64')) };
}

function measureFixture(image) {
  const pixels = findPixels(image, FIXTURE_COLOR);
  const { x, y } = computeCentroid(pixels);
  return { offsetPx: Math.hypot(x, y), radiusPx: Math.sqrt(pixels.length / Math.PI) };
}

test.each([
  { viewport: SMALL_SCREEN, zoom: 1, rollDeg: 4, expectedSize: [3024, 4032] },
  { viewport: SMALL_SCREEN, zoom: 2, rollDeg: 94, expectedSize: [4032, 3024] },
  { viewport: LARGE_SCREEN, zoom: 1, rollDeg: -94, expectedSize: [4032, 3024] },
  { viewport: LARGE_SCREEN, zoom: 2, rollDeg: -4, expectedSize: [3024, 4032] },
])(
  'what is under the crosshair is at the center of the photo: $viewport.width wide, zoom $zoom, roll $rollDeg',
  async ({ viewport, zoom, rollDeg, expectedSize }) => {
    const page = await openApp({ viewport, deviceScaleFactor: 2 });
    await openCamera(page);
    await selectZoom(page, zoom);
    await aimAtLandmark(page, 'opening', { pointName: 'fixture', rollDeg });
    const previewImage = await captureViewport(page, { isGuideHidden: true });
    const previewBox = await page.getByTestId('camera-preview').boundingBox();
    const crosshairBox = await page.getByTestId('crosshair').locator('path').last().boundingBox();

    await takePhoto(page);

    const photo = await readCapturedPhoto(page);
    const [onScreen, inPhoto] = [previewImage, photo.crop].map(measureFixture);
    expect(crosshairBox.x + crosshairBox.width / 2).toBeCloseTo(
      previewBox.x + previewBox.width / 2,
      1,
    );
    expect(crosshairBox.y + crosshairBox.height / 2).toBeCloseTo(
      previewBox.y + previewBox.height / 2,
      1,
    );
    expect(onScreen.offsetPx).toBeLessThan(1);
    expect(inPhoto.offsetPx).toBeLessThan(1);
    expect(photo.size).toEqual(expectedSize);
    // The fixture spans the same share of both images only if the viewport crops nothing.
    expect(previewBox.width / previewBox.height).toBeCloseTo(3 / 4, 3);
    expect(
      Math.abs(onScreen.radiusPx - (inPhoto.radiusPx * previewImage.width) / 3024),
    ).toBeLessThan(1);
  },
);
