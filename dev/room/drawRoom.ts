import type { Vector3 } from '@/types/geometry';

import type { RoomPoint } from './landmarks';
import { createProjection, type RoomImage } from './projection';
import { ROOM_FACES } from './scene';
import type { Face } from './shapes';
import type { RoomView } from './views';

const NEAR_PLANE_MM = 50;

function isFacingViewpoint({ normal, points: [point] }: Face, viewpoint: RoomPoint): boolean {
  if (!normal || !point) {
    return true;
  }
  const computeTerm = (axis: 0 | 1 | 2) => normal[axis] * (viewpoint[axis] - point[axis]);
  return computeTerm(0) + computeTerm(1) + computeTerm(2) > 0;
}

/** Removes the part of `polygon` that is behind the camera. */
function clipToNearPlane(polygon: Vector3[]): Vector3[] {
  return polygon.flatMap((end, index) => {
    const start = polygon.at(index - 1) ?? end;
    const [isStartVisible, isEndVisible] = [start.z >= NEAR_PLANE_MM, end.z >= NEAR_PLANE_MM];
    const vertices = isEndVisible ? [end] : [];
    if (isStartVisible !== isEndVisible) {
      const fraction = (NEAR_PLANE_MM - start.z) / (end.z - start.z);
      vertices.unshift({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
        z: NEAR_PLANE_MM,
      });
    }
    return vertices;
  });
}

/** Resizes `canvas` to `image` and draws the room on it. */
export function drawRoom(
  canvas: HTMLCanvasElement | OffscreenCanvas,
  view: RoomView,
  image: RoomImage,
): void {
  Object.assign(canvas, { width: image.widthPx, height: image.heightPx });
  // `willReadFrequently` selects the CPU rasterizer, which is far faster than an emulated GPU.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) {
    throw new Error('canvas has no 2d context');
  }
  const { convertToCameraAxes, projectToPixel } = createProjection(view, image);
  for (const face of ROOM_FACES.filter(other => isFacingViewpoint(other, view.viewpoint))) {
    context.beginPath();
    for (const vertex of clipToNearPlane(face.points.map(convertToCameraAxes))) {
      const { x, y } = projectToPixel(vertex);
      context.lineTo(x, y);
    }
    context.fillStyle = face.color;
    context.fill();
  }
}
