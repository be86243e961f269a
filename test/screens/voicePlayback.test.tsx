import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { VoicePlayback } from '@/components/voice/VoicePlayback';
import { ServicesContext } from '@/hooks/useServices';

import { createFakeServices } from '../support/fakeServices';
import { setAppState } from '../support/measureScreen';
import { pressControl } from '../support/renderApp';

const AUDIO_PATH = 'audio/memo.m4a';
const Tabs = createBottomTabNavigator();
const navigation = createNavigationContainerRef();

let services;

const navigateTo = name => act(async () => navigation.navigate(name));

beforeEach(async () => {
  services = await createFakeServices();
  jest.useFakeTimers();
  AppState.currentState = 'active';
  await services.fileStore.writeFile(AUDIO_PATH, 'AAAA');
  await renderAsync(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator>
          <Tabs.Screen name="Detail">{() => <VoicePlayback audioPath={AUDIO_PATH} />}</Tabs.Screen>
          <Tabs.Screen name="Other">{() => null}</Tabs.Screen>
        </Tabs.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
});

test('playback shows the elapsed time', async () => {
  await pressControl('Play voice memo');
  const [listener] = services.audio.playbacks;
  act(() => listener.onProgress({ positionMs: 5900, durationMs: 65_000 }));

  expect(screen.getByText('0:05 / 1:05')).toBeOnTheScreen();
});

test.each([
  ['on Stop', () => pressControl('Stop playing')],
  ['at its end', () => act(async () => services.audio.playbacks.forEach(({ onEnd }) => onEnd()))],
])('the player is released %s', async (_cause, endPlayback) => {
  await pressControl('Play voice memo');
  await endPlayback();

  expect(services.audio.playbacks.size).toBe(0);
  expect(screen.getByLabelText('Play voice memo')).toBeOnTheScreen();
});

test.each([
  ['the screen', navigateTo, 'Other', 'Detail'],
  ['the app', setAppState, 'background', 'active'],
])(
  'leaving %s stops playback, and returning does not resume it',
  async (_name, moveTo, inactiveState, activeState) => {
    await pressControl('Play voice memo');
    await moveTo(inactiveState);
    expect(services.audio.playbacks.size).toBe(0);

    await moveTo(activeState);

    expect(services.audio.playbacks.size).toBe(0);
  },
);

test('a missing file gives a message', async () => {
  await services.fileStore.deleteFile(AUDIO_PATH);
  await pressControl('Play voice memo');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be played/);
  expect(services.audio.playbacks.size).toBe(0);
});
