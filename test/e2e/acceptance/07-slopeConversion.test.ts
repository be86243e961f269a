import { expectFigure, openCalculator, selectUnit } from '../support/calc';
import { openApp } from '../support/openApp';
import { fillField } from '../support/phone';

test('acceptance check 7: Slope conversion', async () => {
  const page = await openApp();
  await openCalculator(page, 'Slope');

  await selectUnit(page, 'Slope unit', 'sun');
  await fillField(page, 'Value', '4');

  await expectFigure(page, 'Percent', '40 %');
  await expectFigure(page, 'Angle', '21.8°');
});
