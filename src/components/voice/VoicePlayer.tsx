import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';

import { Column } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';

import { usePlayback } from './usePlayback';
import { VoiceBar } from './VoiceBar';

const FAILURE_MESSAGE = 'This voice memo could not be played. Its file may be missing or damaged.';

type VoicePlayerProps = {
  uri: string;
  playLabel: string;
  /** Read from the file on playback when undefined. */
  durationMs?: number;
  /** Playback stops when this becomes false. */
  isActive: boolean;
};

export function VoicePlayer({ uri, playLabel, durationMs, isActive }: VoicePlayerProps) {
  const playback = usePlayback(uri, isActive);
  return (
    <Column>
      <VoiceBar
        label={playback.isPlaying ? 'Stop' : playLabel}
        aria-label={playback.isPlaying ? 'Stop playing' : 'Play voice memo'}
        icon={playback.isPlaying ? Square : Play}
        elapsedMs={playback.isPlaying ? playback.positionMs : undefined}
        durationMs={durationMs ?? playback.durationMs}
        onPress={playback.togglePlayback}
      />
      <Notice tone="error" message={playback.hasFailed ? FAILURE_MESSAGE : null} />
    </Column>
  );
}
