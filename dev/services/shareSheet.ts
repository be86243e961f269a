import { create } from 'zustand';

import type { PdfFile } from '@/types/pdfRenderer';
import type { ShareSheet } from '@/types/shareSheet';

export const useLastShare = create<{ file: PdfFile | null }>(() => ({ file: null }));

/** Sharing downloads the file. */
export const shareSheet: ShareSheet = {
  async sharePdf(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.fileName }).click();
    useLastShare.setState({ file });
  },
};
