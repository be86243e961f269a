import { computePhotoUpVector, selectCameraOffsetDeg } from '@/domain/guide/cameraCalibration';
import type { UpVectorTracker } from '@/domain/guide/upVectorTracker';
import type { Calibration } from '@/types/calibration';
import type { CameraHandle } from '@/types/camera';
import type { QuarterTurn, Vector3 } from '@/types/geometry';
import type { CapturePose } from '@/types/photo';

export type CapturedPhoto = { temporaryUri: string; capturePose: CapturePose | null };

type CaptureSettings = { quarterTurn: QuarterTurn; zoom: number; calibrations: Calibration[] };

/** The pose is null unless the sensor was delivering at both the tap and the exposure. */
export async function capturePhotoWithPose(
  camera: CameraHandle,
  tracker: UpVectorTracker,
  { quarterTurn, zoom, calibrations }: CaptureSettings,
): Promise<CapturedPhoto> {
  const upVectorRequests = [tracker.measureUpVector()];
  const temporaryUri = await camera.capturePhoto({
    quarterTurn,
    onExposure() {
      upVectorRequests.push(tracker.measureUpVector());
    },
  });
  const [atTap, atCapture] = await Promise.all(upVectorRequests);
  if (!atTap || !atCapture) {
    return { temporaryUri, capturePose: null };
  }
  const convertUpVector = (upVector: Vector3) =>
    computePhotoUpVector(upVector, quarterTurn, calibrations);
  return {
    temporaryUri,
    capturePose: {
      upVectorAtTap: convertUpVector(atTap),
      upVectorAtCapture: convertUpVector(atCapture),
      zoom,
      offsetDeg: selectCameraOffsetDeg(calibrations, quarterTurn),
    },
  };
}
