import { DatabaseTooNewError } from '@/types/errors';
import type { SqlDatabase } from '@/types/sqlDatabase';

// A batch returns no rows, so a CHECK constraint turns a violation into a rollback.
const ASSERT_FOREIGN_KEYS = [
  'CREATE TABLE migration_check (foreign_key_violation_count CHECK (foreign_key_violation_count = 0))',
  'INSERT INTO migration_check SELECT count(*) FROM pragma_foreign_key_check',
  'DROP TABLE migration_check',
];

export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[][],
): Promise<void> {
  const [row] = await database.executeQuery<{ user_version: number }>({
    sql: 'PRAGMA user_version',
  });
  if (!row) {
    throw new Error('PRAGMA user_version returned no row');
  }
  if (row.user_version > migrations.length) {
    throw new DatabaseTooNewError(
      `user_version must be at most ${migrations.length}, received ${row.user_version}`,
    );
  }

  // With foreign keys on, rebuilding a parent table would delete its children.
  await database.executeQuery({ sql: 'PRAGMA foreign_keys = OFF' });
  for (const [index, statements] of migrations.entries()) {
    if (index >= row.user_version) {
      const batch = [...statements, ...ASSERT_FOREIGN_KEYS, `PRAGMA user_version = ${index + 1}`];
      await database.executeBatch(batch.map(sql => ({ sql })));
    }
  }
  await database.executeQuery({ sql: 'PRAGMA foreign_keys = ON' });
}
