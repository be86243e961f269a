import { MARKUP_TEXT } from '../support/reportSite';
import { openApp } from './support/openApp';
import {
  exportPdf,
  installReportSite,
  listJpegPageNumbers,
  openExportScreen,
  readPageTexts,
  readPdfInfo,
} from './support/report';

async function exportSite(options) {
  const page = await openApp();
  await installReportSite(page, options);
  await openExportScreen(page);
  return exportPdf(page);
}

describe('a report of 300 measurements, 21 photos and two checklists', () => {
  let pdf;
  let pdfInfo;
  let pageTexts;
  let photoPageNumbers;

  // The downloaded file is deleted with its browser context, after the first test.
  beforeAll(async () => {
    pdf = await exportSite({
      name: 'A/B: #2?',
      measurementCount: 300,
      photoCount: 21,
      checklistNames: ['Framing', '上棟検査'],
    });
    pdfInfo = readPdfInfo(pdf);
    pageTexts = readPageTexts(pdf);
    photoPageNumbers = listJpegPageNumbers(pdf);
  });

  test('is shared as an A4 file with a safe name', () => {
    expect(pdf.fileName).toMatch(/^\d{4}-\d\d-\d\d A_B_ #2_\.pdf$/);
    expect(pdfInfo).toMatch(/Page size: +59[45][.\d]* x 84[12][.\d]* pts/);
  });

  test('has no blank page and no page that overflows onto the next', () => {
    expect(pageTexts.map(text => /Page \d+ of \d+(?=\s+\S)/.exec(text)?.[0])).toEqual(
      pageTexts.map((_, index) => `Page ${index + 1} of ${pageTexts.length}`),
    );
  });

  test('lists every measurement once, in order', () => {
    expect(pageTexts.join('\n').match(/(?<=^ *)#\d+/gm)).toEqual(
      Array.from({ length: 300 }, (_, index) => `#${index + 1}`),
    );
  });

  test('starts each page of a table with the column labels and a whole row', () => {
    const measurementPages = pageTexts.filter(text => /^ *#\d+/m.test(text));
    const checklistPages = pageTexts.filter(text => text.includes('Posts are plumb'));

    expect(checklistPages.length).toBeGreaterThan(2);
    measurementPages.forEach(text => expect(text).toMatch(/No\. +Time .* Judgment\s+#\d+/));
    checklistPages.forEach(text => expect(text).toMatch(/No\. +Item +Photo +State\s+\d+/));
  });

  test('has two photos to a page', () => {
    expect(photoPageNumbers).toEqual(
      Array.from({ length: 21 }, (_, index) => photoPageNumbers[0] + Math.floor(index / 2)),
    );
  });

  test('prints markup and Japanese as text', () => {
    expect(pageTexts.join('\n')).toContain(MARKUP_TEXT);
    expect(pageTexts[0]).toContain('タイル');
  });
});

test('without measurements, two photos share the first page with the longest header', async () => {
  const pdf = await exportSite({
    name: '邸'.repeat(60),
    note: `${'注\n'.repeat(19)}${'記'.repeat(462)}`,
    photoCount: 3,
  });

  expect(listJpegPageNumbers(pdf)).toEqual([1, 1, 2]);
  expect(readPageTexts(pdf)).toHaveLength(2);
});

test("the preview's print endpoint refuses another origin", async () => {
  const response = await fetch(new URL('/print', process.env.PREVIEW_URL), {
    method: 'POST',
    headers: { origin: 'http://example.test' },
  });

  expect(response.status).toBe(403);
});
