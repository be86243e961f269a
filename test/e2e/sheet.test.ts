import { openApp } from './support/openApp';
import { expectText, fillField, SMALL_SCREEN, tapButton } from './support/phone';

const HEIGHT_ABOVE_KEYBOARD = 300;
const FOOTER_PADDING = 8;

/** Resizes the viewport, and waits until Save is docked at its bottom edge; fails on timeout. */
async function expectSaveDockedAt(page, height) {
  await page.setViewportSize({ ...SMALL_SCREEN, height });
  await page.waitForFunction(expectedBottom => {
    const { bottom } = document.querySelector('[aria-label="Save"]').getBoundingClientRect();
    return Math.abs(bottom - expectedBottom) < 1;
  }, height - FOOTER_PADDING);
}

test.each(['no-preference', 'reduce'])(
  'a sheet follows its container and keeps its text, with reducedMotion %s',
  async reducedMotion => {
    const page = await openApp({ reducedMotion });
    await tapButton(page, 'Create site');
    await fillField(page, 'Site name', 'Tanaka house');

    await expectSaveDockedAt(page, SMALL_SCREEN.height);
    await expectSaveDockedAt(page, HEIGHT_ABOVE_KEYBOARD);
    await expectSaveDockedAt(page, SMALL_SCREEN.height);

    await tapButton(page, 'Save');
    await expectText(page, 'Tanaka house');
  },
);
