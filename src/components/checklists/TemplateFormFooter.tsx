import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Fill, Row } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { MAX_LENGTH } from '@/constants/limits';
import {
  getFieldText,
  insertItems,
  moveSelectedItem,
  removeItem,
  setFieldText,
  submitFieldText,
} from '@/domain/checklists/templateDraft';
import { sizes } from '@/theme';

import type { TemplateFormState } from './useTemplateForm';

/** Docked, so that the item field keeps its focus and the arrows stay still while items move. */
export function TemplateFormFooter({ form }: { form: TemplateFormState }) {
  const { draft, setDraft, itemsError, submission } = form;
  const { selectedIndex } = draft;
  const isAdding = selectedIndex === null;
  const fieldText = getFieldText(draft);
  const { showToast } = useOverlayHost();
  const handleSubmitText = () => setDraft(submitFieldText);

  function handleRemove() {
    if (isAdding) {
      return;
    }
    setDraft(removeItem(draft, selectedIndex));
    showToast({
      message: `Item ${selectedIndex + 1} removed`,
      onUndo: async () => setDraft(current => insertItems(current, selectedIndex, [fieldText])),
    });
  }

  return (
    <>
      <Notice tone="error" message={submission.errorMessage} />
      <ItemField
        label={isAdding ? 'New item' : `Item ${selectedIndex + 1}`}
        placeholder="What to check"
        multiline
        submitBehavior="submit"
        value={fieldText}
        error={itemsError}
        characterLimit={MAX_LENGTH.templateItem}
        accessory={
          <IconButton
            label={isAdding ? 'Add item' : 'Done'}
            icon={isAdding ? Plus : Check}
            color="onPrimary"
            background="primary"
            onPress={handleSubmitText}
          />
        }
        onChangeText={text => setDraft(current => setFieldText(current, text))}
        onSubmitEditing={handleSubmitText}
      />
      <Row $gap="xs">
        <IconButton
          label="Move up"
          icon={ArrowUp}
          background="surfaceMuted"
          disabled={isAdding || selectedIndex === 0}
          onPress={() => setDraft(current => moveSelectedItem(current, -1))}
        />
        <IconButton
          label="Move down"
          icon={ArrowDown}
          background="surfaceMuted"
          disabled={isAdding || selectedIndex === draft.items.length - 1}
          onPress={() => setDraft(current => moveSelectedItem(current, 1))}
        />
        <IconButton
          label="Remove item"
          icon={Trash}
          background="surfaceMuted"
          disabled={isAdding}
          onPress={handleRemove}
        />
        <Fill>
          <Button label="Save" isBusy={submission.isSubmitting} onPress={submission.handleSubmit} />
        </Fill>
      </Row>
    </>
  );
}

// A taller field would hide the template name above the keyboard on a small phone.
const ItemField = styled(TextField)`
  min-height: ${sizes.touchTarget}px;
  max-height: 88px;
`;
