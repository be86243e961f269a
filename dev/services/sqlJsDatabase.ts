import type { Database } from 'sql.js';

import type { SqlCommand, SqlDatabase } from '@/types/sqlDatabase';

type SqlJsOptions = {
  isStorageFull(): boolean;
  /** Awaited after each batch and each VACUUM, before the call resolves. */
  onCommit?(): Promise<void>;
};

export function exportDatabaseFile(database: Database): Uint8Array {
  // `export` reopens the connection, which resets its pragmas.
  const foreignKeys = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${Number(foreignKeys)}`);
  return bytes;
}

/** A `SqlDatabase` on sql.js that is as strict as the phone's library. */
export function createSqlJsDatabase(database: Database, options: SqlJsOptions): SqlDatabase {
  // Like the phone's library, `prepare` compiles only the first statement and rejects `undefined`.
  function executeCommand<Row>({ sql, params }: SqlCommand): Row[] {
    const statement = database.prepare(sql, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Raises a real SQLITE_FULL, also when the batch itself would fit in allocated pages. */
  function exceedPageLimit(): void {
    try {
      database.run(`PRAGMA max_page_count = 1;
        CREATE TABLE overflow AS
          SELECT zeroblob(page_count * page_size) FROM pragma_page_count, pragma_page_size`);
    } finally {
      database.run('PRAGMA max_page_count = 1073741823');
    }
  }

  return {
    async executeQuery<Row>(command: SqlCommand) {
      const rows = executeCommand<Row>(command);
      // VACUUM is the only write that cannot run in a batch.
      if (command.sql.startsWith('VACUUM')) {
        await options.onCommit?.();
      }
      return rows;
    },

    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('commands must not be empty');
      }
      database.run('BEGIN');
      try {
        commands.forEach(executeCommand);
        if (options.isStorageFull()) {
          exceedPageLimit();
        }
        database.run('COMMIT');
      } catch (error) {
        // SQLITE_FULL may have rolled back already; the savepoint then opens a transaction to end.
        database.run('SAVEPOINT failure; ROLLBACK');
        throw error;
      }
      await options.onCommit?.();
    },
  };
}
