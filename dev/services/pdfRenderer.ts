import { PAPER } from '@/domain/report/pdf/pageMetrics';
import { StorageFullError, UserFacingError } from '@/types/errors';
import type { PdfRenderer } from '@/types/pdfRenderer';

import { useSimulation } from '../simulation';

type PrintJob = { html: string; paper: typeof PAPER };

declare global {
  interface Window {
    /** Replaces the server's endpoint in a test that is offline. Resolves to the PDF in base64. */
    printHtml?(job: PrintJob): Promise<string>;
  }
}

async function printOnServer(job: PrintJob): Promise<string> {
  const response = await fetch('/print', { method: 'POST', body: JSON.stringify(job) });
  const body = await response.text();
  if (!response.ok) {
    throw new UserFacingError(`The preview server could not print: ${body}`);
  }
  return body;
}

const exportUris = new Set<string>();

function revokeExport(uri: string): void {
  URL.revokeObjectURL(uri);
  exportUris.delete(uri);
}

/** Prints with Chromium, and keeps only the latest PDF, as an object URL. */
export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName) {
    if (useSimulation.getState().isStorageFull) {
      throw new StorageFullError(`no space left to write ${fileName}`);
    }
    const pdfBase64 = await (window.printHtml ?? printOnServer)({ html, paper: PAPER });
    const response = await fetch(`data:application/pdf;base64,${pdfBase64}`);
    const uri = URL.createObjectURL(await response.blob());
    exportUris.forEach(revokeExport);
    exportUris.add(uri);
    return { uri, fileName };
  },
  deleteExport: async ({ uri }) => revokeExport(uri),
  deleteExports: async () => exportUris.forEach(revokeExport),
};
