import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Column, WrappingRow } from '@/components/common/layout';
import { TextField } from '@/components/common/TextField';
import { MAX_LENGTH } from '@/constants/limits';
import { appendTagText, removeDuplicateLabels } from '@/domain/records/tagLabels';
import { filterByQuery, isSameText } from '@/domain/text/searchKey';
import { useTags } from '@/hooks/useTags';

import type { NotesDraft } from './useNotesDraft';

const MAX_SUGGESTION_COUNT = 8;

/** The tag picker and the memo field. */
export function NotesFields({ draft }: { draft: NotesDraft }) {
  const { tagLabels, setTagLabels, tagText, setTagText, tagError } = draft;
  const { data: tags = [] } = useTags();
  const suggestedLabels = filterByQuery(tags, tagText, tag => tag.label)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(tag => tag.label);

  function handleAddTag() {
    if (tagError === null) {
      setTagLabels(appendTagText(tagLabels, tagText));
      setTagText('');
    }
  }

  function handleSelectTag(label: string) {
    setTagLabels([...tagLabels, label]);
    // The typed text was a search for this tag, and must not become a tag of its own.
    setTagText('');
  }

  function renderTagChip(label: string) {
    const otherLabels = tagLabels.filter(selectedLabel => !isSameText(selectedLabel, label));
    const isSelected = otherLabels.length < tagLabels.length;
    return (
      <Chip
        key={label}
        label={label}
        icon={isSelected ? Check : undefined}
        isSelected={isSelected}
        onPress={() => (isSelected ? setTagLabels(otherLabels) : handleSelectTag(label))}
      />
    );
  }

  return (
    <>
      <Column $gap="xs">
        <TextField
          label="Tags"
          placeholder="New tag"
          autoCapitalize="none"
          returnKeyType="done"
          value={tagText}
          error={tagError}
          accessory={
            <IconButton
              label="Add tag"
              icon={Plus}
              background="surfaceMuted"
              disabled={tagText.trim() === ''}
              onPress={handleAddTag}
            />
          }
          onChangeText={setTagText}
          onSubmitEditing={handleAddTag}
        />
        <WrappingRow>
          {removeDuplicateLabels([...suggestedLabels, ...tagLabels]).map(renderTagChip)}
        </WrappingRow>
      </Column>
      <TextField
        label="Memo"
        multiline
        value={draft.memo}
        characterLimit={MAX_LENGTH.memo}
        onChangeText={draft.setMemo}
      />
    </>
  );
}
