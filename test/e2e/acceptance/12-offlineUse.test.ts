import { createFlatPose } from '../../../dev/poses';
import { printHtml } from '../../../dev/printHtml';
import { addAngleLabel, drawArrow } from '../support/annotator';
import { savePhoto } from '../support/editor';
import { openMeasure, saveToNewSite } from '../support/measure';
import { openApp } from '../support/openApp';
import { tapButton } from '../support/phone';
import { exportPdf, listJpegPageNumbers, openExportScreen, readPageTexts } from '../support/report';
import { openCamera, takePhoto } from '../support/room';

test('acceptance check 12: Offline use', async () => {
  const page = await openApp();
  await page.exposeFunction('printHtml', job => printHtml(globalThis.browser, job));
  await page.context().setOffline(true);
  const requestUrls = [];
  page.context().on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));

  await openMeasure(page, createFlatPose(0.3));
  await saveToNewSite(page);
  await openCamera(page);
  await takePhoto(page);
  await drawArrow(page);
  await addAngleLabel(page);
  const photo = await savePhoto(page);
  await tapButton(page, 'Go back');
  await openExportScreen(page);
  const pdf = await exportPdf(page);

  expect(photo.layers.map(layer => layer.type)).toEqual(expect.arrayContaining(['arrow', 'angle']));
  expect(readPageTexts(pdf)[0]).toMatch(/#1 .* X 0\.3° \/ Y 0\.0° .* OK/);
  expect(listJpegPageNumbers(pdf)).toEqual([1]);
  expect(requestUrls.filter(url => !/^(blob|data):/.test(url))).toEqual([]);
});
