import type { Corners, Point } from './geometry';
import type { MarkupColor } from './settings';

export type GuideTool = 'centerLine' | 'findCenter' | 'checkPlumb';

/** Coordinates run from 0 to 1 across the upright photo. */
type LayerBase = Point & {
  color: MarkupColor;
  /** Set on layers generated from `GuideState`, which are rebuilt on every edit. */
  guideTool?: GuideTool;
};

export type LineLayer = LayerBase & { type: 'line'; x2: number; y2: number };

/** `x` and `y` are the center of the label. */
export type TextLayer = LayerBase & { type: 'text'; text: string };

export type Layer = LineLayer | TextLayer;

export type FindCenterState = {
  corners: Corners;
  /** Equal divisions across and down, from 2 to 12. */
  columnCount: number;
  rowCount: number;
  widthMm: number | null;
  heightMm: number | null;
  marker: Point | null;
};

export type CheckPlumbState = {
  start: Point;
  end: Point;
  /** The threshold in force when the handles were placed. */
  thresholdDeg: number;
};

/** The inputs of the guide tools, in layer coordinates. A tool that is not placed is null. */
export type GuideState = {
  color: MarkupColor;
  hasCenterLine: boolean;
  findCenter: FindCenterState | null;
  checkPlumb: CheckPlumbState | null;
};
