import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { Rect } from '@/domain/photo/photoCoordinates';
import type { DrawingTarget } from '@/services/photo/drawingTarget';
import { createLayerLayout } from '@/services/photo/layoutLabel';
import type { EditorStore } from '@/stores/editorStore';

import { createAnnotationHandlers } from './createAnnotationHandlers';
import { createGuideHandlers } from './createGuideHandlers';
import { useLayerLimit } from './useLayerLimit';

/** The one-finger gesture of the active tool. */
export function useDragGesture(store: EditorStore, photoRect: Rect, target: DrawingTarget) {
  const isAnnotating = useStore(store, state => state.activeTool === 'annotate');
  const checkLayerLimit = useLayerLimit(store);
  return useMemo(() => {
    // Inline callbacks would be compiled to worklets, which copy the variables they capture.
    const handlers = isAnnotating
      ? createAnnotationHandlers(store, {
          photoOrigin: photoRect,
          layout: createLayerLayout(target),
          checkCapacity: () => checkLayerLimit('add'),
        })
      : createGuideHandlers(store, photoRect);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(handlers.handleBegin)
      .onStart(handlers.handleUpdate)
      .onUpdate(handlers.handleUpdate)
      .onFinalize(handlers.handleFinalize);
  }, [store, photoRect, target, isAnnotating, checkLayerLimit]);
}
