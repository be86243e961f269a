const GRAVITY_M_PER_S2 = 9.81;

export function createSample({ x, y, z }, t) {
  return { x: x * GRAVITY_M_PER_S2, y: y * GRAVITY_M_PER_S2, z: z * GRAVITY_M_PER_S2, t };
}

/** Samples of one pose, from `startMs` up to but excluding `endMs`. */
export function createSamples(upVector, startMs, endMs, intervalMs = 20) {
  return Array.from({ length: Math.ceil((endMs - startMs) / intervalMs) }, (_, index) =>
    createSample(upVector, startMs + index * intervalMs),
  );
}
