import { FormSheet } from '@/components/overlay/FormSheet';
import { ResultSummary } from '@/components/records/ResultSummary';
import { useSaveMeasurement } from '@/hooks/useSaveMeasurement';
import { InvalidFormError } from '@/types/errors';
import type { MeasurementResult } from '@/types/measurement';

import { NotesFields } from './NotesFields';
import { SitePicker } from './SitePicker';
import { useNotesDraft } from './useNotesDraft';
import { useSiteChoice } from './useSiteChoice';

type SaveSheetProps = {
  result: MeasurementResult;
  /** Called after the commit. */
  onSaved?(): void;
  onClose(): void;
};

export function SaveSheet({ result, onSaved, onClose }: SaveSheetProps) {
  const siteChoice = useSiteChoice();
  const notesDraft = useNotesDraft();
  const saveMeasurement = useSaveMeasurement();

  async function handleSubmit() {
    const site = siteChoice.validateChoice();
    if (!site || !notesDraft.validNotes) {
      throw new InvalidFormError();
    }
    await saveMeasurement({ site, result, ...notesDraft.validNotes });
    onSaved?.();
    onClose();
  }

  return (
    <FormSheet
      title={result.kind === 'calc' ? 'Save result' : 'Save measurement'}
      submitLabel="Save"
      hasUnsavedChanges={siteChoice.hasTypedName || notesDraft.hasChanges}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ResultSummary result={result} isLarge />
      <SitePicker state={siteChoice} />
      <NotesFields draft={notesDraft} />
    </FormSheet>
  );
}
