import { screen } from '@testing-library/react-native';

import {
  openChecklistsTab,
  pressSeparately,
  pressTogether,
  renderSampleApp,
} from '../support/checklistScreens';
import { typeText } from '../support/renderApp';

const TEMPLATE_LABEL = 'Frame, 3 items';

let app;

beforeEach(async () => {
  app = await renderSampleApp();
  await openChecklistsTab();
  await pressSeparately('Start checklist');
});

afterEach(() => jest.useRealTimers());

test('a double tap on a template starts one checklist', async () => {
  await pressTogether(TEMPLATE_LABEL, TEMPLATE_LABEL);
  await pressSeparately('Go back');

  expect(screen.getAllByTestId('checklist-row')).toHaveLength(2);
});

test('a template created from the picker can be started', async () => {
  await pressSeparately('New template');
  await typeText('Template name', 'Roof');
  await typeText('New item', 'Ridge');
  await pressSeparately('Save', 'Roof, 1 item');

  expect(screen.getByTestId('checklist-item')).toHaveTextContent(/Ridge/);
});

test('full storage is reported, and the retry starts the checklist', async () => {
  app.disk.isFull = true;
  await pressSeparately(TEMPLATE_LABEL);
  expect(screen.getByText(/^Storage full/)).toBeOnTheScreen();

  app.disk.isFull = false;
  await pressSeparately(TEMPLATE_LABEL);
  expect(screen.getAllByTestId('checklist-item')).toHaveLength(3);
});
