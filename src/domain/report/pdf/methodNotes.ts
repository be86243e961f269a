import { PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import type { Measurement, ReadingMethod } from '@/types/measurement';

type MethodNote = { text: string; appliesTo(measurement: Measurement): boolean };

function getMethod(record: Measurement): ReadingMethod | null {
  return record.kind === 'calc' ? null : record.method;
}

/** What a reader who has never seen the app needs in order to read the table. */
const GENERAL_NOTES: MethodNote[] = [
  {
    text: 'OK: the value is within the threshold of the target. NG: it is outside.',
    appliesTo: record => record.judgment !== 'NONE',
  },
  {
    text: 'Measured with the tilt sensor of a phone. Back or edge is the side of the phone that was on the work.',
    appliesTo: record => getMethod(record) !== null && getMethod(record)?.placement !== 'camera',
  },
  {
    text: 'Not calibrated: any error of the phone itself is still in the value.',
    appliesTo: record => getMethod(record)?.offsetMethod === null,
  },
];

/** The methods that a reader could mistake for a direct reading against gravity. */
const FOOTNOTES: MethodNote[] = [
  {
    text: 'Zeroed: measured from a chosen surface, not from true level or plumb. The offset is shown.',
    appliesTo: record => getMethod(record)?.offsetMethod === 'zero',
  },
  {
    text: `${PLACEMENT_LABELS.camera}: read from a photo. A lean towards or away from the camera does not show.`,
    appliesTo: record => getMethod(record)?.placement === 'camera',
  },
  {
    text: 'Imported: copied, with its judgment, from a report code. Target, threshold and method are unknown.',
    appliesTo: record => record.isImported,
  },
];

export const FOOTNOTE_MARK = '*';

export function hasFootnote(measurement: Measurement): boolean {
  return FOOTNOTES.some(note => note.appliesTo(measurement));
}

export function listMethodNotes(measurements: Measurement[]): string[] {
  const isApplicable = (note: MethodNote) => measurements.some(note.appliesTo);
  return [
    ...GENERAL_NOTES.filter(isApplicable).map(note => note.text),
    ...FOOTNOTES.filter(isApplicable).map(note => `${FOOTNOTE_MARK} ${note.text}`),
  ];
}
