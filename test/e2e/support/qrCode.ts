import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { openTab, tapButton } from './phone';

export const VIEWPORT_WITH_PANEL = { width: 1000, height: 800 };

export function getQrCode(page) {
  return page.getByRole('img', { name: 'Report code' }).locator('svg');
}

/** Opens the detail screen of the app's only site. */
export async function openOnlySite(page) {
  await openTab(page, 'Sites');
  await page.getByTestId('site-row').click();
}

/** Opens Share QR for the app's only site, and returns a PNG of the code. */
export async function captureQrCode(page) {
  await openOnlySite(page);
  await tapButton(page, 'Share QR');
  return getQrCode(page).screenshot();
}

/** Uses jsQR, which shares no code with the app's encoder. */
export function decodeQrImage(pngBytes) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' });
}
