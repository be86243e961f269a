import { useOverlayHost } from '@/components/overlay/overlayContext';
import { formatResultValue, JUDGMENT_LABELS } from '@/domain/records/formatMeasurement';
import type { Measurement, NewMeasurement } from '@/types/measurement';

import { useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

function formatSavedMessage(measurement: Measurement): string {
  const message = `Saved #${measurement.sequenceNumber} · ${formatResultValue(measurement)}`;
  return measurement.kind === 'calc'
    ? message
    : `${message} · ${JUDGMENT_LABELS[measurement.judgment]}`;
}

/** Returns a function that commits a measurement and only then reports it, with Undo. */
export function useSaveMeasurement(): (measurement: NewMeasurement) => Promise<void> {
  const { recordStore } = useServices();
  const { showToast } = useOverlayHost();
  const createMeasurement = useRecordMutation(recordStore.createMeasurement);
  const undoMeasurement = useRecordMutation(recordStore.undoMeasurement);

  return async newMeasurement => {
    const measurement = await createMeasurement(newMeasurement);
    showToast({
      message: formatSavedMessage(measurement),
      async onUndo() {
        await undoMeasurement(measurement.id);
        showToast({ message: `Removed #${measurement.sequenceNumber}` });
      },
    });
  };
}
