import { create } from 'zustand';

import type { Audio, RecordingListener } from '@/types/audio';

import { useSimulation } from '../simulation';
import { createToneFile } from './toneFile';

const PROGRESS_INTERVAL_MS = 100;

/** `listener` is that of the recording in progress, or null while the microphone is off. */
export const useMicrophone = create<{ listener: RecordingListener | null }>(() => ({
  listener: null,
}));

/** Needs no microphone: a recording is a generated tone of the recorded duration. */
export const audio: Audio = {
  async startRecording(listener) {
    if (useSimulation.getState().isStorageFull) {
      throw new Error('no space left to create the recording');
    }
    const startTimeMs = performance.now();
    const getElapsedMs = () => performance.now() - startTimeMs;
    const timer = setInterval(() => listener.onProgress(getElapsedMs()), PROGRESS_INTERVAL_MS);
    useMicrophone.setState({ listener });
    return {
      async stop() {
        clearInterval(timer);
        useMicrophone.setState({ listener: null });
        return URL.createObjectURL(createToneFile(getElapsedMs()));
      },
    };
  },

  startPlayback(uri, { onProgress, onEnd, onError }) {
    const player = new window.Audio(uri);
    const controller = new AbortController();
    const { signal } = controller;
    const handleTimeUpdate = () =>
      onProgress({ positionMs: player.currentTime * 1000, durationMs: player.duration * 1000 });
    player.addEventListener('timeupdate', handleTimeUpdate, { signal });
    player.addEventListener('ended', onEnd, { signal });
    player.play().catch(() => signal.aborted || onError());
    return () => {
      controller.abort();
      player.pause();
    };
  },
};
