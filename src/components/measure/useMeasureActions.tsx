import { isToday } from 'date-fns/isToday';
import { useState } from 'react';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { SaveSheet } from '@/components/save/SaveSheet';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { CapturedReading, LiveReading } from '@/hooks/useLiveReading';
import { useSaveMeasurement } from '@/hooks/useSaveMeasurement';
import { useZero } from '@/hooks/useZero';
import type { Measurement } from '@/types/measurement';

export type MeasureActionName = 'zero' | 'hold' | 'save' | 'quickSave';

/** The handlers of Zero, Hold, Save and quick save. */
export function useMeasureActions(liveReading: LiveReading) {
  const { showSheet } = useOverlayHost();
  const { runningAction, runAction } = useExclusiveAction<MeasureActionName>();
  const { setZero, clearZero } = useZero();
  const saveMeasurement = useSaveMeasurement();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function runWithReading(
    name: MeasureActionName,
    action: (reading: CapturedReading) => Promise<void> | void,
  ) {
    return runAction(name, async () => {
      const reading = await liveReading.captureReading();
      if (reading) {
        await action(reading);
      }
    });
  }

  function releaseHold() {
    setHasSaveFailed(false);
    liveReading.releaseHold();
  }

  function openSaveSheet({ result }: CapturedReading) {
    showSheet(closeSheet => (
      <SaveSheet result={result} onSaved={releaseHold} onClose={closeSheet} />
    ));
  }

  async function repeatSave(reading: CapturedReading, { siteId, tagLabels }: Measurement) {
    const site = { type: 'existing', id: siteId } as const;
    try {
      await saveMeasurement({ site, result: reading.result, tagLabels, memo: '' });
    } catch (error) {
      // Held, so that the retry stores this reading wherever the phone is by then.
      liveReading.holdReading(reading);
      setHasSaveFailed(true);
      throw error;
    }
    if (liveReading.isHeld) {
      releaseHold();
    }
  }

  return {
    runningAction,
    hasSaveFailed,
    handleZero: () => runWithReading('zero', setZero),
    handleClearZero: () =>
      runAction('zero', () => clearZero(liveReading.store.getState().readout.placement)),
    handleHold: () => runWithReading('hold', liveReading.holdReading),
    handleRelease: () => runAction('hold', releaseHold),
    handleSave: () => runWithReading('save', openSaveSheet),
    // The day is checked again, because a change of clock or time zone does not move the midnight timer.
    handleQuickSave: (previous: Measurement) =>
      runWithReading('quickSave', reading =>
        isToday(previous.createdAt) ? repeatSave(reading, previous) : openSaveSheet(reading),
      ),
  };
}
