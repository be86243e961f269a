import { useState } from 'react';

import { useOverlayHost, type DialogOptions } from '@/components/overlay/overlayContext';
import {
  computeReversal,
  type Reversal,
  type ReversalCapture,
} from '@/domain/calibration/reversal';
import { getCurrentTime } from '@/domain/records/identity';
import { useSaveCalibration } from '@/hooks/useCalibrations';
import { useServices } from '@/hooks/useServices';
import { useSubmission } from '@/hooks/useSubmission';

type ReversalState =
  | { step: 'first' }
  | { step: 'second'; firstCapture: ReversalCapture }
  | { step: 'unsaved' | 'saved'; reversal: Reversal };

const EQUAL_TILTS_DIALOG: DialogOptions = {
  title: 'Did you turn the phone?',
  message: 'Both readings are the same. Without the half turn, the calibration would be wrong.',
  isDestructive: false,
  confirmLabel: 'Yes, I turned it',
  cancelLabel: 'Not yet',
};

/** The steps of one calibration. `handleSubmit` takes the next capture, or retries a failed save. */
export function useReversal(capturePlacement: () => Promise<ReversalCapture | null>) {
  const { haptics } = useServices();
  const { confirmAction } = useOverlayHost();
  const saveCalibration = useSaveCalibration();
  const [state, setState] = useState<ReversalState>({ step: 'first' });

  async function saveReversal(reversal: Reversal) {
    const { placement, offset } = reversal;
    setState({ step: 'unsaved', reversal });
    await saveCalibration({ placement, offset, method: 'reversal', setAt: getCurrentTime() });
    setState({ step: 'saved', reversal });
    haptics.triggerVibration();
  }

  async function takeFirstCapture() {
    const firstCapture = await capturePlacement();
    if (firstCapture) {
      setState({ step: 'second', firstCapture });
      haptics.triggerVibration();
    }
  }

  async function takeSecondCapture(firstCapture: ReversalCapture) {
    const secondCapture = await capturePlacement();
    if (!secondCapture) {
      return;
    }
    const reversal = computeReversal(firstCapture, secondCapture);
    if (!reversal.hasEqualTilts || (await confirmAction(EQUAL_TILTS_DIALOG))) {
      await saveReversal(reversal);
    }
  }

  const submission = useSubmission(() => {
    switch (state.step) {
      case 'first':
        return takeFirstCapture();
      case 'second':
        return takeSecondCapture(state.firstCapture);
      default:
        return saveReversal(state.reversal);
    }
  });

  return { state, ...submission };
}
