import {
  NitroSQLite,
  open,
  type BatchQueryCommand,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';

import type { SqlCommand, SqlDatabase } from '@/types/sqlDatabase';

import { createDataDirectory, DATA_DIRECTORY_NAME } from './dataDirectory';

/** `location` is relative to the documents directory on both platforms. */
const DATABASE_FILE = { name: 'shinzumi.sqlite', location: DATA_DIRECTORY_NAME };

function openDatabaseFile(): NitroSQLiteConnection {
  try {
    return open(DATABASE_FILE);
  } catch (error) {
    if (!(error instanceof Error && error.message.includes('is already open'))) {
      throw error;
    }
    // A native connection outlives the JavaScript runtime that opened it, as after a reload.
    NitroSQLite.native.close(DATABASE_FILE.name);
    return open(DATABASE_FILE);
  }
}

let connectionPromise: Promise<NitroSQLiteConnection> | null = null;

/** Opens the database on first use. A failure is not cached, so the next call retries. */
function getConnection(): Promise<NitroSQLiteConnection> {
  connectionPromise ??= createDataDirectory()
    .then(openDatabaseFile)
    .catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
  return connectionPromise;
}

/** The library reads `params: []` as a list of zero parameter sets, and skips the statement. */
function convertToBatchCommand({ sql, params }: SqlCommand): BatchQueryCommand {
  return params?.length ? { query: sql, params } : { query: sql };
}

export const sqlDatabase: SqlDatabase = {
  async executeQuery<Row>({ sql, params }: SqlCommand) {
    const connection = await getConnection();
    const { rows } = await connection.executeAsync(sql, params);
    return rows._array as Row[];
  },

  // The library's `transaction` would replace SQLITE_FULL with the error of its own rollback.
  async executeBatch(commands) {
    const connection = await getConnection();
    await connection.executeBatchAsync(commands.map(convertToBatchCommand));
  },
};
