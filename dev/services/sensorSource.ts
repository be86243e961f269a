import type { SensorSample, SensorSource } from '@/types/sensor';

import { addToCounter, useSimulation } from '../simulation';

const SAMPLE_INTERVAL_MS = 20;
const GRAVITY_M_PER_S2 = 9.81;
/** Uniform noise of this amplitude has a standard deviation of 0.1°, as real phones do. */
const NOISE_AMPLITUDE_M_PER_S2 = 0.03;

function createSample(): SensorSample {
  const { upVector, hasNoise } = useSimulation.getState();
  const measureAxis = (component: number) =>
    component * GRAVITY_M_PER_S2 +
    (hasNoise ? (Math.random() * 2 - 1) * NOISE_AMPLITUDE_M_PER_S2 : 0);
  return {
    x: measureAxis(upVector.x),
    y: measureAxis(upVector.y),
    z: measureAxis(upVector.z),
    t: Date.now(),
  };
}

export const sensorSource: SensorSource = {
  subscribe(_kind, listener) {
    const timer = setInterval(() => {
      const { isSensorMissing, isSensorStalled } = useSimulation.getState();
      if (isSensorMissing) {
        listener.onUnavailable();
      } else if (!isSensorStalled) {
        listener.onSample(createSample());
      }
    }, SAMPLE_INTERVAL_MS);
    addToCounter('sensorListenerCount', 1);
    return () => {
      clearInterval(timer);
      addToCounter('sensorListenerCount', -1);
    };
  },
};
