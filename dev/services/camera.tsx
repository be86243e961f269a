import { useEffect, useImperativeHandle, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Camera, CameraPreviewProps, CaptureRequest } from '@/types/camera';

import { drawRoom } from '../room/drawRoom';
import { createPhotoImage, type RoomImage } from '../room/projection';
import { useSimulation } from '../simulation';

const CAPABILITIES = { hasTorch: true, maxZoom: 8 };
const PREVIEW_SIZE = { widthPx: 720, heightPx: 960 };
const JPEG_QUALITY = 0.9;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

function drawCurrentView(canvas: HTMLCanvasElement, image: RoomImage): void {
  const state = useSimulation.getState();
  drawRoom(canvas, state, { ...image, rotationDeg: image.rotationDeg + state.cameraSkewDeg });
}

async function capturePhoto({ quarterTurn, onExposure }: CaptureRequest): Promise<string> {
  const { isCameraActive, isCaptureFailing, cameraZoom } = useSimulation.getState();
  if (!isCameraActive || isCaptureFailing) {
    throw new Error(`capture failed with isCameraActive ${isCameraActive}`);
  }
  const canvas = document.createElement('canvas');
  onExposure();
  drawCurrentView(canvas, createPhotoImage(quarterTurn, cameraZoom));
  // `toBlob` encodes in idle time, which a page that animates may not have for seconds.
  const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  const lastPhotoUri = URL.createObjectURL(await response.blob());
  useSimulation.setState({ lastPhotoUri });
  return lastPhotoUri;
}

function RoomPreview({
  ref,
  isActive,
  isTorchOn,
  zoom,
  onReady,
  onUnavailable,
}: CameraPreviewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isMissing = useSimulation(state => state.isCameraMissing);
  const handleReady = useLatestCallback(onReady);
  const handleUnavailable = useLatestCallback(onUnavailable);
  const isRunning = isActive && !isMissing;

  useImperativeHandle(ref, () => ({ capturePhoto }), []);

  useEffect(() => {
    if (isMissing) {
      handleUnavailable();
    } else if (isActive) {
      handleReady(CAPABILITIES);
    }
  }, [handleReady, handleUnavailable, isActive, isMissing]);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!isRunning || !canvas) {
      return undefined;
    }
    const unsubscribe = useSimulation.subscribe(() =>
      drawCurrentView(canvas, { ...PREVIEW_SIZE, zoom, rotationDeg: 0 }),
    );
    useSimulation.setState({ isCameraActive: true, isTorchOn, cameraZoom: zoom });
    return () => {
      unsubscribe();
      useSimulation.setState({ isCameraActive: false, isTorchOn: false });
    };
  }, [isRunning, isTorchOn, zoom]);

  return <canvas ref={canvasRef} data-testid="camera-preview" style={CANVAS_STYLE} />;
}

/** Shows the simulated room from the simulated pose. */
export const camera: Camera = { Preview: RoomPreview };
