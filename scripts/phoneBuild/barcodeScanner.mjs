import assert from 'node:assert/strict';
import path from 'node:path';

const PACKAGE_NAME = 'react-native-vision-camera-barcode-scanner';

/** Asserts that the ML Kit scanner is in the Android build only; see react-native.config.js. */
export function checkBarcodeScanner(platform, linkedNames, sourcePaths) {
  const isExpected = platform === 'android';
  const isLinked = linkedNames.includes(PACKAGE_NAME);
  const isBundled = sourcePaths.some(sourcePath =>
    sourcePath.split(path.sep).includes(PACKAGE_NAME),
  );
  assert.ok(
    isLinked === isExpected && isBundled === isExpected,
    `${PACKAGE_NAME} on ${platform}: isLinked and isBundled must be ${isExpected}, received ${isLinked} and ${isBundled}`,
  );
  console.log(
    `${platform}: the ML Kit scanner is ${isExpected ? 'linked and bundled' : 'neither linked nor bundled'}`,
  );
}
