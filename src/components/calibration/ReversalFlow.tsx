import CircleOff from 'lucide-react-native/icons/circle-off';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { HoldStillPrompt } from '@/components/measure/HoldStillPrompt';
import { UprightFaceControl } from '@/components/measure/UprightFaceControl';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { UprightFace } from '@/types/reading';

import { PlacementStatusList } from './PlacementStatusList';
import { ReversalGuide } from './ReversalGuide';
import { ReversalResult } from './ReversalResult';
import { usePlacementCapture } from './usePlacementCapture';
import { useReversal } from './useReversal';

const SUBMIT_LABELS = {
  first: 'Take first reading',
  second: 'Take second reading',
  unsaved: 'Save calibration',
};

type ReversalFlowProps = {
  uprightFace: UprightFace | null;
  onChangeUprightFace(face: UprightFace): void;
  onRestart(): void;
  onDone(): void;
};

/** One attempt at a calibration, from the first capture to the stored result. */
export function ReversalFlow({
  uprightFace,
  onChangeUprightFace,
  onRestart,
  onDone,
}: ReversalFlowProps) {
  const { placement, isUpright, isSensorAvailable, capture, capturePlacement } =
    usePlacementCapture(uprightFace);
  const { state, handleSubmit, isSubmitting, errorMessage } = useReversal(capturePlacement);
  useDiscardGuard(state.step === 'unsaved');
  const hasResult = state.step === 'unsaved' || state.step === 'saved';

  if (!isSensorAvailable && !hasResult) {
    return (
      <Screen title="Calibrate">
        <EmptyState
          icon={CircleOff}
          title="Sensor not available"
          message="Calibrating needs the motion sensor. Your stored calibrations are unchanged."
        />
      </Screen>
    );
  }

  function renderFooter() {
    if (state.step === 'saved') {
      return (
        <>
          <Button label="Calibrate another placement" variant="secondary" onPress={onRestart} />
          <Button label="Done" onPress={onDone} />
        </>
      );
    }
    if (capture.isOverdue) {
      return <HoldStillPrompt capture={capture} />;
    }
    return (
      <>
        <Notice tone="error" message={errorMessage} />
        <Button
          label={SUBMIT_LABELS[state.step]}
          disabled={state.step === 'first' && placement === null}
          isBusy={isSubmitting}
          onPress={handleSubmit}
        />
      </>
    );
  }

  return (
    <Screen
      title="Calibrate"
      actions={state.step === 'second' && <Chip label="Start again" onPress={onRestart} />}
      footer={renderFooter()}
    >
      {/* The key resets the scroll position, so that each step's instruction is in view. */}
      <ScrollContent key={state.step}>
        {state.step === 'first' && isUpright && (
          <Field label="Which side of the phone touches the post?">
            <UprightFaceControl value={uprightFace} onChange={onChangeUprightFace} />
          </Field>
        )}
        {state.step === 'first' && (!isUpright || uprightFace !== null) && (
          <ReversalGuide placement={placement} step="first" />
        )}
        {state.step === 'second' && (
          <ReversalGuide placement={state.firstCapture.placement} step="second" />
        )}
        {hasResult && <ReversalResult reversal={state.reversal} isSaved={state.step === 'saved'} />}
        {state.step !== 'second' && <PlacementStatusList />}
      </ScrollContent>
    </Screen>
  );
}
