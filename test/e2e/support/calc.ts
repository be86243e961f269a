import { openTab, selectOption } from './phone';

export async function openCalculator(page, name) {
  await openTab(page, 'Calc');
  await selectOption(page, name);
}

export function selectUnit(page, groupName, name) {
  return page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name, exact: true })
    .click();
}

/** Waits until the result's figure named `label` shows exactly `text`; fails on timeout. */
export function expectFigure(page, label, text) {
  return page
    .getByLabel(`${label}: ${text}`, { exact: true })
    .getByText(text, { exact: true })
    .waitFor();
}
