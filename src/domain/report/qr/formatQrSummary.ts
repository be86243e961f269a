import { formatCount } from '@/domain/text/formatCount';
import type { QrRecord } from '@/types/importedSite';

import type { QrPayload } from './encodeQrPayload';

/** "Holds 3 records" or "Holds the newest 36 of 120 records". */
export function formatPayloadContents({ recordCount, omittedCount }: QrPayload): string {
  if (omittedCount > 0) {
    return `Holds the newest ${recordCount} of ${formatCount(recordCount + omittedCount, 'record')}`;
  }
  return recordCount === 0
    ? 'No records yet: holds the site name only'
    : `Holds ${formatCount(recordCount, 'record')}`;
}

/** "3 records · 1 OK · 1 NG". */
export function formatRecordTotals(records: QrRecord[]): string {
  const totals = ['OK', 'NG'].map(
    judgment => `${records.filter(record => record.judgment === judgment).length} ${judgment}`,
  );
  return [formatCount(records.length, 'record'), ...totals].join(' · ');
}

export function formatOmittedRecords(omittedCount: number): string {
  return `The code leaves out ${formatCount(omittedCount, 'older record')}.`;
}

/** The note of an imported site, which keeps a partial copy from being read as complete. */
export function formatImportNote(omittedCount: number): string {
  const note = "Imported from a report code. Judgments are the sender's.";
  return omittedCount > 0 ? `${note} ${formatOmittedRecords(omittedCount)}` : note;
}
