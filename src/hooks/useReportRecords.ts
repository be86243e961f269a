import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { loadReportRecords } from '@/services/report/loadReportRecords';
import type { DateRange } from '@/types/dateRange';

import { RECORDS_KEY } from './useRecordMutation';
import { useServices } from './useServices';

/** The previous range's records are placeholder data until those of `dateRange` have loaded. */
export function useReportRecords(siteId: string, dateRange: DateRange) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'reportRecords', siteId, dateRange],
    queryFn: () => loadReportRecords(recordStore, siteId, dateRange),
    placeholderData: keepPreviousData,
    gcTime: 0,
    structuralSharing: false,
  });
}
