import { act } from '@testing-library/react-native';

import { createFlatPose } from '../../dev/poses';
import { openMeasure } from './measureScreen';
import { pressControl } from './renderApp';

/** Opens Measure with the phone lying level, and returns helpers for the Save sheet's voice memo. */
export async function setUpSaveSheet(options) {
  const phone = await openMeasure(options);
  const { audio, fileStore } = phone.services;

  const emitProgress = elapsedMs =>
    act(async () => audio.recordings.forEach(listener => listener.onProgress(elapsedMs)));

  async function startRecording(elapsedMs = 3000) {
    await pressControl('Record voice memo');
    await emitProgress(elapsedMs);
  }

  return {
    ...phone,
    emitProgress,
    startRecording,
    async openSaveSheet() {
      await phone.streamPose(createFlatPose());
      await pressControl('Save…');
      await phone.streamPose(createFlatPose());
    },
    async recordMemo() {
      await startRecording();
      await pressControl('Stop recording');
    },
    /** The content of each record's voice memo, or null where it has none. */
    async listSavedMemos() {
      const records = await phone.listRecords();
      return records.map(({ audioPath }) => audioPath && String(fileStore.files.get(audioPath)));
    },
    countResources: () => ({
      microphoneCount: audio.recordings.size,
      temporaryFileCount: fileStore.temporaryFiles.size,
      storedFileCount: fileStore.files.size,
    }),
  };
}

/** Suspends the next call of `object[methodName]` until the returned function is called. */
export function deferNextCall(object, methodName) {
  const method = object[methodName];
  let resolveDelay;
  const delay = new Promise(resolve => {
    resolveDelay = resolve;
  });
  object[methodName] = (...args) => {
    object[methodName] = method;
    return delay.then(() => method(...args));
  };
  return () => act(async () => resolveDelay());
}
