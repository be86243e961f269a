import type { RoomPoint } from './landmarks';

export type Material = readonly [hue: number, saturation: number, lightness: number];

/** A flat polygon. With a `normal` it is visible only from that side. */
export type Face = { points: RoomPoint[]; color: string; normal?: RoomPoint };

type Interval = readonly [minimumMm: number, maximumMm: number];

const DISC_VERTEX_COUNT = 24;

function createColor([hue, saturation, lightness]: Material, lightnessChange = 0): string {
  return `hsl(${hue} ${saturation}% ${lightness + lightnessChange}%)`;
}

export function createInterval(centerMm: number, widthMm: number): Interval {
  return [centerMm - widthMm / 2, centerMm + widthMm / 2];
}

/** The positions from `startMm` to `endMm` inclusive. */
export function listPositions(startMm: number, endMm: number, stepMm: number): number[] {
  const length = Math.floor((endMm - startMm) / stepMm) + 1;
  return Array.from({ length }, (_, index) => startMm + index * stepMm);
}

/** An axis-aligned box, lit from above and from the front. */
export function createBox(x: Interval, y: Interval, z: Interval, material: Material): Face[] {
  const createFace = (
    normal: RoomPoint,
    lightnessChange: number,
    getCorner: (first: 0 | 1, second: 0 | 1) => RoomPoint,
  ): Face => ({
    points: [getCorner(0, 0), getCorner(1, 0), getCorner(1, 1), getCorner(0, 1)],
    color: createColor(material, lightnessChange),
    normal,
  });
  return [
    createFace([-1, 0, 0], -8, (i, j) => [x[0], y[i], z[j]]),
    createFace([1, 0, 0], -12, (i, j) => [x[1], y[i], z[j]]),
    createFace([0, -1, 0], -16, (i, j) => [x[i], y[0], z[j]]),
    createFace([0, 1, 0], 4, (i, j) => [x[i], y[1], z[j]]),
    createFace([0, 0, -1], -6, (i, j) => [x[i], y[j], z[0]]),
    createFace([0, 0, 1], 0, (i, j) => [x[i], y[j], z[1]]),
  ];
}

/** A disc parallel to the wall with the opening. */
export function createDisc([x, y, z]: RoomPoint, radiusMm: number, material: Material): Face {
  const points = Array.from({ length: DISC_VERTEX_COUNT }, (_, index): RoomPoint => {
    const angleRad = (2 * Math.PI * index) / DISC_VERTEX_COUNT;
    return [x + radiusMm * Math.cos(angleRad), y + radiusMm * Math.sin(angleRad), z];
  });
  return { points, color: createColor(material) };
}
