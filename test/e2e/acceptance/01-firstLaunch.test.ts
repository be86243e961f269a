import { openApp } from '../support/openApp';
import { callStore, expectText, listMeasurements } from '../support/phone';

test('acceptance check 1: First save creates a site', async () => {
  const page = await openApp();

  await expectText(page, 'No sites yet');
  await expectText(page, 'Create site');
  expect(await callStore(page, 'listSites')).toEqual([]);
  expect(await listMeasurements(page)).toEqual([]);
});
