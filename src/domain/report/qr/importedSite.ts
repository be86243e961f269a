import { compareAsc } from 'date-fns/compareAsc';

import { MAX_LENGTH } from '@/constants/limits';
import { createSearchKey } from '@/domain/text/searchKey';
import type { QrRecord } from '@/types/importedSite';
import type { MeasurementResult } from '@/types/measurement';

/** Keeps the sender's judgment. The payload has no target, threshold, method or inputs. */
export function convertRecordToResult({ kind, values, judgment }: QrRecord): MeasurementResult {
  const judgedFields = { judgment, thresholdDeg: null, method: null };
  switch (kind) {
    case 'angle':
      return { kind, valueDeg: values[0], targetDeg: null, ...judgedFields };
    case 'level':
      return { kind, xDeg: values[0], yDeg: values[1], ...judgedFields };
    case 'calc': {
      const calcOutput = { text: values[0], values: {} };
      return { kind, judgment, calcType: null, calcInput: null, calcOutput };
    }
  }
}

/** Of two records with the same time, the one that is later in the payload is the older. */
export function sortOldestFirst(records: QrRecord[]): QrRecord[] {
  return [...records].reverse().sort((a, b) => compareAsc(a.time, b.time));
}

/** Returns `name`, or else "name (2)", "name (3)" and so on, truncated to the length limit. */
export function createUniqueSiteName(name: string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(createSearchKey));
  let uniqueName = name;
  for (let copyNumber = 2; existingKeys.has(createSearchKey(uniqueName)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const prefix = [...name].slice(0, MAX_LENGTH.siteName - suffix.length).join('');
    uniqueName = prefix.trimEnd() + suffix;
  }
  return uniqueName;
}
