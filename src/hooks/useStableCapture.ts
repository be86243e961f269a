import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  AVERAGE_WINDOW_MS,
  computeMeanUpVector,
  isReadingSettled,
} from '@/domain/measurement/samples';
import type { Vector3 } from '@/types/geometry';
import type { SensorSample } from '@/types/sensor';

const PROMPT_DELAY_MS = 1000;

type CaptureRequest = {
  /** The earliest timestamp received since the request, so that only the sensor's clock is used. */
  startTimeMs: number;
  promptTimer: ReturnType<typeof setTimeout>;
  resolve(upVector: Vector3 | null): void;
};

export type StableCapture = ReturnType<typeof useStableCapture>;

/**
 * Captures the first stable up vector whose averaging window lies wholly after the request.
 * Pass every buffer of `useSensorSamples` to `handleSamples`. `onInterrupted` is called when a
 * request ends because the sensor stalled or was stopped.
 */
export function useStableCapture(onInterrupted?: () => void) {
  const [status, setStatus] = useState<'idle' | 'pending' | 'overdue'>('idle');
  const requestRef = useRef<CaptureRequest | null>(null);
  const samplesRef = useRef<SensorSample[]>([]);

  function resolveRequest(upVector: Vector3 | null) {
    const request = requestRef.current;
    if (request) {
      requestRef.current = null;
      clearTimeout(request.promptTimer);
      setStatus('idle');
      request.resolve(upVector);
    }
  }

  const cancelCapture = useLatestCallback(() => resolveRequest(null));
  useEffect(() => cancelCapture, [cancelCapture]);

  const forceCapture = useLatestCallback(() =>
    resolveRequest(computeMeanUpVector(samplesRef.current)),
  );

  const handleSamples = useLatestCallback((samples: SensorSample[]) => {
    samplesRef.current = samples;
    const request = requestRef.current;
    if (!request) {
      return;
    }
    const upVector = computeMeanUpVector(samples);
    const newestSample = samples.at(-1);
    if (!upVector || !newestSample) {
      cancelCapture();
      onInterrupted?.();
      return;
    }
    request.startTimeMs = Math.min(request.startTimeMs, newestSample.t);
    if (newestSample.t - request.startTimeMs >= AVERAGE_WINDOW_MS && isReadingSettled(samples)) {
      resolveRequest(upVector);
    }
  });

  /** Resolves to null when canceled, interrupted, or replaced by a later request. */
  const captureUpVector = useLatestCallback((): Promise<Vector3 | null> => {
    cancelCapture();
    if (!computeMeanUpVector(samplesRef.current)) {
      onInterrupted?.();
      return Promise.resolve(null);
    }
    setStatus('pending');
    return new Promise(resolve => {
      const promptTimer = setTimeout(() => setStatus('overdue'), PROMPT_DELAY_MS);
      requestRef.current = { startTimeMs: Infinity, promptTimer, resolve };
    });
  });

  return {
    isCapturing: status !== 'idle',
    /** True once a request has been pending for a second. */
    isOverdue: status === 'overdue',
    handleSamples,
    captureUpVector,
    cancelCapture,
    forceCapture,
  };
}
