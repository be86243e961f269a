/** The hybrid object of react-native-nitro-sound, as in Sound.kt and Sound.swift. */
export function createFakeNativeSound(files) {
  const listeners = {};
  const hardware = { isRecording: false, isPlaying: false, isBusy: false };
  let recordingUri = 'recorder already stopped';

  const sound = {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async path => {
      // Both platforms create the file before they open the microphone.
      files.set(path, 'AAAA');
      if (hardware.isBusy) {
        throw new Error('start failed.');
      }
      hardware.isRecording = true;
      recordingUri = `file://${encodeURI(path)}`;
      return recordingUri;
    }),
    stopRecorder: jest.fn(async () => {
      hardware.isRecording = false;
      return recordingUri;
    }),
    async startPlayer(uri) {
      // The player is created on a background thread.
      await Promise.resolve();
      if (!files.has(decodeURI(uri.replace('file://', '')))) {
        throw new Error(`Audio file does not exist at path: ${uri}`);
      }
      hardware.isPlaying = true;
      return uri;
    },
    async stopPlayer() {
      hardware.isPlaying = false;
      return 'Player stopped';
    },
  };
  for (const eventName of ['RecordBack', 'PlayBack', 'PlaybackEnd']) {
    sound[`add${eventName}Listener`] = listener => {
      listeners[eventName] = listener;
    };
    sound[`remove${eventName}Listener`] = () => delete listeners[eventName];
  }
  return { sound, listeners, hardware };
}
