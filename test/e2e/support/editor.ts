import { PNG } from 'pngjs';

import { callStore, expectText, fillField, openTab, selectOption, tapButton } from './phone';

const SITE_NAME = 'Tanaka house';

const CORNER_LABELS = {
  topLeft: 'Top left corner',
  topRight: 'Top right corner',
  bottomRight: 'Bottom right corner',
  bottomLeft: 'Bottom left corner',
};

export const SAMPLE_CORNERS = {
  topLeft: { x: 0.1, y: 0.1 },
  topRight: { x: 0.9, y: 0.2 },
  bottomRight: { x: 0.9, y: 0.8 },
  bottomLeft: { x: 0.1, y: 0.9 },
};

export function createGrayPng(width = 600, height = 800) {
  const png = new PNG({ width, height });
  png.data.fill(Buffer.from([128, 128, 128, 255]));
  return { name: 'gray.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Returns the file chooser that stands in for the photo library. */
export async function openLibrary(page) {
  await openTab(page, 'Photo');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose from library'),
  ]);
  return chooser;
}

/** `file` is a path or a Playwright file payload. */
export async function importPhoto(page, file = createGrayPng()) {
  const chooser = await openLibrary(page);
  await chooser.setFiles(file);
}

export function getEditedPhoto(page) {
  return page.getByRole('img', { name: 'Photo being edited' });
}

/** Converts `point`, 0 to 1 across the photo, to page coordinates. */
export async function convertToPage(page, point) {
  const { x, y, width, height } = await getEditedPhoto(page).boundingBox();
  return { x: x + point.x * width, y: y + point.y * height };
}

export function waitForPaint(page) {
  return page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

export async function getHandleCenter(page, name) {
  await waitForPaint(page);
  const { x, y, width, height } = await page.getByRole('radio', { name }).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses a handle and moves it to `point`, 0 to 1 across the photo, without releasing it. */
export async function holdHandleAt(page, name, point) {
  const end = await convertToPage(page, point);
  const start = await getHandleCenter(page, name);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // Leaves the touch slop, in case `point` is within it.
  await page.mouse.move(start.x + 12, start.y);
  await page.mouse.move(end.x, end.y, { steps: 2 });
}

export async function dragHandle(page, name, point) {
  await holdHandleAt(page, name, point);
  await page.mouse.up();
}

export async function placeCorners(page, corners = SAMPLE_CORNERS) {
  await selectOption(page, 'Find centre');
  for (const [id, label] of Object.entries(CORNER_LABELS)) {
    await dragHandle(page, label, corners[id]);
  }
}

export async function placeEdge(page, top, bottom) {
  await selectOption(page, 'Check plumb');
  await dragHandle(page, 'Top of the edge', top);
  await dragHandle(page, 'Bottom of the edge', bottom);
}

export async function enterRealSize(page, widthText, heightText = '') {
  await tapButton(page, 'Size');
  await fillField(page, 'Width', widthText);
  await fillField(page, 'Height', heightText);
  await tapButton(page, 'Apply');
}

export async function getToolStatus(page) {
  await waitForPaint(page);
  return page.getByTestId('tool-status').innerText();
}

/** Opens the Save sheet, and types a site name when there is no site yet. */
export async function openSaveSheet(page) {
  await tapButton(page, 'Save');
  await expectText(page, 'Phase');
  if (!(await callStore(page, 'hasSites'))) {
    await fillField(page, 'Site name', SITE_NAME);
  }
}

export async function listPhotos(page) {
  const [site] = await callStore(page, 'listSites');
  return site ? callStore(page, 'listPhotos', site.id) : [];
}

/** Submits the open Save sheet, and returns the newest photo once the editor has closed. */
export async function submitSaveSheet(page) {
  await tapButton(page, 'Save');
  await page.getByTestId('tool-status').waitFor({ state: 'detached' });
  return (await listPhotos(page))[0];
}

export async function savePhoto(page) {
  await openSaveSheet(page);
  return submitSaveSheet(page);
}

/** Opens the newest photo in the viewer. The tab bar must be visible. */
export async function openSavedPhoto(page) {
  await openTab(page, 'Sites');
  await page.getByTestId('site-row').click();
  await selectOption(page, 'Photos');
  await page.getByTestId('photo-tile').first().click();
}

export function listPhotoFiles(page) {
  return page.evaluate(() => window.devControls.services.fileStore.listFiles('photos'));
}

export async function readStoredFile(page, path) {
  const dataUrl = await page.evaluate(async filePath => {
    const response = await fetch(window.devControls.services.fileStore.getFileUri(filePath));
    const reader = new FileReader();
    reader.readAsDataURL(await response.blob());
    await new Promise(resolve => reader.addEventListener('load', resolve));
    return reader.result;
  }, path);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}
