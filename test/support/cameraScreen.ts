import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createCameraPose } from '../../dev/poses';
import { createFakeServices } from './fakeServices';
import { pressControl, renderApp } from './renderApp';

const SAMPLE_INTERVAL_MS = 20;

let sampleTimeMs = 0;

export async function layOutViewfinder() {
  await fireEventAsync(await screen.findByTestId('viewfinder'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 536 } },
  });
}

/** Renders the app and opens the camera from the Photo tab. Returns its services. */
export async function openCameraScreen(overrides = {}) {
  const services = await createFakeServices(overrides);
  await renderApp(services);
  await pressControl('Photo');
  await pressControl('Open camera');
  await layOutViewfinder();
  return services;
}

/** Emits samples of one pose for `durationMs` of sensor time. Use fake timers, or the sensor may time out. */
export function holdCameraPose({ sensorSource }, rollDeg, pitchDeg = 0, durationMs = 600) {
  return act(async () => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      sampleTimeMs += SAMPLE_INTERVAL_MS;
      sensorSource.emitSample({ ...createCameraPose(rollDeg, pitchDeg), t: sampleTimeMs });
    }
  });
}

export function queryOverlayPart(testId) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}
