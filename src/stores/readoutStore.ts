import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { READOUT_INTERVAL_MS } from '@/domain/measurement/digits';
import { NO_OFFSET } from '@/domain/measurement/offsets';
import { computeTilt } from '@/domain/measurement/reading';
import {
  computeReadout,
  isReadoutOk,
  NO_SIGNAL_READOUT,
  type Readout,
  type ReadoutOptions,
} from '@/domain/measurement/readout';
import { computeMeanUpVector, hasFullWindow, isReadingStable } from '@/domain/measurement/samples';
import type { Vector3 } from '@/types/geometry';
import type { Offset } from '@/types/reading';
import type { SensorSample } from '@/types/sensor';

export type ReadoutState = {
  /** Keeps its identity until its content changes. */
  readout: Readout;
  /** Unrounded. Like `isStable`, it changes at the sensor's rate, so no component selects it. */
  tilt: Offset;
  isStable: boolean;
  /** The pose is held rather than its digits, so that a change of options applies to it too. */
  heldUpVector: Vector3 | null;
  applySamples(samples: SensorSample[]): void;
  applyOptions(options: ReadoutOptions): void;
  /** Replaces the readout with that of `upVector`, rounded without hysteresis, and returns it. */
  showPose(upVector: Vector3 | null): Readout;
  setHeldUpVector(upVector: Vector3 | null): void;
};

export type ReadoutStore = StoreApi<ReadoutState>;

/**
 * A change of signal does not wait for the next refresh, and nor does a moving phone's gain or
 * loss of an OK. At rest that does wait, or noise at the threshold would make the badge flicker.
 */
function isUrgentChange(displayed: Readout, next: Readout, isStable: boolean): boolean {
  const hasOkChanged = isReadoutOk(displayed) !== isReadoutOk(next);
  return (
    (hasOkChanged && !isStable) || displayed.status === 'noSignal' || next.status === 'noSignal'
  );
}

export function createReadoutStore(initialOptions: ReadoutOptions): ReadoutStore {
  let options = initialOptions;
  let liveUpVector: Vector3 | null = null;
  let sampleTimeMs = 0;
  let refreshTimeMs = 0;

  return createStore<ReadoutState>()((set, get) => {
    function publishState(upVector: Vector3 | null, readout: Readout, isStable: boolean) {
      const tilt =
        upVector && readout.status === 'ready'
          ? computeTilt(upVector, readout.placement, readout.result.method.offset)
          : NO_OFFSET;
      set({ readout: replaceEqualDeep(get().readout, readout), tilt, isStable });
    }

    function showPose(upVector: Vector3 | null): Readout {
      const readout = computeReadout(upVector, options);
      refreshTimeMs = sampleTimeMs;
      publishState(upVector, readout, false);
      return readout;
    }

    return {
      readout: NO_SIGNAL_READOUT,
      tilt: NO_OFFSET,
      isStable: false,
      heldUpVector: null,
      showPose,

      applySamples(samples) {
        // The first reading waits for a whole window, since one sample is too noisy to judge.
        const hasSignal = liveUpVector !== null || hasFullWindow(samples);
        liveUpVector = hasSignal ? computeMeanUpVector(samples) : null;
        sampleTimeMs = samples.at(-1)?.t ?? sampleTimeMs;
        const { readout: displayed, heldUpVector } = get();
        if (heldUpVector) {
          return;
        }
        const next = computeReadout(liveUpVector, options, displayed);
        const isStable = isReadingStable(samples);
        const isRefreshDue =
          Math.abs(sampleTimeMs - refreshTimeMs) >= READOUT_INTERVAL_MS ||
          isUrgentChange(displayed, next, isStable);
        if (isRefreshDue) {
          refreshTimeMs = sampleTimeMs;
        }
        publishState(liveUpVector, isRefreshDue ? next : displayed, isStable);
      },

      applyOptions(nextOptions) {
        options = nextOptions;
        showPose(get().heldUpVector ?? liveUpVector);
      },

      setHeldUpVector(heldUpVector) {
        set({ heldUpVector });
        showPose(heldUpVector ?? liveUpVector);
      },
    };
  });
}
