import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useOverlayHost, type DialogOptions } from '@/components/overlay/overlayContext';
import { EditNotesSheet } from '@/components/records/EditNotesSheet';
import { MeasurementDetails } from '@/components/records/MeasurementDetails';
import { useGoBack } from '@/hooks/useGoBack';
import { useDeleteMeasurement, useMeasurement } from '@/hooks/useMeasurements';
import type { RouteProps } from '@/navigation/routes';
import type { Measurement } from '@/types/measurement';

function buildDeleteDialog({ sequenceNumber, audioPath, photoId }: Measurement): DialogOptions {
  const subject = audioPath === null ? 'This record' : 'This record and its voice memo';
  const photoNote = photoId === null ? '' : ' The linked photo is kept.';
  return {
    title: `Delete measurement #${sequenceNumber}?`,
    message: `${subject} will be gone for good.${photoNote}`,
    confirmLabel: 'Delete measurement',
  };
}

export function MeasurementDetailScreen({ route }: RouteProps<'MeasurementDetail'>) {
  const goBack = useGoBack();
  const query = useMeasurement(route.params.measurementId);
  const measurement = query.data;
  const deleteMeasurement = useDeleteMeasurement();
  const { confirmAction, showSheet, showToast, showError } = useOverlayHost();

  async function confirmDeletion() {
    if (measurement && (await confirmAction(buildDeleteDialog(measurement)))) {
      await deleteMeasurement(measurement);
      goBack();
      showToast({ message: `Deleted #${measurement.sequenceNumber}` });
    }
  }

  function handleEdit() {
    if (measurement) {
      showSheet(closeSheet => <EditNotesSheet measurement={measurement} onClose={closeSheet} />);
    }
  }

  const actions = measurement && (
    <IconButton
      label="Delete"
      icon={Trash}
      background="surfaceMuted"
      onPress={() => confirmDeletion().catch(showError)}
    />
  );
  const footer = measurement && (
    <Button label="Edit tags and memo" icon={Pencil} onPress={handleEdit} />
  );
  return (
    <Screen
      title={measurement ? `Measurement #${measurement.sequenceNumber}` : 'Measurement'}
      actions={actions}
      footer={footer}
    >
      <QueryContent query={query}>
        {loadedMeasurement => <MeasurementDetails measurement={loadedMeasurement} />}
      </QueryContent>
    </Screen>
  );
}
