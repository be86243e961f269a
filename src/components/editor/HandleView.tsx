import Move from 'lucide-react-native/icons/move';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { MAGNIFIER_RADIUS } from '@/domain/photo/magnifierLayout';
import { convertToViewport, type Rect } from '@/domain/photo/photoCoordinates';
import { getHandle, type EditorState, type EditorStore } from '@/stores/editorStore';
import { colors, radii, sizes } from '@/theme';
import type { Point } from '@/types/geometry';
import type { HandleId } from '@/types/layer';

import { useSharedSelection } from './useSharedSelection';

const HANDLE_LABELS: Record<HandleId, string> = {
  topLeft: 'Top left corner',
  topRight: 'Top right corner',
  bottomRight: 'Bottom right corner',
  bottomLeft: 'Bottom left corner',
  marker: 'Fixture marker',
  start: 'Top of the edge',
  end: 'Bottom of the edge',
};

const ORIGIN = { x: 0, y: 0 };

export type HandleViewProps = {
  store: EditorStore;
  id: HandleId;
  photoRect: Rect;
  magnifierCenter: SharedValue<Point | null>;
};

/** Filled while at its default position; a ring once placed, so that the photo shows through. */
export function HandleView({ store, id, photoRect, magnifierCenter }: HandleViewProps) {
  const isPlaced = useStore(store, state => getHandle(state, id)?.isPlaced === true);
  const isSelected = useStore(store, state => state.selectedHandleId === id);
  const selectCenter = useCallback(
    (state: EditorState) => convertToViewport(getHandle(state, id)?.point ?? ORIGIN, photoRect),
    [id, photoRect],
  );
  const center = useSharedSelection(store, selectCenter);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = center.get();
    const magnifier = magnifierCenter.get();
    // Views are drawn above the canvas, so a handle would otherwise show inside the magnifier.
    const isCovered =
      magnifier !== null && Math.hypot(magnifier.x - x, magnifier.y - y) < MAGNIFIER_RADIUS;
    return { opacity: isCovered ? 0 : 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  const radius = id === 'marker' ? radii.input : radii.pill;

  return (
    <Animated.View
      accessible
      role="radio"
      aria-label={HANDLE_LABELS[id]}
      aria-checked={isSelected}
      style={[styles.target, animatedStyle]}
    >
      <Halo $radius={radius}>
        <Ring $radius={radius} $isPlaced={isPlaced} $isSelected={isSelected}>
          {isPlaced ? <CenterDot /> : <Move size={16} color={colors.surface} />}
        </Ring>
      </Halo>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

const Halo = styled.View<{ $radius: number }>`
  border-width: 1.5px;
  border-color: ${colors.imageScrim};
  border-radius: ${({ $radius }) => $radius + 1}px;
`;

const Ring = styled.View<{ $radius: number; $isPlaced: boolean; $isSelected: boolean }>`
  width: ${({ $isSelected }) => ($isSelected ? 38 : 28)}px;
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  border-width: ${({ $isSelected }) => ($isSelected ? 4 : 2)}px;
  border-color: ${colors.surface};
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ $isPlaced }) => ($isPlaced ? 'transparent' : colors.imageScrim)};
`;

const CenterDot = styled.View`
  width: 4px;
  height: 4px;
  border-width: 1px;
  border-color: ${colors.imageBackground};
  border-radius: ${radii.pill}px;
  background-color: ${colors.surface};
`;
