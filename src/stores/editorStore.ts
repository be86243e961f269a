import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { MAX_RENDERED_PHOTO_SIZE_PX } from '@/constants/limits';
import { listHandles, placeHandle, type Handle } from '@/domain/guide/guideHandles';
import { limitSize } from '@/domain/photo/photoCoordinates';
import type { Point } from '@/types/geometry';
import type {
  Annotation,
  AnnotationTool,
  EditorTool,
  GuideState,
  HandleId,
  Markup,
} from '@/types/layer';
import type { PhotoGeometry } from '@/types/photo';
import type { MarkupColor } from '@/types/settings';

export type EditorState = {
  geometry: PhotoGeometry;
  markup: Markup;
  undoStack: Markup[];
  redoStack: Markup[];
  activeTool: EditorTool;
  /** What a drag does while `activeTool` is `annotate`. */
  annotationTool: AnnotationTool;
  /** The color of the next annotation. */
  annotationColor: MarkupColor;
  /** An index into `markup.annotations`. */
  selectedIndex: number | null;
  /** The annotation being drawn or moved. It enters `markup` when the drag ends. */
  draft: Annotation | null;
  selectedHandleId: HandleId | null;
  /** True while a finger is on a handle or a nudge button. One adjustment is one edit. */
  isAdjusting: boolean;

  undoEdit(): void;
  redoEdit(): void;
  selectTool(tool: EditorTool): void;
  selectAnnotationTool(tool: AnnotationTool): void;
  selectAnnotation(index: number | null): void;
  setDraft(draft: Annotation | null): void;
  addAnnotation(annotation: Annotation): void;
  replaceSelection(annotation: Annotation): void;
  deleteSelection(): void;
  clearAnnotations(): void;
  /** Also recolors the selected annotation, unless it is a stamp. */
  setAnnotationColor(color: MarkupColor): void;
  selectHandle(id: HandleId): void;
  setIsAdjusting(isAdjusting: boolean): void;
  updateGuide(getGuide: (guide: GuideState) => GuideState): void;
  moveHandle(id: HandleId, point: Point): void;
  /** Moves the selected handle, if it is placed, by `offsetPx` pixels of the flattened image. */
  nudgeHandle(offsetPx: Point): void;
};

export type EditorStore = StoreApi<EditorState>;

const NO_SELECTION = { selectedIndex: null, draft: null };

export function getHandles({ activeTool, markup, geometry }: EditorState): Handle[] {
  return activeTool === 'annotate' ? [] : listHandles(activeTool, markup.guide, geometry);
}

export function getHandle(state: EditorState, id: HandleId | null): Handle | undefined {
  return getHandles(state).find(handle => handle.id === id);
}

export function getSelection({ markup, selectedIndex }: EditorState): Annotation | undefined {
  return selectedIndex === null ? undefined : markup.annotations[selectedIndex];
}

function selectInitialTool({ guide, annotations }: Markup): EditorTool {
  if (annotations.length > 0) {
    return 'annotate';
  }
  if (guide.checkPlumb || guide.findCenter) {
    return guide.checkPlumb ? 'checkPlumb' : 'findCenter';
  }
  return guide.hasCenterLine ? 'centerLine' : 'annotate';
}

/** The state of one editing session. `thresholdDeg` applies to a plumb check started in it. */
export function createEditorStore(
  initialMarkup: Markup,
  geometry: PhotoGeometry,
  thresholdDeg: number,
): EditorStore {
  const renderedSize = limitSize(geometry, MAX_RENDERED_PHOTO_SIZE_PX);
  let isAdjustmentRecorded = false;

  return createStore<EditorState>((set, get) => {
    /** Records one undo step, unless nothing changes or the current adjustment already has one. */
    function applyEdit(changes: Partial<Markup>) {
      const { markup: previousMarkup, undoStack, isAdjusting } = get();
      const markup = replaceEqualDeep(previousMarkup, { ...previousMarkup, ...changes });
      if (markup === previousMarkup) {
        return;
      }
      if (isAdjusting && isAdjustmentRecorded) {
        set({ markup });
      } else {
        isAdjustmentRecorded = isAdjusting;
        set({ markup, undoStack: [...undoStack, previousMarkup], redoStack: [] });
      }
    }

    function restoreMarkup(source: 'undoStack' | 'redoStack', target: typeof source) {
      const state = get();
      const markup = state[source].at(-1);
      if (markup && !state.isAdjusting) {
        set({
          ...NO_SELECTION,
          markup,
          [source]: state[source].slice(0, -1),
          [target]: [...state[target], state.markup],
        });
      }
    }

    return {
      ...NO_SELECTION,
      geometry,
      markup: initialMarkup,
      undoStack: [],
      redoStack: [],
      activeTool: selectInitialTool(initialMarkup),
      annotationTool: initialMarkup.annotations.length > 0 ? 'select' : 'arrow',
      annotationColor: initialMarkup.guide.color,
      selectedHandleId: null,
      isAdjusting: false,

      undoEdit: () => restoreMarkup('undoStack', 'redoStack'),
      redoEdit: () => restoreMarkup('redoStack', 'undoStack'),
      selectTool: activeTool =>
        set({ ...NO_SELECTION, activeTool, selectedHandleId: null, isAdjusting: false }),

      selectAnnotationTool: annotationTool => set({ ...NO_SELECTION, annotationTool }),
      selectAnnotation: selectedIndex =>
        set({ selectedIndex, draft: null, annotationTool: 'select' }),
      setDraft: draft => set({ draft }),
      addAnnotation: annotation =>
        applyEdit({ annotations: [...get().markup.annotations, annotation] }),
      replaceSelection(replacement) {
        const { markup, selectedIndex } = get();
        applyEdit({
          annotations: markup.annotations.map((annotation, index) =>
            index === selectedIndex ? replacement : annotation,
          ),
        });
      },
      deleteSelection() {
        const { markup, selectedIndex } = get();
        set(NO_SELECTION);
        applyEdit({
          annotations: markup.annotations.filter((_, index) => index !== selectedIndex),
        });
      },
      clearAnnotations() {
        set(NO_SELECTION);
        applyEdit({ annotations: [] });
      },
      setAnnotationColor(color) {
        const selection = getSelection(get());
        set({ annotationColor: color });
        if (selection && selection.type !== 'levelOk') {
          get().replaceSelection({ ...selection, color });
        }
      },

      selectHandle: selectedHandleId => set({ selectedHandleId }),
      setIsAdjusting(isAdjusting) {
        isAdjustmentRecorded = false;
        set({ isAdjusting });
      },
      updateGuide: getGuide => applyEdit({ guide: getGuide(get().markup.guide) }),
      moveHandle: (id, point) =>
        get().updateGuide(guide => placeHandle(guide, id, point, thresholdDeg)),
      nudgeHandle(offsetPx) {
        const handle = getHandle(get(), get().selectedHandleId);
        if (handle?.isPlaced) {
          get().moveHandle(handle.id, {
            x: handle.point.x + offsetPx.x / renderedSize.widthPx,
            y: handle.point.y + offsetPx.y / renderedSize.heightPx,
          });
        }
      },
    };
  });
}
