import { useState } from 'react';

import { NumberField } from '@/components/common/NumberField';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/overlay/FormSheet';
import { getFindCenterState, updateFindCenter } from '@/domain/guide/guideHandles';
import { parseLengthMm } from '@/domain/guide/parseLength';
import type { EditorStore } from '@/stores/editorStore';
import { InvalidFormError } from '@/types/errors';

export function RealSizeSheet({ store, onClose }: { store: EditorStore; onClose(): void }) {
  const { markup, updateGuide } = store.getState();
  const { widthMm, heightMm } = getFindCenterState(markup.guide);
  const [widthText, setWidthText] = useState(String(widthMm ?? ''));
  const [heightText, setHeightText] = useState(String(heightMm ?? ''));
  // Errors wait for Apply, because the first digits of a valid length are below the minimum.
  const [isValidated, setIsValidated] = useState(false);
  const width = parseLengthMm(widthText);
  const height = parseLengthMm(heightText);
  const hasError = width.error !== null || height.error !== null;
  const hasChanges = width.value !== widthMm || height.value !== heightMm;

  function handleSubmit() {
    setIsValidated(true);
    if (hasError) {
      throw new InvalidFormError();
    }
    if (hasChanges) {
      updateGuide(guide =>
        updateFindCenter(guide, { widthMm: width.value, heightMm: height.value }),
      );
    }
    onClose();
  }

  return (
    <FormSheet
      title="Real size"
      submitLabel="Apply"
      hasUnsavedChanges={hasChanges || hasError}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text color="textSecondary">
        Enter either or both. Width gives left or right of centre; height gives above or below.
      </Text>
      <NumberField
        label="Width"
        unit="mm"
        value={widthText}
        error={isValidated ? width.error : null}
        onChangeText={setWidthText}
      />
      <NumberField
        label="Height"
        unit="mm"
        value={heightText}
        error={isValidated ? height.error : null}
        onChangeText={setHeightText}
      />
    </FormSheet>
  );
}
