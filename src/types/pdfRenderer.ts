export interface PdfRenderer {
  /** Deletes every exported PDF. Resolves also when there is none. */
  deleteExports(): Promise<void>;
}
