import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, requireFromProject, runReactNativeScript } from './project.mjs';

const BUILD_FILES = {
  android: { directory: 'android', pattern: /^build\.gradle(\.kts)?$/ },
  ios: { directory: '.', pattern: /\.podspec$/ },
};

function hasNativeCode(packagePath, platform) {
  const { directory, pattern } = BUILD_FILES[platform];
  const absolutePath = path.join(PROJECT_DIRECTORY, packagePath, directory);
  return existsSync(absolutePath) && readdirSync(absolutePath).some(name => pattern.test(name));
}

/** Includes transitive dependencies, which are not linked unless package.json names them. */
function listNativePackages(platform) {
  return Object.entries(requireFromProject('./package-lock.json').packages)
    .filter(([packagePath, { dev }]) => packagePath && !dev && hasNativeCode(packagePath, platform))
    .map(([packagePath]) => packagePath.split('node_modules/').at(-1))
    .filter(name => name !== 'react-native');
}

function isLinkingDisabled(packageName, platform) {
  const { dependencies } = requireFromProject('./react-native.config.js');
  return dependencies[packageName]?.platforms[platform] === null;
}

/** Returns the names of the packages that are linked on `platform`. */
export function checkAutolinking(platform) {
  const { dependencies } = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const linkedNames = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  const expectedNames = listNativePackages(platform).filter(
    name => !isLinkingDisabled(name, platform),
  );
  assert.deepEqual(linkedNames.toSorted(), expectedNames.toSorted());
  console.log(`${platform}: autolinking finds all ${linkedNames.length} native dependencies`);
  return linkedNames;
}
