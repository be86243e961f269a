import { Platform } from 'react-native';
import sensors, { setUpdateIntervalForType, type SensorData } from 'react-native-sensors';
import { catchError, defer, map, type Observable } from 'rxjs';

import type { SensorKind, SensorSample, SensorSource } from '@/types/sensor';

const STANDARD_GRAVITY_M_PER_S2 = 9.80665;

/** For both sensors, iOS reports the down vector in g and Android the up vector in m/s². */
const UP_VECTOR_SCALE = Platform.OS === 'ios' ? -STANDARD_GRAVITY_M_PER_S2 : 1;

/** The Android module drops every event that arrives early, which can halve the rate. */
const UPDATE_INTERVAL_MS = Platform.OS === 'ios' ? 20 : 10;

function convertToSample({ x, y, z, timestamp }: SensorData): SensorSample {
  return { x: x * UP_VECTOR_SCALE, y: y * UP_VECTOR_SCALE, z: z * UP_VECTOR_SCALE, t: timestamp };
}

/** The library starts a sensor for its first subscriber and stops it after its last. */
function observeSensor(kind: SensorKind): Observable<SensorSample> {
  return defer(() => {
    setUpdateIntervalForType(kind, UPDATE_INTERVAL_MS);
    return sensors[kind];
  }).pipe(map(convertToSample));
}

const samplesByKind: Record<SensorKind, Observable<SensorSample>> = {
  accelerometer: observeSensor('accelerometer'),
  gravity: observeSensor('gravity').pipe(catchError(() => observeSensor('accelerometer'))),
};

export const sensorSource: SensorSource = {
  subscribe(kind, listener) {
    const subscription = samplesByKind[kind].subscribe({
      next: sample => listener.onSample(sample),
      error: () => listener.onUnavailable(),
    });
    return () => subscription.unsubscribe();
  },
};
