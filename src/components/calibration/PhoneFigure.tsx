import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

const BODY = { x: -19, y: -38, width: 38, height: 76, rx: 6 };

type PhoneFigureProps = { visibleFace: 'screen' | 'back'; transform: string };

/** A 38 × 76 phone centered on the origin, with an arrow that points to its top end. */
export function PhoneFigure({ visibleFace, transform }: PhoneFigureProps) {
  const isScreenVisible = visibleFace === 'screen';
  return (
    <G transform={transform}>
      <Rect {...BODY} fill={colors.primary} />
      {isScreenVisible ? (
        <>
          <Rect x={-16} y={-35} width={32} height={70} rx={4} fill={colors.surface} />
          <Rect x={-6} y={-33} width={12} height={3.5} rx={1.75} fill={colors.primary} />
        </>
      ) : (
        <Circle cx={-9} cy={-28} r={4} fill="none" stroke={colors.borderStrong} strokeWidth={2.5} />
      )}
      <Path
        d="M0 16V-14M-8 -6L0 -14L8 -6"
        fill="none"
        stroke={isScreenVisible ? colors.primary : colors.onPrimary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
