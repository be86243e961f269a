import { addVectors, normalizeVector } from '@/domain/math/vectors';
import type { Vector3 } from '@/types/geometry';
import type { CapturePose } from '@/types/photo';

import { MAX_UPRIGHT_PITCH_DEG } from './cameraOrientation';
import { computeCameraPose } from './cameraPose';

/** Why a photo cannot show which way is plumb. */
export type PoseFault = 'noPose' | 'steepPitch';

export type ResolvedPose =
  { fault: PoseFault } | (CapturePose & { fault: null; meanUpVector: Vector3 });

function isUpright(upVector: Vector3): boolean {
  return Math.abs(computeCameraPose(upVector).pitchDeg) <= MAX_UPRIGHT_PITCH_DEG;
}

export function resolveCapturePose(pose: CapturePose | null): ResolvedPose {
  const meanUpVector =
    pose && normalizeVector(addVectors(pose.upVectorAtTap, pose.upVectorAtCapture));
  if (!pose || !meanUpVector) {
    return { fault: 'noPose' };
  }
  return [pose.upVectorAtTap, pose.upVectorAtCapture, meanUpVector].every(isUpright)
    ? { ...pose, fault: null, meanUpVector }
    : { fault: 'steepPitch' };
}
