const { chromium } = require('playwright-core');
const which = require('which');

/** Starts the browser at CHROMIUM_PATH, or the `chromium` on PATH. */
exports.launchChromium = function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH; set CHROMIUM_PATH to a Chromium or Chrome executable',
    );
  }
  // Skia needs WebGL, which a machine without a GPU provides through SwiftShader.
  return chromium.launch({
    executablePath,
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  });
};
