import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import { colors } from '@/theme';
import type { Placement } from '@/types/reading';

/** Each picture is drawn with the work underneath, then transformed into its orientation. */
const PICTURES: Record<Placement, { isOnEdge: boolean; transform: string }> = {
  faceUp: { isOnEdge: false, transform: 'translate(0 -8)' },
  faceDown: { isOnEdge: false, transform: 'matrix(1 0 0 -1 0 56)' },
  leftEdge: { isOnEdge: true, transform: 'translate(0 -4)' },
  rightEdge: { isOnEdge: true, transform: 'matrix(-1 0 0 1 48 -4)' },
  uprightBack: { isOnEdge: false, transform: 'matrix(0 1 -1 0 56 0)' },
  uprightEdge: { isOnEdge: true, transform: 'matrix(0 1 -1 0 52 0)' },
};
const HATCHING_PATH = 'M9 37l-6 7M17 37l-6 7M25 37l-6 7M33 37l-6 7M41 37l-6 7M46 40.5l-3 3.5';

type PlacementPictureProps = { placement: Placement; size?: number };

/** The phone against a hatched surface: from the side when on its back, from the front when on an edge. */
export function PlacementPicture({ placement, size = 44 }: PlacementPictureProps) {
  const { isOnEdge, transform } = PICTURES[placement];
  return (
    <View accessible role="img" aria-label={`Touching the work: ${PLACEMENT_LABELS[placement]}`}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G transform={transform} stroke={colors.primary} strokeWidth={2} strokeLinecap="round">
          <Path d={HATCHING_PATH} stroke={colors.borderStrong} strokeWidth={1.25} />
          <Path d="M2 37h44" stroke={colors.borderStrong} />
          {isOnEdge ? (
            <>
              <Rect x={6} y={16} width={36} height={19} rx={4} fill={colors.surface} />
              <Path d="M10.5 23.5v4" />
              <Path d="M10 34h28" strokeWidth={4} />
            </>
          ) : (
            <>
              <Rect x={6} y={29} width={36} height={6} rx={2.5} fill={colors.primary} />
              <Path d="M13 32h3M20 32h6" stroke={colors.surface} strokeWidth={1.25} />
              <Path d="M16 24l-2-3M24 23.5V20M32 24l2-3" strokeWidth={1.25} />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
