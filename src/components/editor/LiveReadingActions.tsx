import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Fill, Row } from '@/components/common/layout';
import { HoldStillPrompt } from '@/components/measure/HoldStillPrompt';
import type { ContactResult } from '@/domain/measurement/readout';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { LiveReading } from '@/hooks/useLiveReading';

type LiveReadingActionsProps = { liveReading: LiveReading; onSelect(result: ContactResult): void };

/** Only a held reading can be added, so that a label never shows the tilt of the user's hand. */
export function LiveReadingActions({ liveReading, onSelect }: LiveReadingActionsProps) {
  const { store, capture, isHeld } = liveReading;
  const { runAction } = useExclusiveAction<'hold'>();
  const hasSignal = useStore(store, state => state.readout.status !== 'noSignal');
  const heldResult = useStore(store, ({ heldUpVector, readout }) =>
    heldUpVector && readout.status === 'ready' ? readout.result : null,
  );

  async function holdNextReading() {
    const reading = await liveReading.captureReading();
    if (reading) {
      liveReading.holdReading(reading);
    }
  }

  if (capture.isOverdue) {
    return <HoldStillPrompt capture={capture} />;
  }
  return (
    <Row>
      <Fill>
        <Button
          label="Hold"
          aria-selected={isHeld}
          variant={isHeld ? 'secondary' : 'primary'}
          disabled={!hasSignal}
          onPress={() => runAction('hold', isHeld ? liveReading.releaseHold : holdNextReading)}
        />
      </Fill>
      <Button
        label="Add to photo"
        variant={isHeld ? 'primary' : 'secondary'}
        disabled={!heldResult}
        onPress={() => heldResult && onSelect(heldResult)}
      />
    </Row>
  );
}
