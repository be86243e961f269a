import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { pressControl, renderApp, typeText } from '../support/renderApp';

let services;

async function openSettingsRow(label) {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl(label);
}

beforeEach(async () => {
  services = await createFakeServices();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('Threshold', () => {
  test('a typed value is stored and listed', async () => {
    await openSettingsRow(/^Threshold,/);
    await typeText('Threshold', '０．３');
    await pressControl('Apply');

    expect(await screen.findByText('OK within ± 0.3°')).toBeOnTheScreen();
    expect(await services.recordStore.getSettings()).toMatchObject({ thresholdDeg: 0.3 });
  });

  test.each([
    ['12', 'Enter 0.1° to 10°'],
    ['', 'Enter 0.1° to 10°'],
    ['0.25', 'Enter 0.1° to 10° in steps of 0.1°'],
  ])('%j is refused', async (text, expectedMessage) => {
    await openSettingsRow(/^Threshold,/);
    await typeText('Threshold', text);
    await pressControl('Apply');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await services.recordStore.getSettings()).toMatchObject({ thresholdDeg: 0.5 });
  });

  test('a value that accepts 0° for the stored fall gets a proposal', async () => {
    await services.recordStore.updateSettings({ targetDeg: 0.6, thresholdDeg: 0.2 });
    await openSettingsRow(/^Threshold,/);
    await typeText('Threshold', '1');
    await pressControl('Use ± 0.3°');

    expect(screen.getByLabelText('Threshold')).toHaveDisplayValue('0.3');
  });
});

describe('Calibration reset', () => {
  beforeEach(async () => {
    for (const [placement, method] of [
      ['leftEdge', 'reversal'],
      ['leftEdge', 'zero'],
      ['camera0', 'plumbLine'],
    ]) {
      const offset = { xDeg: 0, yDeg: 0, angleDeg: 0.5 };
      const setAt = '2027-01-07T00:00:00.000Z';
      await services.recordStore.saveCalibration({ placement, method, offset, setAt });
    }
    await openSettingsRow(/^Calibration reset/);
  });

  test('clears Zero and every calibration, including the camera', async () => {
    await pressControl('Reset');

    expect(await screen.findByText('Not calibrated yet')).toBeOnTheScreen();
    expect(await services.recordStore.listCalibrations()).toEqual([]);
  });

  test('clears nothing when canceled', async () => {
    await pressControl('Cancel');

    expect(await screen.findByText('1 of 6 placements calibrated')).toBeOnTheScreen();
    expect(await services.recordStore.listCalibrations()).toHaveLength(3);
  });

  test('reports full storage', async () => {
    services.disk.isFull = true;
    await pressControl('Reset');

    expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();
    expect(await services.recordStore.listCalibrations()).toHaveLength(3);
  });
});
