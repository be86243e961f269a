import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { MeasurementFilter } from '@/types/measurement';

import { RECORDS_KEY } from './useRecordMutation';
import { useServices } from './useServices';

const PAGE_SIZE = 50;

export function useMeasurements(filter: MeasurementFilter) {
  const { recordStore } = useServices();
  return useInfiniteQuery({
    queryKey: [RECORDS_KEY, 'measurements', filter],
    queryFn: ({ pageParam }) =>
      recordStore.listMeasurements(filter, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    select: data => data.pages.flat(),
  });
}

export function useMeasurement(id: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'measurement', id],
    queryFn: () => recordStore.getMeasurement(id),
  });
}

/** The newest contact reading created at or after `startTime`. */
export function useLatestReading(startTime: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'latestReading', startTime],
    queryFn: () => recordStore.getLatestReading(startTime),
  });
}
