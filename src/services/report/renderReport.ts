import { getCurrentTime } from '@/domain/records/identity';
import { buildReportHtml } from '@/domain/report/pdf/buildReportHtml';
import type { EmbeddedPhoto } from '@/domain/report/pdf/photoSection';
import type { Report } from '@/domain/report/pdf/report';
import { createReportFileName } from '@/domain/report/pdf/reportFileName';
import type { PdfFile } from '@/types/pdfRenderer';
import type { Services } from '@/types/services';

import { embedPhoto } from './embedPhoto';

/** The pages are being printed once `embeddedCount` equals `photoCount`. */
export type ReportProgress = { embeddedCount: number; photoCount: number };

type RenderOptions = {
  signal: AbortSignal;
  /** Awaited before each step, because a step blocks the JavaScript thread. */
  onProgress(progress: ReportProgress): Promise<void>;
  /** Resolves to whether to print a notice in place of each unreadable photo. */
  confirmUnreadablePhotos(unreadableCount: number): Promise<boolean>;
};

/** Resolves to null, and leaves no file, when the export is canceled. */
export async function renderReport(
  services: Pick<Services, 'recordStore' | 'fileStore' | 'pdfRenderer'>,
  report: Report,
  { signal, onProgress, confirmUnreadablePhotos }: RenderOptions,
): Promise<PdfFile | null> {
  const photos: EmbeddedPhoto[] = [];
  const reportProgress = () =>
    onProgress({ embeddedCount: photos.length, photoCount: report.photos.length });

  await reportProgress();
  for (const photo of report.photos) {
    if (signal.aborted) {
      return null;
    }
    photos.push(await embedPhoto(services, photo));
    await reportProgress();
  }

  const unreadableCount = photos.filter(photo => photo.jpegBase64 === null).length;
  if (
    signal.aborted ||
    (unreadableCount > 0 && !(await confirmUnreadablePhotos(unreadableCount)))
  ) {
    return null;
  }

  const exportTime = getCurrentTime();
  const file = await services.pdfRenderer.renderPdf(
    buildReportHtml(report, photos, exportTime),
    createReportFileName(report.site.name, exportTime),
  );
  if (signal.aborted) {
    await services.pdfRenderer.deleteExport(file);
    return null;
  }
  return file;
}
