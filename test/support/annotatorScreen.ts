import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from './fakeServices';
import { createSolidImage, loadTestFonts, mockImageFile } from './images';
import { buildPhotoChange } from './records';
import { pressControl, renderApp } from './renderApp';
import { createSample } from './samples';

const SAMPLE_INTERVAL_MS = 20;
const canvasFonts = loadTestFonts();

/** Opens a stored photo in the editor, on fake timers. `seedStore` runs before the app starts. */
export async function openAnnotator({ layers = [], seedStore } = {}) {
  const services = await createFakeServices({ canvasFonts });
  const { recordStore, sensorSource } = services;
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();

  const siteId = await recordStore.createSite({ name: 'Tanaka house', note: '' });
  const change = buildPhotoChange(siteId, { layers });
  await recordStore.savePhoto(change);
  await seedStore?.(recordStore, siteId);
  mockImageFile(createSolidImage(60, 80).encodeToBytes());

  await renderApp(services);
  await pressControl('Sites');
  await pressControl(/^Tanaka house/);
  await pressControl('Photos');
  await fireEventAsync.press(await screen.findByTestId('photo-tile'));
  await screen.findByLabelText('Saved photo with its markings');
  await pressControl('Edit');
  await screen.findByLabelText('Mark up');

  return {
    services,

    /** Emits `getUpVector(elapsedMs)` at 50 Hz. */
    async streamMotion(getUpVector, durationMs = 520) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
        await act(async () => {
          sensorSource.emitSample(createSample(getUpVector(elapsedMs), Date.now()));
          await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);
        });
      }
    },

    /** Saves the photo, and returns its stored layers. */
    async saveLayers() {
      await pressControl('Save');
      await screen.findByText('Save photo');
      await pressControl('Save');
      await screen.findByText('Photo saved');
      return (await recordStore.getPhoto(change.photo.id)).layers;
    },
  };
}
