import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Column, WrappingRow } from '@/components/common/layout';
import { TextField } from '@/components/common/TextField';
import { MAX_LENGTH } from '@/constants/limits';
import { appendTagText } from '@/domain/records/tagLabels';
import { filterByQuery, isSameText } from '@/domain/text/searchKey';
import { useTags } from '@/hooks/useTags';
import { sizes } from '@/theme';

import { SuggestionRow } from './SuggestionRow';
import type { NotesDraft } from './useNotesDraft';

const MAX_SUGGESTION_COUNT = 8;

/** The tag picker and the memo field. */
export function NotesFields({ draft }: { draft: NotesDraft }) {
  const { tagLabels, setTagLabels, tagText, setTagText, tagError } = draft;
  const { data: tags = [] } = useTags();
  const suggestedLabels = filterByQuery(tags, tagText, tag => tag.label)
    .map(tag => tag.label)
    .filter(label => !tagLabels.some(selectedLabel => isSameText(selectedLabel, label)))
    .slice(0, MAX_SUGGESTION_COUNT);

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

  function handleRemoveTag(label: string) {
    setTagLabels(tagLabels.filter(selectedLabel => selectedLabel !== label));
  }

  return (
    <>
      <Column $gap="xs">
        <TextField
          label="Tags"
          placeholder={tags.length > 0 ? 'Find or add a tag' : 'New tag'}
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
        {suggestedLabels.length > 0 && (
          <SuggestionRow key={tagText}>
            {suggestedLabels.map(label => (
              <Chip
                key={label}
                label={label}
                isSelected={false}
                onPress={() => handleSelectTag(label)}
              />
            ))}
          </SuggestionRow>
        )}
        {tagLabels.length > 0 && (
          <WrappingRow>
            {tagLabels.map(label => (
              <Chip
                key={label}
                label={label}
                icon={Check}
                isSelected
                onPress={() => handleRemoveTag(label)}
              />
            ))}
          </WrappingRow>
        )}
      </Column>
      <MemoField
        label="Memo"
        multiline
        value={draft.memo}
        characterLimit={MAX_LENGTH.memo}
        onChangeText={draft.setMemo}
      />
    </>
  );
}

/** Starts at one line and grows with its text. */
const MemoField = styled(TextField)`
  min-height: ${sizes.touchTarget}px;
`;
