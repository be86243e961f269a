import { existsSync } from 'node:fs';

import { DOMParser } from '@xmldom/xmldom';

import { colors, fonts } from '@/theme';

import { dependencies, version } from '../../package.json';
import { readProjectFile, resolveProjectPath } from './support/projectFiles';

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
/** Declared by ML Kit's Maven dependency transport-backend-cct, which is not in node_modules. */
const MAVEN_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET'];
const buildScript = readProjectFile('android/app/build.gradle');

function readElements(xmlPath, tagName) {
  const document = new DOMParser().parseFromString(readProjectFile(xmlPath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

/** The manifests that Gradle merges for `buildType`, in increasing priority. */
function listManifestPaths(buildType) {
  const moduleDirectories = Object.keys(dependencies).map(name => `node_modules/${name}/android`);
  return [...moduleDirectories, 'android/app']
    .flatMap(directory => [
      `${directory}/src/main/AndroidManifest.xml`,
      `${directory}/src/main/AndroidManifestNew.xml`,
      `${directory}/src/${buildType}/AndroidManifest.xml`,
    ])
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)));
}

function mergePermissions(buildType) {
  const elements = listManifestPaths(buildType).flatMap(manifestPath => [
    ...readElements(manifestPath, 'uses-permission'),
    ...readElements(manifestPath, 'uses-permission-sdk-23'),
  ]);
  const permissions = new Set(MAVEN_PERMISSIONS);
  for (const element of elements) {
    const name = element.getAttribute('android:name').replace('android.permission.', '');
    if (element.getAttribute('tools:node') === 'remove') {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  return [...permissions].sort();
}

test('the release has no network or storage permission', () => {
  expect(mergePermissions('release')).toEqual(['CAMERA', 'RECORD_AUDIO', 'VIBRATE']);
});

test("the backend that uploads ML Kit's metrics is removed", () => {
  const removedServices = readElements(MAIN_MANIFEST_PATH, 'service')
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));

  expect(removedServices).toContain(
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  );
});

test('the debug build has the Internet permission, for Metro', () => {
  expect(mergePermissions('debug')).toContain('INTERNET');
});

test("backup is disabled, overriding any library's value", () => {
  const [application] = readElements(MAIN_MANIFEST_PATH, 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('tools:replace').split(',')).toContain('android:allowBackup');
});

test('the activity is portrait only', () => {
  const [activity] = readElements(MAIN_MANIFEST_PATH, 'activity');

  expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
});

test('the window is edge to edge and reports the keyboard to KeyboardAvoidingView', () => {
  const [activity] = readElements(MAIN_MANIFEST_PATH, 'activity');

  expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  expect(activity.getAttribute('android:windowSoftInputMode')).toBe('adjustResize');
});

test('the application id is app.shinzumi and the version matches package.json', () => {
  expect(buildScript).toContain('applicationId "app.shinzumi"');
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('only the debug build type uses the debug key', () => {
  const matches = buildScript.matchAll(/(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g);

  expect(Array.from(matches, ([, buildType, signingConfig]) => [buildType, signingConfig])).toEqual(
    [
      ['debug', 'debug'],
      ['release', 'release'],
    ],
  );
});

test.each(Object.values(fonts))('the font %s is copied from an existing file', family => {
  const [, sourcePath] = buildScript.match(new RegExp(`"(.+)": "${family}\\.ttf"`));

  expect(
    existsSync(resolveProjectPath(`node_modules/@expo-google-fonts/inter/${sourcePath}`)),
  ).toBe(true);
});

test('the color resources match the theme', () => {
  const elements = readElements('android/app/src/main/res/values/colors.xml', 'color');

  expect(elements.map(element => [element.getAttribute('name'), element.textContent])).toEqual([
    ['accent', colors.accent],
    ['page', colors.page],
  ]);
});
