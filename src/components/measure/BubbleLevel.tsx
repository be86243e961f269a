import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { BUBBLE_RADIUS, computeBubblePosition, RING_RADIUS } from '@/domain/measurement/bubble';
import { isReadoutOk } from '@/domain/measurement/readout';
import type { ReadoutState, ReadoutStore } from '@/stores/readoutStore';
import { colors, judgmentColors } from '@/theme';
import type { Point } from '@/types/geometry';
import type { Judgment } from '@/types/reading';

import { GaugeFace } from './GaugeFace';
import { buildArcPath, buildTickPath, GAUGE_RADIUS, GAUGE_VIEW_BOX } from './gaugePaths';
import { useGaugeValue } from './useGaugeValue';

const TICKS = { sweepDeg: 360, outerRadius: 93 };
const MINOR_TICK_PATH = buildTickPath({ ...TICKS, intervalCount: 72, innerRadius: 88 });
const MAJOR_TICK_PATH = buildTickPath({ ...TICKS, intervalCount: 4, innerRadius: 80 });
const CROSSHAIR_PATH = 'M-80 0H80M0 -80V80';
const HIGHLIGHT_PATH = buildArcPath(0.64 * BUBBLE_RADIUS * GAUGE_RADIUS, -75, -15);

function selectPosition({ readout, tilt }: ReadoutState): Point {
  return readout.status === 'ready'
    ? computeBubblePosition(tilt, readout.result.thresholdDeg, isReadoutOk(readout))
    : { x: 0, y: 0 };
}
const selectX = (state: ReadoutState) => selectPosition(state).x;
const selectY = (state: ReadoutState) => selectPosition(state).y;

type BubbleLevelProps = { store: ReadoutStore; size: number; judgment: Judgment };

/** A round vial whose ring marks the threshold. */
export const BubbleLevel = memo(({ store, size, judgment }: BubbleLevelProps) => {
  const x = useGaugeValue(store, selectX);
  const y = useGaugeValue(store, selectY);
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (x.get() * size) / 2 }, { translateY: (y.get() * size) / 2 }],
  }));
  const isOk = judgment === 'OK';
  return (
    <View>
      <GaugeFace size={size}>
        <Path d={MINOR_TICK_PATH} stroke={colors.borderStrong} strokeWidth={0.75} />
        <Path d={MAJOR_TICK_PATH} stroke={colors.primary} strokeWidth={2} />
        <Circle r={62} fill="none" stroke={colors.border} />
        <Circle
          testID="level-ring"
          r={RING_RADIUS * GAUGE_RADIUS + 1}
          fill={isOk ? colors.okTint : colors.surfaceMuted}
          stroke={isOk ? colors.ok : colors.primary}
          strokeWidth={2}
        />
        <Path d={CROSSHAIR_PATH} stroke={colors.borderStrong} strokeWidth={0.75} />
      </GaugeFace>
      <Animated.View style={[StyleSheet.absoluteFill, bubbleStyle]}>
        <Svg width={size} height={size} viewBox={GAUGE_VIEW_BOX}>
          <Circle
            testID="level-bubble"
            r={BUBBLE_RADIUS * GAUGE_RADIUS}
            fill={judgmentColors[judgment]}
          />
          <Path
            d={HIGHLIGHT_PATH}
            fill="none"
            stroke={colors.surface}
            strokeOpacity={0.7}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
});
