// A script, not part of the test suite. It runs under Jest, which provides Skia to the photo code.
import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';
import { encodeQrPayload } from '@/domain/report/qr/encodeQrPayload';

import { version } from '../../package.json';
import { readTables } from '../support/populatedSite';
import { startFromSnapshot, takeSnapshot } from '../support/storageSnapshot';
import { FIRST_PAGE } from '../support/testStore';
import { readAllRecords, writeFixture } from './releaseFixture';
import { saveFixtureRecords } from './saveFixtureRecords';

test(`writes the fixture of release ${version}, with every table and setting`, async () => {
  const services = await startFromSnapshot({});
  const { recordStore, database } = services;
  const { siteId, nextSequenceNumber } = await saveFixtureRecords(services);
  const records = await readAllRecords(recordStore);
  const { text } = encodeQrPayload(
    await recordStore.getSite(siteId),
    await recordStore.listMeasurements({ siteId }, FIRST_PAGE),
  );

  const tables = await readTables(database);
  expect(Object.keys(tables).filter(name => tables[name].length === 0)).toEqual([]);
  expect(
    Object.keys(DEFAULT_SETTINGS).filter(name => records.settings[name] === DEFAULT_SETTINGS[name]),
  ).toEqual([]);

  writeFixture(`release-${version}`, {
    ...takeSnapshot(services),
    expected: {
      siteId,
      nextSequenceNumber,
      records,
      reportCode: { text, contents: decodeQrPayload(text) },
    },
  });
});
