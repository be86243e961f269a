import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { useDayStart } from '@/hooks/useDayStart';
import type { LiveReading } from '@/hooks/useLiveReading';
import { useLatestReading } from '@/hooks/useMeasurements';
import type { Measurement } from '@/types/measurement';

import { HoldStillPrompt } from './HoldStillPrompt';
import { useMeasureActions, type MeasureActionName } from './useMeasureActions';

const ZERO_ACCESSIBILITY_ACTIONS = [{ name: 'clear', label: 'Clear Zero' }];

/** "Tanaka house · posts". */
function formatDestination({ siteName, tagLabels }: Measurement): string {
  return tagLabels.length > 0 ? `${siteName} · ${tagLabels.join(', ')}` : siteName;
}

type MeasureActionsProps = { liveReading: LiveReading; isActive: boolean };

/** Two rows of buttons. Zero, Hold and the main button keep their positions in every state. */
export function MeasureActions({ liveReading, isActive }: MeasureActionsProps) {
  const { store, capture, isHeld } = liveReading;
  const actions = useMeasureActions(liveReading);
  const { runningAction } = actions;
  const { data: latestReading } = useLatestReading(useDayStart(isActive));
  const hasSignal = useStore(store, state => state.readout.status !== 'noSignal');

  const isDisabled = (name: MeasureActionName) =>
    !hasSignal || (runningAction !== null && runningAction !== name);

  const saveButton = (
    <Button
      label="Save…"
      variant={latestReading ? 'secondary' : 'primary'}
      onPress={actions.handleSave}
      isBusy={!latestReading && runningAction === 'save'}
      disabled={isDisabled('save')}
    />
  );
  return (
    <>
      {capture.isOverdue ? (
        <HoldStillPrompt capture={capture} />
      ) : (
        <Row>
          <Fill>
            <Button
              label="Zero"
              variant="secondary"
              accessibilityActions={ZERO_ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={actions.handleClearZero}
              onPress={actions.handleZero}
              onLongPress={actions.handleClearZero}
              disabled={isDisabled('zero')}
            />
          </Fill>
          <Fill>
            {latestReading ? (
              saveButton
            ) : (
              <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
                Place phone on the work
              </Text>
            )}
          </Fill>
          <Fill>
            <Button
              label="Hold"
              aria-selected={isHeld}
              variant={isHeld ? 'primary' : 'secondary'}
              onPress={isHeld ? actions.handleRelease : actions.handleHold}
              disabled={isDisabled('hold')}
            />
          </Fill>
        </Row>
      )}
      {latestReading ? (
        <Button
          label={`${actions.hasSaveFailed ? 'Retry save' : 'Save'} to ${formatDestination(latestReading)}`}
          onPress={() => actions.handleQuickSave(latestReading)}
          isBusy={runningAction === 'quickSave'}
          disabled={isDisabled('quickSave')}
        />
      ) : (
        saveButton
      )}
    </>
  );
}
