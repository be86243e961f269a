import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createPopulatedSite } from '../support/populatedSite';
import { pressControl, renderApp } from '../support/renderApp';
import { loadSnapshot, startFromSnapshot, takeSnapshot } from '../support/storageSnapshot';

const SQLITE_HEADER_BYTES = 100;

let snapshot;

beforeAll(async () => {
  const services = await startFromSnapshot({});
  await createPopulatedSite(services, 'Tanaka house');
  snapshot = takeSnapshot(services);
});

// React logs each error that reaches the error boundary.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('a render error shows the recovery screen, and "Try again" returns to the records', async () => {
  const services = await loadSnapshot(snapshot);
  const [site] = await services.recordStore.listSites();
  const listSites = jest
    .spyOn(services.recordStore, 'listSites')
    .mockResolvedValue([{ ...site, name: { isInvalidChild: true } }]);
  await renderApp(services);

  await pressControl('Sites');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  listSites.mockRestore();
  await pressControl('Try again');
  await pressControl('Sites');

  expect(await screen.findByTestId('site-row')).toHaveTextContent(/^Tanaka house4 records/);
  const { databaseBytes, files } = takeSnapshot(services);
  expect(databaseBytes.equals(snapshot.databaseBytes)).toBe(true);
  expect(files).toEqual(snapshot.files);
});

test.each([
  ['an invalid header', bytes => bytes.fill(1, 0, SQLITE_HEADER_BYTES), /not a database/],
  ['invalid pages', bytes => bytes.fill(1, SQLITE_HEADER_BYTES), /malformed/],
  ['a truncated end', bytes => bytes.subarray(0, bytes.length / 2), /malformed/],
])(
  'a database file with %s shows the error screen and is never recreated',
  async (_description, corruptBytes, expectedMessage) => {
    const databaseBytes = corruptBytes(Buffer.from(snapshot.databaseBytes));
    const services = await loadSnapshot({ ...snapshot, databaseBytes });
    const openDatabase = jest.spyOn(services.recordStore, 'openDatabase');
    const executeBatch = jest.spyOn(services.database, 'executeBatch');
    await renderAsync(<App services={services} />);

    await pressControl('Try again');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(openDatabase).toHaveBeenCalledTimes(2);
    expect(executeBatch).not.toHaveBeenCalled();
    expect(services.fileStore.files).toEqual(snapshot.files);
  },
);
