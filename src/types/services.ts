import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { Audio } from './audio';
import type { Camera } from './camera';
import type { DatePicker } from './datePicker';
import type { FileStore } from './fileStore';
import type { PdfRenderer } from './pdfRenderer';
import type { QrScanner } from './qrScanner';
import type { RecordStore } from './recordStore';
import type { SensorSource } from './sensor';
import type { ShareSheet } from './shareSheet';

export interface ImagePicker {
  /** Resolves to the URI of a temporary copy, or to null when the user cancels. */
  pickImage(): Promise<string | null>;
}

export type PermissionName = 'camera' | 'microphone';

/** Android reports a refusal only from a request, so a check there never gives `refused`. */
export type PermissionStatus = 'granted' | 'requestable' | 'refused' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<Exclude<PermissionStatus, 'requestable'>>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  triggerVibration(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until every returned release function has been called. */
  acquireLock(): () => void;
}

/** Fonts for text drawn on photos. A null `provider` selects the system font manager. */
export type CanvasFonts = { families: string[]; provider: SkTypefaceFontProvider | null };

export type Services = {
  recordStore: RecordStore;
  fileStore: FileStore;
  sensorSource: SensorSource;
  camera: Camera;
  imagePicker: ImagePicker;
  audio: Audio;
  datePicker: DatePicker;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  qrScanner: QrScanner;
  permissions: Permissions;
  haptics: Haptics;
  keepAwake: KeepAwake;
  canvasFonts: CanvasFonts;
};
