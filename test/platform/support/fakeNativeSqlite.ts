import { createTestDatabase } from '../../support/testStore';

function throwExecutionError(error) {
  throw new Error(`[NativeNitroSQLiteException][SqlExecutionError] ${error.message}`);
}

/** As in sqliteExecuteBatch.cpp, an array of arrays, or an empty one, is a list of parameter sets. */
function expandBatchCommand({ query, params }) {
  const parameterSets = params?.every(Array.isArray) ? params : [params];
  return parameterSets.map(parameterSet => ({ sql: query, params: parameterSet }));
}

/** The C++ hybrid object of react-native-nitro-sqlite, which both platforms share, on sql.js. */
export async function createFakeNativeSqlite() {
  const { database, disk } = await createTestDatabase();
  const openNames = new Set();
  const hybridObject = {
    open: jest.fn(name => {
      if (openNames.has(name)) {
        throw new Error(
          `[NativeNitroSQLiteException][DatabaseCannotBeOpened] Database ${name} is already open. There is already a connection to the database.`,
        );
      }
      openNames.add(name);
    }),
    close: name => openNames.delete(name),
    executeAsync: async (_name, sql, params) => ({
      results: await database.executeQuery({ sql, params }).catch(throwExecutionError),
    }),
    executeBatchAsync: (_name, commands) =>
      database.executeBatch(commands.flatMap(expandBatchCommand)).catch(throwExecutionError),
  };
  return { hybridObject, disk };
}
