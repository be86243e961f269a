import { fireEventAsync, screen } from '@testing-library/react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';

import { createFakeServices } from '../support/fakeServices';
import { buildAngleResult, buildNewMeasurement } from '../support/records';
import { pressControl, renderApp } from '../support/renderApp';

afterEach(() => jest.useRealTimers());

/** Opens a site whose angles are 1° to `recordCount`°, oldest first. */
async function openShareQr(recordCount) {
  const services = await createFakeServices();
  const siteId = await services.recordStore.createSite({ name: '田中邸', note: '' });
  for (let valueDeg = 1; valueDeg <= recordCount; valueDeg += 1) {
    const result = buildAngleResult({ valueDeg });
    await services.recordStore.createMeasurement(buildNewMeasurement(siteId, { result }));
  }
  jest.useFakeTimers();
  await renderApp(services);
  await pressControl('Sites');
  await fireEventAsync.press(await screen.findByTestId('site-row'));
  services.keepAwake.acquireLock.mockClear();
  await pressControl('Share QR');
  await fireEventAsync(await screen.findByLabelText('Report code'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 360 } },
  });
  return services;
}

function decodeDrawnPayload() {
  return decodeQrPayload(screen.UNSAFE_getByType(QrCodeSvg).props.value);
}

test('a large site states how many records its code holds', async () => {
  await openShareQr(80);

  const { records, omittedCount } = decodeDrawnPayload();
  expect(records.length + omittedCount).toBe(80);
  expect(screen.getByText(`Holds the newest ${records.length} of 80 records`)).toBeOnTheScreen();
});

test('the shorter code holds the newest 10 records', async () => {
  await openShareQr(12);

  await pressControl('Shorter code');

  const { records, omittedCount } = decodeDrawnPayload();
  expect(records.flatMap(record => record.values)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
  expect(omittedCount).toBe(2);
  expect(screen.getByText('Holds the newest 10 of 12 records')).toBeOnTheScreen();
});

test.each([
  [0, 'No records yet: holds the site name only'],
  [10, 'Holds 10 records'],
])('a site with %d records offers no shorter code', async (recordCount, expectedText) => {
  await openShareQr(recordCount);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Shorter code')).toBeNull();
});

test('the screen stays awake until the code is closed', async () => {
  const { keepAwake } = await openShareQr(1);
  const [{ value: releaseLock }] = keepAwake.acquireLock.mock.results;
  expect(releaseLock).not.toHaveBeenCalled();

  await pressControl('Go back');

  expect(releaseLock).toHaveBeenCalledTimes(1);
});

test('Scan starts the scanner', async () => {
  const { qrScanner } = await openShareQr(1);

  await pressControl('Scan');

  expect(qrScanner.props.isActive).toBe(true);
});
