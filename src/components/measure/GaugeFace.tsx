import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme';

import { GAUGE_VIEW_BOX } from './gaugePaths';

/** The round face and bezel that the bubble level and the dial share. */
export function GaugeFace({ size, children }: { size: number; children: ReactNode }) {
  return (
    <Svg width={size} height={size} viewBox={GAUGE_VIEW_BOX}>
      <Circle r={98} fill={colors.surface} stroke={colors.primary} strokeWidth={3} />
      {children}
    </Svg>
  );
}
