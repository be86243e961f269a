import { useEffect, useState } from 'react';

import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import type { PlaybackProgress } from '@/types/audio';

/** Plays `uri` on request. Playback stops, and does not resume, when `isActive` becomes false. */
export function usePlayback(uri: string, isActive: boolean) {
  const { audio } = useServices();
  const [status, setStatus] = useState<'stopped' | 'playing' | 'failed'>('stopped');
  const [progress, setProgress] = useState<PlaybackProgress | null>(null);
  const isPlaying = status === 'playing';
  if (isPlaying && !isActive) {
    setStatus('stopped');
  }

  useKeepAwake(isPlaying);
  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    return audio.startPlayback(uri, {
      onProgress: setProgress,
      onEnd: () => setStatus('stopped'),
      onError: () => setStatus('failed'),
    });
  }, [audio, isPlaying, uri]);

  function togglePlayback() {
    setProgress(progress && { ...progress, positionMs: 0 });
    setStatus(isPlaying ? 'stopped' : 'playing');
  }

  return {
    isPlaying,
    hasFailed: status === 'failed',
    positionMs: progress?.positionMs ?? 0,
    /** Undefined until the file has been played. */
    durationMs: progress?.durationMs,
    togglePlayback,
  };
}
