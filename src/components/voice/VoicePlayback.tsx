import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/hooks/useServices';

import { VoicePlayer } from './VoicePlayer';

/** Plays a stored voice memo while its screen is focused and the app is in the foreground. */
export function VoicePlayback({ audioPath }: { audioPath: string }) {
  const { fileStore } = useServices();
  const isActive = useIsScreenActive();
  return (
    <VoicePlayer
      key={audioPath}
      playLabel="Play voice memo"
      uri={fileStore.getFileUri(audioPath)}
      isActive={isActive}
    />
  );
}
