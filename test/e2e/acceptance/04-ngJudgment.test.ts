import { createFlatPose } from '../../../dev/poses';
import { expectReadout, openMeasure, saveToNewSite } from '../support/measure';
import { openApp } from '../support/openApp';
import { listMeasurements } from '../support/phone';

test('acceptance check 4: NG judgment', async () => {
  const page = await openApp();
  await openMeasure(page, createFlatPose(1.2));

  await saveToNewSite(page);

  await expectReadout(page, 'judgment-badge', 'NG');
  expect(await listMeasurements(page)).toMatchObject([
    { kind: 'level', xDeg: 1.2, yDeg: 0, thresholdDeg: 0.5, judgment: 'NG' },
  ]);
});
