import { useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { BLOCKED_HINTS } from '@/domain/measurement/formatReadout';
import type { ReadyReadout } from '@/domain/measurement/readout';
import { createReadoutStore } from '@/stores/readoutStore';
import type { Vector3 } from '@/types/geometry';
import type { MeasureMode, UprightFace } from '@/types/reading';

import { useCalibrations } from './useCalibrations';
import { useSensorSamples } from './useSensorSamples';
import { useSettings } from './useSettings';
import { useStableCapture } from './useStableCapture';

export type LiveReading = ReturnType<typeof useLiveReading>;

export type CapturedReading = ReadyReadout & { upVector: Vector3 };

/**
 * The contact reading, with the stored offsets, target and threshold applied. The caller does
 * not render as samples arrive: components that show the reading subscribe to `store`.
 */
export function useLiveReading(isActive: boolean, mode: MeasureMode) {
  const { showToast } = useOverlayHost();
  const { thresholdDeg, targetDeg, uprightTargetDeg } = useSettings();
  const calibrations = useCalibrations();
  const [uprightFace, setUprightFace] = useState<UprightFace | null>(null);

  const options = useMemo(
    () => ({ mode, uprightFace, calibrations, thresholdDeg, targetDeg, uprightTargetDeg }),
    [mode, uprightFace, calibrations, thresholdDeg, targetDeg, uprightTargetDeg],
  );
  const [store] = useState(() => createReadoutStore(options));
  const { applyOptions, applySamples, showPose, setHeldUpVector } = store.getState();
  // A layout effect, so that no frame shows new options beside a judgment made with the old ones.
  useLayoutEffect(() => applyOptions(options), [applyOptions, options]);
  const isHeld = useStore(store, state => state.heldUpVector !== null);

  function reportNoReading(reason: string) {
    showToast({ message: `No reading taken. ${reason}.`, isError: true });
  }

  const capture = useStableCapture(() => reportNoReading('Measuring was interrupted'));
  const { isSensorAvailable } = useSensorSamples('accelerometer', isActive, samples => {
    applySamples(samples);
    capture.handleSamples(samples);
  });

  /**
   * Resolves to the held reading or the next stable one. On null the user has been told why,
   * unless they canceled.
   */
  async function captureReading(): Promise<CapturedReading | null> {
    const upVector = store.getState().heldUpVector ?? (await capture.captureUpVector());
    if (!upVector) {
      return null;
    }
    const readout = showPose(upVector);
    if (readout.status !== 'ready') {
      reportNoReading(BLOCKED_HINTS[readout.status].advice);
      return null;
    }
    return { ...readout, upVector };
  }

  return {
    mode,
    store,
    isSensorAvailable,
    uprightFace,
    setUprightFace,
    capture,
    captureReading,
    isHeld,
    holdReading: ({ upVector }: CapturedReading) => setHeldUpVector(upVector),
    releaseHold: () => setHeldUpVector(null),
  };
}
