import { openTab } from './phone';

export async function openSiteChecklists(page) {
  await openTab(page, 'Sites');
  await page.getByTestId('site-row').click();
  await page.getByRole('radio', { name: /^Checklists/ }).click();
}

export async function openTemplates(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Templates/ }).click();
}
