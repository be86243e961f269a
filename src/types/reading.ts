/** The face of the phone that touches the work, and its orientation. */
export type Placement =
  'faceUp' | 'faceDown' | 'leftEdge' | 'rightEdge' | 'uprightBack' | 'uprightEdge';

export type UprightFace = 'back' | 'edge';

export type MeasureMode = 'angle' | 'level';

/** Angles after the offset is subtracted. */
export type Reading = { angleDeg: number; xDeg: number; yDeg: number };

/**
 * Degrees subtracted from the raw tilt. `faceUp` and `faceDown` use `xDeg` and
 * `yDeg`; every other placement, and the camera, uses `angleDeg`.
 */
export type Offset = { xDeg: number; yDeg: number; angleDeg: number };

/** `zero` is relative to a chosen surface; `reversal` and `plumbLine` to gravity. */
export type OffsetMethod = 'zero' | 'reversal' | 'plumbLine';

export type Judgment = 'OK' | 'NG' | 'NONE';
