import { Platform } from 'react-native';
import { createSound, type AudioSet } from 'react-native-nitro-sound';

import { createId } from '@/domain/records/identity';
import type { Audio } from '@/types/audio';

import { convertPathToUri, TEMPORARY_DIRECTORY_PATH } from './filePaths';
import { fileStore } from './fileStore';

/**
 * Android records mono AAC, about 1 MB for two minutes. An iOS release build can corrupt an
 * `AudioSet` and then fail to record (mrousavy/nitro#1319), so iOS uses the default of 192 kbit/s.
 */
const RECORDING_FORMAT: AudioSet | undefined =
  Platform.OS === 'android' ? { AudioQuality: 'medium', AudioEncodingBitRate: 64_000 } : undefined;

const PROGRESS_INTERVAL_S = 0.1;

/** An instance holds one listener of each kind, so each recording and playback has its own. */
function createSoundInstance() {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
  return sound;
}

export const audio: Audio = {
  async startRecording({ onProgress, onInterrupt }) {
    const sound = createSoundInstance();
    // The recorder takes a plain path.
    const path = `${TEMPORARY_DIRECTORY_PATH}/${createId()}.m4a`;
    const uri = convertPathToUri(path);

    async function handleFailure(error: unknown): Promise<never> {
      sound.removeRecordBackListener();
      // Ends iOS's audio session after a failed start, and Android's timer after a failed stop.
      await Promise.allSettled([sound.stopRecorder()]);
      await Promise.allSettled([fileStore.deleteTemporaryFile(uri)]);
      throw error;
    }

    // `isRecording: false` comes from this project's patch of the library, on iOS only.
    sound.addRecordBackListener(({ isRecording, currentPosition }) =>
      isRecording === false ? onInterrupt() : onProgress(currentPosition),
    );
    await sound.startRecorder(path, RECORDING_FORMAT).catch(handleFailure);
    return {
      async stop() {
        await sound.stopRecorder().catch(handleFailure);
        sound.removeRecordBackListener();
        return uri;
      },
    };
  },

  startPlayback(uri, { onProgress, onEnd, onError }) {
    const sound = createSoundInstance();
    // Events that are already queued for the JavaScript thread still arrive after the stop.
    let isActive = true;
    sound.addPlayBackListener(
      ({ currentPosition, duration }) =>
        isActive && onProgress({ positionMs: currentPosition, durationMs: duration }),
    );
    sound.addPlaybackEndListener(() => isActive && onEnd());
    const pendingStart = sound.startPlayer(uri).catch(() => isActive && onError());

    return async () => {
      isActive = false;
      // iOS ignores a stop that arrives while the player is starting.
      await pendingStart;
      await Promise.allSettled([sound.stopPlayer()]);
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
    };
  },
};
