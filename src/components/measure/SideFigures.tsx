import styled from 'styled-components/native';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { computeDirection } from '@/domain/measurement/direction';
import { isFlatPlacement } from '@/domain/measurement/placement';
import type { ReadyReadout } from '@/domain/measurement/readout';
import { formatDegrees, formatSignedDegrees } from '@/domain/records/formatDegrees';

export const FIGURE_WIDTH = 76;
export const FIGURE_HEIGHT = 56;

type FigureProps = { label: string; value: string; testID?: string };

function Figure({ label, value, testID }: FigureProps) {
  return (
    <FigureBox accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text testID={testID} variant="title" isTabular>
        {value}
      </Text>
    </FigureBox>
  );
}

/** X and Y on the phone's back; otherwise the direction of fall and the deviation from the target. */
export function SideFigures({ readout }: { readout: ReadyReadout }) {
  const { placement, reading, result, isUpright } = readout;
  if (isFlatPlacement(placement)) {
    return (
      <Container>
        <Figure label="X" value={formatDegrees(reading.xDeg)} testID="reading-x" />
        <Figure label="Y" value={formatDegrees(reading.yDeg)} testID="reading-y" />
      </Container>
    );
  }
  return (
    <Container>
      <Figure
        label={isUpright ? 'Top leans' : 'Falls'}
        value={computeDirection(readout)?.label ?? '–'}
      />
      {result.kind === 'angle' && result.targetDeg !== null && (
        <Figure
          label="Off target"
          value={formatSignedDegrees(result.valueDeg - result.targetDeg)}
        />
      )}
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
`;

const FigureBox = styled.View`
  min-width: ${FIGURE_WIDTH}px;
  min-height: ${FIGURE_HEIGHT}px;
  align-items: center;
  justify-content: center;
`;
