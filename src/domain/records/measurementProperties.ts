import type { AngleResult, LevelResult, Measurement, ReadingMethod } from '@/types/measurement';

import { formatDegrees, formatSignedDegrees } from './formatDegrees';
import { formatDateTime } from './formatTime';

type Property = { label: string; value: string };

/** Level is always judged against 0°. An imported record's target is unknown. */
export function formatTarget(result: AngleResult | LevelResult): string {
  if (result.method === null) {
    return 'Unknown';
  }
  const targetDeg = result.kind === 'level' ? 0 : result.targetDeg;
  return targetDeg === null ? 'None' : formatDegrees(targetDeg);
}

export function formatThreshold(thresholdDeg: number | null): string {
  return thresholdDeg === null ? 'Unknown' : `± ${formatDegrees(thresholdDeg)}`;
}

export function formatOffset({ placement, offset }: ReadingMethod): string {
  return placement === 'faceUp' || placement === 'faceDown'
    ? `X ${formatSignedDegrees(offset.xDeg)} / Y ${formatSignedDegrees(offset.yDeg)}`
    : formatSignedDegrees(offset.angleDeg);
}

/** The rows of the measurement detail screen. */
export function listMeasurementProperties(measurement: Measurement): Property[] {
  const properties = [
    { label: 'Site', value: measurement.siteName },
    { label: 'Time', value: formatDateTime(measurement.createdAt) },
  ];
  if (measurement.kind !== 'calc') {
    properties.push(
      { label: 'Target', value: formatTarget(measurement) },
      { label: 'Threshold', value: formatThreshold(measurement.thresholdDeg) },
    );
    if (measurement.method?.offsetMethod) {
      properties.push({ label: 'Offset', value: formatOffset(measurement.method) });
    }
  }
  return properties;
}
