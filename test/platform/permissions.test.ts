import { loadAdapter } from './support/loadAdapter';

const LIBRARY_PATH = '../../node_modules/react-native-permissions/dist/commonjs';

function setUpPermissions(platform, nativeStatus) {
  // Jest resolves platform-specific files for iOS only.
  for (const name of ['methods', 'permissions']) {
    jest.doMock(`${LIBRARY_PATH}/${name}`, () =>
      jest.requireActual(`${LIBRARY_PATH}/${name}.${platform}.js`),
    );
  }
  const nativeModule = {
    check: jest.fn(async () => nativeStatus),
    request: jest.fn(async () => nativeStatus),
  };
  const permissions = loadAdapter('permissions', platform, { RNPermissions: nativeModule });
  return { permissions, nativeModule };
}

test.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
])('on %s, %s is %s', async (platform, name, expectedPermission) => {
  const { permissions, nativeModule } = setUpPermissions(platform, 'granted');

  await permissions.checkPermission(name);
  await permissions.requestPermission(name);

  expect(nativeModule.check).toHaveBeenCalledWith(expectedPermission);
  expect(nativeModule.request).toHaveBeenCalledWith(expectedPermission);
});

test.each([
  ['android', 'granted', 'granted'],
  ['android', 'denied', 'requestable'],
  ['ios', 'granted', 'granted'],
  ['ios', 'denied', 'requestable'],
  ['ios', 'blocked', 'refused'],
  ['ios', 'unavailable', 'unavailable'],
])('on %s, a check converts %s to %s', async (platform, nativeStatus, expectedStatus) => {
  const { permissions } = setUpPermissions(platform, nativeStatus);

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

test.each([
  ['android', 'granted', 'granted'],
  ['android', 'denied', 'refused'],
  ['android', 'blocked', 'refused'],
  ['ios', 'granted', 'granted'],
  ['ios', 'blocked', 'refused'],
  ['ios', 'unavailable', 'unavailable'],
])('on %s, a request converts %s to %s', async (platform, nativeStatus, expectedStatus) => {
  const { permissions } = setUpPermissions(platform, nativeStatus);

  expect(await permissions.requestPermission('camera')).toBe(expectedStatus);
});

test("opens the app's system settings", async () => {
  const { permissions } = setUpPermissions('ios', 'blocked');

  await permissions.openSettings();

  expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
});
