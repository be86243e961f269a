import { createStore, type StoreApi } from 'zustand';

import { MAX_VOICE_MEMO_DURATION_MS } from '@/constants/limits';
import { clampValue } from '@/domain/math/numbers';
import type { Recording } from '@/types/audio';
import type { Services } from '@/types/services';

/** A shorter recording holds no speech, and Android may fail to finalize it. It is discarded. */
export const MIN_VOICE_MEMO_DURATION_MS = 500;

export type VoiceMemo = { temporaryUri: string; durationMs: number };

/** Resolves to whether the microphone permission is granted. */
type MicrophoneRequest = () => Promise<boolean>;

type StopReason = 'interrupted' | 'limitReached';

export type RecordingOutcome = StopReason | 'startFailed' | 'stopFailed';

type VoiceMemoState = {
  status: 'idle' | 'starting' | 'recording' | 'stopping';
  elapsedMs: number;
  /** Replaced only when a later recording has been finalized. */
  memo: VoiceMemo | null;
  /** How the last recording ended; null if the user stopped it. */
  outcome: RecordingOutcome | null;
  startRecording(requestMicrophone: MicrophoneRequest): Promise<void>;
  /** Waits for a pending start or stop. Resolves to false if that recording was lost. */
  stopRecording(reason?: StopReason): Promise<boolean>;
  removeMemo(): Promise<void>;
  /** Releases the microphone and deletes every temporary file. */
  discardAll(): Promise<void>;
};

export type VoiceMemoStore = StoreApi<VoiceMemoState>;

/** The unsaved voice memo of one form. No action rejects. */
export function createVoiceMemoStore({
  audio,
  fileStore,
}: Pick<Services, 'audio' | 'fileStore'>): VoiceMemoStore {
  return createStore<VoiceMemoState>((setState, getState) => {
    let pendingStart: Promise<Recording | null> = Promise.resolve(null);
    let pendingStop: Promise<boolean> | null = null;

    async function deleteMemoFile(memo: VoiceMemo | null) {
      // A file that remains is in the cache, which the system reclaims.
      await Promise.allSettled([memo && fileStore.deleteTemporaryFile(memo.temporaryUri)]);
    }

    function handleProgress(elapsedMs: number) {
      // Android derives `elapsedMs` from the wall clock, which can be set back.
      setState({
        elapsedMs: clampValue(elapsedMs, getState().elapsedMs, MAX_VOICE_MEMO_DURATION_MS),
      });
      if (elapsedMs >= MAX_VOICE_MEMO_DURATION_MS) {
        stopRecording('limitReached');
      }
    }

    async function openRecording(requestMicrophone: MicrophoneRequest) {
      try {
        const isGranted = await requestMicrophone();
        if (!isGranted || pendingStop) {
          setState({ status: 'idle' });
          return null;
        }
        const recording = await audio.startRecording({
          onProgress: handleProgress,
          onInterrupt: () => stopRecording('interrupted'),
        });
        setState({ status: 'recording' });
        return recording;
      } catch {
        setState({ status: 'idle', outcome: 'startFailed' });
        return null;
      }
    }

    async function finalizeRecording(reason: StopReason | null): Promise<boolean> {
      const recording = await pendingStart;
      if (!recording) {
        return true;
      }
      setState({ status: 'stopping' });
      const temporaryUri = await recording.stop().catch(() => null);

      const { memo: previousMemo, elapsedMs } = getState();
      const memo = temporaryUri === null ? null : { temporaryUri, durationMs: elapsedMs };
      if (elapsedMs < MIN_VOICE_MEMO_DURATION_MS) {
        setState({ status: 'idle' });
        await deleteMemoFile(memo);
        return true;
      }
      if (!memo) {
        setState({ status: 'idle', outcome: 'stopFailed' });
        return false;
      }
      setState({ status: 'idle', outcome: reason, memo });
      await deleteMemoFile(previousMemo);
      return true;
    }

    async function startRecording(requestMicrophone: MicrophoneRequest) {
      if (getState().status === 'idle') {
        setState({ status: 'starting', elapsedMs: 0, outcome: null });
        pendingStop = null;
        pendingStart = openRecording(requestMicrophone);
        await pendingStart;
      }
    }

    async function stopRecording(reason?: StopReason) {
      if (getState().status === 'idle') {
        return true;
      }
      pendingStop ??= finalizeRecording(reason ?? null);
      return pendingStop;
    }

    async function removeMemo() {
      const { memo } = getState();
      setState({ memo: null, outcome: null });
      await deleteMemoFile(memo);
    }

    return {
      status: 'idle',
      elapsedMs: 0,
      memo: null,
      outcome: null,
      startRecording,
      stopRecording,
      removeMemo,
      discardAll: () => stopRecording().then(removeMemo),
    };
  });
}
