import { buildNewMeasurement } from '../support/records';
import { openApp } from './support/openApp';
import { callStore, expectText, openTab, restartApp, tapButton } from './support/phone';

const SITE_FIELDS = { name: 'Tanaka house', note: '' };

async function reopenSites(page) {
  await restartApp(page);
  await openTab(page, 'Sites');
}

test.each([
  ['Asia/Tokyo', '2027-01-07', '+09:00', '+09:00', 'Thu 7 Jan 2027'],
  ['America/Los_Angeles', '2027-01-07', '-08:00', '-08:00', 'Thu 7 Jan 2027'],
  // Daylight saving time ends, so this day has 25 hours.
  ['America/Los_Angeles', '2026-11-01', '-07:00', '-08:00', 'Sun 1 Nov 2026'],
])(
  'in %s, a record made at 23:30 on %s is found under that day',
  async (timezoneId, day, startOffset, endOffset, expectedHeading) => {
    const page = await openApp({ timezoneId });
    const siteId = await callStore(page, 'createSite', SITE_FIELDS);
    for (const timeMs of [
      Date.parse(`${day}T00:00${startOffset}`) - 1,
      Date.parse(`${day}T23:30${endOffset}`),
      Date.parse(`${day}T24:00${endOffset}`),
    ]) {
      await page.clock.setFixedTime(timeMs);
      await callStore(page, 'createMeasurement', buildNewMeasurement(siteId));
    }
    await page.clock.setSystemTime('2027-02-01T12:00Z');
    await reopenSites(page);
    await tapButton(page, 'History');

    await tapButton(page, 'Filters');
    for (const label of ['From: Any date', 'To: Any date']) {
      await tapButton(page, label);
      await page.getByLabel('Date', { exact: true }).fill(day);
      await tapButton(page, 'Set date');
    }
    await tapButton(page, 'Show results');

    const rows = page.getByTestId('measurement-row');
    await rows.nth(1).waitFor({ state: 'detached' });
    expect(await rows.allTextContents()).toEqual([expect.stringMatching(/^#2 .*23:30/)]);
    await expectText(page, expectedHeading);
  },
);

test('a swipe to the left deletes a site after confirmation', async () => {
  const page = await openApp();
  const siteId = await callStore(page, 'createSite', SITE_FIELDS);
  await callStore(page, 'createMeasurement', buildNewMeasurement(siteId));
  await reopenSites(page);
  const { x, y, width, height } = await page.getByTestId('site-row').boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.getByRole('button', { name: 'Delete Tanaka house' }).waitFor();
  await page.mouse.up();
  await tapButton(page, 'Delete Tanaka house');
  await expectText(page, '1 measurement, 0 photos and 0 checklists');
  await tapButton(page, 'Delete site');

  await expectText(page, 'No sites yet');
  expect(await callStore(page, 'listSites')).toEqual([]);
});

test('search keeps the focus, and pages through results without mounting them all', async () => {
  const page = await openApp();
  const siteId = await callStore(page, 'createSite', SITE_FIELDS);
  for (let index = 0; index < 70; index += 1) {
    await callStore(page, 'createMeasurement', buildNewMeasurement(siteId, { memo: 'ridge' }));
  }
  await reopenSites(page);
  const searchField = page.getByRole('textbox', { name: 'Search' });
  await searchField.click();

  await page.keyboard.type('ridge');

  expect(await searchField.inputValue()).toBe('ridge');
  await page.waitForFunction(() => {
    const lastRow = [...document.querySelectorAll('[data-testid="measurement-row"]')].at(-1);
    lastRow?.scrollIntoView();
    return lastRow?.textContent.startsWith('#1 ');
  });
  await page.getByRole('button', { name: /^#60,/ }).waitFor({ state: 'detached' });
});
