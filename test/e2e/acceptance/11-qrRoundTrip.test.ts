import { formatResultValue } from '@/domain/records/formatMeasurement';

import { buildAngleResult, buildLevelResult, buildNewMeasurement } from '../../support/records';
import { openApp } from '../support/openApp';
import { callStore, expectText, listMeasurements, restartApp, tapButton } from '../support/phone';
import { captureQrCode, decodeQrImage, VIEWPORT_WITH_PANEL } from '../support/qrCode';

const SITE_NAME = '𠮷田邸 🏠 屋根|改修; 100%';
const RESULTS = [
  buildLevelResult({ yDeg: -1.2, judgment: 'NG' }),
  buildAngleResult(),
  {
    kind: 'calc',
    judgment: 'NONE',
    calcType: 'convert',
    calcInput: { text: '10 tsubo', values: {} },
    calcOutput: { text: '33.06 m²', values: {} },
  },
];

function getSharedFields(measurement) {
  const minute = measurement.createdAt.slice(0, 16);
  return [formatResultValue(measurement), measurement.judgment, minute];
}

test('acceptance check 11: QR round trip', async () => {
  const sender = await openApp({ deviceScaleFactor: 2, timezoneId: 'Asia/Tokyo' });
  const siteId = await callStore(sender, 'createSite', { name: SITE_NAME, note: '' });
  for (const [index, result] of Array(20).fill(RESULTS).flat().entries()) {
    await sender.clock.setFixedTime(Date.UTC(2027, 0, 7, index));
    await callStore(sender, 'createMeasurement', buildNewMeasurement(siteId, { result }));
  }
  await restartApp(sender);
  const buffer = await captureQrCode(sender);
  const { data: payload, binaryData } = decodeQrImage(buffer);
  expect(binaryData.length).toBeGreaterThan(1450);
  expect(binaryData.length).toBeLessThanOrEqual(1500);
  const omittedCount = Number(payload.match(/…\+(\d+) more$/)[1]);

  const receiver = await openApp({ viewport: VIEWPORT_WITH_PANEL, timezoneId: 'America/Denver' });
  await tapButton(receiver, 'Scan');
  await receiver
    .getByLabel('Code image')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer });
  await expectText(receiver, SITE_NAME);
  await expectText(receiver, `leaves out ${omittedCount} older records`);
  await tapButton(receiver, 'Save as new site');
  await expectText(receiver, 'Saved as');
  await restartApp(receiver);

  const expectedMeasurements = (await listMeasurements(sender)).slice(0, -omittedCount);
  expect(await callStore(receiver, 'listSites')).toMatchObject([{ name: SITE_NAME }]);
  expect((await listMeasurements(receiver)).map(getSharedFields)).toEqual(
    expectedMeasurements.map(getSharedFields),
  );
});
