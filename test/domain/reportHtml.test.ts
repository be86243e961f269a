import { ALL_DATES } from '@/domain/records/dateRange';
import { buildReportHtml } from '@/domain/report/pdf/buildReportHtml';
import { ALL_SECTIONS, createReport } from '@/domain/report/pdf/report';
import { loadReportRecords } from '@/services/report/loadReportRecords';

import { MARKUP_TEXT, seedReportSite } from '../support/reportSite';
import { createTestStore } from '../support/testStore';

async function loadReport({ dateRange = ALL_DATES, sections = ALL_SECTIONS, ...siteOptions }) {
  const store = await createTestStore();
  await seedReportSite(store, siteOptions);
  const [site] = await store.recordStore.listSites();
  const records = await loadReportRecords(store.recordStore, site.id, dateRange);
  return createReport(records, { site, dateRange, sections });
}

function renderHtml(report) {
  const photos = report.photos.map(photo => ({
    ...photo,
    jpegBase64: 'AAAA',
    measurementNumbers: [],
  }));
  return buildReportHtml(report, photos, new Date(2027, 0, 20, 17).toISOString());
}

async function renderText(options) {
  return renderHtml(await loadReport(options)).replace(/(<[^>]+>|\s)+/g, ' ');
}

test('escapes the text of every field', async () => {
  const report = await loadReport({
    name: MARKUP_TEXT,
    note: MARKUP_TEXT,
    notes: [MARKUP_TEXT],
    measurementCount: 7,
    checklistNames: [MARKUP_TEXT],
  });
  Object.assign(report.measurements[6], {
    tagLabels: [MARKUP_TEXT],
    calcInput: { text: MARKUP_TEXT },
    calcOutput: { text: MARKUP_TEXT },
  });
  report.checklists[0].items[0].text = MARKUP_TEXT;

  const html = renderHtml(report);

  expect(html).not.toMatch(/<script|<img/);
  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt; &lt;img src=x&gt; &amp;amp; &amp;');
});

test('refers to nothing outside the document, and forbids loading it', async () => {
  const html = renderHtml(
    await loadReport({ notes: [''], measurementCount: 7, photoCount: 2, checklistNames: ['Roof'] }),
  );

  expect(html).not.toMatch(/href|url\(|@import|\/\/|src=(?!"data:)/);
  expect(html).toContain(`content="default-src 'none'; img-src data:;`);
});

test.each([
  '7 records · 4 OK · 2 NG · 1 calculation',
  'Dates All dates (recorded 4 Jan 2027) Exported 20 Jan 2027, 17:00',
  '#1 4 Jan 2027, 09:00 Level X 0.3° / Y 0.0° 0.0° ± 0.5° Back · Not calibrated ✓ OK Tags: roof Memo: Ridge beam, north end',
  '#2 4 Jan 2027, 10:00 Angle 21.8° 21.8° ± 0.5° Left edge · Calibrated ✓ OK #3',
  'Edge, upright · Zeroed +1.2°* ✓ OK',
  '0.9° 0.0° ± 0.5° As seen from the camera · Calibrated* ✕ NG',
  '21.8° Unknown Unknown Imported* ✓ OK',
  'Calc 16 net, 17 with loss 25 m² ÷ 1.62, 10 % loss Tags: posts',
])('prints "%s"', async expectedText => {
  expect(await renderText({ measurementCount: 7 })).toContain(expectedText);
});

test('counts a reading that was not judged apart from calculations', async () => {
  const report = await loadReport({ measurementCount: 7 });
  report.measurements[4].judgment = 'NONE';

  expect(renderHtml(report).replace(/\s/g, ' ')).toContain('1 NG · 1 not judged · 1 calculation');
});

test.each([
  'OK: the value is within',
  'Measured with the tilt sensor',
  'Not calibrated: any error',
])('prints the note "%s" for a reading, and not for a calculation', async expectedText => {
  const report = await loadReport({ measurementCount: 7 });
  const renderRecord = index =>
    renderHtml({ ...report, measurements: [report.measurements[index]] });

  expect(renderRecord(0)).toContain(expectedText);
  expect(renderRecord(6)).not.toContain(expectedText);
});

test('explains only the methods that the report uses', async () => {
  const text = await renderText({ measurementCount: 4 });

  expect(text).toContain('* Zeroed: measured from a chosen surface');
  expect(text).not.toMatch(/Imported|camera/);
});

test('covers whole local days, with both ends included', async () => {
  const dateRange = { startDay: '2027-01-05', endDay: '2027-01-06' };

  const text = await renderText({ measurementCount: 100, dateRange });

  expect(text).toMatch(/Dates 5 Jan 2027 – 6 Jan 2027 Exported .* 48 records/);
  expect(text).toMatch(/Judgment #16 5 Jan 2027, 00:00 .* #63 6 Jan 2027, 23:00/);
});

test('applies the date range to photos and checklists', async () => {
  const dateRange = { startDay: null, endDay: '2000-01-01' };

  const report = await loadReport({ photoCount: 1, checklistNames: ['Roof'], dateRange });

  expect(report).toMatchObject({ photos: [], checklists: [] });
});

test('orders photos by phase, then oldest first', async () => {
  const { photos } = await loadReport({ photoCount: 4 });

  expect(photos.map(({ phase, id }) => `${phase} ${id}`)).toEqual([
    'before photo-2',
    'after photo-0',
    'after photo-3',
    'other photo-1',
  ]);
});

test("prints a checklist's totals, states, notes and photo numbers", async () => {
  const text = await renderText({ photoCount: 3, checklistNames: ['Roof'], notes: ['Shim', ''] });

  expect(text).toMatch(/Checklist: Roof Started .* · 20\/25 checked · 10 OK · 5 NG · 5 NA/);
  expect(text).toContain('Photo 2 ✕ NG Note: Shim 4 Posts are plumb NA 5 土台の水平 Not checked');
});

test('states that a section was left out', async () => {
  const sections = { ...ALL_SECTIONS, photos: false };

  const text = await renderText({ photoCount: 1, checklistNames: ['Roof'], sections });

  expect(text).toContain('Photos Not included');
  expect(text).toContain('Not included ✕ NG');
});
