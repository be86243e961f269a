import { RADIANS_PER_DEGREE } from '../poses';

/** Millimetres from the middle of the opening's sill: to the right, up, and into the room. */
export type RoomPoint = readonly [x: number, y: number, z: number];

export const OPENING_WIDTH_MM = 1820;
export const OPENING_HEIGHT_MM = 2000;
/** From the center of the opening, in its plane. */
export const FIXTURE_OFFSET = { leftMm: 120, upMm: 650 };
/** The top of the leaning post leans to the left. */
export const POST_LEAN_DEG = 1.5;

export const PLUMB_POST_X_MM = -1500;
export const LEANING_POST_X_MM = 1900;
/** The plane of the front faces of the posts and the beam. */
export const FRAME_Z_MM = 900;
export const BEAM_Y_MM = 2490;
export const FLOOR_MARK: RoomPoint = [0, 0, 3200];

const [LOWER_MARK_Y_MM, UPPER_MARK_Y_MM] = [900, 2300];
const HALF_WIDTH_MM = OPENING_WIDTH_MM / 2;

export function computeLeanShiftMm(heightMm: number, leanDeg: number): number {
  return -heightMm * Math.tan(leanDeg * RADIANS_PER_DEGREE);
}

function createPostPoints(footXMm: number, leanDeg: number) {
  const createPoint = (yMm: number): RoomPoint => [
    footXMm + computeLeanShiftMm(yMm, leanDeg),
    yMm,
    FRAME_Z_MM,
  ];
  return {
    bottom: createPoint(LOWER_MARK_Y_MM),
    center: createPoint((LOWER_MARK_Y_MM + UPPER_MARK_Y_MM) / 2),
    top: createPoint(UPPER_MARK_Y_MM),
  };
}

/** The known points of each landmark. Those of the posts and the beam are marked by bolts. */
export const LANDMARKS = {
  plumbPost: createPostPoints(PLUMB_POST_X_MM, 0),
  leaningPost: createPostPoints(LEANING_POST_X_MM, POST_LEAN_DEG),
  opening: {
    topLeft: [-HALF_WIDTH_MM, OPENING_HEIGHT_MM, 0],
    topRight: [HALF_WIDTH_MM, OPENING_HEIGHT_MM, 0],
    bottomRight: [HALF_WIDTH_MM, 0, 0],
    bottomLeft: [-HALF_WIDTH_MM, 0, 0],
    center: [0, OPENING_HEIGHT_MM / 2, 0],
    fixture: [-FIXTURE_OFFSET.leftMm, OPENING_HEIGHT_MM / 2 + FIXTURE_OFFSET.upMm, 0],
  },
  beam: {
    left: [-900, BEAM_Y_MM, FRAME_Z_MM],
    center: [0, BEAM_Y_MM, FRAME_Z_MM],
    right: [900, BEAM_Y_MM, FRAME_Z_MM],
  },
} satisfies Record<string, Record<string, RoomPoint>>;
