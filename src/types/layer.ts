import type { Point } from './geometry';
import type { MarkupColor } from './settings';

export type GuideTool = 'centerLine' | 'findCenter' | 'checkPlumb';

export type EditorTool = 'annotate' | GuideTool;

export type AnnotationTool = 'select' | ShapeLayer['type'];

/** Coordinates run from 0 to 1 across the upright photo. */
type LayerBase = Point & { color: MarkupColor };

type GuideOrigin = {
  /** Set on layers generated from `GuideState`, which are rebuilt on every edit. */
  guideTool?: GuideTool;
};

export type LineLayer = LayerBase & GuideOrigin & { type: 'line'; x2: number; y2: number };

/** The tip is at `x2`, `y2`. */
export type ArrowLayer = LayerBase & { type: 'arrow'; x2: number; y2: number };

/** `r` is the radius as a fraction of the photo's short side. */
export type CircleLayer = LayerBase & { type: 'circle'; r: number };

type TextLayer = LayerBase & GuideOrigin & { type: 'text'; text: string };

/** `text` is a copy of a reading, which the user cannot edit. Its first line is the value. */
type AngleLayer = LayerBase & { type: 'angle'; text: string };

type LevelOkLayer = Point & { type: 'levelOk'; color: 'ok' };

export type ShapeLayer = ArrowLayer | CircleLayer;

/** `x` and `y` are the center of the label. */
export type LabelLayer = TextLayer | AngleLayer | LevelOkLayer;

export type Annotation = ShapeLayer | LabelLayer;

export type GuideLayer = LineLayer | TextLayer;

export type Layer = GuideLayer | Annotation;

type FindCenterHandleId = 'topLeft' | 'topRight' | 'bottomRight' | 'bottomLeft' | 'marker';

type CheckPlumbHandleId = 'start' | 'end';

export type HandleId = FindCenterHandleId | CheckPlumbHandleId;

/** A handle is absent until the user has placed it, so no result can rest on a default position. */
type PlacedHandles<Id extends HandleId> = Partial<Record<Id, Point>>;

export type FindCenterState = {
  handles: PlacedHandles<FindCenterHandleId>;
  /** Equal divisions across and down, from 2 to 12. */
  columnCount: number;
  rowCount: number;
  widthMm: number | null;
  heightMm: number | null;
};

export type CheckPlumbState = {
  handles: PlacedHandles<CheckPlumbHandleId>;
  /** The threshold in force when the first handle was placed. */
  thresholdDeg: number;
};

/** The inputs of the guide tools, in layer coordinates. A tool that is not in use is null. */
export type GuideState = {
  color: MarkupColor;
  hasCenterLine: boolean;
  findCenter: FindCenterState | null;
  checkPlumb: CheckPlumbState | null;
};

/** Everything that the editor changes, as one immutable value. */
export type Markup = {
  guide: GuideState;
  /** The layers that are not generated from `guide`. */
  annotations: Annotation[];
};
