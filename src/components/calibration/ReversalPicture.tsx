import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';
import type { Placement } from '@/types/reading';

import { PhoneFigure } from './PhoneFigure';

const OUTLINE = { stroke: colors.borderStrong, strokeLinejoin: 'round' } as const;
const CONTACT_FACE = { ...OUTLINE, fill: colors.border };
const SHADED_FACE = { ...OUTLINE, fill: colors.borderStrong };

type ReversalPictureProps = { placement: Placement; isReversed: boolean };

/** The phone on the work, before or after the half turn. */
export function ReversalPicture(props: ReversalPictureProps) {
  const Scene = SCENES[props.placement];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 150 130">
      <Scene {...props} />
      {props.isReversed && <TurnArrow top={props.placement === 'faceDown' ? 104 : 10} />}
    </Svg>
  );
}

function TurnArrow({ top }: { top: number }) {
  return (
    <Path
      d={`M35 ${top} c8 19 72 19 80 0 m-11 3 l11 -3 l3 11`}
      fill="none"
      stroke={colors.primary}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Slab() {
  return (
    <>
      <Path d="M28 52H146L122 108H4Z" {...CONTACT_FACE} />
      <Path d="M4 108H122L146 52V61L122 117H4Z" {...SHADED_FACE} />
    </>
  );
}

function FlatScene({ isReversed }: ReversalPictureProps) {
  return (
    <>
      <Slab />
      <PhoneFigure
        visibleFace="screen"
        transform={`translate(75 80) skewX(-23) scale(1.1 0.9) rotate(${isReversed ? 90 : -90})`}
      />
    </>
  );
}

function OverheadScene({ isReversed }: ReversalPictureProps) {
  return (
    <>
      <Path d="M4 20L28 76V128H4Z" {...OUTLINE} fill={colors.surfaceMuted} />
      <Path d="M4 20H122L146 76H28Z" {...CONTACT_FACE} />
      <Path d="M4 20H122L146 76V67L122 11H4Z" {...SHADED_FACE} />
      <PhoneFigure
        visibleFace="screen"
        transform={`translate(75 48) skewX(23) scale(1.1 0.9) rotate(${isReversed ? 90 : -90})`}
      />
    </>
  );
}

function EdgeScene({ placement, isReversed }: ReversalPictureProps) {
  const isTopAtRight = (placement === 'rightEdge') !== isReversed;
  return (
    <>
      <Slab />
      <Path d="M37 90H113L123 70H47Z" {...SHADED_FACE} />
      <PhoneFigure
        visibleFace={isReversed ? 'back' : 'screen'}
        transform={`translate(74 69) scale(1.1) rotate(${isTopAtRight ? 90 : -90})`}
      />
    </>
  );
}

function UprightBackScene({ isReversed }: ReversalPictureProps) {
  return (
    <G transform={isReversed ? 'translate(150 0) scale(-1 1)' : undefined}>
      <Rect x={38} y={14} width={34} height={114} {...SHADED_FACE} />
      <Path d="M38 14L78 2H112L72 14Z" {...OUTLINE} fill={colors.surfaceMuted} />
      <Path d="M72 14L112 2V116L72 128Z" {...CONTACT_FACE} />
      <PhoneFigure visibleFace="screen" transform="translate(93 74) skewY(-17) scale(0.8 1)" />
    </G>
  );
}

function UprightEdgeScene({ isReversed }: ReversalPictureProps) {
  return (
    <>
      <Rect x={58} y={2} width={34} height={126} {...CONTACT_FACE} />
      <PhoneFigure
        visibleFace={isReversed ? 'back' : 'screen'}
        transform={`translate(${isReversed ? 111 : 39} 76)`}
      />
    </>
  );
}

const SCENES = {
  faceUp: FlatScene,
  faceDown: OverheadScene,
  leftEdge: EdgeScene,
  rightEdge: EdgeScene,
  uprightBack: UprightBackScene,
  uprightEdge: UprightEdgeScene,
};
