import { createRecordStore } from '@/database/createRecordStore';

import { createSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import { createTestDatabase } from '../support/testStore';

test('the preview persists the compacted file, which holds no deleted text', async () => {
  const { sqlite } = await createTestDatabase();
  let persistedBytes;
  const recordStore = createRecordStore(
    createSqlJsDatabase(sqlite, {
      isStorageFull: () => false,
      async onCommit() {
        persistedBytes = Buffer.from(sqlite.export());
      },
    }),
  );
  await recordStore.openDatabase();
  await recordStore.createSite({ name: 'Tanaka house', note: 'gate code' });
  await recordStore.deleteAllRows();
  expect(persistedBytes.includes('gate code')).toBe(true);

  await recordStore.compactDatabase();

  expect(persistedBytes.includes('gate code')).toBe(false);
});
