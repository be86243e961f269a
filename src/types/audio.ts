export type RecordingListener = {
  onProgress(elapsedMs: number): void;
  /** The system took the microphone, as for a call. `stop` must still be called. */
  onInterrupt(): void;
};

export interface Recording {
  /** Releases the microphone and resolves to a temporary file's URI. A failure leaves no file. */
  stop(): Promise<string>;
}

export type PlaybackProgress = { positionMs: number; durationMs: number };

export type PlaybackListener = {
  onProgress(progress: PlaybackProgress): void;
  onEnd(): void;
  /** The file is missing or cannot be decoded, or the audio output is unavailable. */
  onError(): void;
};

export interface Audio {
  /** Resolves once the microphone is live. A failure leaves no file. */
  startRecording(listener: RecordingListener): Promise<Recording>;
  /** Returns the function that stops and releases the player, also after `onEnd` or `onError`. */
  startPlayback(uri: string, listener: PlaybackListener): () => void;
}
