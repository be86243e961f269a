import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { EXAMPLE_PAYLOAD } from '../support/qrPayloads';
import { pressControl, renderApp } from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createFakeServices();
  jest.useFakeTimers();
  await renderApp(services);
});

afterEach(() => jest.useRealTimers());

async function openScanner() {
  await pressControl('Scan');
  await screen.findByText('Fill the frame with the report code');
}

function emitFrame(...texts) {
  act(() => services.qrScanner.emitFrame(...texts));
}

test('the summary shows the records, the omitted count and the source of the judgments', async () => {
  await openScanner();

  emitFrame(EXAMPLE_PAYLOAD);

  expect(screen.getByText('3 records · 1 OK · 1 NG')).toBeOnTheScreen();
  expect(screen.getByText('The code leaves out 12 older records.')).toBeOnTheScreen();
  expect(screen.getByText(/^Judgments are the sender's/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('scanned-record')[0]).toHaveTextContent(/X 0.3° \/ Y −1.2°NG/);
});

test('the camera is off during the summary, and Rescan saves nothing', async () => {
  await openScanner();
  emitFrame(EXAMPLE_PAYLOAD);
  expect(services.qrScanner.props).toBeNull();

  await pressControl('Rescan');

  expect(services.qrScanner.props.isActive).toBe(true);
  expect(await services.recordStore.listSites()).toEqual([]);
});

test('repeated codes and a double tap import the first code once', async () => {
  await openScanner();
  emitFrame(EXAMPLE_PAYLOAD, EXAMPLE_PAYLOAD, 'SITE:Other|M:');

  const button = screen.getByLabelText('Save as new site');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await screen.findAllByTestId('measurement-row')).toHaveLength(3);
  expect(await services.recordStore.listSites()).toMatchObject([{ name: 'Tanaka house' }]);
});

test('another code causes one message, which lasts until the code has left the view', async () => {
  await openScanner();

  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    emitFrame('https://example.com/');
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getAllByText('Not a report code')).toHaveLength(1);
  }
  act(() => jest.advanceTimersByTime(2000));

  expect(screen.queryByText('Not a report code')).toBeNull();
});

test('scanning continues after another code', async () => {
  await openScanner();

  emitFrame('https://example.com/');
  emitFrame(EXAMPLE_PAYLOAD);

  expect(screen.getByText('Tanaka house')).toBeOnTheScreen();
  expect(screen.queryByText('Not a report code')).toBeNull();
});

test('full storage keeps the summary for a retry', async () => {
  await openScanner();
  emitFrame(EXAMPLE_PAYLOAD);
  services.disk.isFull = true;
  await pressControl('Save as new site');
  expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();

  services.disk.isFull = false;
  await pressControl('Save as new site');

  expect(await screen.findAllByTestId('measurement-row')).toHaveLength(3);
  expect(await services.recordStore.listSites()).toHaveLength(1);
});

test('a refused camera offers Settings', async () => {
  services.permissions.requestPermission.mockResolvedValue('refused');
  services.permissions.checkPermission.mockResolvedValue('requestable');

  await pressControl('Scan');
  await pressControl('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('an unavailable camera offers a retry', async () => {
  await openScanner();
  act(() => services.qrScanner.props.onUnavailable());
  expect(screen.getByText('Camera not available')).toBeOnTheScreen();

  await pressControl('Try again');

  await waitFor(() => expect(services.qrScanner.props.isActive).toBe(true));
});
