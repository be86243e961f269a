import { useState } from 'react';

import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { FormSheet } from '@/components/overlay/FormSheet';
import { MAX_LENGTH } from '@/constants/limits';
import { validateLength } from '@/domain/text/textLength';
import { useUpdateChecklistItem } from '@/hooks/useChecklists';
import type { ChecklistItem } from '@/types/checklist';
import { InvalidFormError } from '@/types/errors';

export function ItemNoteSheet({ item, onClose }: { item: ChecklistItem; onClose(): void }) {
  const [note, setNote] = useState(item.note);
  const updateItem = useUpdateChecklistItem();

  async function handleSubmit() {
    if (validateLength(note, MAX_LENGTH.checklistNote)) {
      throw new InvalidFormError();
    }
    await updateItem({ id: item.id, note });
    onClose();
  }

  return (
    <FormSheet
      title={`Note for item ${item.order + 1}`}
      submitLabel="Save note"
      hasUnsavedChanges={note.trim() !== item.note}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text variant="heading" numberOfLines={2}>
        {item.text}
      </Text>
      <TextField
        label="Note"
        multiline
        autoFocus
        value={note}
        characterLimit={MAX_LENGTH.checklistNote}
        onChangeText={setNote}
      />
    </FormSheet>
  );
}
