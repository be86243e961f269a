import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { findZero } from '@/domain/measurement/offsets';
import { useCalibrations, useDeleteCalibration, useSaveCalibration } from '@/hooks/useCalibrations';
import type { Calibration } from '@/types/calibration';
import type { Placement } from '@/types/reading';

/** Offers to clear the Zero that takes precedence over the calibration of `placement`, if any. */
export function ActiveZeroNotice({ placement }: { placement: Placement }) {
  const { showToast, showError } = useOverlayHost();
  const saveCalibration = useSaveCalibration();
  const deleteCalibration = useDeleteCalibration();
  const activeZero = findZero(useCalibrations(), placement);

  async function clearZero(zero: Calibration) {
    await deleteCalibration(zero);
    showToast({ message: 'Zero cleared', onUndo: () => saveCalibration(zero) });
  }

  if (!activeZero) {
    return null;
  }
  return (
    <Column>
      <Notice
        tone="warning"
        message="A Zero is still set for this placement. Measure uses it instead of the calibration."
      />
      <Button
        label="Clear Zero"
        variant="secondary"
        onPress={() => clearZero(activeZero).catch(showError)}
      />
    </Column>
  );
}
