import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import type { Calibration } from '@/types/calibration';

import { useServices } from './useServices';

const CALIBRATIONS_KEY = ['calibrations'];

/** Suspends until loaded, so that no reading is shown without its offset. */
export function useCalibrations(): Calibration[] {
  const { recordStore } = useServices();
  return useSuspenseQuery({
    queryKey: CALIBRATIONS_KEY,
    queryFn: () => recordStore.listCalibrations(),
  }).data;
}

function useCalibrationMutation<Input = void>(mutationFn: (input: Input) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutationFn(input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CALIBRATIONS_KEY }),
  }).mutateAsync;
}

export function useSaveCalibration() {
  return useCalibrationMutation(useServices().recordStore.saveCalibration);
}

export function useDeleteCalibration() {
  return useCalibrationMutation(useServices().recordStore.deleteCalibration);
}

export function useDeleteAllCalibrations() {
  return useCalibrationMutation(useServices().recordStore.deleteAllCalibrations);
}
