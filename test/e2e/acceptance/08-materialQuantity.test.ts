import { expectFigure, openCalculator } from '../support/calc';
import { openApp } from '../support/openApp';
import { fillField } from '../support/phone';

test('acceptance check 8: Material quantity', async () => {
  const page = await openApp();
  await openCalculator(page, 'Material');

  await fillField(page, 'Area', '25');
  await fillField(page, 'Coverage per unit', '1.62');
  await fillField(page, 'Loss', '10');

  await expectFigure(page, 'Net units', '16');
  await expectFigure(page, 'With loss', '17');
});
