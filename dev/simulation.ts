import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Vector3 } from '@/types/geometry';

import { FLOOR_VIEW, type RoomView } from './room/views';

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

type CameraView = RoomView & {
  /** The clockwise rotation of the camera relative to the sensor, which calibration removes. */
  cameraSkewDeg: number;
};

type ScannerView = {
  /** The text of the QR code in front of the camera, or null when there is none. */
  qrCodeText: string | null;
};

type Simulation = Switches & CameraView & ScannerView & DeviceActivity;

type DeviceActivity = {
  isCameraActive: boolean;
  isTorchOn: boolean;
  cameraZoom: number;
  lastPhotoUri: string | null;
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
      ...FLOOR_VIEW,
      cameraSkewDeg: 0,
      qrCodeText: null,
      isCameraActive: false,
      isTorchOn: false,
      cameraZoom: 1,
      lastPhotoUri: null,
      sensorListenerCount: 0,
      keepAwakeLockCount: 0,
      vibrationCount: 0,
    }),
    {
      name: 'shinzumi-pose',
      partialize: ({ upVector, viewpoint, headingDeg }) => ({ upVector, viewpoint, headingDeg }),
    },
  ),
);

/** `upVector` may have any length. A zero or non-finite one reaches the app as a faulty sample. */
export function setUpVector(upVector: Vector3): void {
  const length = Math.hypot(upVector.x, upVector.y, upVector.z) || 1;
  useSimulation.setState({
    upVector: { x: upVector.x / length, y: upVector.y / length, z: upVector.z / length },
  });
}

export function setCameraView(view: Partial<CameraView>): void {
  useSimulation.setState(view);
}

export function setQrCodeText(qrCodeText: string | null): void {
  useSimulation.setState({ qrCodeText });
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
