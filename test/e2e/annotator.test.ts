import { PNG } from 'pngjs';

import { hasColorAt, measureColor, OK_GREEN, YELLOW } from '../support/pixels';
import { buildAngleResult, buildNewMeasurement } from '../support/records';
import {
  addAngleLabel,
  addStamp,
  addText,
  dragOnPhoto,
  drawArrow,
  drawCircle,
  selectColor,
  tapPhoto,
} from './support/annotator';
import {
  convertToPage,
  createGrayPng,
  importPhoto,
  listPhotoFiles,
  listPhotos,
  openSavedPhoto,
  openSaveSheet,
  readStoredFile,
  savePhoto,
  submitSaveSheet,
  waitForPaint,
} from './support/editor';
import { openApp } from './support/openApp';
import {
  callStore,
  expectText,
  fillField,
  openTab,
  restartApp,
  setSwitches,
  tapButton,
} from './support/phone';

const RED = [255, 59, 48];
const BLUE = [46, 168, 255];
const WHITE = [255, 255, 255];

const TAIL = { x: 0.1, y: 0.15 };
const MIDPOINT = { x: 0.25, y: 0.15 };
const TIP = { x: 0.4, y: 0.15 };

async function readFlattenedPng(page, { renderedPath }) {
  return PNG.sync.read(await readStoredFile(page, renderedPath));
}

function expectCenteredAt(png, color, { x, y }, region) {
  const { center } = measureColor(png, color, region);
  expect(Math.hypot(center.x - x * png.width, center.y - y * png.height)).toBeLessThan(3);
}

async function isYellowOnScreen(page, point) {
  await waitForPaint(page);
  const { x, y } = await convertToPage(page, point);
  return hasColorAt(PNG.sync.read(await page.screenshot()), x, y, YELLOW);
}

async function openPhotoWithArrow() {
  const page = await openApp();
  await importPhoto(page);
  await drawArrow(page, TAIL, TIP);
  return page;
}

test.each([
  ['portrait', 600, 800],
  ['landscape', 960, 540],
])(
  'the PNG of a %s photo has each kind of layer where it was drawn',
  async (_name, width, height) => {
    const page = await openApp();
    const siteId = await callStore(page, 'createSite', { name: 'Tanaka house', note: '' });
    await callStore(
      page,
      'createMeasurement',
      buildNewMeasurement(siteId, { result: buildAngleResult() }),
    );
    await restartApp(page);
    const file = createGrayPng(width, height);
    await importPhoto(page, file);

    await drawArrow(page, TAIL, TIP);
    await selectColor(page, 'Red');
    await drawCircle(page, { x: 0.75, y: 0.25 }, { x: 0.85, y: 0.25 });
    await addAngleLabel(page, { x: 0.25, y: 0.82 });
    await selectColor(page, 'Blue');
    await addStamp(page, { x: 0.25, y: 0.35 });
    await addText(page, '間柱を交換', { x: 0.75, y: 0.8 });
    await selectColor(page, 'White');
    const photo = await savePhoto(page);

    expect(photo.layers.map(layer => layer.type)).toEqual([
      'arrow',
      'circle',
      'angle',
      'levelOk',
      'text',
    ]);
    const png = await readFlattenedPng(page, photo);
    expectCenteredAt(png, YELLOW, MIDPOINT);
    expectCenteredAt(png, RED, { x: 0.75, y: 0.25 });
    expectCenteredAt(png, BLUE, { x: 0.25, y: 0.82 });
    expectCenteredAt(png, OK_GREEN, { x: 0.25, y: 0.35 });
    expectCenteredAt(png, WHITE, { x: 0.75, y: 0.8 }, { left: width / 2 });
    expect(hasColorAt(png, 0.85 * width, 0.25 * height, RED)).toBe(true);
    expect((await readStoredFile(page, photo.originalPath)).equals(file.buffer)).toBe(true);
  },
);

test('the canvas follows a move, an undo, a redo and a delete', async () => {
  const page = await openPhotoWithArrow();
  const movedPoint = { x: 0.5, y: 0.6 };
  const sampleScreen = async () => [
    await isYellowOnScreen(page, MIDPOINT),
    await isYellowOnScreen(page, movedPoint),
  ];

  await tapPhoto(page, MIDPOINT);
  await dragOnPhoto(page, MIDPOINT, movedPoint);
  expect(await sampleScreen()).toEqual([false, true]);

  await tapButton(page, 'Undo');
  expect(await sampleScreen()).toEqual([true, false]);

  await tapButton(page, 'Redo');
  expect(await sampleScreen()).toEqual([false, true]);

  await tapPhoto(page, movedPoint);
  await tapButton(page, 'Delete');
  expect(await sampleScreen()).toEqual([false, false]);
});

test('a saved photo reopens with its layers editable, on an unchanged original', async () => {
  const page = await openPhotoWithArrow();
  await addText(page, 'Gap', { x: 0.5, y: 0.8 });
  await savePhoto(page);
  await restartApp(page);
  await openSavedPhoto(page);
  await tapButton(page, 'Edit');

  await dragOnPhoto(page, { x: 0.5, y: 0.8 }, { x: 0.7, y: 0.6 });
  await tapButton(page, 'Edit text');
  await fillField(page, 'Text', '隙間 3 mm');
  await tapButton(page, 'Apply');
  await tapPhoto(page, MIDPOINT);
  await tapButton(page, 'Delete');
  const photo = await savePhoto(page);

  expect(photo.layers).toMatchObject([{ type: 'text', text: '隙間 3 mm' }]);
  expectCenteredAt(await readFlattenedPng(page, photo), YELLOW, { x: 0.7, y: 0.6 });
  expect((await readStoredFile(page, photo.originalPath)).equals(createGrayPng().buffer)).toBe(
    true,
  );
});

test('with the camera denied, a library photo is annotated and saved', async () => {
  const page = await openApp();
  await setSwitches(page, { isCameraDenied: true });
  await openTab(page, 'Photo');
  await expectText(page, 'Camera access is off');
  await expectText(page, 'Open Settings');

  await importPhoto(page);
  await drawCircle(page);

  expect((await savePhoto(page)).layers).toMatchObject([{ type: 'circle' }]);
});

test('a failed save keeps the editor and its layers', async () => {
  const page = await openPhotoWithArrow();
  await openSaveSheet(page);
  await setSwitches(page, { isStorageFull: true });
  await tapButton(page, 'Save');
  await expectText(page, 'Storage full');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  expect(await isYellowOnScreen(page, MIDPOINT)).toBe(true);

  await setSwitches(page, { isStorageFull: false });
  expect((await savePhoto(page)).layers).toMatchObject([{ type: 'arrow' }]);
});

test('a failed re-save keeps the earlier version whole, and the retry stores the new one', async () => {
  const page = await openPhotoWithArrow();
  const earlierPhoto = await savePhoto(page);
  const earlierBytes = await readStoredFile(page, earlierPhoto.renderedPath);
  await openSavedPhoto(page);
  await tapButton(page, 'Edit');
  await drawCircle(page);
  await openSaveSheet(page);
  await setSwitches(page, { isStorageFull: true });
  await tapButton(page, 'Save');

  await expectText(page, 'Storage full');
  expect(await listPhotos(page)).toEqual([earlierPhoto]);
  expect(await listPhotoFiles(page)).toHaveLength(3);
  expect((await readStoredFile(page, earlierPhoto.renderedPath)).equals(earlierBytes)).toBe(true);

  await setSwitches(page, { isStorageFull: false });
  expect((await submitSaveSheet(page)).layers).toMatchObject([
    { type: 'arrow' },
    { type: 'circle' },
  ]);
});
