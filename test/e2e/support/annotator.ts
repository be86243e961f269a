import { convertToPage, waitForPaint } from './editor';
import { expectText, fillField, selectOption, tapButton } from './phone';

// Every point runs from 0 to 1 across the photo in the open editor.

/** The position of a new label, unless a shape is anchored near it or a label is at its height. */
const NEW_LABEL_POINT = { x: 0.5, y: 0.5 };

export async function tapPhoto(page, point) {
  const { x, y } = await convertToPage(page, point);
  await page.mouse.click(x, y);
}

export async function dragOnPhoto(page, startPoint, endPoint) {
  await waitForPaint(page);
  const start = await convertToPage(page, startPoint);
  const end = await convertToPage(page, endPoint);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 3 });
  await page.mouse.up();
}

export async function drawArrow(page, tail = { x: 0.1, y: 0.1 }, tip = { x: 0.4, y: 0.3 }) {
  await selectOption(page, 'Mark up');
  await selectOption(page, 'Arrow');
  await dragOnPhoto(page, tail, tip);
}

export async function drawCircle(page, center = { x: 0.7, y: 0.25 }, edge = { x: 0.85, y: 0.25 }) {
  await selectOption(page, 'Mark up');
  await selectOption(page, 'Circle');
  await dragOnPhoto(page, center, edge);
}

/** Labels the photo with the newest saved angle or level measurement. */
export async function addAngleLabel(page, point = { x: 0.5, y: 0.85 }) {
  await selectOption(page, 'Mark up');
  await tapButton(page, 'Angle label');
  await page.getByTestId('reading-option').first().click();
  await expectText(page, 'Angle label selected');
  await dragOnPhoto(page, NEW_LABEL_POINT, point);
}

export async function addStamp(page, point) {
  await selectOption(page, 'Mark up');
  await tapButton(page, 'Level OK');
  await dragOnPhoto(page, NEW_LABEL_POINT, point);
}

export async function addText(page, text, point) {
  await selectOption(page, 'Mark up');
  await tapButton(page, 'Text');
  await fillField(page, 'Text', text);
  await tapButton(page, 'Add to photo');
  await expectText(page, 'Text selected');
  await dragOnPhoto(page, NEW_LABEL_POINT, point);
}

export async function selectColor(page, name) {
  await tapButton(page, 'Colour');
  await selectOption(page, name);
}
