import { PNG } from 'pngjs';

import { measureColor, YELLOW } from '../support/pixels';
import {
  convertToPage,
  placeCorners,
  readStoredFile,
  savePhoto,
  waitForPaint,
} from './support/editor';
import { openApp } from './support/openApp';
import { LARGE_SCREEN, selectOption, SMALL_SCREEN } from './support/phone';
import { aimAtLandmark, openCamera, selectZoom, takePhoto } from './support/room';
import { computeCentroid, findPixels, FIXTURE_COLOR } from './support/roomPixels';

const CORNERS = {
  topLeft: { x: 0.1, y: 0.2 },
  topRight: { x: 0.6, y: 0.2 },
  bottomRight: { x: 0.6, y: 0.6 },
  bottomLeft: { x: 0.1, y: 0.6 },
};
const LINE_POINTS = [
  { x: 0.1, y: 0.3 },
  { x: 0.6, y: 0.3 },
  { x: 0.2, y: 0.2 },
  { x: 0.2, y: 0.6 },
  { x: 0.35, y: 0.3 },
  { x: 0.2, y: 0.4 },
];

/** The distance from `pixel` to the center of the `color` pixels within `radiusPx` of it. */
function measureErrorPx(png, color, { x, y }, radiusPx) {
  const region = {
    left: x - radiusPx,
    top: y - radiusPx,
    right: x + radiusPx,
    bottom: y + radiusPx,
  };
  const { center } = measureColor(png, color, region);
  return Math.hypot(center.x - x, center.y - y);
}

test.each([
  [1, SMALL_SCREEN],
  [2, SMALL_SCREEN],
  [1, LARGE_SCREEN],
  [2, LARGE_SCREEN],
])('the aim point and the lines are saved within 2 px, at %i× on %j', async (zoom, viewport) => {
  const page = await openApp({ viewport, deviceScaleFactor: 2 });
  await openCamera(page);
  await selectZoom(page, zoom);
  await aimAtLandmark(page, 'opening', { pointName: 'fixture' });
  await takePhoto(page);
  await placeCorners(page, CORNERS);
  // Hides the handles and the magnifier.
  await selectOption(page, 'Centre line');
  await waitForPaint(page);

  const screenshot = PNG.sync.read(await page.screenshot());
  for (const point of LINE_POINTS) {
    const { x, y } = await convertToPage(page, point);
    expect(measureErrorPx(screenshot, YELLOW, { x: 2 * x, y: 2 * y }, 20)).toBeLessThan(2);
  }

  const { renderedPath } = await savePhoto(page);
  const png = PNG.sync.read(await readStoredFile(page, renderedPath));
  expect([png.width, png.height]).toEqual([1536, 2048]);
  const fixtureOffset = computeCentroid(findPixels(png, FIXTURE_COLOR));
  expect(Math.hypot(fixtureOffset.x, fixtureOffset.y)).toBeLessThan(2);
  for (const { x, y } of LINE_POINTS) {
    expect(measureErrorPx(png, YELLOW, { x: x * png.width, y: y * png.height }, 20)).toBeLessThan(
      2,
    );
  }
});
