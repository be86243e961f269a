import type { Vector3 } from '@/types/geometry';

import { convertToDegrees } from './angles';

const MIN_DIRECTION_LENGTH = 1e-9;

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function computeLength(vector: Vector3): number {
  return Math.hypot(vector.x, vector.y, vector.z);
}

/** Returns null when `vector` has no direction: its length is zero or not finite. */
export function normalizeVector(vector: Vector3): Vector3 | null {
  const length = computeLength(vector);
  if (!Number.isFinite(length) || length < MIN_DIRECTION_LENGTH) {
    return null;
  }
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

export function computeAngleBetweenDeg(a: Vector3, b: Vector3): number {
  return convertToDegrees(
    Math.atan2(computeLength(computeCrossProduct(a, b)), computeDotProduct(a, b)),
  );
}
