import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import type { LayoutSize } from '@/hooks/useLayoutSize';
import { useSettings } from '@/hooks/useSettings';
import { colors, markupColors } from '@/theme';

import { AimBubble } from './AimBubble';
import { Crosshair } from './Crosshair';
import { GravityLines } from './GravityLines';
import type { LiveGuide } from './useLiveGuide';

type GuideOverlayProps = { guide: LiveGuide; size: LayoutSize; isCrosshairOnly: boolean };

/** The lines over the preview. The crosshair takes the chosen color when nothing else is drawn. */
export function GuideOverlay({ guide, size, isCrosshairOnly }: GuideOverlayProps) {
  const { guideColor, isGuideGridVisible, thresholdDeg } = useSettings();
  const aim = useStore(guide.store, ({ readout }) => (isCrosshairOnly ? undefined : readout?.aim));
  const isSquare = useStore(guide.store, state => state.isSquare);
  const color = isSquare ? colors.okOnImage : markupColors[guideColor];
  return (
    <Container aria-hidden style={StyleSheet.absoluteFill}>
      <Crosshair
        size={size}
        color={markupColors[aim ? 'white' : guideColor]}
        hasGrid={isGuideGridVisible}
      />
      {aim === 'wall' && <GravityLines size={size} color={color} screenPose={guide.screenPose} />}
      {(aim === 'floor' || aim === 'ceiling') && (
        <AimBubble color={color} thresholdDeg={thresholdDeg} screenPose={guide.screenPose} />
      )}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  pointer-events: none;
`;
