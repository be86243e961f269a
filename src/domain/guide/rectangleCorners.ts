import { convertToRadians } from '@/domain/math/angles';
import { computeDistance } from '@/domain/photo/photoCoordinates';
import type { Corners, PixelSize } from '@/types/geometry';

import { computeDoubleArea } from './rectangleMapping';

const MIN_CORNER_SINE = Math.sin(convertToRadians(5));
/** A fraction of the photo's long side. */
const MIN_SIDE_RATIO = 0.005;

export type CornerFault = 'crossed' | 'collinear';

function listRotations([a, b, c, d]: Corners): Corners[] {
  return [
    [a, b, c, d],
    [b, c, d, a],
    [c, d, a, b],
    [d, a, b, c],
  ];
}

/** Returns null when `corners`, in pixels, can be the image of a rectangle. */
export function findCornerFault(corners: Corners, size: PixelSize): CornerFault | null {
  const rotations = listRotations(corners);
  const minSidePx = MIN_SIDE_RATIO * Math.max(size.widthPx, size.heightPx);
  if (rotations.some(([a, b]) => computeDistance(a, b) < minSidePx)) {
    return 'collinear';
  }
  const cornerSines = rotations.map(
    ([a, b, c]) => computeDoubleArea(a, b, c) / (computeDistance(a, b) * computeDistance(b, c)),
  );
  if (cornerSines.some(sine => sine <= -MIN_CORNER_SINE)) {
    return 'crossed';
  }
  return cornerSines.some(sine => sine < MIN_CORNER_SINE) ? 'collinear' : null;
}

/** 4 when the top and bottom sides point right and the other two point down. */
function computeUprightScore([topLeft, topRight, bottomRight, bottomLeft]: Corners): number {
  return (
    (topRight.x - topLeft.x) / computeDistance(topLeft, topRight) +
    (bottomRight.x - bottomLeft.x) / computeDistance(bottomLeft, bottomRight) +
    (bottomLeft.y - topLeft.y) / computeDistance(topLeft, bottomLeft) +
    (bottomRight.y - topRight.y) / computeDistance(topRight, bottomRight)
  );
}

/** Rotates the order of `corners` so that "width" and "left" mean what they do in the photo. */
export function orientCorners(corners: Corners): Corners {
  return listRotations(corners).reduce((best, rotation) =>
    computeUprightScore(rotation) > computeUprightScore(best) ? rotation : best,
  );
}
