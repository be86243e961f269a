export interface PdfRenderer {}
