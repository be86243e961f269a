import { createFakeAudio } from './fakeAudio';
import { createFakeCamera } from './fakeCamera';
import { createFakeDatePicker } from './fakeDatePicker';
import { createFakeFileStore } from './fakeFileStore';
import { createFakePdfRenderer } from './fakePdfRenderer';
import { createFakeQrScanner } from './fakeQrScanner';
import { createFakeShareSheet } from './fakeShareSheet';
import { createTestStore } from './testStore';

/** A `SensorSource` that emits only what the test tells it to. */
export function createFakeSensor() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(_kind, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitSample: sample => listeners.forEach(listener => listener.onSample(sample)),
    emitUnavailable: () => listeners.forEach(listener => listener.onUnavailable()),
  };
}

/** A `Services` object of fakes. Set `disk.isFull` to fail both database and file writes. */
export async function createFakeServices(overrides = {}) {
  const { recordStore, database, disk } = await createTestStore();
  const fileStore = createFakeFileStore(disk);
  return {
    disk,
    database,
    recordStore,
    fileStore,
    sensorSource: createFakeSensor(),
    camera: createFakeCamera(),
    imagePicker: { pickImage: jest.fn(async () => null) },
    audio: createFakeAudio(fileStore),
    datePicker: createFakeDatePicker(),
    pdfRenderer: createFakePdfRenderer(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    qrScanner: createFakeQrScanner(),
    permissions: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    haptics: { triggerVibration: jest.fn() },
    keepAwake: { acquireLock: jest.fn(() => jest.fn()) },
    canvasFonts: { families: [], provider: null },
    ...overrides,
  };
}
