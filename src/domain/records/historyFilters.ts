import type { MeasurementFilter } from '@/types/measurement';

import { formatDateRange } from './dateRange';
import { JUDGMENT_LABELS, KIND_LABELS } from './formatMeasurement';

export type HistoryFilters = Pick<MeasurementFilter, 'kind' | 'judgment' | 'dateRange'>;

type ActiveFilter = { name: keyof HistoryFilters; label: string };

/** The filters that narrow the results, in display order. */
export function listActiveFilters({ kind, judgment, dateRange }: HistoryFilters): ActiveFilter[] {
  const activeFilters: ActiveFilter[] = [];
  if (kind) {
    activeFilters.push({ name: 'kind', label: KIND_LABELS[kind] });
  }
  if (judgment) {
    activeFilters.push({ name: 'judgment', label: JUDGMENT_LABELS[judgment] });
  }
  if (dateRange?.startDay || dateRange?.endDay) {
    activeFilters.push({ name: 'dateRange', label: formatDateRange(dateRange) });
  }
  return activeFilters;
}
