import { useState } from 'react';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import type { ReversalCapture } from '@/domain/calibration/reversal';
import { detectPlacement, isUprightPose } from '@/domain/measurement/placement';
import { computeMeanUpVector } from '@/domain/measurement/samples';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSensorSamples } from '@/hooks/useSensorSamples';
import { useStableCapture } from '@/hooks/useStableCapture';
import { UserFacingError } from '@/types/errors';
import type { Placement, UprightFace } from '@/types/reading';

/** Tracks the phone's current placement, and captures a stable up vector on request. */
export function usePlacementCapture(uprightFace: UprightFace | null) {
  const { showToast } = useOverlayHost();
  const isActive = useIsScreenActive();
  const [placement, setPlacement] = useState<Placement | null>(null);
  const [isUpright, setIsUpright] = useState(false);
  const capture = useStableCapture(() =>
    showToast({ message: 'No reading from the sensor. Try again.', isError: true }),
  );

  useKeepAwake(isActive);
  const { isSensorAvailable } = useSensorSamples('accelerometer', isActive, samples => {
    const upVector = computeMeanUpVector(samples);
    setPlacement(upVector && detectPlacement(upVector, uprightFace));
    setIsUpright(upVector !== null && isUprightPose(upVector));
    capture.handleSamples(samples);
  });

  /** Resolves to null when canceled or interrupted. Rejects when the pose has no placement. */
  async function capturePlacement(): Promise<ReversalCapture | null> {
    const upVector = await capture.captureUpVector();
    if (!upVector) {
      return null;
    }
    const capturedPlacement = detectPlacement(upVector, uprightFace);
    if (!capturedPlacement) {
      throw new UserFacingError('Not measured. Place the phone as described above.');
    }
    return { placement: capturedPlacement, upVector };
  }

  return { placement, isUpright, isSensorAvailable, capture, capturePlacement };
}
