import * as fs from '@dr.pogodin/react-native-fs';

import type { PdfRenderer } from '@/types/pdfRenderer';

/** On Android, the share library's file provider serves the cache but not the documents directory. */
const EXPORT_DIRECTORY_PATH = `${fs.CachesDirectoryPath}/reports`;

export const pdfRenderer: PdfRenderer = {
  async deleteExports() {
    if (await fs.exists(EXPORT_DIRECTORY_PATH)) {
      await fs.unlink(EXPORT_DIRECTORY_PATH);
    }
  },
};
