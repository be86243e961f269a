import type { ComponentType, Ref } from 'react';

import type { QuarterTurn } from './geometry';

export type CameraCapabilities = { hasTorch: boolean; maxZoom: number };

export type CaptureRequest = {
  /** The phone orientation in which the photo is upright. */
  quarterTurn: QuarterTurn;
  /** Called once, at the moment of exposure and before the capture resolves. */
  onExposure(): void;
};

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG. */
  capturePhoto(request: CaptureRequest): Promise<string>;
}

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Magnification of the main wide lens, from 1. */
  zoom: number;
  /** Called each time the active camera has started. */
  onReady(capabilities: CameraCapabilities): void;
  /** The phone has no back camera, another app holds it, or its session failed. */
  onUnavailable(): void;
};

export interface Camera {
  /** Fills its parent, which must have the 3:4 aspect ratio of the photo. */
  Preview: ComponentType<CameraPreviewProps>;
}
