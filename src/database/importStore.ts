import { createId } from '@/domain/records/identity';
import { formatImportNote } from '@/domain/report/qr/formatQrSummary';
import {
  convertRecordToResult,
  createUniqueSiteName,
  sortOldestFirst,
} from '@/domain/report/qr/importedSite';
import type { ImportStore } from '@/types/importedSite';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { buildMeasurementInsert } from './measurementCommands';
import { buildSiteInsert } from './siteCommands';

export function createImportStore(database: SqlDatabase): ImportStore {
  async function listSiteNames() {
    const rows = await database.executeQuery<{ name: string }>({ sql: 'SELECT name FROM site' });
    return rows.map(row => row.name);
  }

  return {
    async importSite({ siteName, records, omittedCount }) {
      const siteId = createId();
      const name = createUniqueSiteName(siteName, await listSiteNames());
      await database.executeBatch([
        buildSiteInsert(siteId, { name, note: formatImportNote(omittedCount) }),
        ...sortOldestFirst(records).flatMap(record =>
          buildMeasurementInsert({
            id: createId(),
            siteId,
            result: convertRecordToResult(record),
            createdAt: record.time,
            isImported: true,
          }),
        ),
      ]);
      return { id: siteId, name };
    },
  };
}
