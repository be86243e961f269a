import type { ImportStore } from '@/types/importedSite';
import type { SqlDatabase } from '@/types/sqlDatabase';

export function createImportStore(_database: SqlDatabase): ImportStore {
  return {};
}
