import type { PdfFile } from './pdfRenderer';

export interface ShareSheet {
  /**
   * Resolves also when the user cancels. On Android, it stays pending when the receiving app
   * returns a custom result code.
   */
  sharePdf(file: PdfFile): Promise<void>;
}
