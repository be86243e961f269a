import { execFileSync } from 'node:child_process';

import { PNG } from 'pngjs';

import { installDatabaseFile } from '../../../bench/support/seedDatabase';
import { seedReportSite } from '../../support/reportSite';
import { createTestStore } from '../../support/testStore';
import { openTab, tapButton } from './phone';

const EXPORT_TIMEOUT_MS = 600_000;

/** Alternates portrait and landscape PNGs. Each differs, because a PDF stores equal images once. */
function writePhotoFiles(page, photos, sizePx) {
  return page.evaluate(
    async ({ paths, longSidePx }) => {
      const shortSidePx = 0.75 * longSidePx;
      let seed = 1;
      for (const [photoIndex, path] of paths.entries()) {
        const [width, height] =
          photoIndex % 2 === 0 ? [shortSidePx, longSidePx] : [longSidePx, shortSidePx];
        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext('2d', { willReadFrequently: true });
        for (const [cellPx, opacity] of [
          [256, 1],
          [12, 0.2],
          [2, 0.15],
        ]) {
          const noise = new ImageData(Math.ceil(width / cellPx), Math.ceil(height / cellPx));
          for (let index = 0; index < noise.data.length; index += 1) {
            seed = (seed * 16807) % 2147483647;
            noise.data[index] = index % 4 === 3 ? 255 : seed % 256;
          }
          context.globalAlpha = opacity;
          context.drawImage(await createImageBitmap(noise), 0, 0, width, height);
        }
        Object.assign(context, { globalAlpha: 1, lineWidth: longSidePx / 50 });
        context.strokeRect(0, 0, width, height);
        const uri = URL.createObjectURL(await canvas.convertToBlob());
        await window.devControls.services.fileStore.importFile(uri, path);
        URL.revokeObjectURL(uri);
      }
    },
    { paths: photos.map(photo => photo.renderedPath), longSidePx: sizePx },
  );
}

/** Replaces the app's data with one site. `options` are those of `seedReportSite`. */
export async function installReportSite(page, { photoSizePx = 400, ...options }) {
  const store = await createTestStore();
  const photos = await seedReportSite(store, options);
  await installDatabaseFile(page, store.sqlite.export());
  store.sqlite.close();
  await writePhotoFiles(page, photos, photoSizePx);
}

/** Opens Export PDF for the only site. The tab bar must be visible. */
export async function openExportScreen(page) {
  await openTab(page, 'Sites');
  await page.getByTestId('site-row').click();
  await tapButton(page, 'Export PDF');
  await page.getByRole('checkbox', { name: 'Measurements' }).waitFor();
}

/** Exports from the open screen, and returns the shared file's path and name. */
export async function exportPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS }),
    tapButton(page, 'Create and share PDF'),
  ]);
  return { path: await download.path(), fileName: download.suggestedFilename() };
}

function runPoppler(command, ...args) {
  return execFileSync(command, args, { maxBuffer: Infinity });
}

export function readPdfInfo({ path }) {
  return runPoppler('pdfinfo', path).toString();
}

export function readPageTexts({ path }) {
  return runPoppler('pdftotext', '-layout', path, '-').toString().split('\f').slice(0, -1);
}

/** The page number of each embedded JPEG. */
export function listJpegPageNumbers({ path }) {
  const lines = runPoppler('pdfimages', '-list', path).toString().split('\n');
  return lines.filter(line => line.includes('jpeg')).map(line => Number.parseInt(line, 10));
}

export function rasterizeFirstPage({ path }) {
  return PNG.sync.read(runPoppler('pdftoppm', '-png', '-r', '288', '-singlefile', path));
}
