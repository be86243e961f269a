import { screen } from '@testing-library/react-native';

import { advanceTime, setAppState } from '../support/measureScreen';
import { pressControl, renderApp } from '../support/renderApp';
import { deferNextCall, setUpSaveSheet } from '../support/saveSheet';

const RECORD_LABEL = 'Record voice memo';

let phone;
let permissions;

beforeEach(async () => {
  phone = await setUpSaveSheet();
  permissions = phone.services.permissions;
  permissions.checkPermission.mockResolvedValue('requestable');
});

async function refuseMicrophone() {
  permissions.requestPermission.mockResolvedValueOnce('refused');
  await phone.openSaveSheet();
  await pressControl(RECORD_LABEL);
  await advanceTime(0);
}

test('opening the sheet does not prompt for the microphone', async () => {
  await phone.openSaveSheet();

  expect(screen.getByLabelText(RECORD_LABEL)).toBeOnTheScreen();
  expect(permissions.requestPermission).not.toHaveBeenCalled();
});

test('a refusal hides the button and points to Settings', async () => {
  await refuseMicrophone();

  expect(screen.queryByLabelText(RECORD_LABEL)).toBeNull();
  expect(screen.getByText(/allow the microphone in your phone’s Settings/)).toBeOnTheScreen();
  expect(phone.services.audio.recordings.size).toBe(0);
});

test('the button stays hidden after a restart, although a check reports no refusal', async () => {
  await refuseMicrophone();
  await screen.unmountAsync();
  await renderApp(phone.services);
  await phone.openSaveSheet();

  expect(screen.getByLabelText('Memo')).toBeOnTheScreen();
  expect(screen.queryByLabelText(RECORD_LABEL)).toBeNull();
});

test('the button is hidden when a check reports a refusal', async () => {
  permissions.checkPermission.mockResolvedValue('refused');
  await phone.openSaveSheet();

  expect(screen.getByLabelText('Memo')).toBeOnTheScreen();
  expect(screen.queryByLabelText(RECORD_LABEL)).toBeNull();
});

test('the button returns once the microphone is allowed in Settings', async () => {
  await refuseMicrophone();
  await setAppState('background');
  permissions.checkPermission.mockResolvedValue('granted');
  await setAppState('active');

  expect(await screen.findByLabelText(RECORD_LABEL)).toBeOnTheScreen();
});

test("recording starts after Android's permission dialog has backgrounded the app", async () => {
  await phone.openSaveSheet();
  const grantPermission = deferNextCall(permissions, 'requestPermission');
  await pressControl(RECORD_LABEL);
  await setAppState('background');
  await setAppState('active');
  await grantPermission();

  expect(phone.services.audio.recordings.size).toBe(1);
});
