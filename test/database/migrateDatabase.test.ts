import { migrateDatabase } from '@/database/migrateDatabase';
import { DatabaseTooNewError } from '@/types/errors';

import { createTestDatabase } from '../support/testStore';

const CREATE_TABLES = [
  'CREATE TABLE parent (id INTEGER PRIMARY KEY)',
  'CREATE TABLE child (parent_id INTEGER REFERENCES parent (id) ON DELETE CASCADE)',
  'INSERT INTO parent VALUES (1)',
  'INSERT INTO child VALUES (1)',
];

let database;

async function queryValue(sql) {
  const [row] = await database.executeQuery({ sql });
  return Object.values(row)[0];
}

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  await migrateDatabase(database, [CREATE_TABLES]);
});

test('only the missing migrations run', async () => {
  await migrateDatabase(database, [CREATE_TABLES, ['INSERT INTO parent VALUES (2)']]);

  expect(await queryValue('SELECT count(*) FROM parent')).toBe(2);
  expect(await queryValue('PRAGMA user_version')).toBe(2);
});

test('foreign keys are enforced after migrating', async () => {
  await expect(database.executeBatch([{ sql: 'INSERT INTO child VALUES (9)' }])).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('rebuilding a parent table keeps its children', async () => {
  const rebuildParent = [
    'CREATE TABLE new_parent (id INTEGER PRIMARY KEY, name TEXT)',
    'INSERT INTO new_parent (id) SELECT id FROM parent',
    'DROP TABLE parent',
    'ALTER TABLE new_parent RENAME TO parent',
  ];

  await migrateDatabase(database, [CREATE_TABLES, rebuildParent]);

  expect(await queryValue('SELECT count(*) FROM child')).toBe(1);
});

test.each([
  ['fails', ['DELETE FROM parent', 'SELECT missing_column'], 'missing_column'],
  ['breaks a foreign key', ['DELETE FROM parent'], 'foreign_key_violation_count'],
])('a migration that %s is rolled back', async (_description, statements, expectedMessage) => {
  await expect(migrateDatabase(database, [CREATE_TABLES, statements])).rejects.toThrow(
    expectedMessage,
  );

  expect(await queryValue('SELECT count(*) FROM parent')).toBe(1);
  expect(await queryValue('PRAGMA user_version')).toBe(1);
});

test('a database newer than the app is refused and left unchanged', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow(DatabaseTooNewError);

  expect(await queryValue('SELECT count(*) FROM child')).toBe(1);
});
