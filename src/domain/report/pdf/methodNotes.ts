import { PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import type { Measurement } from '@/types/measurement';

type MethodNote = { text: string; appliesTo(measurement: Measurement): boolean };

/** The methods that a reader could mistake for a direct reading against gravity. */
const METHOD_NOTES: MethodNote[] = [
  {
    text: 'Zeroed: measured from a chosen surface, not from true level or plumb. The offset is shown.',
    appliesTo: record => record.kind !== 'calc' && record.method?.offsetMethod === 'zero',
  },
  {
    text: `${PLACEMENT_LABELS.camera}: read from a photo. A lean towards or away from the camera does not show.`,
    appliesTo: record => record.kind !== 'calc' && record.method?.placement === 'camera',
  },
  {
    text: 'Imported: copied, with its judgment, from a report code. Target, threshold and method are unknown.',
    appliesTo: record => record.isImported,
  },
];

export const FOOTNOTE_MARK = '*';

export function hasMethodNote(measurement: Measurement): boolean {
  return METHOD_NOTES.some(note => note.appliesTo(measurement));
}

export function listMethodNotes(measurements: Measurement[]): string[] {
  return METHOD_NOTES.filter(note => measurements.some(note.appliesTo)).map(
    note => `${FOOTNOTE_MARK} ${note.text}`,
  );
}
