/** Device axes: x to the right, y to the top, z out of the screen. */
export type Vector3 = { x: number; y: number; z: number };

/** Image axes: x to the right and y downward, from the top left corner. */
export type Point = { x: number; y: number };

export type PixelSize = { widthPx: number; heightPx: number };

/** Top left, top right, bottom right, bottom left. */
export type Corners = [Point, Point, Point, Point];

/** 0 portrait, 1 left edge down, 2 upside down, 3 right edge down. */
export type QuarterTurn = 0 | 1 | 2 | 3;
