import {
  BEAM_Y_MM,
  computeLeanShiftMm,
  FLOOR_MARK,
  FRAME_Z_MM,
  LANDMARKS,
  LEANING_POST_X_MM,
  OPENING_HEIGHT_MM,
  OPENING_WIDTH_MM,
  PLUMB_POST_X_MM,
  POST_LEAN_DEG,
} from './landmarks';
import {
  createBox,
  createDisc,
  createInterval,
  listPositions,
  type Face,
  type Material,
} from './shapes';

const MATERIALS = {
  plywood: [34, 30, 50],
  seam: [30, 25, 34],
  sheathing: [32, 26, 42],
  stud: [38, 48, 68],
  plasterboard: [150, 7, 66],
  jointCompound: [90, 8, 78],
  steel: [215, 10, 28],
  sky: [203, 75, 86],
  chalk: [215, 70, 35],
  beam: [30, 44, 60],
  // Browser tests find these two by color, so nothing else may use them.
  post: [30, 60, 50],
  fixture: [180, 100, 30],
} satisfies Record<string, Material>;

const [HALF_ROOM_MM, CEILING_MM, FAR_WALL_MM, NEAR_WALL_MM] = [3640, 2760, -2730, 8190];
const ROOM_X = [-HALF_ROOM_MM, HALF_ROOM_MM] as const;
const ROOM_Y = [0, CEILING_MM] as const;
const ROOM_Z = [FAR_WALL_MM, NEAR_WALL_MM] as const;
const PARTITION_Z = [-120, 0] as const;
const SURFACE = [0, 0] as const;
const TIMBER_MM = 105;
const FRAME_Z = [FRAME_Z_MM - TIMBER_MM, FRAME_Z_MM] as const;
const BEAM_Y = createInterval(BEAM_Y_MM, 180);
const JAMB_MM = OPENING_WIDTH_MM / 2;

function createShell(): Face[][] {
  const { plywood, seam, sheathing, stud, sky, chalk } = MATERIALS;
  const [markX, , markZ] = FLOOR_MARK;
  const farStudZ = [FAR_WALL_MM, FAR_WALL_MM + 90] as const;
  return [
    createBox(ROOM_X, SURFACE, ROOM_Z, plywood),
    ...listPositions(...ROOM_X, 910).map(x =>
      createBox(createInterval(x + 455, 6), SURFACE, ROOM_Z, seam),
    ),
    ...listPositions(...ROOM_Z, 1820).map(z =>
      createBox(ROOM_X, SURFACE, createInterval(z, 8), seam),
    ),
    createBox(createInterval(markX, 500), SURFACE, createInterval(markZ, 12), chalk),
    createBox(createInterval(markX, 12), SURFACE, createInterval(markZ, 500), chalk),
    createBox(ROOM_X, [CEILING_MM, CEILING_MM], ROOM_Z, plywood),
    ...ROOM_X.map(x => createBox([x, x], ROOM_Y, ROOM_Z, sheathing)),
    ...ROOM_Z.map(z => createBox(ROOM_X, ROOM_Y, [z, z], sheathing)),
    createBox([-1820, 1365], [900, 2000], [FAR_WALL_MM, FAR_WALL_MM], sky),
    ...[22, 900, 2000].map(y => createBox(ROOM_X, createInterval(y, 45), farStudZ, stud)),
    ...listPositions(...ROOM_X, 455).map(x =>
      createBox(createInterval(x, 45), ROOM_Y, farStudZ, stud),
    ),
    ...ROOM_X.flatMap(x =>
      listPositions(...ROOM_Z, 455).map(z =>
        createBox(createInterval(x, 180), ROOM_Y, createInterval(z, 45), stud),
      ),
    ),
  ];
}

function createPartition(): Face[][] {
  const { plasterboard, jointCompound, steel, stud, fixture } = MATERIALS;
  const fixturePoint = LANDMARKS.opening.fixture;
  const liningTopMm = OPENING_HEIGHT_MM + 45;
  const screws = listPositions(1365, HALF_ROOM_MM, 455).flatMap(x =>
    listPositions(150, CEILING_MM, 300).flatMap(y =>
      [-x, x].map(screwX => createDisc([screwX, y, 0], 5, steel)),
    ),
  );
  return [
    createBox([-HALF_ROOM_MM, -JAMB_MM], ROOM_Y, SURFACE, plasterboard),
    createBox([JAMB_MM, HALF_ROOM_MM], ROOM_Y, SURFACE, plasterboard),
    createBox(ROOM_X, [OPENING_HEIGHT_MM, CEILING_MM], SURFACE, plasterboard),
    ...[-2730, -1820, 1820, 2730].map(x =>
      createBox(createInterval(x, 130), ROOM_Y, SURFACE, jointCompound),
    ),
    screws,
    createBox([-JAMB_MM, JAMB_MM], SURFACE, PARTITION_Z, stud),
    createBox([-JAMB_MM - 45, JAMB_MM + 45], [OPENING_HEIGHT_MM, liningTopMm], PARTITION_Z, stud),
    createBox([-JAMB_MM - 45, -JAMB_MM], [0, OPENING_HEIGHT_MM], PARTITION_Z, stud),
    createBox([JAMB_MM, JAMB_MM + 45], [0, OPENING_HEIGHT_MM], PARTITION_Z, stud),
    createBox(
      createInterval(fixturePoint[0], 8),
      [fixturePoint[1], OPENING_HEIGHT_MM],
      SURFACE,
      steel,
    ),
    [createDisc(fixturePoint, 58, steel), createDisc(fixturePoint, 46, fixture)],
  ];
}

function createPost(footXMm: number, leanDeg: number): Face[] {
  const x = createInterval(footXMm, TIMBER_MM);
  return [
    ...createBox(x, [0, 120], FRAME_Z, MATERIALS.steel),
    ...createBox(x, [120, BEAM_Y[0]], FRAME_Z, MATERIALS.post),
  ].map(face => ({
    ...face,
    points: face.points.map(([xMm, yMm, zMm]) => [
      xMm + computeLeanShiftMm(yMm, leanDeg),
      yMm,
      zMm,
    ]),
  }));
}

function createFrame(): Face[][] {
  const { stud, beam, steel } = MATERIALS;
  const boltPoints = [LANDMARKS.plumbPost, LANDMARKS.leaningPost, LANDMARKS.beam].flatMap(points =>
    Object.values(points),
  );
  const joistPositions = listPositions(...ROOM_X, 455).sort((a, b) => Math.abs(b) - Math.abs(a));
  return [
    ...joistPositions.map(x =>
      createBox(createInterval(x, 45), [BEAM_Y[1], CEILING_MM], [0, NEAR_WALL_MM], stud),
    ),
    ...listPositions(0, 200, 50).map(y =>
      createBox([-3400 + y, -1750 - y / 2], [y, y + 44], [150, 520 - y / 2], stud),
    ),
    createBox(ROOM_X, BEAM_Y, FRAME_Z, beam),
    createPost(PLUMB_POST_X_MM, 0),
    createPost(LEANING_POST_X_MM, POST_LEAN_DEG),
    boltPoints.map(point => createDisc(point, 11, steel)),
  ];
}

/** In drawing order: farthest first, for a viewpoint in front of the posts. */
export const ROOM_FACES = [...createShell(), ...createPartition(), ...createFrame()].flat();
