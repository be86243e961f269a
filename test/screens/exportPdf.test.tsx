import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { createSolidImage, mockImageFile } from '../support/images';
import { pressControl, renderApp } from '../support/renderApp';
import { seedReportSite } from '../support/reportSite';

const EXPORT_LABEL = 'Create and share PDF';

async function openExportScreen(siteOptions) {
  const services = await createFakeServices();
  await seedReportSite(services, siteOptions);
  mockImageFile(createSolidImage(40, 30).encodeToBytes());
  Skia.Data.fromURI.mockClear();
  await renderApp(services);
  await pressControl('Sites');
  const siteRow = await screen.findByTestId('site-row');
  await act(async () => fireEvent.press(siteRow));
  await pressControl('Export PDF');
  return services;
}

async function waitForSharedHtml({ shareSheet }) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByLabelText(EXPORT_LABEL);
  return shareSheet.sharedFiles[0].html;
}

/** Blocks the next call of `mock`. The returned function resumes it and waits for its result. */
function blockNextCall(mock) {
  const implementation = mock.getMockImplementation();
  let resumeCall;
  mock.mockImplementationOnce(
    (...args) =>
      new Promise(resolve => {
        resumeCall = async () => resolve(await implementation(...args));
      }),
  );
  return () => act(resumeCall);
}

test('says so when the site has no records', async () => {
  await openExportScreen({});

  expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
});

test('says so when the selection is empty', async () => {
  await openExportScreen({ measurementCount: 1 });

  await pressControl(/^Measurements, 1 record/);

  expect(screen.getByText(/Nothing to export/)).toBeOnTheScreen();
  expect(screen.getByLabelText(EXPORT_LABEL)).toBeDisabled();
});

test('asks for a shorter date range past the photo limit', async () => {
  await openExportScreen({ photoCount: 101 });

  expect(await screen.findByText(/100 photos. Choose a shorter date range/)).toBeOnTheScreen();
  expect(screen.getByLabelText(EXPORT_LABEL)).toBeDisabled();
});

test('previews and exports only the chosen dates', async () => {
  const services = await openExportScreen({ measurementCount: 20 });
  services.datePicker.pickDay.mockResolvedValueOnce('2027-01-05');

  await pressControl('From: Any date');
  await screen.findByLabelText(/^Measurements, 5 records/);
  await pressControl(EXPORT_LABEL);

  const html = await waitForSharedHtml(services);
  expect(html.match(/(?<=<td>)#\d+/g)).toEqual(['#16', '#17', '#18', '#19', '#20']);
});

test("captions a photo with its measurement's number, also without the table", async () => {
  const services = await openExportScreen({ measurementCount: 5, photoCount: 5 });

  await pressControl(/^Measurements, 5 records/);
  await pressControl(EXPORT_LABEL);

  const html = await waitForSharedHtml(services);
  expect(html).toMatch(/Photo 5 · Other<\/b> · [^<]+ · Measurement #5</);
  expect(html).not.toContain('Judgment');
});

test('a double tap exports once', async () => {
  const services = await openExportScreen({ measurementCount: 1 });
  const button = await screen.findByLabelText(EXPORT_LABEL);

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitForSharedHtml(services);
  expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
});

test('reports full storage, and succeeds on a retry', async () => {
  const services = await openExportScreen({ measurementCount: 1 });
  services.disk.isFull = true;
  await pressControl(EXPORT_LABEL);
  await screen.findByText(/Storage full/);

  services.disk.isFull = false;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await pressControl(EXPORT_LABEL);
  clock.mockRestore();

  await waitForSharedHtml(services);
  expect(screen.queryByText(/Storage full/)).toBeNull();
});

test('asks before it prints a notice in place of an unreadable photo', async () => {
  const services = await openExportScreen({ photoCount: 3 });
  Skia.Data.fromURI
    .mockRejectedValueOnce(new Error('ENOENT'))
    .mockResolvedValueOnce(Skia.Data.fromBytes(Buffer.from('corrupt')));

  await pressControl(EXPORT_LABEL);
  await screen.findByText('2 photos could not be read');
  expect(services.pdfRenderer.renderPdf).not.toHaveBeenCalled();
  await pressControl('Export anyway');

  const html = await waitForSharedHtml(services);
  expect(html.match(/This photo could not be read/g)).toHaveLength(2);
  expect(html.match(/<img /g)).toHaveLength(1);
});

test('shows progress, and stops at the current photo when canceled', async () => {
  const services = await openExportScreen({ photoCount: 3 });
  const resumeRead = blockNextCall(Skia.Data.fromURI);
  await pressControl(EXPORT_LABEL);
  await waitFor(() => expect(Skia.Data.fromURI).toHaveBeenCalled());
  expect(screen.getByText('Adding photo 1 of 3')).toBeOnTheScreen();

  await pressControl('Cancel export');
  await resumeRead();

  expect(screen.getByLabelText(EXPORT_LABEL)).toBeEnabled();
  expect(Skia.Data.fromURI).toHaveBeenCalledTimes(1);
  expect(services.pdfRenderer.renderPdf).not.toHaveBeenCalled();
});

test('leaving the screen while it prints shares nothing and leaves no file', async () => {
  const { pdfRenderer, shareSheet, fileStore } = await openExportScreen({ measurementCount: 1 });
  const resumePrint = blockNextCall(pdfRenderer.renderPdf);
  await pressControl(EXPORT_LABEL);
  await waitFor(() => expect(pdfRenderer.renderPdf).toHaveBeenCalled());

  await pressControl('Go back');
  await resumePrint();

  expect(shareSheet.sharedFiles).toEqual([]);
  expect(await fileStore.listFiles('reports')).toEqual([]);
});
