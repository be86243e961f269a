import { createFlatPose } from '../../../dev/poses';
import { expectReadout, openMeasure, saveToNewSite } from '../support/measure';
import { openApp } from '../support/openApp';
import { listMeasurements } from '../support/phone';

test('acceptance check 3: OK judgment', async () => {
  const page = await openApp();
  await openMeasure(page, createFlatPose(0.3));

  await saveToNewSite(page);

  await expectReadout(page, 'judgment-badge', 'OK');
  expect(await listMeasurements(page)).toMatchObject([
    { kind: 'level', xDeg: 0.3, yDeg: 0, thresholdDeg: 0.5, judgment: 'OK' },
  ]);
});
