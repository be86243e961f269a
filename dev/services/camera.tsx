import { useEffect, useImperativeHandle, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Camera, CameraPreviewProps, CaptureRequest } from '@/types/camera';

import { drawRoom } from '../room/drawRoom';
import PhotoWorker from '../room/photoWorker?worker&inline';
import { createPhotoImage, type RoomImage } from '../room/projection';
import { useSimulation } from '../simulation';

const CAPABILITIES = { hasTorch: true, maxZoom: 8 };
const PREVIEW_SIZE = { widthPx: 720, heightPx: 960 };
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

function getCurrentScene(image: RoomImage) {
  const view = useSimulation.getState();
  return { view, image: { ...image, rotationDeg: image.rotationDeg + view.cameraSkewDeg } };
}

/** Uses a worker, because a phone's camera does not block the thread that receives sensor samples. */
function encodePhoto(image: RoomImage): Promise<Blob> {
  const worker = new PhotoWorker();
  return new Promise<Blob>((resolve, reject) => {
    worker.addEventListener('message', event => resolve(event.data));
    worker.addEventListener('error', reject);
    worker.postMessage(getCurrentScene(image));
  }).finally(() => worker.terminate());
}

async function capturePhoto({ quarterTurn, onExposure }: CaptureRequest): Promise<string> {
  const { isCameraActive, isCaptureFailing, cameraZoom } = useSimulation.getState();
  if (!isCameraActive || isCaptureFailing) {
    throw new Error(`capture failed with isCameraActive ${isCameraActive}`);
  }
  onExposure();
  const photo = await encodePhoto(createPhotoImage(quarterTurn, cameraZoom));
  const lastPhotoUri = URL.createObjectURL(photo);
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
    const unsubscribe = useSimulation.subscribe(() => {
      const { view, image } = getCurrentScene({ ...PREVIEW_SIZE, zoom, rotationDeg: 0 });
      drawRoom(canvas, view, image);
    });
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
