import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { createPopulatedSite } from '../support/populatedSite';
import { pressControl, renderApp, typeText } from '../support/renderApp';

let services;

const listRowIds = () =>
  screen.queryAllByTestId(/^(site|measurement)-row$/).map(row => row.props.testID);

beforeEach(async () => {
  services = await createFakeServices();
  jest.useFakeTimers();
  await services.recordStore.createSite({ name: 'Ridgeway school', note: '' });
  await createPopulatedSite(services, 'Tanaka house');
  await renderApp(services);
  await pressControl('Sites');
});

afterEach(() => jest.useRealTimers());

describe('search', () => {
  test('lists matching sites, then matching measurements', async () => {
    await typeText('Search', 'RIDGE');

    await waitFor(() => expect(listRowIds()).toEqual(['site-row', 'measurement-row']));
    expect(screen.getByTestId('site-row')).toHaveTextContent(/^Ridgeway school/);
  });

  test('keeps the field and the previous results while the next ones load', async () => {
    const searchField = await screen.findByLabelText('Search');
    await typeText('Search', 'roo');
    await screen.findByTestId('measurement-row');
    jest.spyOn(services.recordStore, 'listMeasurements').mockReturnValue(new Promise(() => {}));

    await typeText('Search', 'roof');

    expect(listRowIds()).toEqual(['measurement-row']);
    expect(searchField).toBeOnTheScreen();
  });

  test('shows neither a spinner nor "No matches" before the first results', async () => {
    jest.spyOn(services.recordStore, 'listMeasurements').mockReturnValue(new Promise(() => {}));

    await typeText('Search', 'roof');

    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.queryByText('No matches')).toBeNull();
  });

  test('clearing a search without matches lists every site again', async () => {
    await typeText('Search', 'chimney');
    await screen.findByText('No matches');
    await pressControl('Clear search');

    expect(listRowIds()).toEqual(['site-row', 'site-row']);
  });

  test('a failed search can be retried', async () => {
    jest
      .spyOn(services.recordStore, 'listMeasurements')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await typeText('Search', 'roof');
    await pressControl('Try again');

    expect(await screen.findByTestId('measurement-row')).toBeOnTheScreen();
  });
});

test('the accessibility action of a row asks before deleting, with the counts', async () => {
  const row = await screen.findByLabelText(/^Tanaka house, 4 records/);
  await act(async () => {
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  });

  expect(screen.getByText(/2 measurements, 1 photo and 1 checklist/)).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(await services.recordStore.listSites()).toHaveLength(2);
});

describe('site detail', () => {
  beforeEach(() => pressControl(/^Tanaka house,/));

  test('lists measurements, photos and checklists', async () => {
    expect(await screen.findAllByTestId('measurement-row')).toHaveLength(2);
    await pressControl('Photos');
    expect(await screen.findByTestId('photo-tile')).toBeOnTheScreen();
    await pressControl('Checklists');
    expect(await screen.findByText('Tanaka house handover')).toBeOnTheScreen();
  });

  test('Delete returns to the list without the site', async () => {
    await pressControl('Delete');
    await pressControl('Delete site');

    await waitFor(() => expect(listRowIds()).toEqual(['site-row']));
    expect(services.fileStore.files.size).toBe(0);
  });

  test('Edit survives full storage and succeeds on retry', async () => {
    await pressControl('Edit');
    await typeText('Note', 'Park in the lane');
    services.disk.isFull = true;
    await pressControl('Save');
    await screen.findByText(/^Storage full/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Park in the lane');

    services.disk.isFull = false;
    await pressControl('Save');

    expect(await screen.findByText('Park in the lane')).toBeOnTheScreen();
  });

  test('Edit refuses the name of another site', async () => {
    await pressControl('Edit');
    await typeText('Site name', 'ridgeway school');
    await pressControl('Save');

    expect(await screen.findByText('Another site has this name')).toBeOnTheScreen();
  });
});

test('a new site cannot repeat a name in another case or width', async () => {
  await pressControl('Create site');
  await typeText('Site name', 'ＴＡＮＡＫＡ\u3000house ');
  await pressControl('Save');

  expect(await screen.findByText('Another site has this name')).toBeOnTheScreen();
  expect(await services.recordStore.listSites()).toHaveLength(2);
});
