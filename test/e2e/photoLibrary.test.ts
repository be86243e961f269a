import { addText } from './support/annotator';
import {
  createGrayPng,
  dragHandle,
  enterRealSize,
  getEditedPhoto,
  getHandleCenter,
  getToolStatus,
  holdHandleAt,
  importPhoto,
  listPhotoFiles,
  listPhotos,
  openSavedPhoto,
  openSaveSheet,
  placeCorners,
  readStoredFile,
  SAMPLE_CORNERS,
  savePhoto,
  submitSaveSheet,
} from './support/editor';
import { openApp } from './support/openApp';
import { expectText, restartApp, selectOption, setSwitches, tapButton } from './support/phone';

async function openMarkedPhoto() {
  const page = await openApp();
  await importPhoto(page);
  await placeCorners(page);
  return page;
}

test('a saved photo survives a restart and reopens editable', async () => {
  const page = await openMarkedPhoto();
  await enterRealSize(page, '１，８２０');
  await dragHandle(page, 'Fixture marker', { x: 0.3, y: 0.4 });
  const expectedStatus = await getToolStatus(page);
  const { id, phase } = await savePhoto(page);
  expect(phase).toBe('other');

  await restartApp(page);
  await openSavedPhoto(page);
  await tapButton(page, 'Edit');
  expect(await getToolStatus(page)).toBe(expectedStatus);
  await tapButton(page, 'Divide');
  await tapButton(page, 'More parts across');
  await tapButton(page, 'Done');
  await tapButton(page, 'Colour');
  await selectOption(page, 'Blue');
  await openSaveSheet(page);
  await selectOption(page, 'After');
  const photo = await submitSaveSheet(page);

  await expectText(page, /^After · /);
  expect(photo).toMatchObject({
    id,
    guide: { color: 'blue', findCenter: { columnCount: 3, widthMm: 1820 } },
  });
  expect(await listPhotoFiles(page)).toHaveLength(3);
  expect((await readStoredFile(page, photo.originalPath)).equals(createGrayPng().buffer)).toBe(
    true,
  );
});

test('deleting a photo in the viewer empties the grid and removes its files', async () => {
  const page = await openMarkedPhoto();
  await savePhoto(page);
  await openSavedPhoto(page);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete photo');

  await expectText(page, 'No photos yet');
  expect(await listPhotoFiles(page)).toEqual([]);
});

test('crossed corners give a message, and the lines return when they are uncrossed', async () => {
  const page = await openMarkedPhoto();
  await dragHandle(page, 'Top left corner', { x: 0.98, y: 0.5 });
  await expectText(page, 'The corners are crossed');

  await dragHandle(page, 'Top left corner', SAMPLE_CORNERS.topLeft);
  await expectText(page, 'Centre found');
});

test('the photo is large and keeps its position whatever the panel shows', async () => {
  const page = await openApp();
  await importPhoto(page);
  const expectedBox = await getEditedPhoto(page).boundingBox();
  expect(expectedBox.height).toBeGreaterThan(400);

  await placeCorners(page);
  await enterRealSize(page, '1820', '2000');
  await dragHandle(page, 'Fixture marker', { x: 0.3, y: 0.4 });
  for (const toolLabel of ['Find centre', 'Centre line', 'Check plumb', 'Mark up']) {
    await selectOption(page, toolLabel);
    expect(await getEditedPhoto(page).boundingBox()).toEqual(expectedBox);
  }
  await addText(page, 'Gap', { x: 0.3, y: 0.3 });
  expect(await getEditedPhoto(page).boundingBox()).toEqual(expectedBox);
});

test('a held nudge button keeps moving the selected handle', async () => {
  const page = await openMarkedPhoto();
  const start = await getHandleCenter(page, 'Bottom left corner');
  await page.getByRole('button', { name: 'Nudge right' }).hover();
  await page.mouse.down();
  await page.waitForFunction(minimumX => {
    const box = document.querySelector('[aria-label="Bottom left corner"]').getBoundingClientRect();
    return box.x + box.width / 2 > minimumX;
  }, start.x + 3);
  await page.mouse.up();

  expect((await getHandleCenter(page, 'Bottom left corner')).y).toBeCloseTo(start.y);
});

test('a handle is hidden for as long as the magnifier covers it', async () => {
  const page = await openMarkedPhoto();
  const waitForOpacity = opacity =>
    page.locator(`[aria-label="Top left corner"][style*="opacity: ${opacity};"]`).waitFor();

  await holdHandleAt(page, 'Top right corner', { x: 0.9, y: 0.15 });
  await waitForOpacity(0);
  await page.mouse.up();
  await waitForOpacity(1);

  expect(await getToolStatus(page)).toContain('Centre found');
});

test('full storage keeps the editor and its lines, and the retry succeeds', async () => {
  const page = await openMarkedPhoto();
  await openSaveSheet(page);
  await setSwitches(page, { isStorageFull: true });
  await tapButton(page, 'Save');

  await expectText(page, 'Storage full');
  expect(await listPhotos(page)).toEqual([]);
  expect(await listPhotoFiles(page)).toEqual([]);

  await setSwitches(page, { isStorageFull: false });
  expect((await submitSaveSheet(page)).layers).toHaveLength(6);
});

test('after a corrupt image, another photo can be imported', async () => {
  const page = await openApp();
  await importPhoto(page, {
    name: 'corrupt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expectText(page, 'Could not open this photo');
  await tapButton(page, 'Close');

  await importPhoto(page);
  await expectText(page, 'Drag to draw an arrow');
});
