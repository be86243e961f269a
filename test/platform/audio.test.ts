import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeNativeFileSystem } from './support/fakeNativeFileSystem';
import { createFakeNativeSound } from './support/fakeNativeSound';
import { loadAdapter, PLATFORMS } from './support/loadAdapter';

const RECORDING_PATH_PATTERNS = {
  android: /^\/data\/user\/0\/app\.shinzumi\/cache\/[\w-]+\.m4a$/,
  ios: /^\/private\/var\/.+\/tmp\/[\w-]+\.m4a$/,
};
const EXPECTED_FORMATS = {
  android: { AudioQuality: 'medium', AudioEncodingBitRate: 64_000 },
  ios: undefined,
};
const MEMO_PATH = '/data/audio/memo.m4a';

let mockSound;

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));

function setUpAudio(platform) {
  const { nativeModule, files } = createFakeNativeFileSystem(platform);
  const native = createFakeNativeSound(files);
  mockSound = native.sound;
  const audio = loadAdapter('audio', platform, { ReactNativeFs: nativeModule });
  const listener = {
    onProgress: jest.fn(),
    onInterrupt: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  return { ...native, audio, files, listener };
}

describe.each(PLATFORMS)('audio on %s', platform => {
  test('records to a plain temporary path, with format options on Android only', async () => {
    const { audio, sound, listener } = setUpAudio(platform);

    await audio.startRecording(listener);

    expect(sound.startRecorder).toHaveBeenCalledWith(
      expect.stringMatching(RECORDING_PATH_PATTERNS[platform]),
      EXPECTED_FORMATS[platform],
    );
  });

  test('reports the elapsed time, then releases the microphone and returns the file', async () => {
    const { audio, files, hardware, listeners, listener } = setUpAudio(platform);
    const recording = await audio.startRecording(listener);
    listeners.RecordBack({ isRecording: true, currentPosition: 1500, recordSecs: 1500 });

    const uri = await recording.stop();

    expect(listener.onProgress.mock.calls).toEqual([[1500]]);
    expect([...files.keys()].map(path => `file://${path}`)).toEqual([uri]);
    expect(hardware.isRecording).toBe(false);
    expect(listeners).toEqual({});
  });

  test('a failed start leaves no file and releases the recorder', async () => {
    const { audio, sound, files, hardware, listener } = setUpAudio(platform);
    hardware.isBusy = true;

    await expect(audio.startRecording(listener)).rejects.toThrow('start failed');

    expect(files.size).toBe(0);
    expect(sound.stopRecorder).toHaveBeenCalled();
  });

  test('reports the progress and the end of playback', async () => {
    const { audio, files, hardware, listeners, listener } = setUpAudio(platform);
    files.set(MEMO_PATH, 'AAAA');
    audio.startPlayback(`file://${MEMO_PATH}`, listener);
    await flushPromises();
    expect(hardware.isPlaying).toBe(true);

    listeners.PlayBack({ isMuted: false, duration: 3000, currentPosition: 1200 });
    listeners.PlaybackEnd({ duration: 3000, currentPosition: 3000 });

    expect(listener.onProgress.mock.calls).toEqual([[{ positionMs: 1200, durationMs: 3000 }]]);
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  test('stops a player that is still starting, and drops its queued events', async () => {
    const { audio, files, hardware, listeners, listener } = setUpAudio(platform);
    files.set(MEMO_PATH, 'AAAA');

    const stopPlayback = audio.startPlayback(`file://${MEMO_PATH}`, listener);
    stopPlayback();
    listeners.PlaybackEnd({ duration: 3000, currentPosition: 3000 });
    await flushPromises();

    expect(hardware.isPlaying).toBe(false);
    expect(listener.onEnd).not.toHaveBeenCalled();
    expect(listeners).toEqual({});
  });

  test('reports a missing file', async () => {
    const { audio, listener } = setUpAudio(platform);

    audio.startPlayback(`file://${MEMO_PATH}`, listener);
    await flushPromises();

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });
});

test('a stop that Android rejects for lack of audio data leaves no file', async () => {
  const { audio, sound, files, listener } = setUpAudio('android');
  const recording = await audio.startRecording(listener);
  sound.stopRecorder.mockRejectedValueOnce(new Error('java.lang.RuntimeException: stop failed.'));

  await expect(recording.stop()).rejects.toThrow('stop failed');

  expect(files.size).toBe(0);
});

test('an interruption on iOS is reported without resetting the elapsed time', async () => {
  const { audio, listeners, listener } = setUpAudio('ios');
  await audio.startRecording(listener);

  listeners.RecordBack({ isRecording: false, currentPosition: 0 });

  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
  expect(listener.onProgress).not.toHaveBeenCalled();
});
