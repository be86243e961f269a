import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { FIRST_PAGE } from '../support/testStore';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');
const DATABASE_FILE_NAME = 'shinzumi.sqlite';
const FILE_DIRECTORIES = ['photos', 'audio'];

export function listFixtureNames() {
  return readdirSync(FIXTURE_DIRECTORY).filter(name => name.startsWith('release-'));
}

export function readFixture(name) {
  const directory = join(FIXTURE_DIRECTORY, name);
  const readBytes = path => readFileSync(join(directory, path));
  const paths = FILE_DIRECTORIES.flatMap(subdirectory =>
    readdirSync(join(directory, subdirectory)).map(fileName => `${subdirectory}/${fileName}`),
  );
  return {
    databaseBytes: readBytes(DATABASE_FILE_NAME),
    files: new Map(paths.map(path => [path, readBytes(path)])),
    expected: JSON.parse(readBytes('expected.json')),
  };
}

/** Throws EEXIST for an existing fixture, which must never be rewritten. */
export function writeFixture(name, { databaseBytes, files, expected }) {
  const directory = join(FIXTURE_DIRECTORY, name);
  mkdirSync(directory);
  FILE_DIRECTORIES.forEach(subdirectory => mkdirSync(join(directory, subdirectory)));
  files.forEach((bytes, path) => writeFileSync(join(directory, path), bytes));
  writeFileSync(join(directory, DATABASE_FILE_NAME), databaseBytes);
  writeFileSync(join(directory, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);
}

/** Everything that the app can read from the database. */
export async function readAllRecords(recordStore) {
  const sites = await recordStore.listSites();
  const listForEachSite = async listRecords =>
    (await Promise.all(sites.map(site => listRecords(site.id)))).flat();
  return {
    sites,
    measurements: await recordStore.listMeasurements({}, FIRST_PAGE),
    tags: await recordStore.listTagUsage(),
    photos: await listForEachSite(recordStore.listPhotos),
    templates: await recordStore.listTemplates(),
    checklists: await listForEachSite(recordStore.listChecklists),
    calibrations: await recordStore.listCalibrations(),
    settings: await recordStore.getSettings(),
  };
}
