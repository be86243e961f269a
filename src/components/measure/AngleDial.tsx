import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { computeNeedleFraction } from '@/domain/measurement/dial';
import type { Direction } from '@/domain/measurement/direction';
import { isReadoutOk, type ContactResult } from '@/domain/measurement/readout';
import type { ReadoutState, ReadoutStore } from '@/stores/readoutStore';
import { colors, judgmentColors } from '@/theme';
import type { AngleResult } from '@/types/measurement';
import type { Placement } from '@/types/reading';

import { computeDialRotationDeg, DialMarkings } from './DialMarkings';
import { GaugeFace } from './GaugeFace';
import { GAUGE_VIEW_BOX } from './gaugePaths';
import { useGaugeValue } from './useGaugeValue';

const HUB_RADIUS = 40;
const NEEDLE_PATH = 'M-5 -40L-1 -94H1L5 -40Z';
const ARROW_PATH = 'M0 -29L21 -3H8V27H-8V-3H-21Z';

function selectNeedleRotationDeg({ readout, tilt }: ReadoutState): number {
  if (readout.status !== 'ready' || readout.result.kind !== 'angle') {
    return 0;
  }
  const { targetDeg, thresholdDeg } = readout.result;
  const options = { placement: readout.placement, targetDeg, thresholdDeg };
  return computeDialRotationDeg(computeNeedleFraction(tilt, options, isReadoutOk(readout)));
}

type AngleDialProps = {
  store: ReadoutStore;
  size: number;
  placement: Placement;
  result: AngleResult & ContactResult;
  direction: Direction | null;
};

/** A needle on a scale with the target band, around an arrow in the direction of fall. */
export function AngleDial({ store, size, placement, result, direction }: AngleDialProps) {
  const rotationDeg = useGaugeValue(store, selectNeedleRotationDeg);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get().toFixed(2)}deg` }],
  }));
  const needleColor = judgmentColors[result.judgment];
  return (
    <View>
      <GaugeFace size={size}>
        <DialMarkings
          placement={placement}
          targetDeg={result.targetDeg}
          thresholdDeg={result.thresholdDeg}
        />
        <Circle r={HUB_RADIUS} fill={colors.surfaceMuted} stroke={needleColor} strokeWidth={3} />
        {direction ? (
          <Path
            d={ARROW_PATH}
            transform={`rotate(${direction.arrowDeg.toFixed(2)})`}
            fill={colors.primary}
          />
        ) : (
          <Circle r={7} fill={needleColor} />
        )}
      </GaugeFace>
      <Animated.View style={[StyleSheet.absoluteFill, needleStyle]}>
        <Svg width={size} height={size} viewBox={GAUGE_VIEW_BOX}>
          <Path d={NEEDLE_PATH} fill={needleColor} />
        </Svg>
      </Animated.View>
    </View>
  );
}
