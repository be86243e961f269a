import type { PlumbReading } from '@/domain/guide/checkPlumb';
import type { AngleResult, MeasurementResult } from '@/types/measurement';

/** What saving a photo does with its plumb result. `added` and `changed` insert a measurement. */
export type PlumbOutcome = 'none' | 'added' | 'changed' | 'unchanged' | 'removed';

export type PlumbHistory = {
  /** The reading on the stored version of the photo. */
  savedReading: PlumbReading | null;
  /** The newest measurement linked to the photo. The user may have deleted it. */
  linkedResult: MeasurementResult | null;
};

export const SAVED_MESSAGES: Record<PlumbOutcome, string> = {
  none: 'Photo saved',
  added: 'Photo and plumb measurement saved',
  changed: 'Photo saved with a new plumb measurement. The earlier one is kept.',
  unchanged: 'Photo saved. Same plumb result, so no new measurement.',
  removed: 'Photo saved. Its earlier plumb measurement is kept.',
};

function isSameResult(result: AngleResult, other: MeasurementResult | null): boolean {
  return (
    other?.kind === 'angle' &&
    other.valueDeg === result.valueDeg &&
    other.judgment === result.judgment &&
    other.thresholdDeg === result.thresholdDeg
  );
}

export function selectPlumbOutcome(
  reading: PlumbReading | null,
  { savedReading, linkedResult }: PlumbHistory,
): PlumbOutcome {
  if (!reading) {
    return savedReading && linkedResult ? 'removed' : 'none';
  }
  const isUnchanged = savedReading
    ? isSameResult(reading.result, savedReading.result) &&
      reading.leanSide === savedReading.leanSide
    : isSameResult(reading.result, linkedResult);
  if (isUnchanged) {
    return 'unchanged';
  }
  return linkedResult ? 'changed' : 'added';
}
