import * as fs from '@dr.pogodin/react-native-fs';

import { StorageFullError } from '@/types/errors';
import type { PdfFile } from '@/types/pdfRenderer';

import { convertPathToUri, convertUriToPath, TEMPORARY_DIRECTORY_PATH } from './filePaths';

/**
 * Each export has a subdirectory named after its time in milliseconds. On Android, the share
 * library's file provider serves the cache but not the documents directory.
 */
const EXPORT_DIRECTORY_PATH = `${TEMPORARY_DIRECTORY_PATH}/reports`;

/** A receiving app may read the file well after the share sheet has closed. */
const RETENTION_MS = 60 * 60 * 1000;

/** Newest first. */
async function listExportNames(): Promise<string[]> {
  const hasDirectory = await fs.exists(EXPORT_DIRECTORY_PATH);
  const entries = hasDirectory ? await fs.readDir(EXPORT_DIRECTORY_PATH) : [];
  return entries.map(entry => entry.name).sort((a, b) => Number(b) - Number(a));
}

async function deleteNamedExports(names: string[]): Promise<void> {
  await Promise.all(names.map(name => fs.unlink(`${EXPORT_DIRECTORY_PATH}/${name}`)));
}

export async function deleteExports(): Promise<void> {
  await deleteNamedExports(await listExportNames());
}

export function deleteExport({ uri }: PdfFile): Promise<void> {
  const path = convertUriToPath(uri);
  return fs.unlink(path.slice(0, path.lastIndexOf('/')));
}

/** The newest export is kept at any age, because an unsent draft may refer to it. */
export async function deleteExpiredExports(): Promise<void> {
  const olderNames = (await listExportNames()).slice(1);
  await deleteNamedExports(olderNames.filter(name => Date.now() - Number(name) > RETENTION_MS));
}

export async function storeExport(sourcePath: string, fileName: string): Promise<PdfFile> {
  const directoryPath = `${EXPORT_DIRECTORY_PATH}/${Date.now()}`;
  const path = `${directoryPath}/${fileName}`;
  try {
    await fs.mkdir(directoryPath);
    // On iOS, a missing `sourcePath` is the only sign that the conversion could not write it.
    await fs.moveFile(sourcePath, path);
  } catch (error) {
    await Promise.allSettled([fs.unlink(directoryPath)]);
    throw new StorageFullError(`failed to store ${sourcePath}: ${String(error)}`);
  }
  return { uri: convertPathToUri(path), fileName };
}
