/**
 * A `path` is relative to the app's data directory. A `uri` is absolute.
 * A failed write leaves no partial file and rejects with `StorageFullError`.
 */
export interface FileStore {
  writeFile(path: string, base64Data: string): Promise<void>;
  /** Copies a temporary file into the store. The source remains, so that a save can be retried. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Deletes every unsaved capture, picked photo and recording, including those of earlier runs. */
  deleteTemporaryFiles(): Promise<void>;
  /** The paths of the files in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** A URI that `Image` and `Skia.Data.fromURI` can load. Never store it. */
  getFileUri(path: string): string;
}
