import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../support/measureScreen';
import { pressControl } from '../support/renderApp';
import { deferNextCall, setUpSaveSheet } from '../support/saveSheet';

const NO_RESOURCES = { microphoneCount: 0, temporaryFileCount: 0, storedFileCount: 0 };

let phone;
let audio;

beforeEach(async () => {
  phone = await setUpSaveSheet();
  audio = phone.services.audio;
  await phone.openSaveSheet();
});

async function expectSaveToStore(expectedMemo) {
  await pressControl('Save');
  await screen.findByText(/^Saved #1/);

  expect(await phone.listSavedMemos()).toEqual([expectedMemo]);
  expect(phone.countResources()).toEqual({
    ...NO_RESOURCES,
    storedFileCount: expectedMemo ? 1 : 0,
  });
}

async function recordAgain() {
  await pressControl('Record again');
  await pressControl('Replace');
}

async function discardSheet() {
  await pressControl('Close');
  await pressControl('Discard');
}

describe('recording', () => {
  test('shows the elapsed time and stops at 2 minutes', async () => {
    await phone.startRecording(119_900);
    expect(screen.getByLabelText('Stop recording')).toHaveTextContent(/1:59 \/ 2:00/);

    await phone.emitProgress(120_000);

    expect(screen.getByText('Recording stopped at the 2-minute limit.')).toBeOnTheScreen();
    expect(audio.recordings.size).toBe(0);
    await expectSaveToStore('recording 1');
  });

  test('continues after the second tap of a double tap', async () => {
    await phone.startRecording(100);
    await pressControl('Stop recording');

    expect(audio.recordings.size).toBe(1);
  });

  test('is kept when the clock is set back', async () => {
    await phone.startRecording();
    await phone.emitProgress(-60_000);

    await expectSaveToStore('recording 1');
  });

  test('keeps the screen awake until it stops', async () => {
    const { acquireLock } = phone.services.keepAwake;
    acquireLock.mockClear();
    await phone.startRecording();
    const [{ value: releaseLock }] = acquireLock.mock.results;
    expect(releaseLock).not.toHaveBeenCalled();

    await pressControl('Stop recording');

    expect(releaseLock).toHaveBeenCalled();
  });

  test.each([
    ['the background', () => setAppState('background')],
    ['a call', () => act(async () => audio.recordings.forEach(listener => listener.onInterrupt()))],
  ])('is kept when interrupted by %s', async (_cause, interruptRecording) => {
    await phone.startRecording();
    await interruptRecording();
    expect(audio.recordings.size).toBe(0);
    await setAppState('active');

    expect(screen.getByText(/Recording was interrupted/)).toBeOnTheScreen();
    await expectSaveToStore('recording 1');
  });

  test('stops if the app entered the background while it was starting', async () => {
    const resumeStart = deferNextCall(audio, 'startRecording');
    await pressControl('Record voice memo');
    await setAppState('background');
    await resumeStart();

    expect(phone.countResources()).toEqual(NO_RESOURCES);
  });
});

describe('a recorded memo', () => {
  beforeEach(() => phone.recordMemo());

  test('is replaced by Record again', async () => {
    await recordAgain();
    await phone.emitProgress(1000);

    await expectSaveToStore('recording 2');
  });

  test('is kept when the new recording fails to start', async () => {
    jest.spyOn(audio, 'startRecording').mockRejectedValueOnce(new Error('start failed'));
    await recordAgain();

    expect(screen.getByText(/Could not start recording/)).toBeOnTheScreen();
    await expectSaveToStore('recording 1');
  });

  test('is kept when the new recording is empty', async () => {
    await recordAgain();

    await expectSaveToStore('recording 1');
  });

  test('stops playing when a new recording starts', async () => {
    await pressControl('Play voice memo');
    expect(audio.playbacks.size).toBe(1);

    await recordAgain();

    expect(audio.playbacks.size).toBe(0);
  });

  test('can be removed', async () => {
    await pressControl('Remove voice memo');
    await pressControl('Remove');

    await expectSaveToStore(null);
  });
});

describe('a cancelled sheet leaves no file and no live microphone', () => {
  test.each(['startRecording', 'recordMemo'])('after %s', async stepName => {
    await phone[stepName]();
    await discardSheet();

    expect(phone.countResources()).toEqual(NO_RESOURCES);
  });

  test.each([
    ['permissions', 'requestPermission'],
    ['audio', 'startRecording'],
  ])('while %s.%s is pending', async (serviceName, methodName) => {
    const resumeCall = deferNextCall(phone.services[serviceName], methodName);
    await pressControl('Record voice memo');
    await discardSheet();
    await resumeCall();

    expect(phone.countResources()).toEqual(NO_RESOURCES);
  });

  test('while the recorder is stopping', async () => {
    const startRecording = jest.spyOn(audio, 'startRecording');
    await phone.startRecording();
    const resumeStop = deferNextCall(await startRecording.mock.results[0].value, 'stop');
    await pressControl('Stop recording');
    await discardSheet();
    await resumeStop();

    expect(phone.countResources()).toEqual(NO_RESOURCES);
  });
});

describe('Save', () => {
  test('stops and keeps a recording in progress', async () => {
    await phone.startRecording();

    await expectSaveToStore('recording 1');
  });

  test('stores nothing until the user has seen that the recording was lost', async () => {
    const startRecording = jest
      .spyOn(audio, 'startRecording')
      .mockResolvedValueOnce({ stop: () => Promise.reject(new Error('stop failed')) });
    await pressControl('Record voice memo');
    act(() => startRecording.mock.calls[0][0].onProgress(3000));
    await pressControl('Save');

    expect(screen.getByText(/tap Save to go on without it/)).toBeOnTheScreen();
    expect(await phone.listRecords()).toEqual([]);
    await expectSaveToStore(null);
  });

  test('keeps the recording when storage is full, and the retry makes one record', async () => {
    await phone.recordMemo();
    phone.services.disk.isFull = true;
    await pressControl('Save');
    await screen.findByText(/Storage full/);
    phone.services.disk.isFull = false;

    await expectSaveToStore('recording 1');
  });

  test('deletes the stored file when the row is not committed', async () => {
    await phone.recordMemo();
    jest
      .spyOn(phone.services.recordStore, 'createMeasurement')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('Save');
    await screen.findByText(/That did not work/);

    expect(phone.countResources()).toEqual({ ...NO_RESOURCES, temporaryFileCount: 1 });
    await expectSaveToStore('recording 1');
  });

  test('followed by Undo removes the record and its file', async () => {
    await phone.recordMemo();
    await pressControl('Save');
    await pressControl('Undo');
    await screen.findByText('Removed #1');

    expect(await phone.listRecords()).toEqual([]);
    expect(phone.countResources()).toEqual(NO_RESOURCES);
  });
});
