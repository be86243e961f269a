export type PdfFile = { uri: string; fileName: string };

export interface PdfRenderer {
  /** Prints `html` to an A4 file that a later call may delete. A failure leaves no file. */
  renderPdf(html: string, fileName: string): Promise<PdfFile>;
  /** Deletes an export that was not shared. */
  deleteExport(file: PdfFile): Promise<void>;
  /** Deletes every exported PDF. Resolves also when there is none. */
  deleteExports(): Promise<void>;
}
