import { screen, waitFor } from '@testing-library/react-native';

import { createFlatPose } from '../../dev/poses';
import { createFakeServices } from '../support/fakeServices';
import { expectReading, openMeasure, QUICK_SAVE_LABEL } from '../support/measureScreen';
import { createPopulatedSite, readTables } from '../support/populatedSite';
import { pressControl, renderApp, typeText } from '../support/renderApp';

async function deleteEverything() {
  await pressControl(/^Delete all data,/);
  await pressControl('Delete everything');
}

afterEach(() => jest.useRealTimers());

describe('with a populated site', () => {
  let services;
  let initialTables;

  beforeEach(async () => {
    services = await createFakeServices();
    jest.useFakeTimers();
    await createPopulatedSite(services, 'Tanaka house');
    initialTables = await readTables(services.database);
    await renderApp(services);
    await pressControl('Settings');
  });

  test('a new threshold, area unit and tatami standard alter no stored record', async () => {
    await pressControl('tsubo');
    await pressControl('1.82 m²');
    await pressControl(/^Threshold,/);
    await typeText('Threshold', '0.1');
    await pressControl('Apply');
    await screen.findByText('OK within ± 0.1°');

    expect(await services.recordStore.getSettings()).toMatchObject({
      areaUnit: 'tsubo',
      tatamiM2: 1.82,
    });
    expect({ ...(await readTables(services.database)), setting: [] }).toEqual(initialTables);
  });

  test('a tatami standard that cannot be stored is not selected until a retry succeeds', async () => {
    services.disk.isFull = true;
    await pressControl('1.65 m²');
    await screen.findByText(/^Storage full/);
    expect(screen.getByLabelText('1.62 m²')).toBeChecked();

    services.disk.isFull = false;
    await pressControl('1.65 m²');

    await waitFor(() => expect(screen.getByLabelText('1.65 m²')).toBeChecked());
  });

  test('a tag is deleted after a confirmation that states its use', async () => {
    await pressControl(/^Tags,/);
    await pressControl('Delete roof');
    expect(screen.getByText(/^It is on 1 measurement\./)).toBeOnTheScreen();
    await pressControl('Delete tag');

    expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
  });

  test('Delete all data states the counts, and deletes nothing when canceled', async () => {
    await pressControl(/^Delete all data,/);
    await screen.findByText(/^1 site, 2 measurements, 1 photo and 1 checklist/);
    await pressControl('Cancel');

    expect(await readTables(services.database)).toEqual(initialTables);
  });

  test('Delete all data reports full storage and unblocks the screen', async () => {
    services.disk.isFull = true;
    await deleteEverything();

    expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();
    expect(screen.queryByText('Deleting…')).toBeNull();
  });

  test('Delete all data offers a retry when a file remains', async () => {
    jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));
    await deleteEverything();
    await pressControl('Try again');

    await screen.findByText('No sites yet');
    expect(services.fileStore.files.size).toBe(0);
  });
});

test('Delete all data drops the cached settings, the Zero, the held reading and Undo', async () => {
  const phone = await openMeasure({ hasQuickSave: true, settings: { thresholdDeg: 5 } });
  for (const label of ['Zero', QUICK_SAVE_LABEL, 'Hold']) {
    await phone.streamPose(createFlatPose(2));
    await pressControl(label);
    await phone.streamPose(createFlatPose(2));
  }
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();

  await pressControl('Settings');
  await deleteEverything();

  await screen.findByText('No sites yet');
  expect(screen.queryByLabelText('Undo')).toBeNull();
  await pressControl('Measure');
  await phone.streamPose(createFlatPose(1.2));
  expectReading('1.2°', 'NG');
  expect(screen.queryByLabelText(QUICK_SAVE_LABEL)).toBeNull();
});
