import { act, screen, waitFor } from '@testing-library/react-native';

import { createFlatPose } from '../../dev/poses';
import { openAnnotator } from '../support/annotatorScreen';
import { setAppState } from '../support/measureScreen';
import { buildAngleResult, buildNewMeasurement } from '../support/records';
import { pressControl, typeText } from '../support/renderApp';

const CALC_RESULT = {
  kind: 'calc',
  judgment: 'NONE',
  calcType: 'convert',
  calcInput: { text: '10 tsubo', values: {} },
  calcOutput: { text: '33.06 m²', values: {} },
};

async function listOptionLabels() {
  const options = await screen.findAllByTestId('reading-option');
  return options.map(option => option.props.accessibilityLabel);
}

async function openLiveReading(options) {
  const annotator = await openAnnotator(options);
  await pressControl('Angle label');
  await pressControl('Use live reading');
  return annotator;
}

describe('a saved measurement', () => {
  async function seedTwoSites(recordStore, siteId) {
    for (const overrides of [
      { memo: 'sill' },
      { result: CALC_RESULT },
      { site: { type: 'new', name: 'Sato shed' }, result: buildAngleResult({ judgment: 'NG' }) },
    ]) {
      await recordStore.createMeasurement(buildNewMeasurement(siteId, overrides));
      jest.advanceTimersByTime(1000);
    }
  }

  test('is listed from any site, newest first, unless it is a calculation', async () => {
    await openAnnotator({ seedStore: seedTwoSites });
    await pressControl('Angle label');

    expect(await listOptionLabels()).toEqual([
      '#1 · Sato shed, 21.8°, NG',
      '#1 · Tanaka house, X 0.3° / Y 0.0°, OK',
    ]);
  });

  test('is found by its memo', async () => {
    await openAnnotator({ seedStore: seedTwoSites });
    await pressControl('Angle label');
    await typeText('Search', 'sill');

    await waitFor(() => expect(screen.getByTestId('reading-option')).toHaveTextContent(/Tanaka/));
  });

  test('has the space of the live reading button during a search', async () => {
    await openAnnotator({ seedStore: seedTwoSites });
    await pressControl('Angle label');
    await typeText('Search', 'no such word');
    await screen.findByText('No matching readings');

    expect(screen.queryByLabelText('Use live reading')).toBeNull();
  });

  test('becomes a label whose text cannot be edited', async () => {
    const { saveLayers } = await openAnnotator({ seedStore: seedTwoSites });
    await pressControl('Angle label');
    await pressControl(/Sato shed/);

    expect(screen.queryByLabelText('Edit text')).toBeNull();
    expect(await saveLayers()).toMatchObject([
      { type: 'angle', text: expect.stringMatching(/^21\.8° · NG/) },
    ]);
  });

  test('is reachable behind a full page of calculations', async () => {
    await openAnnotator({
      async seedStore(recordStore, siteId) {
        for (const result of [buildAngleResult(), ...Array(50).fill(CALC_RESULT)]) {
          await recordStore.createMeasurement(buildNewMeasurement(siteId, { result }));
        }
      },
    });
    await pressControl('Angle label');
    await pressControl('Show older');

    expect(await listOptionLabels()).toEqual(['#1 · Tanaka house, 21.8°, OK']);
  });
});

describe('the live reading', () => {
  async function addHeldReading({ streamMotion, saveLayers }, upVector) {
    await streamMotion(() => upVector);
    await pressControl('Hold');
    await streamMotion(() => upVector);
    await streamMotion(() => createFlatPose(0, 30));
    await pressControl('Add to photo');
    return (await saveLayers())[0].text;
  }

  test('cannot be added before it is held', async () => {
    const { streamMotion } = await openLiveReading();
    await streamMotion(() => createFlatPose(0.3));

    expect(screen.getByLabelText('Add to photo')).toBeDisabled();
  });

  test('keeps the held value when the phone is picked up', async () => {
    expect(await addHeldReading(await openLiveReading(), createFlatPose(0.3))).toBe(
      'X 0.3° / Y 0.0° · OK\nTarget 0.0° ± 0.5°\nNot calibrated',
    );
  });

  test.each([
    ['reversal', 'X 0.0° / Y 0.0° · OK\nTarget 0.0° ± 0.5°'],
    ['zero', 'X 0.0° / Y 0.0° · OK\nTarget 0.0° ± 0.5°\nZeroed +1.2°, relative reading'],
  ])('applies a stored %s offset', async (method, expectedText) => {
    const offset = { xDeg: 1.2, yDeg: 0, angleDeg: 0 };
    const calibration = { placement: 'faceUp', method, offset, setAt: '2026-05-12T00:00:00.000Z' };
    const annotator = await openLiveReading({
      seedStore: recordStore => recordStore.saveCalibration(calibration),
    });

    expect(await addHeldReading(annotator, createFlatPose(1.2))).toBe(expectedText);
  });

  test('is not held while the phone is moving', async () => {
    const { streamMotion } = await openLiveReading();
    await streamMotion(() => createFlatPose(0));
    await pressControl('Hold');
    await streamMotion(timeMs => createFlatPose(2 + timeMs / 200), 1200);
    expect(screen.getByText('Hold still…')).toBeOnTheScreen();

    await pressControl('Cancel');
    expect(screen.getByLabelText('Add to photo')).toBeDisabled();
  });

  test('runs the sensor only while its sheet is open in the foreground', async () => {
    const { listeners } = (await openAnnotator()).services.sensorSource;
    const listenerCounts = [];
    for (const runStep of [
      () => pressControl('Angle label'),
      () => pressControl('Use live reading'),
      () => setAppState('background'),
      () => setAppState('active'),
      () => pressControl('Close'),
    ]) {
      await runStep();
      listenerCounts.push(listeners.size);
    }

    expect(listenerCounts).toEqual([0, 1, 0, 1, 0]);
  });

  test('gives a message without a sensor', async () => {
    const { services } = await openLiveReading();
    await act(async () => services.sensorSource.emitUnavailable());

    expect(screen.getByText('Sensor not available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Hold')).toBeNull();
  });
});
