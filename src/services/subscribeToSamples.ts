import { appendSample, isFiniteSample, SAMPLE_TIMEOUT_MS } from '@/domain/measurement/samples';
import type { SensorKind, SensorSample, SensorSource } from '@/types/sensor';

type SamplesListener = {
  /** Receives the buffer after each new sample, and an empty one when the sensor stalls. */
  onSamples(samples: SensorSample[]): void;
  onUnavailable(): void;
};

/** Buffers a sensor's recent samples until the returned function is called. */
export function subscribeToSamples(
  sensorSource: SensorSource,
  kind: SensorKind,
  listener: SamplesListener,
): () => void {
  let samples: SensorSample[] = [];
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function clearSamples() {
    clearTimeout(stallTimer);
    samples = [];
    listener.onSamples(samples);
  }

  let lastTimeMs = -Infinity;
  const unsubscribe = sensorSource.subscribe(kind, {
    onSample(sample) {
      // A repeated timestamp is a stalled sensor replaying its last value.
      if (!isFiniteSample(sample) || sample.t === lastTimeMs) {
        return;
      }
      // After a suspension, the next sample can be delivered before the overdue timer fires.
      if (samples.length > 0 && sample.t - lastTimeMs > SAMPLE_TIMEOUT_MS) {
        clearSamples();
      }
      lastTimeMs = sample.t;
      clearTimeout(stallTimer);
      stallTimer = setTimeout(clearSamples, SAMPLE_TIMEOUT_MS);
      samples = appendSample(samples, sample);
      listener.onSamples(samples);
    },
    onUnavailable() {
      clearSamples();
      listener.onUnavailable();
    },
  });

  return () => {
    unsubscribe();
    clearSamples();
  };
}
