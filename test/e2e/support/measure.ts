import { openTab, fillField, setUpVector, tapButton, expectText } from './phone';

/** Waits until the element with `testId` shows exactly `text`; fails on timeout. */
export function expectReadout(page, testId, text) {
  return page.waitForFunction(
    expected =>
      document.querySelector(`[data-testid="${expected.testId}"]`)?.textContent === expected.text,
    { testId, text },
  );
}

export async function openMeasure(page, upVector) {
  await setUpVector(page, upVector);
  await openTab(page, 'Measure');
  await page.getByTestId('reading-value').getByText('°').waitFor();
}

/** Saves the first record through the Save sheet, creating "Tanaka house" and the tag "posts". */
export async function saveToNewSite(page) {
  await tapButton(page, 'Save…');
  await fillField(page, 'Site name', 'Tanaka house');
  await fillField(page, 'Tags', 'posts');
  await tapButton(page, 'Save');
  await expectText(page, 'Saved #1');
}
