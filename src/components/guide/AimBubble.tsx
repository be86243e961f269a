import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { CameraPose } from '@/domain/guide/cameraPose';
import { markupColors } from '@/theme';

import { HaloPath } from './HaloPath';

const VIAL_RADIUS = 90;
const TARGET_RADIUS = 26;
const BUBBLE_RADIUS = 18;
const MAX_TRAVEL = VIAL_RADIUS - BUBBLE_RADIUS;
const TARGET_TRAVEL = TARGET_RADIUS - BUBBLE_RADIUS;
const STROKE_MARGIN = 4;

function createCirclePath(radius: number): string {
  return `M${-radius} 0A${radius} ${radius} 0 0 0 ${radius} 0A${radius} ${radius} 0 0 0 ${-radius} 0`;
}

function createSvgProps(radius: number) {
  const size = 2 * (radius + STROKE_MARGIN);
  return { width: size, height: size, viewBox: `${-size / 2} ${-size / 2} ${size} ${size}` };
}

type AimBubbleProps = { color: string; thresholdDeg: number; screenPose: SharedValue<CameraPose> };

/** A round level. The bubble floats to the high side, and touches the inner ring at the threshold. */
export function AimBubble({ color, thresholdDeg, screenPose }: AimBubbleProps) {
  const halfTravelDeg = thresholdDeg * (MAX_TRAVEL / TARGET_TRAVEL - 1);
  const positionStyle = useAnimatedStyle(() => {
    const { rollDeg, pitchDeg } = screenPose.get();
    const tiltDeg = 90 - Math.abs(pitchDeg);
    const travel = (MAX_TRAVEL * tiltDeg) / (tiltDeg + halfTravelDeg);
    return { transform: [{ rotate: `${rollDeg.toFixed(3)}deg` }, { translateY: -travel }] };
  });

  return (
    <View style={styles.vial}>
      <Svg {...createSvgProps(VIAL_RADIUS)}>
        <HaloPath
          path={createCirclePath(VIAL_RADIUS) + createCirclePath(TARGET_RADIUS)}
          color={markupColors.white}
          strokeWidth={1.5}
        />
      </Svg>
      <Animated.View testID="aim-bubble" style={[styles.bubble, positionStyle]}>
        <Svg {...createSvgProps(BUBBLE_RADIUS)}>
          <Circle r={BUBBLE_RADIUS} fill={color} fillOpacity={0.3} />
          <HaloPath path={createCirclePath(BUBBLE_RADIUS)} color={color} strokeWidth={3} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  vial: { alignItems: 'center', justifyContent: 'center' },
  bubble: { position: 'absolute' },
});
