import { FormSheet } from '@/components/overlay/FormSheet';
import { ResultSummary } from '@/components/records/ResultSummary';
import { useVoiceDraft } from '@/components/voice/useVoiceDraft';
import { VoiceMemoField } from '@/components/voice/VoiceMemoField';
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
  const voiceDraft = useVoiceDraft();
  const saveMeasurement = useSaveMeasurement();

  async function handleSubmit() {
    const temporaryAudioUri = await voiceDraft.finishRecording();
    const site = siteChoice.validateChoice();
    if (!site || !notesDraft.validNotes) {
      throw new InvalidFormError();
    }
    await saveMeasurement({ site, result, temporaryAudioUri, ...notesDraft.validNotes });
    onSaved?.();
    onClose();
  }

  return (
    <FormSheet
      title={result.kind === 'calc' ? 'Save result' : 'Save measurement'}
      submitLabel="Save"
      hasUnsavedChanges={siteChoice.hasTypedName || notesDraft.hasChanges || voiceDraft.hasChanges}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ResultSummary result={result} isLarge />
      <SitePicker state={siteChoice} />
      <NotesFields draft={notesDraft} />
      <VoiceMemoField store={voiceDraft.store} />
    </FormSheet>
  );
}
