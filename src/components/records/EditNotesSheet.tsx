import { FormSheet } from '@/components/overlay/FormSheet';
import { NotesFields } from '@/components/save/NotesFields';
import { useNotesDraft } from '@/components/save/useNotesDraft';
import { useUpdateMeasurementNotes } from '@/hooks/useMeasurements';
import { InvalidFormError } from '@/types/errors';
import type { Measurement } from '@/types/measurement';

type EditNotesSheetProps = { measurement: Measurement; onClose(): void };

export function EditNotesSheet({ measurement, onClose }: EditNotesSheetProps) {
  const draft = useNotesDraft(measurement);
  const updateNotes = useUpdateMeasurementNotes();

  async function handleSubmit() {
    if (!draft.validNotes) {
      throw new InvalidFormError();
    }
    await updateNotes({ id: measurement.id, ...draft.validNotes });
    onClose();
  }

  return (
    <FormSheet
      title="Tags and memo"
      submitLabel="Save"
      hasUnsavedChanges={draft.hasChanges}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <NotesFields draft={draft} />
    </FormSheet>
  );
}
