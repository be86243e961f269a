import { MAX_QR_PAYLOAD_BYTES } from '@/constants/limits';
import { roundToTenth } from '@/domain/math/numbers';
import type { Measurement, MeasurementResult } from '@/types/measurement';
import type { Site } from '@/types/site';

import { escapePayloadText } from './payloadText';
import { formatPayloadTime } from './payloadTime';

// Hermes implements this global, which React Native's type definitions omit.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const SHORTEST_RECORD = 'calc,1,NONE,2027-01-07T09:30Z;';

/** No payload holds more records, so no more need to be loaded. */
export const MAX_QR_RECORD_COUNT = Math.floor(MAX_QR_PAYLOAD_BYTES / SHORTEST_RECORD.length);

export type QrPayload = { text: string; recordCount: number; omittedCount: number };

function formatAngle(angleDeg: number): string {
  return roundToTenth(angleDeg).toFixed(1);
}

function formatValue(result: MeasurementResult): string {
  switch (result.kind) {
    case 'angle':
      return formatAngle(result.valueDeg);
    case 'level':
      return `${formatAngle(result.xDeg)}/${formatAngle(result.yDeg)}`;
    case 'calc':
      return escapePayloadText(result.calcOutput.text);
  }
}

function formatRecord(measurement: Measurement): string {
  const { kind, judgment, createdAt } = measurement;
  return [kind, formatValue(measurement), judgment, formatPayloadTime(createdAt)].join(',');
}

function buildPayload(site: Site, records: string[]): QrPayload {
  const omittedCount = site.measurementCount - records.length;
  const entries = omittedCount > 0 ? [...records, `…+${omittedCount} more`] : records;
  return {
    text: `SITE:${escapePayloadText(site.name)}|M:${entries.join(';')}`,
    recordCount: records.length,
    omittedCount,
  };
}

function isTooLong({ text }: QrPayload): boolean {
  return new TextEncoder().encode(text).length > MAX_QR_PAYLOAD_BYTES;
}

/** Includes as many of `newestMeasurements`, which are sorted newest first, as fit whole. */
export function encodeQrPayload(site: Site, newestMeasurements: Measurement[]): QrPayload {
  const records = newestMeasurements.slice(0, MAX_QR_RECORD_COUNT).map(formatRecord);
  while (records.length > 0 && isTooLong(buildPayload(site, records))) {
    records.pop();
  }
  return buildPayload(site, records);
}
