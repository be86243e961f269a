import { Path } from 'react-native-svg';

import { markupColors } from '@/theme';

const HALO_WIDTH = 0.75;
const HALO_OPACITY = 0.6;

type HaloPathProps = { path: string; color: string; strokeWidth: number; isFilled?: boolean };

/** An SVG path with a contrasting outline, which shows on white board and in a dark void. */
export function HaloPath({ path, color, strokeWidth, isFilled = false }: HaloPathProps) {
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={color === markupColors.black ? markupColors.white : markupColors.black}
        strokeOpacity={HALO_OPACITY}
        strokeWidth={strokeWidth + 2 * HALO_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={path}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </>
  );
}
