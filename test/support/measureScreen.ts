import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFlatPose } from '../../dev/poses';
import { createFakeServices } from './fakeServices';
import { buildNewMeasurement } from './records';
import { renderApp } from './renderApp';
import { createSample } from './samples';
import { FIRST_PAGE } from './testStore';

export const QUICK_SAVE_LABEL = 'Save to Tanaka house · posts';

const SAMPLE_INTERVAL_MS = 20;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });
}

export async function longPressControl(label) {
  await fireEventAsync(screen.getByLabelText(label), 'longPress');
  await advanceTime(0);
}

export function expectReading(valueText, judgmentText) {
  expect(screen.getByTestId('reading-value')).toHaveTextContent(valueText);
  if (judgmentText === null) {
    expect(screen.queryByTestId('judgment-badge')).toBeNull();
  } else {
    expect(screen.getByTestId('judgment-badge')).toHaveTextContent(judgmentText);
  }
}

/** Opens Measure on fake timers, at noon unless `now` is given. `hasQuickSave` stores record #1 first. */
export async function openMeasure({ settings, hasQuickSave = false, now } = {}) {
  const services = await createFakeServices();
  const { recordStore, sensorSource } = services;
  jest.useFakeTimers({ now: now ?? new Date(2026, 4, 12, 12) });
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();

  const siteId = await recordStore.createSite({ name: 'Tanaka house', note: '' });
  if (settings) {
    await recordStore.updateSettings(settings);
  }
  if (hasQuickSave) {
    await recordStore.createMeasurement(
      buildNewMeasurement(siteId, { tagLabels: ['posts'], memo: 'north side' }),
    );
  }
  await renderApp(services);

  /** Emits `getUpVector(elapsedMs)` at 50 Hz. */
  async function streamMotion(getUpVector, durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      await act(async () => {
        sensorSource.emitSample(createSample(getUpVector(elapsedMs), Date.now()));
        await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);
      });
    }
  }

  return {
    services,
    streamPose: (upVector, durationMs = 520) => streamMotion(() => upVector, durationMs),
    /** Tilts at 5° a second from 2°, which is never stable. */
    streamDrift: durationMs => streamMotion(timeMs => createFlatPose(2 + timeMs / 200), durationMs),
    listRecords: () => recordStore.listMeasurements({}, FIRST_PAGE),
  };
}
