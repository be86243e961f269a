import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PinchGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';

import { Fill } from '@/components/common/layout';
import { useLayoutSize, type LayoutSize } from '@/hooks/useLayoutSize';
import { sizes, spacing } from '@/theme';

import { GuideOverlay } from './GuideOverlay';
import { PoseReadout } from './PoseReadout';
import type { LiveGuide } from './useLiveGuide';

const PHOTO_ASPECT_RATIO = 3 / 4;

/** The rows of controls move off the image, the top one first, as far as `stageSize` has room. */
function computeLayout(stageSize: LayoutSize) {
  const height = Math.min(stageSize.height, stageSize.width / PHOTO_ASPECT_RATIO);
  const outerRowCount = Math.min(2, Math.floor((stageSize.height - height) / sizes.header));
  return {
    viewportSize: { width: height * PHOTO_ASPECT_RATIO, height },
    frameStyle: {
      paddingTop: outerRowCount >= 1 ? sizes.header : 0,
      paddingBottom: outerRowCount >= 2 ? sizes.header : 0,
    },
  };
}

type ViewfinderProps = {
  guide: LiveGuide;
  pinchGesture: PinchGesture;
  isCrosshairOnly: boolean;
  preview: ReactNode;
  /** The top and the bottom row of controls. */
  children: ReactNode;
};

/** Lays out the largest uncropped viewport that fits, with the guide and the controls over it. */
export function Viewfinder({
  guide,
  pinchGesture,
  isCrosshairOnly,
  preview,
  children,
}: ViewfinderProps) {
  const [stageSize, handleLayout] = useLayoutSize();
  const layout = stageSize && computeLayout(stageSize);
  return (
    <Stage testID="viewfinder" onLayout={handleLayout}>
      {layout && (
        <Frame style={layout.frameStyle}>
          <GestureDetector gesture={pinchGesture}>
            <View
              testID="guide-viewport"
              collapsable={false}
              style={[styles.viewport, layout.viewportSize]}
            >
              {preview}
              <GuideOverlay
                guide={guide}
                size={layout.viewportSize}
                isCrosshairOnly={isCrosshairOnly}
              />
              {!isCrosshairOnly && (
                <PoseReadout
                  guide={guide}
                  viewportSize={layout.viewportSize}
                  topMargin={layout.frameStyle.paddingTop}
                />
              )}
            </View>
          </GestureDetector>
          <View style={[StyleSheet.absoluteFill, styles.controls]}>{children}</View>
        </Frame>
      )}
    </Stage>
  );
}

const Stage = styled(Fill)`
  justify-content: center;
`;

const Frame = styled.View`
  position: absolute;
  width: 100%;
  align-items: center;
`;

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center' },
  controls: {
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
});
