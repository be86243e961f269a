import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { CameraPose } from '@/domain/guide/cameraPose';
import type { LayoutSize } from '@/hooks/useLayoutSize';

import { CENTER_GAP } from './Crosshair';
import { HaloPath } from './HaloPath';

const STRIP_WIDTH = 20;
const STROKE_WIDTH = 2;
/** A plumb bob, from its top left corner, which tells the plumb line from the level line. */
const BOB_OUTLINE = 'h8l2 5l-6 14l-6 -14z';
const BOB_DISTANCE_PER_WIDTH = 0.42;

type GravityLinesProps = { size: LayoutSize; color: string; screenPose: SharedValue<CameraPose> };

/** The plumb and level lines. Each is a narrow strip, because Android rasterizes a whole SVG view. */
export function GravityLines({ size, color, screenPose }: GravityLinesProps) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${screenPose.get().rollDeg.toFixed(3)}deg` }],
  }));
  const radius = Math.ceil(Math.hypot(size.width, size.height) / 2);
  const length = 2 * radius;
  const bobPath = `M-4 ${size.width * BOB_DISTANCE_PER_WIDTH}${BOB_OUTLINE}`;

  return (
    <Animated.View
      testID="gravity-lines"
      style={[styles.center, { width: length, height: length }, rotationStyle]}
    >
      <Svg
        style={styles.strip}
        width={length}
        height={STRIP_WIDTH}
        viewBox={`${-radius} ${-STRIP_WIDTH / 2} ${length} ${STRIP_WIDTH}`}
      >
        <HaloPath
          path={`M${-radius} 0H${-CENTER_GAP}M${CENTER_GAP} 0H${radius}`}
          color={color}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      <Svg
        style={styles.strip}
        width={STRIP_WIDTH}
        height={length}
        viewBox={`${-STRIP_WIDTH / 2} ${-radius} ${STRIP_WIDTH} ${length}`}
      >
        <HaloPath
          path={`M0 ${-radius}V${-CENTER_GAP}M0 ${CENTER_GAP}V${radius}${bobPath}`}
          color={color}
          strokeWidth={STROKE_WIDTH}
          isFilled
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  strip: { position: 'absolute' },
});
