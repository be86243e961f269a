import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { Column } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { MAX_VOICE_MEMO_DURATION_MS } from '@/constants/limits';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';
import {
  MIN_VOICE_MEMO_DURATION_MS,
  type RecordingOutcome,
  type VoiceMemoStore,
} from '@/stores/voiceMemoStore';

import { RecordedMemo } from './RecordedMemo';
import { VoiceBar } from './VoiceBar';

const REFUSAL_MESSAGE = 'To record voice memos, allow the microphone in your phone’s Settings.';

const OUTCOME_NOTICES: Record<RecordingOutcome, ComponentProps<typeof Notice>> = {
  limitReached: { tone: 'info', message: 'Recording stopped at the 2-minute limit.' },
  interrupted: { tone: 'info', message: 'Recording was interrupted. What you said is kept.' },
  startFailed: {
    tone: 'error',
    message: 'Could not start recording. End any call, check free space, then try again.',
  },
  stopFailed: { tone: 'error', message: 'The recording failed. Check free space, then try again.' },
};

export function VoiceMemoField({ store }: { store: VoiceMemoStore }) {
  const { status, elapsedMs, memo, outcome, startRecording, stopRecording, removeMemo } =
    useStore(store);
  const { isRefused, hasRequested, requestMicrophone } = useMicrophonePermission();

  const handleRecord = () => startRecording(requestMicrophone);

  if (status !== 'idle') {
    const isStarting = status === 'starting';
    return (
      <VoiceBar
        label={isStarting ? 'Starting…' : 'Stop recording'}
        icon={isStarting ? Mic : Square}
        elapsedMs={elapsedMs}
        durationMs={MAX_VOICE_MEMO_DURATION_MS}
        // The second tap of a double tap on Record must not stop the recording.
        onPress={() => elapsedMs >= MIN_VOICE_MEMO_DURATION_MS && stopRecording()}
      />
    );
  }
  if (isRefused && !memo) {
    return <Notice tone="info" message={hasRequested ? REFUSAL_MESSAGE : null} />;
  }
  return (
    <Column>
      {outcome && <Notice {...OUTCOME_NOTICES[outcome]} />}
      {memo ? (
        <RecordedMemo
          memo={memo}
          onRecordAgain={isRefused ? undefined : handleRecord}
          onRemove={removeMemo}
        />
      ) : (
        <VoiceBar label="Record voice memo" icon={Mic} onPress={handleRecord} />
      )}
    </Column>
  );
}
