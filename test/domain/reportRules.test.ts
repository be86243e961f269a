import fc from 'fast-check';

import { estimateTextHeightPx } from '@/domain/report/pdf/estimateTextHeight';
import { limitLineBreaks } from '@/domain/report/pdf/limitLineBreaks';
import { BODY_TEXT, CONTENT_HEIGHT_PX } from '@/domain/report/pdf/pageMetrics';
import { paginateSections } from '@/domain/report/pdf/paginate';
import { ALL_SECTIONS, validateReport } from '@/domain/report/pdf/report';
import { createReportFileName } from '@/domain/report/pdf/reportFileName';

const EXPORT_TIME = new Date(2027, 0, 7, 23, 30).toISOString();

test.each([
  [10_000, 100, null],
  [10_001, 0, 'A PDF holds up to 10,000 measurements. Choose a shorter date range.'],
  [0, 101, 'A PDF holds up to 100 photos. Choose a shorter date range.'],
  [0, 0, 'Nothing to export. Choose other dates or sections.'],
])('validates %i measurements and %i photos', (measurementCount, photoCount, expected) => {
  const records = {
    measurements: Array(measurementCount),
    photos: Array(photoCount),
    checklists: [],
  };

  expect(validateReport({ ...records, sections: ALL_SECTIONS })).toBe(expected);
});

test.each([
  ['Tanaka house', 'Tanaka house'],
  ['A/B: #2?', 'A_B_ #2_'],
  ['../..\\a\nb', '.._.._a_b'],
  ['邸'.repeat(60), '邸'.repeat(60)],
  ['𠮷'.repeat(70), '𠮷'.repeat(60)],
])('names the file of site %j within 255 bytes', (siteName, expectedName) => {
  const fileName = createReportFileName(siteName, EXPORT_TIME);

  expect(fileName).toBe(`2027-01-07 ${expectedName}.pdf`);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test.each([
  ['', 1],
  ['水'.repeat(10), 1],
  ['水'.repeat(11), 2],
  ['a\nb', 2],
  ['0123456789 0123456789 0123456789', 3],
  ['W'.repeat(25), 3],
])('estimates %j as %i lines of ten ems', (text, lineCount) => {
  expect(estimateTextHeightPx(text, 10 * BODY_TEXT.fontSizePx)).toBe(
    lineCount * BODY_TEXT.lineHeightPx,
  );
});

test.each([
  ['a\r\n\r\n b', 'a\nb'],
  [Array(21).fill('1').join('\n'), Array(21).fill('1').join(' ¶ ')],
])('limits the line breaks of %j', (text, expected) => {
  expect(limitLineBreaks(text)).toBe(expected);
});

test('pagination keeps every block in order, and no page is empty or overfull', () => {
  const headerHeightPx = 70;
  const createSection = heightsPx => ({
    headerHeightPx,
    blocks: heightsPx.map(heightPx => ({ heightPx, html: heightPx })),
    renderFragment: content => content,
  });
  const blockHeights = fc.array(fc.integer({ min: 1, max: 890 }), { minLength: 1 });

  fc.assert(
    fc.property(fc.array(blockHeights, { minLength: 1 }), sections => {
      const pages = paginateSections(sections.map(createSection));

      expect(pages.flat(2)).toEqual(sections.flat());
      for (const fragments of pages) {
        const heightPx = fragments
          .flat()
          .reduce((a, b) => a + b, fragments.length * headerHeightPx);
        expect(heightPx).toBeGreaterThan(0);
        expect(heightPx).toBeLessThanOrEqual(CONTENT_HEIGHT_PX);
      }
    }),
    { seed: 1 },
  );
});
