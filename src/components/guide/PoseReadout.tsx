import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/common/Text';
import { formatSignedDegrees } from '@/domain/records/formatDegrees';
import type { LayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, sizes, spacing } from '@/theme';

import type { LiveGuide } from './useLiveGuide';

type AngleValueProps = { label: string; angleDeg: number; isSquare: boolean };

function AngleValue({ label, angleDeg, isSquare }: AngleValueProps) {
  const text = formatSignedDegrees(angleDeg);
  return (
    <Tile
      accessible
      role="status"
      aria-live="off"
      aria-label={`${label} ${text}${isSquare ? ', square' : ''}`}
    >
      <Text variant="caption" color="onPrimary" numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant="title"
        color={isSquare ? 'okOnImage' : 'onPrimary'}
        isTabular
        numberOfLines={1}
      >
        {text}
      </Text>
    </Tile>
  );
}

type PoseReadoutProps = {
  guide: LiveGuide;
  viewportSize: LayoutSize;
  /** The free height above the viewport, which the readout uses in portrait. */
  topMargin: number;
};

/** Shows the phone's angles at the viewport's uppermost edge, on each side of the plumb line. */
export function PoseReadout({
  guide,
  viewportSize: { width, height },
  topMargin,
}: PoseReadoutProps) {
  const readout = useStore(
    guide.store,
    useShallow(state => state.readout),
  );
  const quarterTurn = useStore(guide.store, state => state.quarterTurn);
  const isSquare = useStore(guide.store, state => state.isSquare);
  if (!readout) {
    return null;
  }
  const isAtWall = readout.aim === 'wall';
  const frameStyle = {
    ...(quarterTurn % 2 === 0 ? { width, height } : { width: height, height: width }),
    // Upside down, the uppermost edge holds the zoom control.
    paddingTop: spacing.xs + (quarterTurn === 2 ? sizes.header : 0),
    transform: [
      { rotate: `${quarterTurn * 90}deg` },
      { translateY: quarterTurn === 0 ? -topMargin : 0 },
    ],
  };
  return (
    <UprightFrame testID="pose-readout" style={frameStyle}>
      <AngleValue
        label={isAtWall ? 'Tilt' : 'X'}
        angleDeg={readout.lateralDeg}
        isSquare={isSquare}
      />
      <AngleValue
        label={isAtWall ? 'Up / down' : 'Y'}
        angleDeg={readout.longitudinalDeg}
        isSquare={isSquare && !isAtWall}
      />
    </UprightFrame>
  );
}

const UprightFrame = styled.View`
  position: absolute;
  flex-direction: row;
  align-items: flex-start;
  justify-content: center;
  gap: ${spacing.xxxl}px;
  pointer-events: none;
`;

const Tile = styled.View`
  width: 96px;
  align-items: center;
  padding: ${spacing.xs}px 0;
  border-radius: ${radii.card}px;
  background-color: ${colors.primary};
`;
