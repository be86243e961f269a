import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Vector3 } from '@/types/geometry';

const DEFAULT_SWITCHES = {
  hasNoise: false,
  isSensorMissing: false,
  isSensorStalled: false,
  isStorageFull: false,
  isInBackground: false,
  isCameraDenied: false,
  isCameraMissing: false,
  isCaptureFailing: false,
  isMicrophoneDenied: false,
};

export type Switches = typeof DEFAULT_SWITCHES;

type Simulation = Switches & {
  upVector: Vector3;
  /** The number of active sensor subscriptions. */
  sensorListenerCount: number;
  keepAwakeLockCount: number;
  vibrationCount: number;
};

/** The state of the simulated phone. Only its pose survives a reload. */
export const useSimulation = create<Simulation>()(
  persist(
    (): Simulation => ({
      ...DEFAULT_SWITCHES,
      upVector: { x: 0, y: 0, z: 1 },
      sensorListenerCount: 0,
      keepAwakeLockCount: 0,
      vibrationCount: 0,
    }),
    { name: 'shinzumi-pose', partialize: ({ upVector }) => ({ upVector }) },
  ),
);

/** `upVector` may have any length. A zero or non-finite one reaches the app as a faulty sample. */
export function setUpVector(upVector: Vector3): void {
  const length = Math.hypot(upVector.x, upVector.y, upVector.z) || 1;
  useSimulation.setState({
    upVector: { x: upVector.x / length, y: upVector.y / length, z: upVector.z / length },
  });
}

export function setSwitches(switches: Partial<Switches>): void {
  useSimulation.setState(switches);
}

export function addToCounter(
  name: Extract<keyof Simulation, `${string}Count`>,
  amount: number,
): void {
  useSimulation.setState(state => ({ [name]: state[name] + amount }));
}
