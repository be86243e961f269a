import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createFakeServices } from '../support/fakeServices';
import { pressControl, renderApp, typeText } from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createFakeServices();
  await renderApp(services);
  await pressControl('Create site');
});

test('a new site appears in the list', async () => {
  await typeText('Site name', '  田中邸 ');
  await pressControl('Save');

  expect(await screen.findByTestId('site-row')).toHaveTextContent(/^田中邸0 records/);
});

test.each([
  ['line breaks', 'Tanaka\r\nhouse\n', 'Tanaka house'],
  ['NUL and a tab', '\0Tanaka\thouse', 'Tanaka house'],
  ['an emoji and a combining mark', '👷‍♂️ か\u3099', '👷‍♂️ か\u3099'],
])('a name pasted with %s is stored as one line', async (_description, name, expectedName) => {
  await typeText('Site name', name);
  await pressControl('Save');

  expect(await services.recordStore.listSites()).toMatchObject([{ name: expectedName }]);
});

test('a pasted note keeps its line breaks and the text after NUL', async () => {
  await typeText('Site name', 'Tanaka house');
  await typeText('Note', 'Gate\0code\r\n1234\vPark in the lane');
  await pressControl('Save');

  expect(await services.recordStore.listSites()).toMatchObject([
    { note: 'Gate code\n1234\nPark in the lane' },
  ]);
});

test.each([
  ['a blank name', '\u3000 ', 'Enter a site name'],
  ['an invisible name', '\u202A\0\u202C', 'Enter a site name'],
  ['a 61-character name', '𠮷'.repeat(61), 'Use 60 characters or fewer'],
])('%s is refused', async (_description, name, expectedMessage) => {
  await typeText('Site name', name);
  await pressControl('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await services.recordStore.listSites()).toEqual([]);
});

test('full storage keeps the form and its text', async () => {
  services.disk.isFull = true;
  await typeText('Site name', 'Tanaka house');
  await pressControl('Save');

  expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Tanaka house');
});

test('closing with typed text asks first', async () => {
  await typeText('Site name', 'Tanaka house');
  await pressControl('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a tap on the backdrop dismisses the keyboard before it closes the sheet', async () => {
  const backdrop = screen.getByTestId('backdrop', { includeHiddenElements: true });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  await fireEventAsync.press(backdrop);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Site name')).toBeOnTheScreen();

  await fireEventAsync.press(backdrop);
  expect(screen.queryByLabelText('Site name')).toBeNull();
});
