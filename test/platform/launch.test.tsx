import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { readProjectFile } from '../project/support/projectFiles';
import { pressControl, typeText } from '../support/renderApp';
import { createFakeNativeCamera, createFakeNitroModules } from './support/fakeNativeCamera';
import { createFakeNativeFileSystem } from './support/fakeNativeFileSystem';
import { createFakeNativeSensor } from './support/fakeNativeSensor';
import { createFakeNativeSqlite } from './support/fakeNativeSqlite';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

// Jest resolves the iOS variant of each file.
beforeAll(async () => {
  delete globalThis.crypto;
  const nativeCamera = createFakeNativeCamera('ios');
  const { hybridObject } = await createFakeNativeSqlite();
  jest.doMock('react-native-nitro-modules', () =>
    createFakeNitroModules(() => nativeCamera, { NitroSQLite: hybridObject }),
  );
  Object.assign(NativeModules, {
    ReactNativeFs: createFakeNativeFileSystem('ios').nativeModule,
    RNSensorsAccelerometer: createFakeNativeSensor('ios', 'RNSensorsAccelerometer', true),
    RNSensorsGravity: createFakeNativeSensor('ios', 'RNSensorsGravity', true),
    RNShare: { getConstants: () => ({}) },
    // These must exist at import, and are not called during launch.
    HtmlToPdf: {},
    ImagePicker: {},
    ReactNativeKCKeepAwake: {},
    RNHapticFeedback: {},
    RNPermissions: {},
  });
  require('../../index');
});

test.each([
  ['android/app/src/main/java/app/shinzumi/MainActivity.kt', 'getMainComponentName(): String ='],
  ['ios/Shinzumi/SceneDelegate.swift', 'withModuleName:'],
])('the entry point registers the component that %s starts', (sourcePath, declaration) => {
  const [[componentName]] = registerComponent.mock.calls;

  expect(readProjectFile(sourcePath)).toContain(`${declaration} "${componentName}"`);
});

test('the entry point installs crypto.getRandomValues, which uuid needs on Hermes', () => {
  expect(globalThis.crypto?.getRandomValues).toEqual(expect.any(Function));
});

test('the entry point launches on the native adapters and stores a first site', async () => {
  const [[, getRootComponent]] = registerComponent.mock.calls;
  const Root = getRootComponent();
  await renderAsync(<Root />);

  await pressControl('Create site');
  await typeText('Site name', '山田邸');
  await pressControl('Save');

  expect(await screen.findByText('山田邸')).toBeOnTheScreen();
});
