import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { selectCameraOffsetDeg } from '@/domain/guide/cameraCalibration';
import {
  convertToPhotoAxes,
  selectQuarterTurn,
  subtractRoll,
} from '@/domain/guide/cameraOrientation';
import { computeCameraPose, type CameraPose } from '@/domain/guide/cameraPose';
import {
  computeGuideReadout,
  isClearlyOffSquare,
  isPhoneSquare,
  type GuideReadout,
} from '@/domain/guide/guideReadout';
import { createUpVectorTracker } from '@/domain/guide/upVectorTracker';
import { READOUT_INTERVAL_MS } from '@/domain/measurement/digits';
import { computeMeanUpVector } from '@/domain/measurement/samples';
import { useCalibrations } from '@/hooks/useCalibrations';
import { useSensorSamples } from '@/hooks/useSensorSamples';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import type { QuarterTurn } from '@/types/geometry';
import type { SensorSample } from '@/types/sensor';

type LiveGuideState = { quarterTurn: QuarterTurn; readout: GuideReadout | null; isSquare: boolean };

const NO_READING: LiveGuideState = { quarterTurn: 0, readout: null, isSquare: false };

type LiveGuideOptions = {
  isActive: boolean;
  canVibrate: boolean;
  onSamples(samples: SensorSample[]): void;
};

export type LiveGuide = ReturnType<typeof useLiveGuide>;

/**
 * Follows gravity while `isActive`, without rendering its caller. `screenPose`, calibrated and in
 * device axes, changes with every sample; `store` changes at the readout's rate.
 */
export function useLiveGuide({ isActive, canVibrate, onSamples }: LiveGuideOptions) {
  const { haptics } = useServices();
  const { thresholdDeg } = useSettings();
  const calibrations = useCalibrations();
  const [store] = useState(() => createStore(() => NO_READING));
  const [tracker] = useState(createUpVectorTracker);
  const screenPose = useSharedValue<CameraPose>({ rollDeg: 0, pitchDeg: 0 });
  const readoutTimeMsRef = useRef(0);
  const hasVibratedRef = useRef(false);

  function publishReadout(readout: GuideReadout, quarterTurn: QuarterTurn) {
    const isSquare = isPhoneSquare(readout, thresholdDeg);
    store.setState({ quarterTurn, readout, isSquare });
    if (isSquare && canVibrate && !hasVibratedRef.current) {
      hasVibratedRef.current = true;
      haptics.triggerVibration();
    } else if (isClearlyOffSquare(readout, thresholdDeg)) {
      hasVibratedRef.current = false;
    }
  }

  const { isSensorAvailable } = useSensorSamples('gravity', isActive, samples => {
    onSamples(samples);
    tracker.handleSamples(samples);
    const sensorUpVector = computeMeanUpVector(samples);
    const timeMs = samples.at(-1)?.t;
    if (!sensorUpVector || timeMs === undefined) {
      store.setState(NO_READING);
      return;
    }
    const { readout, quarterTurn: previousTurn } = store.getState();
    const quarterTurn = selectQuarterTurn(sensorUpVector, readout ? previousTurn : null);
    const upVector = subtractRoll(
      sensorUpVector,
      selectCameraOffsetDeg(calibrations, quarterTurn) ?? 0,
    );
    screenPose.set(computeCameraPose(upVector));

    const isReadoutDue = Math.abs(timeMs - readoutTimeMsRef.current) >= READOUT_INTERVAL_MS;
    if (isReadoutDue || !readout || quarterTurn !== previousTurn) {
      readoutTimeMsRef.current = timeMs;
      publishReadout(
        computeGuideReadout(convertToPhotoAxes(upVector, quarterTurn), readout),
        quarterTurn,
      );
    }
  });

  return { store, screenPose, tracker, isSensorAvailable };
}
