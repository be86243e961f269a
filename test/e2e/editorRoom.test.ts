import {
  dragHandle,
  enterRealSize,
  getToolStatus,
  listPhotos,
  openSavedPhoto,
  placeCorners,
  placeEdge,
  savePhoto,
} from './support/editor';
import { openApp } from './support/openApp';
import {
  callStore,
  expectText,
  listMeasurements,
  restartApp,
  selectOption,
  tapButton,
} from './support/phone';
import {
  aimAtLandmark,
  FIXTURE_OFFSET,
  getLandmarkPoints,
  openCamera,
  OPENING_HEIGHT_MM,
  OPENING_WIDTH_MM,
  takePhoto,
} from './support/room';

const TILTED_VIEW = { rollDeg: 7, pitchDeg: 15 };

async function photographLandmark(name, viewOptions) {
  const page = await openApp();
  await openCamera(page);
  await aimAtLandmark(page, name, viewOptions);
  const points = await getLandmarkPoints(page, name);
  await takePhoto(page);
  return { page, points };
}

test('finds the center of an opening seen 30° off square, and the fixture, within 5 mm', async () => {
  const { page, points } = await photographLandmark('opening', { offSquareDeg: 30 });
  await placeCorners(page, points);
  await enterRealSize(page, String(OPENING_WIDTH_MM), String(OPENING_HEIGHT_MM));
  await expectText(page, 'Drag the square marker');
  await dragHandle(page, 'Fixture marker', points.fixture);

  const [, leftText, upText] = /(\d+) mm left.*\n(\d+) mm above/.exec(await getToolStatus(page));
  expect(Math.abs(Number(leftText) - FIXTURE_OFFSET.leftMm)).toBeLessThanOrEqual(5);
  expect(Math.abs(Number(upText) - FIXTURE_OFFSET.upMm)).toBeLessThanOrEqual(5);

  const [, vertical, , , horizontal] = (await savePhoto(page)).layers;
  const { center, fixture } = points;
  const lineX =
    vertical.x +
    ((vertical.x2 - vertical.x) * (center.y - vertical.y)) / (vertical.y2 - vertical.y);
  const lineY =
    horizontal.y +
    ((horizontal.y2 - horizontal.y) * (center.x - horizontal.x)) / (horizontal.x2 - horizontal.x);
  // The fixture's known offset gives the scale near the center.
  expect(
    Math.abs((lineX - center.x) / (fixture.x - center.x)) * FIXTURE_OFFSET.leftMm,
  ).toBeLessThan(5);
  expect(Math.abs((lineY - center.y) / (fixture.y - center.y)) * FIXTURE_OFFSET.upMm).toBeLessThan(
    5,
  );
});

test.each([
  ['plumbPost', -5, 'OK', /^0\.[01]° out of plumb/],
  ['plumbPost', 5, 'OK', /^0\.[01]° out of plumb/],
  ['leaningPost', -5, 'NG', /^1\.[456]° out of plumb, top leans left, 2\d mm\/m/],
  ['leaningPost', 5, 'NG', /^1\.[456]° out of plumb, top leans left, 2\d mm\/m/],
])(
  '%s, aimed %i° aside with 7° of roll and 15° of pitch, is %s',
  async (name, aimErrorDeg, judgment, expectedStatus) => {
    const { page, points } = await photographLandmark(name, { ...TILTED_VIEW, aimErrorDeg });
    await placeEdge(page, points.top, points.bottom);

    expect(await getToolStatus(page)).toMatch(expectedStatus);
    expect(await page.getByTestId('plumb-judgment').innerText()).toBe(judgment);
    const photo = await savePhoto(page);
    expect(await listMeasurements(page)).toMatchObject([
      { photoId: photo.id, judgment, targetDeg: 90, method: { placement: 'camera' } },
    ]);
  },
);

test.each([97, 187, -83])(
  'the leaning post reads the same with the phone rolled %i°',
  async rollDeg => {
    const { page, points } = await photographLandmark('leaningPost', { rollDeg, aimErrorDeg: 3 });
    await placeEdge(page, points.top, points.bottom);

    expect(await getToolStatus(page)).toMatch(/^1\.[456]° out of plumb, top leans left/);
  },
);

test('the beam is not judged', async () => {
  const { page, points } = await photographLandmark('beam', TILTED_VIEW);
  await placeEdge(page, points.left, points.right);

  await expectText(page, 'For level or slope, put the phone on the work');
  await savePhoto(page);
  expect(await listMeasurements(page)).toMatchObject([{ judgment: 'NONE' }]);
});

test('one placed handle gives no reading and no measurement', async () => {
  const { page } = await photographLandmark('plumbPost');
  await selectOption(page, 'Check plumb');
  await dragHandle(page, 'Top of the edge', { x: 0.4, y: 0.1 });

  expect(await getToolStatus(page)).toMatch(/^Drag both handles/);
  expect((await savePhoto(page)).layers).toEqual([]);
  expect(await listMeasurements(page)).toEqual([]);
});

test('a re-save adds a measurement only when the handles change the result', async () => {
  const { page, points } = await photographLandmark('leaningPost');
  await placeEdge(page, points.top, points.bottom);
  await savePhoto(page);
  const [firstMeasurement] = await listMeasurements(page);
  await callStore(page, 'updateSettings', { thresholdDeg: 5 });
  await restartApp(page);
  await openSavedPhoto(page);

  await tapButton(page, 'Edit');
  expect(await page.getByTestId('plumb-judgment').innerText()).toBe('NG');
  await Promise.all([savePhoto(page), expectText(page, 'no new measurement')]);
  expect(await listMeasurements(page)).toEqual([firstMeasurement]);

  await tapButton(page, 'Edit');
  await placeEdge(page, { x: 0.5, y: 0.1 }, { x: 0.5, y: 0.9 });
  await Promise.all([savePhoto(page), expectText(page, 'with a new plumb measurement')]);
  expect(await listMeasurements(page)).toMatchObject([{ judgment: 'OK' }, firstMeasurement]);
});

test('leaving a fresh shot asks first', async () => {
  const { page } = await photographLandmark('plumbPost');
  await expectText(page, 'Drag to draw an arrow');
  await tapButton(page, 'Go back');
  await tapButton(page, 'Discard');

  await page.getByTestId('tool-status').waitFor({ state: 'detached' });
  expect(await listPhotos(page)).toEqual([]);
});
