import { useOverlayHost } from '@/components/overlay/overlayContext';
import { findZero } from '@/domain/measurement/offsets';
import { computeRawTilt } from '@/domain/measurement/reading';
import { getCurrentTime } from '@/domain/records/identity';
import type { Placement } from '@/types/reading';

import { useCalibrations, useDeleteCalibration, useSaveCalibration } from './useCalibrations';
import type { CapturedReading } from './useLiveReading';

/** Sets and clears the Zero of a placement. Each is reported after its commit, with Undo. */
export function useZero() {
  const { showToast } = useOverlayHost();
  const calibrations = useCalibrations();
  const saveCalibration = useSaveCalibration();
  const deleteCalibration = useDeleteCalibration();

  async function setZero({ upVector, placement }: CapturedReading) {
    const previousZero = findZero(calibrations, placement);
    const key = { placement, method: 'zero' } as const;
    const offset = computeRawTilt(upVector, placement);
    await saveCalibration({ ...key, offset, setAt: getCurrentTime() });
    showToast({
      message: 'Zeroed on this surface. Long-press Zero to clear.',
      onUndo: () => (previousZero ? saveCalibration(previousZero) : deleteCalibration(key)),
    });
  }

  async function clearZero(placement: Placement | null) {
    const zero = findZero(calibrations, placement);
    if (!zero) {
      showToast({ message: 'No Zero to clear in this position' });
      return;
    }
    await deleteCalibration(zero);
    showToast({ message: 'Zero cleared', onUndo: () => saveCalibration(zero) });
  }

  return { setZero, clearZero };
}
