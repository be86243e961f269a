import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { findZero } from '@/domain/measurement/offsets';
import { useCalibrations } from '@/hooks/useCalibrations';
import { useZero } from '@/hooks/useZero';
import type { Placement } from '@/types/reading';

/** Offers to clear the Zero that takes precedence over the calibration of `placement`, if any. */
export function ActiveZeroNotice({ placement }: { placement: Placement }) {
  const { showError } = useOverlayHost();
  const { clearZero } = useZero();
  const calibrations = useCalibrations();
  if (!findZero(calibrations, placement)) {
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
        onPress={() => clearZero(placement).catch(showError)}
      />
    </Column>
  );
}
