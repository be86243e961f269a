import type { Handle } from '@/domain/guide/guideHandles';
import { findHandleAt } from '@/domain/photo/findHandleAt';
import { computeDistance, type Rect } from '@/domain/photo/photoCoordinates';
import { getHandles, type EditorStore } from '@/stores/editorStore';
import type { Point } from '@/types/geometry';

/** A touch that moves less than this many points selects a handle without moving it. */
const TOUCH_SLOP = 3;
/** Larger, so that a gloved tap does not place a handle at its default position. */
const PLACEMENT_SLOP = 10;

type Drag = { handle: Handle; origin: Point; hasMoved: boolean };

/**
 * Moves a handle by the finger's displacement, so that it never jumps to the finger.
 * Each `touch` is in viewport coordinates. The handlers run on the JavaScript thread.
 */
export function createGuideHandlers(store: EditorStore, photoRect: Rect) {
  const { selectHandle, setIsAdjusting, moveHandle } = store.getState();
  let drag: Drag | null = null;

  return {
    handleBegin(touch: Point) {
      const handle = findHandleAt(touch, getHandles(store.getState()), photoRect);
      if (handle) {
        drag = { handle, origin: { x: touch.x, y: touch.y }, hasMoved: false };
        selectHandle(handle.id);
        setIsAdjusting(true);
      }
    },

    handleUpdate(touch: Point) {
      // A second finger can change the tool, which hides and deselects the handle.
      if (drag?.handle.id !== store.getState().selectedHandleId) {
        return;
      }
      const slop = drag.handle.isPlaced ? TOUCH_SLOP : PLACEMENT_SLOP;
      if (drag.hasMoved || computeDistance(drag.origin, touch) >= slop) {
        drag.hasMoved = true;
        moveHandle(drag.handle.id, {
          x: drag.handle.point.x + (touch.x - drag.origin.x) / photoRect.width,
          y: drag.handle.point.y + (touch.y - drag.origin.y) / photoRect.height,
        });
      }
    },

    handleFinalize() {
      drag = null;
      setIsAdjusting(false);
    },
  };
}
