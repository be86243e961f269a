import { expectFigure, openCalculator, selectUnit } from '../support/calc';
import { openApp } from '../support/openApp';
import { fillField } from '../support/phone';

test('acceptance check 5: Area conversion', async () => {
  const page = await openApp();
  await openCalculator(page, 'Convert');

  await fillField(page, 'Value', '10');
  await selectUnit(page, 'From', 'tsubo');
  await selectUnit(page, 'To', 'm²');

  await expectFigure(page, 'Result', '33.06 m²');
});
