import { readDir, unlink } from '@dr.pogodin/react-native-fs';

import { TEMPORARY_DIRECTORY_PATH } from './filePaths';

/** The system and other libraries also use the temporary directory, so it is never emptied. */
export async function deleteMatchingTemporaryFiles(namePatterns: RegExp[]): Promise<void> {
  const entries = await readDir(TEMPORARY_DIRECTORY_PATH);
  const matchingEntries = entries.filter(
    entry => entry.isFile() && namePatterns.some(pattern => pattern.test(entry.name)),
  );
  await Promise.all(
    matchingEntries.map(({ name }) => unlink(`${TEMPORARY_DIRECTORY_PATH}/${name}`)),
  );
}
