import { screen, within } from '@testing-library/react-native';

import { advanceTime } from '../support/measureScreen';
import { buildNewMeasurement } from '../support/records';
import { pressControl, typeText } from '../support/renderApp';
import { setUpSaveSheet } from '../support/saveSheet';

beforeEach(async () => {
  const { services, openSaveSheet } = await setUpSaveSheet();
  for (const name of ['Ito', 'Kato', 'Miller', 'Sato', 'Suzuki']) {
    await advanceTime(1000);
    const siteId = await services.recordStore.createSite({ name, note: '' });
    await services.recordStore.createMeasurement(
      buildNewMeasurement(siteId, { tagLabels: ['roof'] }),
    );
  }
  await openSaveSheet();
});

test('an older site that is found by name becomes the first, selected suggestion', async () => {
  await pressControl('Other or new site');
  await typeText('Site name', 'tanaka');
  await pressControl('Tanaka house');

  const [, firstSuggestion] = within(screen.getByLabelText('Site')).getAllByRole('radio');
  expect(firstSuggestion).toHaveAccessibleName('Tanaka house');
  expect(firstSuggestion).toBeChecked();
});

test('a suggested tag is listed once, and toggles', async () => {
  await pressControl('roof');
  expect(screen.getByLabelText('roof')).toBeChecked();

  await pressControl('roof');

  expect(screen.getByLabelText('roof')).not.toBeChecked();
});
