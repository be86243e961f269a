import { createFlatPose } from '../../../dev/poses';
import { expectReadout, openMeasure } from '../support/measure';
import { openApp } from '../support/openApp';
import { expectText, openTab, restartApp, tapButton } from '../support/phone';

async function expectZeroedReading(page) {
  await expectText(page, 'Zeroed +1.2°');
  await expectReadout(page, 'reading-x', '0.0°');
  await expectReadout(page, 'reading-y', '0.0°');
}

test('acceptance check 2: Zero calibration', async () => {
  const page = await openApp();
  await openMeasure(page, createFlatPose(1.2, -0.7));
  await expectReadout(page, 'reading-x', '1.2°');
  await expectReadout(page, 'reading-y', '−0.7°');

  await tapButton(page, 'Zero');
  await expectZeroedReading(page);

  await restartApp(page);
  await openTab(page, 'Measure');
  await expectZeroedReading(page);
});
