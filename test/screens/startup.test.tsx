import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeServices } from '../support/fakeServices';
import { pressControl, renderApp } from '../support/renderApp';

// React logs each error that reaches the error boundary.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('the first launch opens the empty Sites list', async () => {
  await renderApp(await createFakeServices());

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

test('a database from a newer release shows an update screen', async () => {
  const services = await createFakeServices();
  await services.database.executeQuery({ sql: 'PRAGMA user_version = 99' });

  await renderAsync(<App services={services} />);

  expect(await screen.findByText('Update Shinzumi')).toBeOnTheScreen();
});

test('a database that fails to open can be retried', async () => {
  const services = await createFakeServices();
  jest
    .spyOn(services.recordStore, 'openDatabase')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderAsync(<App services={services} />);

  await pressControl('Try again');

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});
