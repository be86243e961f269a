import { AVERAGE_WINDOW_MS, computeMeanUpVector } from '@/domain/measurement/samples';
import type { Vector3 } from '@/types/geometry';
import type { SensorSample } from '@/types/sensor';

type PendingRequest = { startTimeMs: number; resolve(upVector: Vector3 | null): void };

export type UpVectorTracker = ReturnType<typeof createUpVectorTracker>;

/** Gives the up vector at a chosen moment. Pass every sample buffer to `handleSamples`. */
export function createUpVectorTracker() {
  let newestTimeMs: number | undefined;
  const requests = new Set<PendingRequest>();

  function handleSamples(samples: SensorSample[]): void {
    newestTimeMs = samples.at(-1)?.t;
    for (const request of requests) {
      if (
        newestTimeMs === undefined ||
        Math.abs(newestTimeMs - request.startTimeMs) >= AVERAGE_WINDOW_MS / 2
      ) {
        requests.delete(request);
        request.resolve(computeMeanUpVector(samples));
      }
    }
  }

  /**
   * Resolves to the mean of the window centered on this call, since a window that ended here
   * would lag a moving hand. Resolves to null when the sensor is missing, stalls or is stopped.
   */
  function measureUpVector(): Promise<Vector3 | null> {
    const startTimeMs = newestTimeMs;
    return startTimeMs === undefined
      ? Promise.resolve(null)
      : new Promise(resolve => requests.add({ startTimeMs, resolve }));
  }

  return { handleSamples, measureUpVector };
}
