import { format } from 'date-fns/format';
import sanitizeFileName from 'sanitize-filename';

/** At four UTF-8 bytes each, this leaves room for the date and the extension in 255 bytes. */
const MAX_NAME_LENGTH = 60;

/** "2027-01-07 Tanaka house.pdf". The leading date prevents a hidden or a reserved name. */
export function createReportFileName(siteName: string, exportTime: string): string {
  const name = [...siteName].slice(0, MAX_NAME_LENGTH).join('');
  const baseName = `${format(exportTime, 'yyyy-MM-dd')} ${name}`;
  return `${sanitizeFileName(baseName, { replacement: '_' })}.pdf`;
}
