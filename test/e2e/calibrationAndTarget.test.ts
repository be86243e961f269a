import { createEdgePose, createFlatPose } from '../../dev/poses';
import { openApp } from './support/openApp';
import {
  expectText,
  fillField,
  openTab,
  restartApp,
  selectOption,
  setUpVector,
  tapButton,
} from './support/phone';

/** Waits until the readout shows exactly `valueText`, and returns its judgment. */
async function readJudgment(page, valueText) {
  await page
    .getByTestId('reading-value')
    .and(page.getByText(valueText, { exact: true }))
    .waitFor();
  return page.getByTestId('judgment-badge').textContent();
}

test('raw tilts of +1.3° and −0.3° calibrate to 0.5°, and that surface then reads 0.8°', async () => {
  const page = await openApp();
  await setUpVector(page, createFlatPose(1.3));
  await openTab(page, 'Measure');
  await tapButton(page, 'Not calibrated');
  await tapButton(page, 'Take first reading');
  await expectText(page, 'Step 2 of 2');
  await setUpVector(page, createFlatPose(-0.3));
  await tapButton(page, 'Take second reading');
  await expectText(page, 'X +0.5° / Y 0.0°');
  await tapButton(page, 'Done');
  expect(await readJudgment(page, '0.8°')).toBe('NG');

  await setUpVector(page, createFlatPose(1.3));
  await restartApp(page);
  await openTab(page, 'Measure');

  expect(await readJudgment(page, '0.8°')).toBe('NG');
  await expectText(page, /^Calibrated$/);
});

test('a 4-sun target makes a 21.8° roof OK', async () => {
  const page = await openApp();
  await setUpVector(page, createEdgePose('left', 21.8));
  await openTab(page, 'Measure');
  await selectOption(page, 'Angle');
  expect(await readJudgment(page, '21.8°')).toBe('NG');

  await tapButton(page, '0.0° ± 0.5°');
  await selectOption(page, 'sun');
  await fillField(page, 'Target', '４');
  await tapButton(page, 'Apply');
  await page.getByRole('button', { name: '21.8° ± 0.5°' }).waitFor();
  await page.getByTestId('judgment-badge').filter({ hasNotText: 'NG' }).waitFor();

  expect(await readJudgment(page, '21.8°')).toBe('OK');
});
