import { PNG } from 'pngjs';

import { openApp } from './support/openApp';
import {
  callStore,
  expectText,
  fillField,
  LARGE_SCREEN,
  restartApp,
  SMALL_SCREEN,
  tapButton,
} from './support/phone';
import { captureQrCode, decodeQrImage, VIEWPORT_WITH_PANEL } from './support/qrCode';

test.each([SMALL_SCREEN, LARGE_SCREEN])(
  'the code is black on white and $width points wide, with a four-module quiet zone',
  async viewport => {
    const page = await openApp({ viewport });
    await callStore(page, 'createSite', { name: '田中邸', note: '' });
    await restartApp(page);

    const pngBytes = await captureQrCode(page);

    const { data, width } = PNG.sync.read(pngBytes);
    const moduleCount = 17 + 4 * decodeQrImage(pngBytes).version;
    const quietZonePx = Math.round((4 * width) / (moduleCount + 8));
    const getDiagonalGray = offsetPx => data[4 * (offsetPx * width + offsetPx)];
    expect(width).toBe(viewport.width);
    expect([1, quietZonePx - 2, quietZonePx + 1].map(getDiagonalGray)).toEqual([255, 255, 0]);
  },
);

test('a date without a time is that local day, also west of UTC', async () => {
  const page = await openApp({ viewport: VIEWPORT_WITH_PANEL, timezoneId: 'America/Denver' });
  await tapButton(page, 'Scan');

  await fillField(page, 'Code text', 'SITE:A|M:angle,1.0,OK,2027-01-07');
  await tapButton(page, 'Hold in view');

  await expectText(page, '7 Jan 2027, 00:00');
});
