import type { Vector3 } from './geometry';

/** The up vector in m/s², (0, 0, +9.81) when face up, and its Unix time `t` in milliseconds. */
export type SensorSample = Vector3 & { t: number };

/** `gravity` is served by the accelerometer on a phone without a gravity sensor. */
export type SensorKind = 'accelerometer' | 'gravity';

export type SensorListener = {
  onSample(sample: SensorSample): void;
  onUnavailable(): void;
};

export interface SensorSource {
  /** Emits at about 50 Hz until the returned function is called. */
  subscribe(kind: SensorKind, listener: SensorListener): () => void;
}
