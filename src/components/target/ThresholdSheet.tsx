import { useState } from 'react';

import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/overlay/FormSheet';
import { parseThreshold } from '@/domain/target/threshold';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { InvalidFormError } from '@/types/errors';

import { AcceptedRange } from './AcceptedRange';
import { ThresholdField } from './ThresholdField';

type ThresholdSheetProps = {
  description: string;
  /** Shows the accepted range around this target. */
  fixedTargetDeg?: number;
  onClose(): void;
};

export function ThresholdSheet({ description, fixedTargetDeg, onClose }: ThresholdSheetProps) {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [text, setText] = useState(String(settings.thresholdDeg));
  const [isValidated, setIsValidated] = useState(false);
  const thresholdDeg = parseThreshold(text).value;

  async function handleSubmit() {
    setIsValidated(true);
    if (thresholdDeg === null) {
      throw new InvalidFormError();
    }
    await updateSettings({ thresholdDeg });
    onClose();
  }

  return (
    <FormSheet
      title="Set threshold"
      submitLabel="Apply"
      hasUnsavedChanges={thresholdDeg !== settings.thresholdDeg}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text color="textSecondary">{description}</Text>
      <ThresholdField
        text={text}
        targetDeg={settings.targetDeg}
        isValidated={isValidated}
        onChangeText={setText}
      />
      {fixedTargetDeg !== undefined && (
        <AcceptedRange targetDeg={fixedTargetDeg} thresholdDeg={thresholdDeg} />
      )}
    </FormSheet>
  );
}
