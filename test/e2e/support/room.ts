import { LANDMARKS } from '../../../dev/room/landmarks';
import { createPhotoImage, createProjection } from '../../../dev/room/projection';
import { createAimedView } from '../../../dev/room/views';
import { openTab, selectOption, tapButton } from './phone';

export { FIXTURE_OFFSET, OPENING_HEIGHT_MM, OPENING_WIDTH_MM } from '../../../dev/room/landmarks';

/** Spans more than the two averaging windows that the app keeps. */
const SETTLING_SAMPLE_COUNT = 25;

export function getSimulation(page) {
  return page.evaluate(() => window.devControls.getSimulation());
}

/** Waits until the app's sample buffer holds the current pose only. */
function waitForSettledPose(page) {
  return page.evaluate(async sampleCount => {
    for (let index = 0; index < sampleCount; index += 1) {
      await new Promise(resolve => setTimeout(resolve, 20));
    }
  }, SETTLING_SAMPLE_COUNT);
}

export async function setCameraView(page, view) {
  await page.evaluate(values => window.devControls.setCameraView(values), view);
  await waitForSettledPose(page);
}

/**
 * Aims at `plumbPost`, `leaningPost`, `opening` or `beam`. `options` are those of
 * `createAimedView`, and `pointName` selects the landmark's point to aim at.
 */
export function aimAtLandmark(page, name, { pointName = 'center', ...options } = {}) {
  return setCameraView(page, createAimedView(LANDMARKS[name][pointName], options));
}

/** Maps each point of a landmark to its position, 0 to 1 across a photo taken now. */
export async function getLandmarkPoints(page, name) {
  const simulation = await getSimulation(page);
  const { upVector, cameraZoom, cameraSkewDeg } = simulation;
  const quarterTurn = (Math.round(Math.atan2(upVector.x, upVector.y) / (Math.PI / 2)) + 4) % 4;
  const image = createPhotoImage(quarterTurn, cameraZoom);
  const { convertToCameraAxes, projectToPixel } = createProjection(simulation, {
    ...image,
    rotationDeg: image.rotationDeg + cameraSkewDeg,
  });
  return Object.fromEntries(
    Object.entries(LANDMARKS[name]).map(([pointName, point]) => {
      const { x, y } = projectToPixel(convertToCameraAxes(point));
      return [pointName, { x: x / image.widthPx, y: y / image.heightPx }];
    }),
  );
}

/** Opens the camera from the Photo tab. */
export async function openCamera(page) {
  await openTab(page, 'Photo');
  await tapButton(page, 'Open camera');
  await page.waitForFunction(() => window.devControls.getSimulation().isCameraActive);
}

/** Presses the shutter of the open camera, and waits until the editor has replaced it. */
export async function takePhoto(page) {
  await page.waitForFunction(() => window.devControls.getSimulation().isCameraActive);
  await waitForSettledPose(page);
  await tapButton(page, 'Take photo');
  await page.waitForFunction(() => !window.devControls.getSimulation().isCameraActive);
}

/** Selects 1×, 2× or 4× on the open camera. */
export async function selectZoom(page, zoom) {
  await selectOption(page, `Zoom ${zoom}×`);
  await page.waitForFunction(
    value => window.devControls.getSimulation().cameraZoom === value,
    zoom,
  );
}
