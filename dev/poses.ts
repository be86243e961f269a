import type { Vector3 } from '@/types/geometry';

// The simulation shares no maths with the app, so that an error in one cannot hide in the other.
export const RADIANS_PER_DEGREE = Math.PI / 180;

function computeSine(angleDeg: number): number {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE);
}

function computeThirdComponent(first: number, second: number): number {
  return Math.sqrt(Math.max(0, 1 - first ** 2 - second ** 2));
}

/** On its back, with the right side raised by `xDeg` and the top by `yDeg`. */
export function createFlatPose(xDeg = 0, yDeg = 0): Vector3 {
  const [x, y] = [computeSine(xDeg), computeSine(yDeg)];
  return { x, y, z: computeThirdComponent(x, y) };
}

/** On a long edge, with the top end raised by `slopeDeg`. */
export function createEdgePose(edge: 'left' | 'right', slopeDeg = 0): Vector3 {
  const y = computeSine(slopeDeg);
  return { x: (edge === 'left' ? 1 : -1) * computeThirdComponent(y, 0), y, z: 0 };
}

/** Upright, with the top leaning left by `sideLeanDeg` and away from the user by `backLeanDeg`. */
export function createUprightPose(sideLeanDeg = 0, backLeanDeg = 0): Vector3 {
  const [x, z] = [computeSine(sideLeanDeg), computeSine(backLeanDeg)];
  return { x, y: computeThirdComponent(x, z), z };
}

/** Held as a camera: true vertical is `rollDeg` clockwise on screen, and the lens is raised by `pitchDeg`. */
export function createCameraPose(rollDeg = 0, pitchDeg = 0): Vector3 {
  const screenComponent = computeSine(90 - pitchDeg);
  return {
    x: screenComponent * computeSine(rollDeg),
    y: screenComponent * computeSine(90 - rollDeg),
    z: -computeSine(pitchDeg),
  };
}
