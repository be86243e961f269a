import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fill } from '@/components/common/layout';
import { useLayoutSize, type LayoutSize } from '@/hooks/useLayoutSize';
import type { QuarterTurn } from '@/types/geometry';

function createTurnedStyle(frame: LayoutSize, quarterTurn: QuarterTurn) {
  const isSideways = quarterTurn % 2 === 1;
  const width = isSideways ? frame.height : frame.width;
  const height = isSideways ? frame.width : frame.height;
  return {
    position: 'absolute',
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${quarterTurn * 90}deg` }],
  } as const;
}

type TurnedFrameProps = { quarterTurn: QuarterTurn; children: ReactNode };

/** Fills its parent with content that reads upright at `quarterTurn`, while the app stays in portrait. */
export function TurnedFrame({ quarterTurn, children }: TurnedFrameProps) {
  const [frame, handleLayout] = useLayoutSize();
  return (
    <Fill onLayout={handleLayout}>
      <View style={frame ? createTurnedStyle(frame, quarterTurn) : StyleSheet.absoluteFill}>
        {children}
      </View>
    </Fill>
  );
}
