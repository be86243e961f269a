import { createTestStore } from '../support/testStore';

let recordStore;

beforeEach(async () => {
  ({ recordStore } = await createTestStore());
});

test('a new database has the default settings', async () => {
  expect(await recordStore.getSettings()).toMatchObject({
    thresholdDeg: 0.5,
    tatamiM2: 1.62,
    measureMode: 'level',
    targetDeg: 0,
    uprightTargetDeg: 90,
  });
});

test('a null target is stored, and does not revert to the default', async () => {
  await recordStore.updateSettings({ targetDeg: null });

  expect((await recordStore.getSettings()).targetDeg).toBeNull();
});

test.each([{ thresholdDeg: 0 }, { thresholdDeg: 10.1 }, { thresholdDeg: NaN }, { tatamiM2: 1.5 }])(
  '%p violates a constraint',
  async changes => {
    await expect(recordStore.updateSettings(changes)).rejects.toThrow('CHECK');
  },
);
