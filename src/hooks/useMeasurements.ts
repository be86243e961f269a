import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { deleteMeasurement } from '@/services/deleteMeasurement';
import type { Measurement, MeasurementFilter, MeasurementStore } from '@/types/measurement';

import { RECORDS_KEY, useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

const PAGE_SIZE = 50;

export type MeasurementsQuery = ReturnType<typeof useMeasurements>;

function buildListOptions(recordStore: MeasurementStore, filter: MeasurementFilter) {
  return infiniteQueryOptions({
    queryKey: [RECORDS_KEY, 'measurements', filter],
    queryFn: ({ pageParam }) =>
      recordStore.listMeasurements(filter, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    select: data => data.pages.flat(),
  });
}

export function useMeasurements(filter: MeasurementFilter) {
  return useInfiniteQuery(buildListOptions(useServices().recordStore, filter));
}

/** For a filter that changes as the user types: the previous results stay until the next arrive. */
export function useMeasurementSearch(filter: MeasurementFilter): MeasurementsQuery {
  return useInfiniteQuery({
    ...buildListOptions(useServices().recordStore, filter),
    placeholderData: keepPreviousData,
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

export function useUpdateMeasurementNotes() {
  return useRecordMutation(useServices().recordStore.updateMeasurementNotes);
}

export function useDeleteMeasurement() {
  const services = useServices();
  return useRecordMutation((measurement: Measurement) => deleteMeasurement(services, measurement));
}
