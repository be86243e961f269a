import { createFakeNativePdfConverter } from './support/fakeNativePdfConverter';
import { loadAdapter, PLATFORMS } from './support/loadAdapter';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('pdfRenderer on %s', platform => {
  function setUpRenderer() {
    const { nativeModules, files, ...converter } = createFakeNativePdfConverter(platform);
    const pdfRenderer = loadAdapter('pdfRenderer', platform, nativeModules);
    function renderAfter(delayMs, html) {
      jest.advanceTimersByTime(delayMs);
      return pdfRenderer.renderPdf(html, 'Site.pdf');
    }
    return { ...converter, pdfRenderer, renderAfter, listContents: () => [...files.values()] };
  }

  test('prints white A4 pages to one file with a percent-encoded URI', async () => {
    const { pdfRenderer, convert, listContents } = setUpRenderer();

    const { uri } = await pdfRenderer.renderPdf('report', '邸 #2.pdf');

    expect(convert).toHaveBeenCalledWith({
      html: 'report',
      fileName: 'report-staging',
      width: 595,
      height: 842,
      padding: 36,
      bgColor: '#FFFFFF',
    });
    expect(uri).toMatch(/^file:\/\/.*\/(cache|tmp)\/reports\/\d+\/%E9%82%B8%20%232\.pdf$/);
    expect(listContents()).toEqual(['report']);
  });

  test('reports full storage and leaves no partial file', async () => {
    const { renderAfter, disk, listContents } = setUpRenderer();
    disk.isFull = true;

    await expect(renderAfter(0, 'report')).rejects.toMatchObject({ name: 'StorageFullError' });

    expect(listContents()).toEqual([]);
  });

  test('times out a stalled conversion before it starts the next', async () => {
    const { renderAfter, convert, listContents } = setUpRenderer();
    convert.mockReturnValueOnce(new Promise(() => {}));

    const results = Promise.allSettled([renderAfter(0, 'first'), renderAfter(0, 'second')]);
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
    expect(convert).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect((await results)[0].reason.message).toContain('choose a shorter date range');
    expect(listContents()).toEqual(['second']);
  });

  test('keeps exports for an hour, and the previous one at any age', async () => {
    const { renderAfter, listContents } = setUpRenderer();
    for (const html of ['first', 'second', 'third']) {
      await renderAfter(20 * MINUTE_MS, html);
    }
    expect(listContents()).toEqual(['first', 'second', 'third']);

    await renderAfter(61 * MINUTE_MS, 'fourth');

    expect(listContents()).toEqual(['third', 'fourth']);
  });

  test('deletes one export, or all of them', async () => {
    const { pdfRenderer, renderAfter, listContents } = setUpRenderer();
    await pdfRenderer.deleteExports();
    await renderAfter(MINUTE_MS, 'first');

    await pdfRenderer.deleteExport(await renderAfter(MINUTE_MS, 'second'));
    expect(listContents()).toEqual(['first']);

    await pdfRenderer.deleteExports();
    expect(listContents()).toEqual([]);
  });
});
