import { useState } from 'react';

import { TextField } from '@/components/common/TextField';
import { FormSheet } from '@/components/overlay/FormSheet';
import { MAX_LENGTH } from '@/constants/limits';
import { validateSiteName } from '@/domain/records/validation';
import { validateLength } from '@/domain/text/textLength';
import { useCreateSite } from '@/hooks/useSites';
import { InvalidFormError } from '@/types/errors';

export function SiteFormSheet({ onClose }: { onClose(): void }) {
  const [name, setName] = useState('');
  const [note, setNote] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const createSite = useCreateSite();
  const nameError = validateSiteName(name);

  async function handleSubmit() {
    setIsValidated(true);
    if (nameError ?? validateLength(note, MAX_LENGTH.siteNote)) {
      throw new InvalidFormError();
    }
    await createSite({ name, note });
    onClose();
  }

  return (
    <FormSheet
      title="New site"
      submitLabel="Save"
      hasUnsavedChanges={name !== '' || note !== ''}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        label="Site name"
        placeholder="Client or address"
        value={name}
        error={isValidated ? nameError : null}
        characterLimit={MAX_LENGTH.siteName}
        onChangeText={setName}
      />
      <TextField
        label="Note"
        multiline
        value={note}
        characterLimit={MAX_LENGTH.siteNote}
        onChangeText={setNote}
      />
    </FormSheet>
  );
}
