import { useState } from 'react';

import { TextField } from '@/components/common/TextField';
import { FormSheet } from '@/components/overlay/FormSheet';
import { MAX_LENGTH } from '@/constants/limits';
import { validateUniqueSiteName } from '@/domain/records/uniqueSiteName';
import { validateSiteName } from '@/domain/records/validation';
import { validateLength } from '@/domain/text/textLength';
import { useCreateSite, useSites, useUpdateSite } from '@/hooks/useSites';
import { InvalidFormError } from '@/types/errors';
import type { Site, SiteFields } from '@/types/site';

const EMPTY_FIELDS: SiteFields = { name: '', note: '' };

/** Edits `site`, or creates a site when it is omitted. */
export function SiteFormSheet({ site, onClose }: { site?: Site; onClose(): void }) {
  const initialFields = site ?? EMPTY_FIELDS;
  const [name, setName] = useState(initialFields.name);
  const [note, setNote] = useState(initialFields.note);
  const [isValidated, setIsValidated] = useState(false);
  const createSite = useCreateSite();
  const updateSite = useUpdateSite();
  const { data: sites = [] } = useSites();
  const nameError = validateSiteName(name) ?? validateUniqueSiteName(name, sites, site);

  async function handleSubmit() {
    setIsValidated(true);
    if (nameError ?? validateLength(note, MAX_LENGTH.siteNote)) {
      throw new InvalidFormError();
    }
    await (site ? updateSite({ id: site.id, name, note }) : createSite({ name, note }));
    onClose();
  }

  return (
    <FormSheet
      title={site ? 'Edit site' : 'New site'}
      submitLabel="Save"
      hasUnsavedChanges={name !== initialFields.name || note !== initialFields.note}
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
