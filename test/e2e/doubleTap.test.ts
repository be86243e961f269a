import { clampValue } from '@/domain/math/numbers';

import { buildItemTexts } from '../support/checklists';
import { openSiteChecklists } from './support/checklists';
import { openApp } from './support/openApp';
import { callStore, openTab, restartApp, selectOption, tapButton } from './support/phone';

const TAP_INTERVAL_MS = 300;

let page;

const getButton = name => page.getByRole('button', { name, exact: true });
const getOkButton = itemNumber => page.getByLabel(`OK, item ${itemNumber}`, { exact: true });

/**
 * Taps the left part of `control`, then the nearest point of `uncoveredControl`.
 * The page's clock is paused, so that the interval does not depend on the machine's speed.
 */
async function doubleTapControl(control, uncoveredControl) {
  await control.click({ trial: true });
  const firstBox = await control.boundingBox();
  const [x, y] = [firstBox.x + 30, firstBox.y + firstBox.height / 2];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.click(x, y);
  await control.waitFor({ state: 'hidden' });
  await page.clock.runFor(TAP_INTERVAL_MS);
  const box = await uncoveredControl.boundingBox();
  await page.mouse.click(
    clampValue(x, box.x + 20, box.x + box.width - 20),
    clampValue(y, box.y + 5, box.y + box.height - 5),
  );
  await page.clock.resume();
}

/** Marks another item first, which any earlier write must precede. */
async function expectNoItemMarkedOk() {
  await selectOption(page, 'NA, item 2');
  await page.getByRole('radio', { name: 'NA, item 2', checked: true }).waitFor();
  expect(await page.getByRole('radio', { name: /^OK/, checked: true }).count()).toBe(0);
}

beforeEach(async () => {
  page = await openApp();
  await callStore(page, 'createSite', { name: 'Tanaka house', note: '' });
  for (const name of ['Frame', 'Roof']) {
    await callStore(page, 'createTemplate', { name, items: buildItemTexts(7) });
  }
  await page.clock.install();
  await restartApp(page);
});

test('a double tap on a row cannot confirm the dialog that it opens', async () => {
  await openTab(page, 'Settings');
  const row = getButton(/^Calibration reset/);
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));

  await doubleTapControl(row, getButton('Reset'));

  expect(await page.getByRole('alertdialog').count()).toBe(1);
});

describe('in checklists', () => {
  beforeEach(async () => {
    await openSiteChecklists(page);
    await tapButton(page, 'Start checklist');
  });

  test('a double tap on a template cannot mark an item of the new checklist', async () => {
    await doubleTapControl(getButton('Roof, 7 items'), getOkButton(1));

    await expectNoItemMarkedOk();
  });

  test('a double tap on Save cannot mark the item behind the sheet', async () => {
    await tapButton(page, 'Roof, 7 items');
    await tapButton(page, 'Add note, item 1');

    await doubleTapControl(getButton('Save note'), getOkButton(4));

    await expectNoItemMarkedOk();
  });
});
