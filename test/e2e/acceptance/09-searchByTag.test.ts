import { createFlatPose } from '../../../dev/poses';
import { openMeasure, saveToNewSite } from '../support/measure';
import { openApp } from '../support/openApp';
import { expectText, fillField, openTab, tapButton } from '../support/phone';

test('acceptance check 9: Search by tag', async () => {
  const page = await openApp();
  await openMeasure(page, createFlatPose(0.3));
  await saveToNewSite(page);
  await tapButton(page, 'Save…');
  await fillField(page, 'Tags', 'roof');
  await fillField(page, 'Memo', 'ridge');
  await tapButton(page, 'Save');
  await expectText(page, 'Saved #2');
  await openTab(page, 'Sites');
  await tapButton(page, 'History');
  const rows = page.getByTestId('measurement-row');
  await rows.nth(1).waitFor();

  await fillField(page, 'Search', 'ridge');

  await rows.nth(1).waitFor({ state: 'detached' });
  expect(await rows.allTextContents()).toEqual([expect.stringMatching(/^#2 .*roofridge$/)]);
});
