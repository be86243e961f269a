import { createChecklistSection } from './checklistSection';
import { buildHtml } from './html';
import { createMeasurementSection } from './measurementSection';
import { CONTENT_HEIGHT_PX } from './pageMetrics';
import { createSingleBlockSection, paginateSections } from './paginate';
import { createPhotoSection, type EmbeddedPhoto } from './photoSection';
import { REPORT_TITLE, type Report } from './report';
import { STYLESHEET } from './stylesheet';
import { createSummaryBlock } from './summaryBlock';

/** Returns a self-contained document. `photos` are those of `report`, in the same order. */
export function buildReportHtml(
  report: Report,
  photos: EmbeddedPhoto[],
  exportTime: string,
): string {
  const { site, measurements, checklists } = report;
  const summary = createSummaryBlock(report, exportTime);
  // Without measurements, the first photos are reduced to share the summary's page.
  const firstPhotoPageHeightPx =
    CONTENT_HEIGHT_PX - (measurements.length === 0 ? summary.heightPx : 0);
  const pages = paginateSections([
    createSingleBlockSection(summary),
    createMeasurementSection(measurements),
    createPhotoSection(photos, firstPhotoPageHeightPx),
    ...checklists.map(checklist => createChecklistSection(checklist, photos)),
  ]);
  const pageElements = pages.map(
    (content, index) => buildHtml`<section class="page">
      <header><span>${site.name}</span><span>Page ${index + 1} of ${pages.length}</span></header>
      ${content}
    </section>`,
  );
  return buildHtml`<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<title>${REPORT_TITLE}: ${site.name}</title>
${STYLESHEET}
</head>
<body>${pageElements}</body>
</html>`.markup;
}
