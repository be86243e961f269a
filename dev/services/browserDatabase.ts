import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDatabase } from '@/types/sqlDatabase';

import { useSimulation } from '../simulation';
import { createSqlJsDatabase, exportDatabaseFile } from './sqlJsDatabase';

const DATABASE_KEY = 'database';

/** Replaces the stored database file. The app opens it at the next reload. */
export function storeDatabaseFile(bytes: Uint8Array): Promise<void> {
  return set(DATABASE_KEY, bytes);
}

/** SQLite in WebAssembly, written to IndexedDB after every commit. */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new Database(await get<Uint8Array>(DATABASE_KEY));
  return createSqlJsDatabase(database, {
    isStorageFull: () => useSimulation.getState().isStorageFull,
    onCommit: () => storeDatabaseFile(exportDatabaseFile(database)),
  });
}
