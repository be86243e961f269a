import { createTestStore } from '../support/testStore';

const REVERSAL = {
  placement: 'faceUp',
  method: 'reversal',
  offset: { xDeg: 0.5, yDeg: -0.25, angleDeg: 0 },
  setAt: '2027-01-07T00:00:00.000Z',
};
const ZERO = { ...REVERSAL, method: 'zero', offset: { xDeg: 12, yDeg: 0, angleDeg: 0 } };

let recordStore;

beforeEach(async () => {
  ({ recordStore } = await createTestStore());
  await recordStore.saveCalibration(REVERSAL);
});

test('saving again replaces the offset', async () => {
  const replacement = { ...REVERSAL, offset: { xDeg: 0.1, yDeg: 0.2, angleDeg: 0 } };

  await recordStore.saveCalibration(replacement);

  expect(await recordStore.listCalibrations()).toEqual([replacement]);
});

test('clearing a zero keeps the calibration of the same placement', async () => {
  await recordStore.saveCalibration(ZERO);

  await recordStore.deleteCalibration(ZERO);

  expect(await recordStore.listCalibrations()).toEqual([REVERSAL]);
});

test('a reversal offset over 5° violates a constraint', async () => {
  await expect(recordStore.saveCalibration({ ...ZERO, method: 'reversal' })).rejects.toThrow(
    'CHECK',
  );
});
