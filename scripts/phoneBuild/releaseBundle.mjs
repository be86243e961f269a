import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runCommand, runReactNativeScript } from './project.mjs';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];

const HERMES_COMPILER_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

/** On Linux, hermes-compiler has only an x86-64 executable. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function listSourcePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  assert.ok(sourcePaths.includes('index.js'), 'the source map must list index.js');
  return sourcePaths;
}

function assertNoDevelopmentFiles(sourcePaths) {
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
  );
  assert.ok(
    developmentPaths.length === 0,
    `the release bundle contains development files: ${developmentPaths.join(', ')}`,
  );
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkBytecode(platform, bundlePath) {
  if (!HAS_HERMES_COMPILER) {
    console.log(
      `${platform}: skipped the Hermes compiler, which does not run on ${process.arch} Linux`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: Hermes compiles it to ${formatFileSize(bytecodePath)} of bytecode`);
}

/** Returns the paths of the bundled files, relative to the project directory. */
export function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The Gradle and Xcode builds also give Hermes an unminified bundle.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourcePaths = listSourcePaths(sourceMapPath);
  assertNoDevelopmentFiles(sourcePaths);
  console.log(`${platform}: the release bundle is ${formatFileSize(bundlePath)} of JavaScript`);
  checkBytecode(platform, bundlePath);
  return sourcePaths;
}
