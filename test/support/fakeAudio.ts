/**
 * An `Audio` that emits only what the test tells it to. `recordings` and `playbacks` hold the
 * active listeners. The content of the nth recording is "recording n".
 */
export function createFakeAudio(fileStore) {
  const recordings = new Set();
  const playbacks = new Set();
  let recordingCount = 0;

  function hasFile(uri) {
    const storedUris = [...fileStore.files.keys()].map(fileStore.getFileUri);
    return fileStore.temporaryFiles.has(uri) || storedUris.includes(uri);
  }

  return {
    recordings,
    playbacks,
    async startRecording(listener) {
      recordingCount += 1;
      const uri = `file:///cache/recording-${recordingCount}.m4a`;
      fileStore.temporaryFiles.set(uri, Buffer.from(`recording ${recordingCount}`));
      recordings.add(listener);
      return {
        async stop() {
          recordings.delete(listener);
          return uri;
        },
      };
    },
    startPlayback(uri, listener) {
      playbacks.add(listener);
      if (!hasFile(uri)) {
        Promise.resolve().then(listener.onError);
      }
      return () => {
        playbacks.delete(listener);
      };
    },
  };
}
