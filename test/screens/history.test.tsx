import { screen, waitFor } from '@testing-library/react-native';

import { buildMeasurementInsert } from '@/database/measurementCommands';

import { createFakeServices } from '../support/fakeServices';
import { createPopulatedSite } from '../support/populatedSite';
import { buildAngleResult, buildNewMeasurement } from '../support/records';
import { pressControl, renderApp, typeText } from '../support/renderApp';

let services;
let site;

async function openHistory() {
  await renderApp(services);
  await pressControl('Sites');
  await pressControl('History');
}

function expectRowNumbers(expectedNumbers) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByTestId('measurement-row')
        .map(row => row.props.accessibilityLabel.split(',')[0]),
    ).toEqual(expectedNumbers),
  );
}

async function pickDay(label, day) {
  services.datePicker.pickDay.mockResolvedValueOnce(day);
  await pressControl(label);
}

beforeEach(async () => {
  services = await createFakeServices();
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 30) });
  site = await createPopulatedSite(services, 'Tanaka house');
});

afterEach(() => jest.useRealTimers());

describe('filters', () => {
  beforeEach(async () => {
    await openHistory();
    await pressControl('Filters');
  });

  test.each([
    ['Level', ['#1']],
    ['NG', ['#2']],
    ['Calc', []],
  ])('%s lists %j until its chip is removed', async (label, expectedNumbers) => {
    await pressControl(label);
    await pressControl('Show results');
    await expectRowNumbers(expectedNumbers);

    await pressControl(`Remove filter: ${label}`);
    await expectRowNumbers(['#2', '#1']);
  });

  test('an end before the start moves the start to that day', async () => {
    await pickDay('From: Any date', '2027-01-09');
    await pickDay('To: Any date', '2027-01-07');

    expect(screen.getByLabelText('From: 7 Jan 2027')).toBeOnTheScreen();
  });

  test('a canceled date dialog keeps the day', async () => {
    await pickDay('From: Any date', '2027-01-09');
    await pickDay('From: 9 Jan 2027', null);
    await pressControl('Show results');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

describe('measurement detail', () => {
  async function openMeasurement(label) {
    await openHistory();
    await pressControl(label);
    await screen.findByLabelText('Edit tags and memo');
  }

  test('shows how the reading was taken and judged', async () => {
    await openMeasurement(/^#1,/);

    for (const text of ['X 0.3° / Y 0.0°', 'OK', /Back · Not calibrated/, 'roof', 'ridge']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    for (const label of ['Target: 0.0°', 'Threshold: ± 0.5°', 'Time: 7 Jan 2027, 09:30', /^Play/]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows a calculation with its inputs', async () => {
    const result = {
      kind: 'calc',
      judgment: 'NONE',
      calcType: 'convert',
      calcInput: { text: '10 tsubo', values: {} },
      calcOutput: { text: '33.06 m²', values: {} },
    };
    await services.recordStore.createMeasurement(buildNewMeasurement(site.siteId, { result }));
    await openMeasurement(/^#3, 33.06 m²/);

    expect(screen.getByText(/10 tsubo/)).toBeOnTheScreen();
    expect(screen.queryByText('Threshold')).toBeNull();
  });

  test('marks an imported record', async () => {
    await services.database.executeBatch(
      buildMeasurementInsert({
        id: 'imported',
        siteId: site.siteId,
        result: buildAngleResult({ method: null, thresholdDeg: null, targetDeg: null }),
        createdAt: new Date().toISOString(),
        isImported: true,
      }),
    );
    await openMeasurement(/^#3,.*Imported/);

    expect(screen.getByText(/^From a scanned report code/)).toBeOnTheScreen();
  });

  test('opens the linked photo', async () => {
    await openMeasurement(/^#2,/);
    await pressControl(/^Other photo/);

    expect(await screen.findByLabelText('Saved photo with its markings')).toBeOnTheScreen();
  });

  test('an edit survives full storage, and changes only the tags and the memo', async () => {
    await openMeasurement(/^#1,/);
    await pressControl('Edit tags and memo');
    await pressControl('roof');
    await typeText('Tags', 'gable');
    await typeText('Memo', 'verge');
    services.disk.isFull = true;
    await pressControl('Save');
    await screen.findByText(/^Storage full/);

    services.disk.isFull = false;
    await pressControl('Save');

    expect(await screen.findByText('verge')).toBeOnTheScreen();
    expect(await services.recordStore.getMeasurement(site.measurement.id)).toEqual({
      ...site.measurement,
      tagLabels: ['gable'],
      memo: 'verge',
    });
  });

  test('Delete returns to the list without the record', async () => {
    await openMeasurement(/^#1,/);
    await pressControl('Delete');
    await pressControl('Delete measurement');

    await expectRowNumbers(['#2']);
    expect(services.fileStore.files.has(site.measurement.audioPath)).toBe(false);
  });
});
