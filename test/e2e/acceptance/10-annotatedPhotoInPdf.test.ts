import { PNG } from 'pngjs';

import { createFlatPose } from '../../../dev/poses';
import { hasColorAt, measureColor, YELLOW } from '../../support/pixels';
import { addAngleLabel, drawArrow, drawCircle } from '../support/annotator';
import { importPhoto, savePhoto } from '../support/editor';
import { openMeasure, saveToNewSite } from '../support/measure';
import { openApp } from '../support/openApp';
import { exportPdf, openExportScreen, rasterizeFirstPage } from '../support/report';

/** No other part of the report has this color, so it locates the photo on the page. */
const PHOTO_COLOR = [40, 80, 220];

function createPlainPhoto() {
  const png = new PNG({ width: 900, height: 1200 });
  png.data.fill(Buffer.from([...PHOTO_COLOR, 255]));
  return { name: 'blue.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

test('acceptance check 10: Annotated photo reaches the PDF', async () => {
  const page = await openApp();
  await openMeasure(page, createFlatPose(0.3));
  await saveToNewSite(page);
  await importPhoto(page, createPlainPhoto());
  await drawArrow(page, { x: 0.1, y: 0.1 }, { x: 0.4, y: 0.3 });
  await drawCircle(page, { x: 0.7, y: 0.25 }, { x: 0.85, y: 0.25 });
  await addAngleLabel(page, { x: 0.5, y: 0.85 });
  await savePhoto(page);

  await openExportScreen(page);
  const raster = rasterizeFirstPage(await exportPdf(page));

  const { left, top, right, bottom } = measureColor(raster, PHOTO_COLOR);
  const isYellowAt = (x, y) =>
    hasColorAt(raster, left + x * (right - left), top + y * (bottom - top), YELLOW);
  expect({
    arrow: [isYellowAt(0.16, 0.14), isYellowAt(0.34, 0.26)],
    circle: [isYellowAt(0.55, 0.25), isYellowAt(0.85, 0.25)],
    circleCenter: isYellowAt(0.7, 0.25),
  }).toEqual({ arrow: [true, true], circle: [true, true], circleCenter: false });
  const label = measureColor(raster, YELLOW, { left, right, bottom, top: (top + bottom) / 2 });
  expect(label.pixelCount).toBeGreaterThan(1000);
  expect((label.center.x - left) / (right - left)).toBeCloseTo(0.5, 1);
  expect((label.center.y - top) / (bottom - top)).toBeCloseTo(0.85, 1);
});
