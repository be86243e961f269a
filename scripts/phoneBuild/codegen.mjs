import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runReactNativeScript } from './project.mjs';

function readSpecName(packageName) {
  const manifestPath = path.join(PROJECT_DIRECTORY, 'node_modules', packageName, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8')).codegenConfig?.name;
}

export function checkCodegen(platform, packageNames, outputDirectory) {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true });
  const specNames = packageNames.map(readSpecName).filter(Boolean);
  for (const specName of specNames) {
    assert.ok(
      generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      `codegen generated no ${platform} file for ${specName}`,
    );
  }
  console.log(`${platform}: codegen generates all ${specNames.length} specs`);
}
