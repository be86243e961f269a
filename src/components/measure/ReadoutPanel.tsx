import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Fill } from '@/components/common/layout';
import { clampValue } from '@/domain/math/numbers';
import { useLayoutSize, type LayoutSize } from '@/hooks/useLayoutSize';
import type { LiveReading } from '@/hooks/useLiveReading';
import { spacing } from '@/theme';

import { GaugeRow } from './GaugeRow';
import { PlacementStatus, type CalibrationInvitation } from './PlacementStatus';
import { PoseHelp } from './PoseHelp';
import { ReadingValue } from './ReadingValue';
import { TurnedFrame } from './TurnedFrame';

/** The digits grow once the panel exceeds this size in both directions. */
const BASE_SIZE = { width: 280, height: 380 };
const MAX_DIGIT_SCALE = 1.5;
/** Below this in either direction, as on a small phone with system bars, the digits shrink. */
const MIN_REGULAR_SIZE = 320;
const COMPACT_DIGIT_SCALE = 0.8;

function computeDigitScale({ width, height }: LayoutSize): number {
  if (Math.min(width, height) < MIN_REGULAR_SIZE) {
    return COMPACT_DIGIT_SCALE;
  }
  const scale = Math.min(width / BASE_SIZE.width, height / BASE_SIZE.height);
  return clampValue(scale, 1, MAX_DIGIT_SCALE);
}

type ReadoutPanelProps = {
  liveReading: LiveReading;
  calibrationInvitation?: CalibrationInvitation;
  onUseAngleMode(): void;
};

/** The placement, the number and the gauge. It fills its parent, and is all that renders as samples arrive. */
export function ReadoutPanel({
  liveReading,
  calibrationInvitation,
  onUseAngleMode,
}: ReadoutPanelProps) {
  const readout = useStore(liveReading.store, state => state.readout);
  const [layoutSize, handleLayout] = useLayoutSize();
  const isGaugeBeside =
    readout.status === 'ready' && layoutSize !== null && layoutSize.height < MIN_REGULAR_SIZE;
  return (
    <TurnedFrame quarterTurn={readout.quarterTurn}>
      <Content onLayout={handleLayout}>
        <PlacementStatus
          liveReading={liveReading}
          readout={readout}
          invitation={calibrationInvitation}
        />
        <Instrument $isRow={isGaugeBeside}>
          <ReadingValue
            readout={readout}
            digitScale={layoutSize ? computeDigitScale(layoutSize) : 1}
            isNarrow={isGaugeBeside}
          />
          {readout.status === 'ready' ? (
            <GaugeRow store={liveReading.store} readout={readout} />
          ) : (
            <PoseHelp
              status={readout.status}
              onSelectFace={liveReading.setUprightFace}
              onUseAngleMode={onUseAngleMode}
            />
          )}
        </Instrument>
      </Content>
    </TurnedFrame>
  );
}

const Content = styled(Fill)`
  padding: ${spacing.xs}px ${spacing.lg}px 6px;
`;

const Instrument = styled(Fill)<{ $isRow: boolean }>`
  flex-direction: ${({ $isRow }) => ($isRow ? 'row' : 'column')};
`;
