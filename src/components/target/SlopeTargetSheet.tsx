import { useState } from 'react';

import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormSheet } from '@/components/overlay/FormSheet';
import { formatDegrees } from '@/domain/records/formatDegrees';
import { getContextWarning, type TargetContext } from '@/domain/target/target';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { InvalidFormError } from '@/types/errors';

import { AcceptedRange } from './AcceptedRange';
import { SlopeInput } from './SlopeInput';
import { ThresholdField } from './ThresholdField';
import { useTargetDraft } from './useTargetDraft';

const TITLES = { angle: 'Slope target', upright: 'Upright target' };

const JUDGMENT_OPTIONS = [
  { value: true, label: 'Judge OK / NG' },
  { value: false, label: 'No target' },
];

type SlopeTargetSheetProps = { context: TargetContext; onClose(): void };

export function SlopeTargetSheet({ context, onClose }: SlopeTargetSheetProps) {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const draft = useTargetDraft(context);
  const [isValidated, setIsValidated] = useState(false);
  const isTargetMissing = isValidated && draft.targetDeg === null;

  async function handleSubmit() {
    setIsValidated(true);
    if (!draft.changes) {
      throw new InvalidFormError();
    }
    await updateSettings(draft.changes);
    onClose();
  }

  return (
    <FormSheet
      title={TITLES[context]}
      submitLabel="Apply"
      hasUnsavedChanges={draft.hasChanges}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <SegmentedControl
        label="Judgment"
        options={JUDGMENT_OPTIONS}
        value={draft.hasTarget}
        onChange={draft.setHasTarget}
      />
      {draft.hasTarget ? (
        <>
          <SlopeInput
            label="Target"
            draft={draft.slope}
            error={draft.targetError ?? (isTargetMissing ? 'Enter a slope' : null)}
            onChange={draft.setSlope}
          />
          <AcceptedRange targetDeg={draft.targetDeg} thresholdDeg={draft.thresholdDeg} />
          <Notice tone="warning" message={getContextWarning(draft.targetDeg, context)} />
        </>
      ) : (
        <Notice tone="info" message="The angle is shown and saved as “Not judged”." />
      )}
      {draft.isThresholdProposed && (
        <Notice
          tone="warning"
          message={`Threshold lowered from ${formatDegrees(settings.thresholdDeg)}, so that a flat pipe is NG.`}
        />
      )}
      <ThresholdField
        text={draft.thresholdText}
        targetDeg={context === 'angle' ? draft.targetDeg : settings.targetDeg}
        isValidated={isValidated}
        onChangeText={draft.setThresholdText}
      />
    </FormSheet>
  );
}
