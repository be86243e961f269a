import type { PdfRenderer } from '@/types/pdfRenderer';

const exportUris: string[] = [];

export const pdfRenderer: PdfRenderer = {
  deleteExports: async () => exportUris.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
};
