// Runs the steps of the Android and iOS release builds that need neither platform's SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './phoneBuild/autolinking.mjs';
import { checkBarcodeScanner } from './phoneBuild/barcodeScanner.mjs';
import { checkCodegen } from './phoneBuild/codegen.mjs';
import { checkReleaseBundle } from './phoneBuild/releaseBundle.mjs';

for (const platform of ['android', 'ios']) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `shinzumi-${platform}-`));
  try {
    const packageNames = checkAutolinking(platform);
    checkCodegen(platform, packageNames, outputDirectory);
    const sourcePaths = checkReleaseBundle(platform, outputDirectory);
    checkBarcodeScanner(platform, packageNames, sourcePaths);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
