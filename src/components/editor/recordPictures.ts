import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import type { Handle } from '@/domain/guide/guideHandles';
import { buildLayers } from '@/domain/guide/guideLayers';
import { MAGNIFICATION } from '@/domain/photo/magnifierLayout';
import type { DrawingTarget } from '@/services/photo/drawingTarget';
import { drawLayers } from '@/services/photo/drawLayers';
import { strokeWithHalo } from '@/services/photo/strokeWithHalo';
import { getHandles, type EditorState } from '@/stores/editorStore';

const DASH_INTERVALS = [5, 5];

/** The picture is left to the garbage collector, since the UI thread may read it at any time. */
function recordPicture(drawContent: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  drawContent(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Joins `handles` in order. The outline is closed unless there are only two. */
function drawDashedOutline(canvas: SkCanvas, handles: Handle[], target: DrawingTarget): void {
  const points = handles.map(({ point }) => ({
    x: point.x * target.width,
    y: point.y * target.height,
  }));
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

/** The layers, and a dashed outline of the active tool until all of its handles are placed. */
export function recordOverlay(state: EditorState, target: DrawingTarget): SkPicture {
  const outlineHandles = getHandles(state).filter(handle => handle.id !== 'marker');
  return recordPicture(canvas => {
    drawLayers(canvas, buildLayers(state.markup, state.geometry), target);
    if (outlineHandles.some(handle => !handle.isPlaced)) {
      drawDashedOutline(canvas, outlineHandles, target);
    }
  });
}

/** Omits labels and thins the strokes, so that the edge under a handle stays visible. */
export function recordMagnifiedOverlay(state: EditorState, target: DrawingTarget): SkPicture {
  const layers = buildLayers(state.markup, state.geometry).filter(layer => layer.type !== 'text');
  return recordPicture(canvas =>
    drawLayers(canvas, layers, {
      ...target,
      width: target.width * MAGNIFICATION,
      height: target.height * MAGNIFICATION,
      unit: target.unit / 2,
    }),
  );
}
