import * as fs from '@dr.pogodin/react-native-fs';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';

import { PAPER } from '@/domain/report/pdf/pageMetrics';
import { colors } from '@/theme';
import { StorageFullError, UserFacingError } from '@/types/errors';
import type { PdfFile, PdfRenderer } from '@/types/pdfRenderer';

import {
  deleteExpiredExports,
  deleteExport,
  deleteExports,
  storeExport,
} from './pdfExportDirectory';
import { deleteMatchingTemporaryFiles } from './temporaryFiles';

/** Android appends random digits to this name, and does not report the path of a failed write. */
const STAGING_FILE_PREFIX = 'report-staging';

/** iOS has no timeout of its own. Android's, set in the library's patch, is shorter. */
const CONVERSION_TIMEOUT_MS = 190_000;

/** Exceeds what the largest report needs for its HTML and its PDF. */
const LOW_STORAGE_BYTES = 100e6;

function convertHtml(html: string): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`the conversion timed out after ${CONVERSION_TIMEOUT_MS} ms`)),
      CONVERSION_TIMEOUT_MS,
    );
    generatePDF({
      html,
      fileName: STAGING_FILE_PREFIX,
      width: PAPER.widthPt,
      height: PAPER.heightPt,
      // Only iOS reads these two. Android takes its margins from the stylesheet.
      padding: PAPER.marginPt,
      bgColor: colors.surface,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The library's error codes do not distinguish full storage from other failures. */
async function throwConversionError(cause: unknown): Promise<never> {
  const { freeSpace } = await fs.getFSInfo();
  throw freeSpace < LOW_STORAGE_BYTES
    ? new StorageFullError(`the conversion failed with ${freeSpace} bytes free: ${String(cause)}`)
    : new UserFacingError(
        'The phone could not finish the PDF. Try again, or choose a shorter date range.',
      );
}

function deleteStagingFiles(): Promise<void> {
  return deleteMatchingTemporaryFiles([new RegExp(`^${STAGING_FILE_PREFIX}`)]);
}

async function createExport(html: string, fileName: string): Promise<PdfFile> {
  // A failed clean-up does not fail the export; the next export repeats it.
  await Promise.allSettled([deleteExpiredExports()]);
  try {
    const { filePath } = await convertHtml(html).catch(throwConversionError);
    return await storeExport(filePath, fileName);
  } finally {
    await Promise.allSettled([deleteStagingFiles()]);
  }
}

let lastTask: Promise<unknown> = Promise.resolve();

/** The library runs one conversion at a time, and a canceled export's conversion runs to its end. */
function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task, task);
  lastTask = result;
  return result;
}

export const pdfRenderer: PdfRenderer = {
  renderPdf: (html, fileName) => enqueueTask(() => createExport(html, fileName)),
  deleteExport,
  async deleteExports() {
    await Promise.all([deleteExports(), deleteStagingFiles()]);
  },
};
