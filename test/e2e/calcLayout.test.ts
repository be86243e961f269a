import { expectFigure, openCalculator } from './support/calc';
import { expectUnobscured } from './support/expectUnobscured';
import { openApp } from './support/openApp';
import { fillField, SMALL_SCREEN } from './support/phone';

const HEIGHT_ABOVE_KEYBOARD = 360;

/** Types `lossText` into Material's last field, then shrinks the viewport as the keyboard does. */
async function openKeyboardOnLoss(lossText) {
  const page = await openApp();
  await openCalculator(page, 'Material');
  await fillField(page, 'Area', '25');
  await fillField(page, 'Coverage per unit', '1.62');
  await fillField(page, 'Loss', lossText);
  await page.setViewportSize({ ...SMALL_SCREEN, height: HEIGHT_ABOVE_KEYBOARD });
  return page;
}

test('the result, the focused field and Save stay visible above the keyboard', async () => {
  const page = await openKeyboardOnLoss('10');

  await expectUnobscured(page, '[aria-label="Loss"]');
  await expectUnobscured(page, '[data-testid="calc-result"]');
  await expectUnobscured(page, '[aria-label="Save result"]');
});

test('the error of the focused field stays visible above the keyboard', async () => {
  const page = await openKeyboardOnLoss('60');

  await expectUnobscured(page, '[role="alert"]');
});

test('a field takes 20 characters and no more', async () => {
  const page = await openApp();
  await openCalculator(page, 'Material');
  await fillField(page, 'Coverage per unit', '1');

  await page.getByRole('textbox', { name: 'Area' }).pressSequentially('9'.repeat(21));

  await expectFigure(page, 'Net units', '9'.repeat(20));
});
