import { MAX_QR_PAYLOAD_BYTES } from '@/constants/limits';
import { validateSiteName } from '@/domain/records/validation';
import { countCharacters } from '@/domain/text/textLength';
import type { ImportedSite, QrRecord, QrValues } from '@/types/importedSite';

import { parsePayloadText } from './payloadText';
import { parsePayloadTime } from './payloadTime';

const PAYLOAD_PATTERN = /^SITE:([^|;,\n\r]+)\|M:([^|\n\r]*?);?$/;
const RECORD_PATTERN = /^([^,]+),([^,]+),([^,]+),(.+)$/;
const OMITTED_PATTERN = /^…\+([1-9]\d{0,8}) more$/;
const ANGLE_PATTERN = /^-?\d+(\.\d+)?$/;
const JUDGMENTS = ['OK', 'NG', 'NONE'] as const;

/** A reading is a tilt of up to 90° less a zero offset of up to 90°. */
const MAX_ANGLE_DEG = 180;

function parseAngle(text: string): number | null {
  return ANGLE_PATTERN.test(text) && Math.abs(Number(text)) <= MAX_ANGLE_DEG ? Number(text) : null;
}

function parseValues(kind: string, text: string): QrValues | null {
  switch (kind) {
    case 'angle': {
      const valueDeg = parseAngle(text);
      return valueDeg === null ? null : { kind, values: [valueDeg] };
    }
    case 'level': {
      const [xDeg = null, yDeg = null, ...extraValues] = text.split('/').map(parseAngle);
      return xDeg === null || yDeg === null || extraValues.length > 0
        ? null
        : { kind, values: [xDeg, yDeg] };
    }
    case 'calc': {
      const resultText = parsePayloadText(text);
      return resultText === null ? null : { kind, values: [resultText] };
    }
    default:
      return null;
  }
}

function parseRecord(text: string): QrRecord | null {
  const [, kind = '', valueText = '', judgmentText, timeText = ''] =
    RECORD_PATTERN.exec(text) ?? [];
  const values = parseValues(kind, valueText);
  const judgment = JUDGMENTS.find(candidate => candidate === judgmentText);
  const time = parsePayloadTime(timeText);
  // A calculation shows no badge, so its judgment would be counted in totals without being seen.
  if (!values || !judgment || !time || (kind === 'calc' && judgment !== 'NONE')) {
    return null;
  }
  return { ...values, judgment, time };
}

/** Returns null unless all of `text` is a valid payload. Never throws. */
export function decodeQrPayload(text: string): ImportedSite | null {
  if (countCharacters(text) > MAX_QR_PAYLOAD_BYTES) {
    return null;
  }
  const [, escapedName = '', body] = PAYLOAD_PATTERN.exec(text.trim()) ?? [];
  const siteName = parsePayloadText(escapedName);
  if (siteName === null || validateSiteName(siteName) !== null) {
    return null;
  }
  const entries = body ? body.split(';') : [];
  const omittedCount = Number(entries.at(-1)?.match(OMITTED_PATTERN)?.[1] ?? 0);
  const records = (omittedCount > 0 ? entries.slice(0, -1) : entries).map(parseRecord);
  return records.every(record => record !== null) ? { siteName, records, omittedCount } : null;
}
