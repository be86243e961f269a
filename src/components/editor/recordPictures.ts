import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import { computeBounds } from '@/domain/annotation/hitTest';
import { buildGuideLayers } from '@/domain/guide/guideLayers';
import { MAGNIFICATION } from '@/domain/photo/magnifierLayout';
import { scalePoint, type Rect } from '@/domain/photo/photoCoordinates';
import type { DrawingTarget } from '@/services/photo/drawingTarget';
import { drawLayers } from '@/services/photo/drawLayers';
import { createLayerLayout } from '@/services/photo/layoutLabel';
import { strokeWithHalo } from '@/services/photo/strokeWithHalo';
import { getHandles, getSelection, type EditorState } from '@/stores/editorStore';
import type { Point } from '@/types/geometry';
import type { Layer } from '@/types/layer';

const DASH_INTERVALS = [5, 5];
const SELECTION_MARGIN = 8;

/** The picture is left to the garbage collector, since the UI thread may read it at any time. */
function recordPicture(drawContent: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  drawContent(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Joins `points` in order. The outline is closed unless there are only two. */
function drawDashedOutline(canvas: SkCanvas, points: Point[]): void {
  const dashEffect = Skia.PathEffect.MakeDash(DASH_INTERVALS, 0);
  strokeWithHalo('white', 1.5, paint => {
    paint.setPathEffect(dashEffect);
    points.forEach((end, index) => {
      const start = points.length > 2 ? points.at(index - 1) : points[index - 1];
      if (start) {
        canvas.drawLine(start.x, start.y, end.x, end.y, paint);
      }
    });
  });
  dashEffect.dispose();
}

function drawSelectionOutline(canvas: SkCanvas, { x, y, width, height }: Rect): void {
  const [left, right] = [x - SELECTION_MARGIN, x + width + SELECTION_MARGIN];
  const [top, bottom] = [y - SELECTION_MARGIN, y + height + SELECTION_MARGIN];
  drawDashedOutline(canvas, [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]);
}

/** The layers that a drag can change: the guide's, or one annotation. */
function listActiveLayers(state: EditorState): Layer[] {
  if (state.activeTool !== 'annotate') {
    return buildGuideLayers(state.markup.guide, state.geometry);
  }
  const annotation = state.draft ?? getSelection(state);
  return annotation ? [annotation] : [];
}

/** The active layers, and a dashed outline of the selection or of handles still to be placed. */
export function recordActiveLayers(state: EditorState, target: DrawingTarget): SkPicture {
  const selection = getSelection(state);
  const outlineHandles = getHandles(state).filter(handle => handle.id !== 'marker');
  return recordPicture(canvas => {
    drawLayers(canvas, listActiveLayers(state), target);
    if (selection) {
      const bounds = computeBounds(state.draft ?? selection, createLayerLayout(target));
      drawSelectionOutline(canvas, bounds);
    }
    if (outlineHandles.some(handle => !handle.isPlaced)) {
      const points = outlineHandles.map(({ point }) => scalePoint(point, target));
      drawDashedOutline(canvas, points);
    }
  });
}

/** Every layer that `recordActiveLayers` omits. */
export function recordStaticLayers(state: EditorState, target: DrawingTarget): SkPicture {
  const { activeTool, markup, geometry, selectedIndex } = state;
  const layers = [
    ...(activeTool === 'annotate' ? buildGuideLayers(markup.guide, geometry) : []),
    ...markup.annotations.filter((_, index) => index !== selectedIndex),
  ];
  return recordPicture(canvas => drawLayers(canvas, layers, target));
}

export function haveStaticLayersChanged(state: EditorState, previous: EditorState): boolean {
  return (
    state.activeTool !== previous.activeTool ||
    state.selectedIndex !== previous.selectedIndex ||
    state.markup.annotations !== previous.markup.annotations ||
    (state.activeTool === 'annotate' && state.markup.guide !== previous.markup.guide)
  );
}

/** The guide lines alone, thinned, so that the edge under a handle stays visible. */
export function recordMagnifiedLayers(state: EditorState, target: DrawingTarget): SkPicture {
  const layers = listActiveLayers(state).filter(layer => layer.type === 'line');
  return recordPicture(canvas =>
    drawLayers(canvas, layers, {
      ...target,
      width: target.width * MAGNIFICATION,
      height: target.height * MAGNIFICATION,
      unit: target.unit / 2,
    }),
  );
}
