export const PLATFORMS = ['android', 'ios'];

/** Loads a new instance of an adapter and of its library's JavaScript, on top of `nativeModules`. */
export function loadAdapter(adapterName, platform, nativeModules) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, nativeModules);
  return require(`../../../src/platform/${adapterName}`)[adapterName];
}
