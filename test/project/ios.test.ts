import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { openSync as openFont } from 'fontkit';
import { parse as parsePlist } from 'plist';
import { PNG } from 'pngjs';
import xcode from 'xcode';

import { fonts } from '@/theme';

import { version } from '../../package.json';
import { readProjectFile, resolveProjectPath } from './support/projectFiles';

const infoPlist = parsePlist(readProjectFile('ios/Shinzumi/Info.plist'));
const project = xcode.project(resolveProjectPath('ios/Shinzumi.xcodeproj/project.pbxproj'));
const { objects } = project.parseSync().hash.project;

function listBuildPhasePaths(phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.map(({ value }) => {
    const { path } = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return resolveProjectPath(`ios/${path.replaceAll('"', '')}`);
  });
}

test('Info.plist describes the use of exactly the camera, microphone, motion and photos', () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('camera'),
    NSMicrophoneUsageDescription: expect.stringContaining('microphone'),
    NSMotionUsageDescription: expect.stringContaining('motion'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
  });
});

test('the Podfile compiles the camera and microphone permission handlers', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(
    /^setup_permissions\(\['Camera', 'Microphone'\]\)$/m,
  );
});

test('the app is portrait only, with the light appearance', () => {
  expect(infoPlist).toMatchObject({
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    UIUserInterfaceStyle: 'Light',
  });
});

test.each(['Debug', 'Release'])('%s builds app.shinzumi at the version in package.json', name => {
  expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', name)).toMatch(
    /^"?app\.shinzumi"?$/,
  );
  expect(project.getBuildProperty('MARKETING_VERSION', name)).toBe(version);
});

test('every source and resource file exists', () => {
  const paths = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'].flatMap(listBuildPhasePaths);

  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('the scene delegate that Info.plist names is compiled', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const classNames = listBuildPhasePaths('PBXSourcesBuildPhase').map(
    path => `$(PRODUCT_MODULE_NAME).${basename(path, '.swift')}`,
  );

  expect(classNames).toContain(scene.UISceneDelegateClassName);
});

test("the bundled fonts are registered, and their PostScript names are the theme's", () => {
  const paths = listBuildPhasePaths('PBXResourcesBuildPhase').filter(path => path.endsWith('.ttf'));

  expect(infoPlist.UIAppFonts).toEqual(paths.map(path => basename(path)));
  expect(paths.map(path => openFont(path).postscriptName)).toEqual(Object.values(fonts));
});

test('the bundled privacy manifest declares no tracking and no collected data', () => {
  const manifestPath = 'ios/Shinzumi/PrivacyInfo.xcprivacy';

  expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(resolveProjectPath(manifestPath));
  expect(parsePlist(readProjectFile(manifestPath))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app icon is 1024 px square and has no alpha channel', () => {
  const iconPath = resolveProjectPath(
    'ios/Shinzumi/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const { width, height, alpha } = PNG.sync.read(readFileSync(iconPath));

  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});
