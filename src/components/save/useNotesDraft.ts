import { useState } from 'react';

import { MAX_LENGTH } from '@/constants/limits';
import { appendTagText, validateTagText } from '@/domain/records/tagLabels';
import { validateLength } from '@/domain/text/textLength';
import type { MeasurementNotes } from '@/types/measurement';

const EMPTY_NOTES: MeasurementNotes = { tagLabels: [], memo: '' };

export type NotesDraft = ReturnType<typeof useNotesDraft>;

/** The state of `NotesFields`. A tag that is typed but not yet added counts as added. */
export function useNotesDraft(initialNotes = EMPTY_NOTES) {
  const [tagLabels, setTagLabels] = useState(initialNotes.tagLabels);
  const [tagText, setTagText] = useState('');
  const [memo, setMemo] = useState(initialNotes.memo);

  const tagError = validateTagText(tagText);
  const isValid = tagError === null && validateLength(memo, MAX_LENGTH.memo) === null;
  const validNotes: MeasurementNotes | null = isValid
    ? { tagLabels: appendTagText(tagLabels, tagText), memo }
    : null;
  const hasChanges =
    tagLabels !== initialNotes.tagLabels || tagText !== '' || memo !== initialNotes.memo;

  return {
    tagLabels,
    setTagLabels,
    tagText,
    setTagText,
    tagError,
    memo,
    setMemo,
    validNotes,
    hasChanges,
  };
}
