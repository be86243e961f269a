import type { PdfRenderer } from '@/types/pdfRenderer';

export const pdfRenderer: PdfRenderer = {};
