import { colors, markupColors } from '@/theme';

import { createFlatPose } from '../../dev/poses';
import { openApp } from './support/openApp';
import { expectText, tapButton } from './support/phone';
import { aimAtLandmark, openCamera, setCameraView } from './support/room';
import {
  captureViewport,
  computeCentroid,
  findPixels,
  fitLine,
  POST_COLOR,
} from './support/roomPixels';

/** Within this radius the post is not covered by a control or by the plumb bob. */
const SAMPLE_RADIUS_PX = 230;

async function openGuide() {
  const page = await openApp({ deviceScaleFactor: 2 });
  await openCamera(page);
  return page;
}

function findCentralPixels(image, color) {
  return findPixels(image, color).filter(({ x, y }) => Math.hypot(x, y) < SAMPLE_RADIUS_PX);
}

async function expectLineAlongPost(page, lineColor) {
  const roomImage = await captureViewport(page, { isGuideHidden: true });
  const post = fitLine(findCentralPixels(roomImage, POST_COLOR));
  const linePixels = findCentralPixels(await captureViewport(page), lineColor).filter(
    pixel => Math.abs(post.measureDistancePx(pixel)) < 15,
  );

  expect(linePixels.length).toBeGreaterThan(4 * SAMPLE_RADIUS_PX);
  expect(Math.abs(fitLine(linePixels).angleDeg - post.angleDeg)).toBeLessThan(0.1);
  expect(Math.abs(post.measureDistancePx(computeCentroid(linePixels)))).toBeLessThan(1);
}

test.each([5, -5, 95, 85, -85, -95])(
  'at roll %d the plumb line lies along the plumb post',
  async rollDeg => {
    const page = await openGuide();

    await aimAtLandmark(page, 'plumbPost', { rollDeg, pitchDeg: -4 });

    await expectLineAlongPost(page, markupColors.yellow);
  },
);

test('the lines turn green when the phone is square', async () => {
  const page = await openGuide();

  await aimAtLandmark(page, 'plumbPost', { rollDeg: 0.4, pitchDeg: -4 });
  await page.getByLabel('Tilt +0.4°, square').waitFor();

  await expectLineAlongPost(page, colors.okOnImage);
});

test('calibrating a skewed camera brings the plumb line onto the post', async () => {
  const page = await openGuide();
  await setCameraView(page, { cameraSkewDeg: 2 });
  await aimAtLandmark(page, 'plumbPost', { rollDeg: 2, pitchDeg: -4 });

  await tapButton(page, 'Not calibrated');
  await tapButton(page, 'Confirm');
  await expectText(page, 'Camera calibrated');
  await aimAtLandmark(page, 'plumbPost', { rollDeg: 7, pitchDeg: -4 });

  await expectLineAlongPost(page, markupColors.yellow);
});

test('over the floor, the bubble floats to the high side and is centered when level', async () => {
  const page = await openGuide();
  const findBubble = async color => computeCentroid(findPixels(await captureViewport(page), color));

  await setCameraView(page, { upVector: createFlatPose(4, 2) });
  const tiltedCenter = await findBubble(markupColors.yellow);
  await setCameraView(page, { upVector: createFlatPose() });
  const levelCenter = await findBubble(colors.okOnImage);

  expect(tiltedCenter.x).toBeGreaterThan(40);
  expect(tiltedCenter.y / tiltedCenter.x).toBeCloseTo(-0.5, 1);
  expect(Math.hypot(levelCenter.x, levelCenter.y)).toBeLessThan(1);
});
