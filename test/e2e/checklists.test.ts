import { buildItemTexts } from '../support/checklists';
import { openSiteChecklists, openTemplates } from './support/checklists';
import { openApp } from './support/openApp';
import {
  callStore,
  expectText,
  fillField,
  restartApp,
  selectOption,
  tapButton,
} from './support/phone';

/** Waits until the element is the hit target at its own center; fails on timeout. */
function expectInViewport(page, label) {
  return page.waitForFunction(selector => {
    const element = document.querySelector(selector);
    const box = element?.getBoundingClientRect();
    return element?.contains(
      document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2),
    );
  }, `[aria-label="${label}"]`);
}

test('a checklist started from a typed template survives a restart', async () => {
  const page = await openApp();
  await callStore(page, 'createSite', { name: 'Tanaka house', note: '' });
  await restartApp(page);
  await openSiteChecklists(page);
  await tapButton(page, 'Start checklist');
  await tapButton(page, 'New template');
  await fillField(page, 'Template name', 'Frame');
  await page.getByRole('textbox', { name: 'New item' }).pressSequentially('Sill\nPosts\n\nBolts');
  await tapButton(page, 'Save');
  await tapButton(page, 'Frame, 3 items');
  await selectOption(page, 'OK, item 1');
  await selectOption(page, 'NG, item 2');
  await tapButton(page, 'Add note, item 2');
  await fillField(page, 'Note', '北側 4 mm');
  await tapButton(page, 'Save note');
  await page.getByRole('button', { name: 'Edit note, item 2' }).waitFor();

  await restartApp(page);
  await openSiteChecklists(page);
  await tapButton(page, /^Frame, 2\/3, 1 NG/);
  await expectText(page, '北側 4 mm');
});

test('the editor scrolls to an added item and follows a moved one', async () => {
  const page = await openApp();
  await openTemplates(page);
  await tapButton(page, 'New template');
  await fillField(page, 'New item', buildItemTexts(30).join('\n'));
  await expectInViewport(page, 'Item 30: Check 30');

  await tapButton(page, 'Item 30: Check 30');
  for (let moveIndex = 0; moveIndex < 10; moveIndex += 1) {
    await tapButton(page, 'Move up');
  }
  await expectInViewport(page, 'Item 20: Check 30');
});
