import { useState } from 'react';

import { TextField } from '@/components/common/TextField';
import { FormSheet } from '@/components/overlay/FormSheet';
import { MAX_LENGTH } from '@/constants/limits';
import { normalizeLabelText, validateLabelText } from '@/domain/annotation/labels';
import { InvalidFormError } from '@/types/errors';

type TextLayerSheetProps = {
  /** Omitted for a new layer. */
  initialText?: string;
  onSubmit(text: string): void;
  onClose(): void;
};

export function TextLayerSheet({ initialText = '', onSubmit, onClose }: TextLayerSheetProps) {
  const [typedText, setTypedText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const isNew = initialText === '';
  const text = normalizeLabelText(typedText);
  const error = validateLabelText(text);

  function handleSubmit() {
    setIsValidated(true);
    if (error !== null) {
      throw new InvalidFormError();
    }
    onSubmit(text);
    onClose();
  }

  return (
    <FormSheet
      title={isNew ? 'Add text' : 'Edit text'}
      submitLabel={isNew ? 'Add to photo' : 'Apply'}
      hasUnsavedChanges={text !== initialText}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        label="Text"
        value={typedText}
        characterLimit={MAX_LENGTH.textLayer}
        error={isValidated ? error : null}
        onChangeText={setTypedText}
      />
    </FormSheet>
  );
}
