import { createStore, type StoreApi } from 'zustand';

import { MAX_RENDERED_PHOTO_SIZE_PX } from '@/constants/limits';
import { listHandles, placeHandle, type Handle } from '@/domain/guide/guideHandles';
import { limitSize } from '@/domain/photo/photoCoordinates';
import type { Point } from '@/types/geometry';
import type { GuideState, GuideTool, HandleId, Markup } from '@/types/layer';
import type { PhotoGeometry } from '@/types/photo';

export type EditorState = {
  geometry: PhotoGeometry;
  markup: Markup;
  activeTool: GuideTool;
  selectedHandleId: HandleId | null;
  /** True while a finger is on a handle or a nudge button. One adjustment is one edit. */
  isAdjusting: boolean;

  selectTool(tool: GuideTool): void;
  selectHandle(id: HandleId): void;
  setIsAdjusting(isAdjusting: boolean): void;
  updateGuide(getGuide: (guide: GuideState) => GuideState): void;
  moveHandle(id: HandleId, point: Point): void;
  /** Moves the selected handle, if it is placed, by `offsetPx` pixels of the flattened image. */
  nudgeHandle(offsetPx: Point): void;
};

export type EditorStore = StoreApi<EditorState>;

export function getHandles({ activeTool, markup, geometry }: EditorState): Handle[] {
  return listHandles(activeTool, markup.guide, geometry);
}

export function getHandle(state: EditorState, id: HandleId | null): Handle | undefined {
  return getHandles(state).find(handle => handle.id === id);
}

function selectInitialTool(guide: GuideState, { capturePose }: PhotoGeometry): GuideTool {
  if (guide.checkPlumb) {
    return 'checkPlumb';
  }
  return guide.findCenter || !capturePose ? 'findCenter' : 'centerLine';
}

/** The state of one editing session. `thresholdDeg` applies to a plumb check started in it. */
export function createEditorStore(
  initialMarkup: Markup,
  geometry: PhotoGeometry,
  thresholdDeg: number,
): EditorStore {
  const renderedSize = limitSize(geometry, MAX_RENDERED_PHOTO_SIZE_PX);
  return createStore<EditorState>((set, get) => ({
    geometry,
    markup: initialMarkup,
    activeTool: selectInitialTool(initialMarkup.guide, geometry),
    selectedHandleId: null,
    isAdjusting: false,

    selectTool: activeTool => set({ activeTool, selectedHandleId: null, isAdjusting: false }),
    selectHandle: selectedHandleId => set({ selectedHandleId }),
    setIsAdjusting: isAdjusting => set({ isAdjusting }),
    updateGuide: getGuide =>
      set(({ markup }) => ({ markup: { ...markup, guide: getGuide(markup.guide) } })),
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
  }));
}
