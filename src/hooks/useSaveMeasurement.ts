import { useOverlayHost } from '@/components/overlay/overlayContext';
import { formatResultValue, JUDGMENT_LABELS } from '@/domain/records/formatMeasurement';
import { undoMeasurement } from '@/services/deleteMeasurement';
import { saveMeasurement, type SaveMeasurementRequest } from '@/services/saveMeasurement';
import type { Measurement } from '@/types/measurement';

import { useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

function formatSavedMessage(measurement: Measurement): string {
  const message = `Saved #${measurement.sequenceNumber} · ${formatResultValue(measurement)}`;
  return measurement.kind === 'calc'
    ? message
    : `${message} · ${JUDGMENT_LABELS[measurement.judgment]}`;
}

/** Returns a function that commits a measurement and only then reports it, with Undo. */
export function useSaveMeasurement(): (request: SaveMeasurementRequest) => Promise<void> {
  const services = useServices();
  const { showToast } = useOverlayHost();
  const runSave = useRecordMutation((request: SaveMeasurementRequest) =>
    saveMeasurement(services, request),
  );
  const runUndo = useRecordMutation((measurement: Measurement) =>
    undoMeasurement(services, measurement),
  );

  return async request => {
    const measurement = await runSave(request);
    showToast({
      message: formatSavedMessage(measurement),
      async onUndo() {
        await runUndo(measurement);
        showToast({ message: `Removed #${measurement.sequenceNumber}` });
      },
    });
  };
}
