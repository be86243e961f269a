import { memo } from 'react';
import { Path, Text } from 'react-native-svg';

import {
  computeDialScale,
  computeScaleFraction,
  formatEndLabels,
  type AngleRange,
  type DialOptions,
} from '@/domain/measurement/dial';
import { colors, fonts } from '@/theme';

import { buildArcPath, buildTickPath } from './gaugePaths';

const SWEEP_DEG = 240;
const TICKS = { sweepDeg: SWEEP_DEG, outerRadius: 93 };
const MINOR_TICK_PATH = buildTickPath({ ...TICKS, intervalCount: 50, innerRadius: 86 });
const MAJOR_TICK_PATH = buildTickPath({ ...TICKS, intervalCount: 10, innerRadius: 79 });
const LABEL_PROPS = {
  y: 66,
  fill: colors.textSecondary,
  fontFamily: fonts.semiBold,
  fontSize: 16,
  textAnchor: 'middle',
} as const;

/** The clockwise rotation from the top of the position `fraction` (0 to 1) on the scale. */
export function computeDialRotationDeg(fraction: number): number {
  return (fraction - 0.5) * SWEEP_DEG;
}

/** The target band, the ticks, and the labels at the two ends of the scale. */
export const DialMarkings = memo((options: DialOptions) => {
  const scale = computeDialScale(options);
  const [leftLabel, rightLabel] = formatEndLabels(options);
  const computeRotationDeg = (angleDeg: number) =>
    computeDialRotationDeg(computeScaleFraction(angleDeg, scale));
  const buildBandPath = ({ minimumDeg, maximumDeg }: AngleRange, radius: number) =>
    buildArcPath(radius, computeRotationDeg(minimumDeg), computeRotationDeg(maximumDeg));
  return (
    <>
      {scale.band && (
        <>
          <Path
            d={buildBandPath(scale.band, 67)}
            fill="none"
            stroke={colors.okTint}
            strokeWidth={54}
          />
          <Path
            d={buildBandPath(scale.band, 94.5)}
            fill="none"
            stroke={colors.ok}
            strokeWidth={4}
          />
        </>
      )}
      <Path d={MINOR_TICK_PATH} stroke={colors.borderStrong} strokeWidth={0.75} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.primary} strokeWidth={1.5} />
      <Text x={-35} {...LABEL_PROPS}>
        {leftLabel}
      </Text>
      <Text x={35} {...LABEL_PROPS}>
        {rightLabel}
      </Text>
    </>
  );
});
