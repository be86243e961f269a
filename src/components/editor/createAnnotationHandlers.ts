import { computeBounds, findLayerIndexAt, type LayerLayout } from '@/domain/annotation/hitTest';
import { createShape, moveAnnotation } from '@/domain/annotation/shapes';
import { buildGuideLayers } from '@/domain/guide/guideLayers';
import { computeDistance } from '@/domain/photo/photoCoordinates';
import { getSelection, type EditorState, type EditorStore } from '@/stores/editorStore';
import type { Point } from '@/types/geometry';
import type { Annotation } from '@/types/layer';

/** A touch that moves less than this many points is a tap. */
const TOUCH_SLOP = 8;

type Drag = { origin: Point; initialState: EditorState; subject?: Annotation; hasMoved: boolean };

type AnnotationHandlerOptions = {
  /** The photo's top left corner in the viewport. */
  photoOrigin: Point;
  layout: LayerLayout;
  /** Returns false, after telling the user, when the photo cannot take another layer. */
  checkCapacity(): boolean;
};

/** Draws, selects and moves annotations. Each `touch` is in viewport coordinates. */
export function createAnnotationHandlers(
  store: EditorStore,
  { photoOrigin, layout, checkCapacity }: AnnotationHandlerOptions,
) {
  const { selectTool, selectAnnotation, setDraft, addAnnotation, replaceSelection } =
    store.getState();
  let drag: Drag | null = null;

  const convertToPhoto = ({ x, y }: Point) => ({ x: x - photoOrigin.x, y: y - photoOrigin.y });
  const normalizePoint = ({ x, y }: Point) => ({ x: x / layout.width, y: y / layout.height });

  /** Centers a label where it is drawn, which near an edge is inward of its `x` and `y`. */
  function alignWithBounds(annotation: Annotation): Annotation {
    if (annotation.type === 'arrow' || annotation.type === 'circle') {
      return annotation;
    }
    const { x, y, width, height } = computeBounds(annotation, layout);
    return { ...annotation, ...normalizePoint({ x: x + width / 2, y: y + height / 2 }) };
  }

  /** True when a second finger has used a button since the drag began. */
  function isInterrupted({ initialState }: Drag): boolean {
    const keys = ['markup', 'activeTool', 'annotationTool', 'selectedIndex'] as const;
    return keys.some(key => store.getState()[key] !== initialState[key]);
  }

  function createDraft({ origin, subject, initialState }: Drag, point: Point): Annotation | null {
    const { annotationTool: type, annotationColor: color } = initialState;
    const start = normalizePoint(origin);
    const end = normalizePoint(point);
    if (type !== 'select') {
      return createShape({ type, color, start, end }, layout);
    }
    return subject ? moveAnnotation(subject, { x: end.x - start.x, y: end.y - start.y }) : null;
  }

  /** A guide layer is generated from its tool's handles, so selecting it opens that tool. */
  function selectGuideToolAt(point: Point) {
    const { markup, geometry } = store.getState();
    const layers = buildGuideLayers(markup.guide, geometry);
    const index = findLayerIndexAt(point, layers, layout);
    const guideTool = index === null ? undefined : layers[index]?.guideTool;
    if (guideTool) {
      selectTool(guideTool);
    }
  }

  function handleTap(point: Point) {
    const { markup, annotationTool, selectedIndex } = store.getState();
    const index = findLayerIndexAt(point, markup.annotations, layout, selectedIndex);
    if (index !== null || selectedIndex !== null) {
      selectAnnotation(index);
    } else if (annotationTool === 'select') {
      selectGuideToolAt(point);
    }
  }

  return {
    handleBegin(touch: Point) {
      const origin = convertToPhoto(touch);
      const { markup, annotationTool, selectedIndex } = store.getState();
      const index =
        annotationTool === 'select'
          ? findLayerIndexAt(origin, markup.annotations, layout, selectedIndex)
          : null;
      if (index !== null) {
        selectAnnotation(index);
      }
      const initialState = store.getState();
      const subject = index === null ? undefined : getSelection(initialState);
      drag = {
        origin,
        initialState,
        subject: subject && alignWithBounds(subject),
        hasMoved: false,
      };
    },

    handleUpdate(touch: Point) {
      if (drag && !isInterrupted(drag)) {
        const point = convertToPhoto(touch);
        drag.hasMoved ||= computeDistance(drag.origin, point) >= TOUCH_SLOP;
        if (drag.hasMoved) {
          setDraft(createDraft(drag, point));
        }
      }
    },

    /** `isCompleted` is false when the system cancels the gesture, and for a motionless tap. */
    handleFinalize(_touch: Point, isCompleted: boolean) {
      const { draft } = store.getState();
      if (drag && !isInterrupted(drag)) {
        if (!drag.hasMoved) {
          handleTap(drag.origin);
        } else if (draft && isCompleted && drag.subject) {
          replaceSelection(alignWithBounds(draft));
        } else if (draft && isCompleted && checkCapacity()) {
          addAnnotation(draft);
        }
      }
      drag = null;
      setDraft(null);
    },
  };
}
