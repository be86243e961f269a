import { expectFigure, openCalculator, selectUnit } from '../support/calc';
import { openApp } from '../support/openApp';
import { expectText, fillField } from '../support/phone';

test('acceptance check 6: Tatami conversion', async () => {
  const page = await openApp();
  await openCalculator(page, 'Convert');

  await fillField(page, 'Value', '6');
  await selectUnit(page, 'From', 'tatami');
  await selectUnit(page, 'To', 'm²');

  await expectFigure(page, 'Result', '9.72 m²');
  await expectText(page, '6 tatami (1 tatami = 1.62 m²)');
});
