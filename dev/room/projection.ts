import type { PixelSize, Point, QuarterTurn, Vector3 } from '@/types/geometry';

import { RADIANS_PER_DEGREE } from '../poses';
import type { RoomPoint } from './landmarks';
import type { RoomView } from './views';

/** A 26 mm lens on a 36 × 24 mm frame. */
const FOCAL_LENGTH_PER_DIAGONAL = 26 / Math.hypot(36, 24);
/** Beyond this component of the up vector along the lens, the top of the phone sets the heading. */
const STEEP_LENS_COMPONENT = 0.99;

export type RoomImage = PixelSize & {
  zoom: number;
  /** The direction of the image's top, clockwise from the top of the phone. */
  rotationDeg: number;
};

/** A 12-megapixel photo that is upright when the phone is at `quarterTurn`. */
export function createPhotoImage(quarterTurn: QuarterTurn, zoom: number): RoomImage {
  const [widthPx, heightPx] = quarterTurn % 2 === 0 ? [3024, 4032] : [4032, 3024];
  return { widthPx, heightPx, zoom, rotationDeg: quarterTurn * 90 };
}

/** The horizontal direction of the heading, in device axes. */
function computeForwardAxis(up: Vector3): Vector3 {
  const [y, z] = Math.abs(up.z) > STEEP_LENS_COMPONENT ? [Math.sign(up.z), 0] : [0, -1];
  const rise = y * up.y + z * up.z;
  const length = Math.sqrt(1 - rise ** 2);
  return {
    x: (-rise * up.x) / length,
    y: (y - rise * up.y) / length,
    z: (z - rise * up.z) / length,
  };
}

/** A pinhole camera. Its axes are x to the image's right, y to its top, and z along the lens. */
export function createProjection(view: RoomView, image: RoomImage) {
  const { upVector: up, viewpoint } = view;
  const forward = computeForwardAxis(up);
  const right = {
    x: forward.y * up.z - forward.z * up.y,
    y: forward.z * up.x - forward.x * up.z,
    z: forward.x * up.y - forward.y * up.x,
  };
  const headingRad = view.headingDeg * RADIANS_PER_DEGREE;
  const rotationRad = image.rotationDeg * RADIANS_PER_DEGREE;
  const focalLengthPx =
    FOCAL_LENGTH_PER_DIAGONAL * Math.hypot(image.widthPx, image.heightPx) * image.zoom;

  function convertToCameraAxes(point: RoomPoint): Vector3 {
    const [dx, dy, dz] = [
      point[0] - viewpoint[0],
      point[1] - viewpoint[1],
      point[2] - viewpoint[2],
    ];
    const rightMm = dx * Math.cos(headingRad) + dz * Math.sin(headingRad);
    const forwardMm = dx * Math.sin(headingRad) - dz * Math.cos(headingRad);
    const computeComponent = (axis: keyof Vector3) =>
      right[axis] * rightMm + up[axis] * dy + forward[axis] * forwardMm;
    const [x, y] = [computeComponent('x'), computeComponent('y')];
    return {
      x: x * Math.cos(rotationRad) - y * Math.sin(rotationRad),
      y: x * Math.sin(rotationRad) + y * Math.cos(rotationRad),
      z: -computeComponent('z'),
    };
  }

  function projectToPixel({ x, y, z }: Vector3): Point {
    return {
      x: image.widthPx / 2 + (focalLengthPx * x) / z,
      y: image.heightPx / 2 - (focalLengthPx * y) / z,
    };
  }

  return { convertToCameraAxes, projectToPixel };
}
