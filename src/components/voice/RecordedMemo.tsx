import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/common/IconButton';
import { Fill, Row } from '@/components/common/layout';
import { useOverlayHost, type DialogOptions } from '@/components/overlay/overlayContext';
import { useIsAppInForeground } from '@/hooks/useIsScreenActive';
import type { VoiceMemo } from '@/stores/voiceMemoStore';

import { VoicePlayer } from './VoicePlayer';

const REPLACE_DIALOG: DialogOptions = {
  title: 'Record again?',
  message: 'The new recording replaces this voice memo.',
  confirmLabel: 'Replace',
};

const REMOVE_DIALOG: DialogOptions = {
  title: 'Remove voice memo?',
  message: 'The recording cannot be recovered.',
  confirmLabel: 'Remove',
};

type RecordedMemoProps = { memo: VoiceMemo; onRecordAgain?(): void; onRemove(): void };

/** An unsaved voice memo, with the actions that replace and remove it. */
export function RecordedMemo({ memo, onRecordAgain, onRemove }: RecordedMemoProps) {
  const { confirmAction } = useOverlayHost();
  const isInForeground = useIsAppInForeground();

  async function runIfConfirmed(dialog: DialogOptions, action: () => void) {
    if (await confirmAction(dialog)) {
      action();
    }
  }

  return (
    <Row $gap="xs">
      <Fill>
        <VoicePlayer
          playLabel="Play"
          uri={memo.temporaryUri}
          durationMs={memo.durationMs}
          isActive={isInForeground}
        />
      </Fill>
      {onRecordAgain && (
        <IconButton
          label="Record again"
          icon={Mic}
          background="surfaceMuted"
          onPress={() => runIfConfirmed(REPLACE_DIALOG, onRecordAgain)}
        />
      )}
      <IconButton
        label="Remove voice memo"
        icon={Trash}
        background="surfaceMuted"
        onPress={() => runIfConfirmed(REMOVE_DIALOG, onRemove)}
      />
    </Row>
  );
}
