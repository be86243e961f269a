import fc from 'fast-check';

const RADIANS_PER_DEGREE = Math.PI / 180;

export function generateNumber(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map(hundredths => hundredths / 100);
}

export const arbitraryView = fc.record({
  yawDeg: generateNumber(-35, 35),
  pitchDeg: generateNumber(-30, 30),
  rollDeg: generateNumber(-20, 20),
});

function rotatePair(a, b, angleDeg) {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return [a * cosine - b * sine, a * sine + b * cosine];
}

/**
 * A 26 mm equivalent camera at the origin, sharing no code with `src`. World axes are in
 * millimeters: x to the right, y up, and z toward the viewer.
 */
export function createPinholeCamera({
  yawDeg = 0,
  pitchDeg = 0,
  rollDeg = 0,
  quarterTurn = 0,
  zoom = 1,
} = {}) {
  const [widthPx, heightPx] = quarterTurn % 2 === 0 ? [3024, 4032] : [4032, 3024];
  const focalLengthPx = ((26 * 5040) / 43.27) * zoom;

  function convertToCameraAxes(point, totalRollDeg) {
    const [yawedX, yawedZ] = rotatePair(point.x, point.z, -yawDeg);
    const [pitchedY, z] = rotatePair(point.y, yawedZ, -pitchDeg);
    const [x, y] = rotatePair(yawedX, pitchedY, -totalRollDeg);
    return { x, y, z };
  }
  function projectToPixel(point) {
    const { x, y, z } = convertToCameraAxes(point, rollDeg);
    return { x: widthPx / 2 - (focalLengthPx * x) / z, y: heightPx / 2 + (focalLengthPx * y) / z };
  }
  function projectToLayer(point) {
    const { x, y } = projectToPixel(point);
    return { x: x / widthPx, y: y / heightPx };
  }

  const worldUp = { x: 0, y: 1, z: 0 };
  const upVector = convertToCameraAxes(worldUp, rollDeg);
  const capturePose = {
    upVectorAtTap: upVector,
    upVectorAtCapture: upVector,
    zoom,
    offsetDeg: null,
  };
  return {
    photo: { widthPx, heightPx, capturePose },
    focalLengthPx,
    deviceUpVector: convertToCameraAxes(worldUp, rollDeg + 90 * quarterTurn),
    projectToPixel,
    projectToLayer,
  };
}

/** The top and bottom of a post 3 m away, whose top leans `leanDeg` to the right. */
export function createPost({ leanDeg = 0, xMm = 0, lengthMm = 1500 } = {}) {
  const [x, y] = rotatePair(0, lengthMm / 2, -leanDeg);
  return [
    { x: xMm + x, y, z: -3000 },
    { x: xMm - x, y: -y, z: -3000 },
  ];
}

/** The point at `position`, 0 to 1 across a 1,820 × 2,000 mm opening 3 m away. */
export function getOpeningPoint({ x, y }) {
  return { x: (x - 0.5) * 1820, y: (0.5 - y) * 2000, z: -3000 };
}

export const OPENING_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
].map(getOpeningPoint);
