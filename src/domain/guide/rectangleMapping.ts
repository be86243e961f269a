import { computeCrossProduct, computeDotProduct } from '@/domain/math/vectors';
import type { Corners, Point, Vector3 } from '@/types/geometry';

/** The columns of the 3 × 3 matrix that maps the unit square onto a quadrilateral. */
type Homography = { across: Vector3; down: Vector3; origin: Vector3 };

function convertToHomogeneous(point: Point): Vector3 {
  return { x: point.x, y: point.y, z: 1 };
}

/** Twice the area of the triangle; positive when `a`, `b`, `c` run clockwise in image axes. */
export function computeDoubleArea(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function computeHomography([topLeft, topRight, bottomRight, bottomLeft]: Corners): Homography {
  const oppositeArea = computeDoubleArea(topRight, bottomRight, bottomLeft);
  const computeColumn = (corner: Point, area: number) => {
    const weight = area / oppositeArea;
    return { x: weight * corner.x - topLeft.x, y: weight * corner.y - topLeft.y, z: weight - 1 };
  };
  return {
    across: computeColumn(topRight, computeDoubleArea(topLeft, bottomRight, bottomLeft)),
    down: computeColumn(bottomLeft, computeDoubleArea(topLeft, topRight, bottomRight)),
    origin: convertToHomogeneous(topLeft),
  };
}

function projectPosition(corners: Corners, { x, y }: Point): Vector3 {
  const { across, down, origin } = computeHomography(corners);
  return {
    x: across.x * x + down.x * y + origin.x,
    y: across.y * x + down.y * y + origin.y,
    z: across.z * x + down.z * y + origin.z,
  };
}

/** `position` runs from 0 to 1 across the real rectangle. `corners` must be strictly convex. */
export function mapPointToPhoto(corners: Corners, position: Point): Point {
  const { x, y, z } = projectPosition(corners, position);
  return { x: x / z, y: y / z };
}

/** The inverse of `mapPointToPhoto`. */
export function mapPointToRectangle(corners: Corners, point: Point): Point {
  const { across, down, origin } = computeHomography(corners);
  const computeDeterminant = (a: Vector3, b: Vector3) =>
    computeDotProduct(computeCrossProduct(a, b), convertToHomogeneous(point));
  const weight = computeDeterminant(across, down);
  return {
    x: computeDeterminant(down, origin) / weight,
    y: computeDeterminant(origin, across) / weight,
  };
}

/** False on and beyond the plane's vanishing line, where the inverse mapping changes sign. */
export function isPointOnPlane(corners: Corners, point: Point): boolean {
  const depth = projectPosition(corners, mapPointToRectangle(corners, point)).z;
  return Number.isFinite(depth) && depth > 0;
}
