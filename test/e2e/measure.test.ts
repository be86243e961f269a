import { createEdgePose, createFlatPose, createUprightPose } from '../../dev/poses';
import { expectReadout, openMeasure, saveToNewSite } from './support/measure';
import { openApp } from './support/openApp';
import {
  callStore,
  expectText,
  fillField,
  listMeasurements,
  restartApp,
  selectOption,
  setSwitches,
  setUpVector,
  tapButton,
} from './support/phone';

/** Longer than the double-tap interval, as a real walk to the next post is. */
const MOVE_DURATION_MS = 500;

async function getCircle(page, testId) {
  return page.getByTestId(testId).evaluate(element => {
    const { x, y, width } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + width / 2, radius: width / 2 };
  });
}

test('twelve posts take one tap each after the first, and survive a restart', async () => {
  const page = await openApp();
  await openMeasure(page, createUprightPose(0.1));
  await tapButton(page, 'Use Angle mode');
  await selectOption(page, 'Edge');
  await saveToNewSite(page);

  for (let postNumber = 2; postNumber <= 12; postNumber += 1) {
    await setUpVector(page, createUprightPose(postNumber / 10));
    await page.waitForTimeout(MOVE_DURATION_MS);
    await tapButton(page, 'Save to Tanaka house · posts');
    await expectText(page, `Saved #${postNumber} `);
  }
  await restartApp(page);

  expect((await listMeasurements(page)).reverse()).toMatchObject(
    Array.from({ length: 12 }, (_, index) => ({
      sequenceNumber: index + 1,
      valueDeg: (899 - index) / 10,
      judgment: index < 5 ? 'OK' : 'NG',
      tagLabels: ['posts'],
    })),
  );
});

test('SQLITE_FULL keeps the sheet and stores nothing, and a retry makes one record', async () => {
  const page = await openApp();
  await openMeasure(page, createFlatPose(0.3));
  await tapButton(page, 'Save…');
  await fillField(page, 'Site name', 'Tanaka house');
  await fillField(page, 'Memo', 'north sill');

  await setSwitches(page, { isStorageFull: true });
  await tapButton(page, 'Save');
  await expectText(page, 'Storage full');
  expect(await page.getByRole('textbox', { name: 'Memo' }).inputValue()).toBe('north sill');
  expect(await callStore(page, 'listSites')).toEqual([]);
  expect(await listMeasurements(page)).toEqual([]);

  await setSwitches(page, { isStorageFull: false });
  await tapButton(page, 'Save');
  await expectText(page, 'Saved #1');
  expect(await listMeasurements(page)).toMatchObject([{ xDeg: 0.3, memo: 'north sill' }]);
});

test.each([
  [0.54, 0.54, 'OK'],
  [0.56, 0, 'NG'],
])('the bubble at X %d°, Y %d° agrees with its %s badge', async (xDeg, yDeg, judgment) => {
  const page = await openApp();
  await openMeasure(page, createFlatPose(xDeg, yDeg));
  await expectReadout(page, 'judgment-badge', judgment);
  await page.getByTestId('level-bubble').waitFor();

  const ring = await getCircle(page, 'level-ring');
  const bubble = await getCircle(page, 'level-bubble');
  const distance = Math.hypot(bubble.x - ring.x, bubble.y - ring.y);

  expect(bubble.x).toBeGreaterThan(ring.x);
  expect(distance + bubble.radius <= ring.radius).toBe(judgment === 'OK');
});

test('neither the number nor the buttons move when the state changes', async () => {
  const page = await openApp();
  await openMeasure(page, createFlatPose());
  await page.getByTestId('level-bubble').waitFor();
  const getLayout = () =>
    Promise.all([
      page.getByTestId('reading-value').boundingBox(),
      page.getByRole('button', { name: 'Hold' }).boundingBox(),
    ]);
  const initialLayout = await getLayout();

  await saveToNewSite(page);
  await setUpVector(page, createEdgePose('left'));
  await tapButton(page, 'Use Angle mode');
  await setUpVector(page, createUprightPose());
  await expectText(page, 'Back or edge?');

  expect(await getLayout()).toEqual(initialLayout);
});
