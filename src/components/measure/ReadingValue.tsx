import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import styled from 'styled-components/native';

import { JudgmentBadge } from '@/components/common/JudgmentBadge';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatReadoutSlope, formatReadoutValue } from '@/domain/measurement/formatReadout';
import type { Readout, ReadyReadout } from '@/domain/measurement/readout';
import { useRememberChoice, useSettings } from '@/hooks/useSettings';
import { colors, sizes, spacing, typography } from '@/theme';
import type { SlopeUnit } from '@/types/settings';

const NEXT_SLOPE_UNIT: Record<SlopeUnit, SlopeUnit> = {
  mmPerM: 'percent',
  percent: 'sun',
  sun: 'ratio',
  ratio: 'mmPerM',
};

function SlopeValue({ readout }: { readout: ReadyReadout }) {
  const { slopeUnit } = useSettings();
  const rememberChoice = useRememberChoice();
  const slope = formatReadoutSlope(readout, slopeUnit);
  const slopeText = (
    <Text testID="reading-slope" variant="heading" isTabular>
      {slope}
    </Text>
  );
  if (readout.isUpright) {
    return slopeText;
  }
  return (
    <Touchable
      aria-label={`Slope ${slope}`}
      accessibilityHint="Changes the unit"
      onPress={() => rememberChoice({ slopeUnit: NEXT_SLOPE_UNIT[slopeUnit] })}
    >
      <Row $gap="xs">
        {slopeText}
        <ChevronsUpDown size={16} color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}

function ReadingDetails({ readout, isNarrow }: { readout: ReadyReadout; isNarrow: boolean }) {
  const badge = (
    <JudgmentBadge testID="judgment-badge" judgment={readout.result.judgment} isLarge />
  );
  const slope = <SlopeValue readout={readout} />;
  return isNarrow ? (
    <DetailColumn>
      {badge}
      {slope}
    </DetailColumn>
  ) : (
    <DetailRow>
      <BadgeSlot>{badge}</BadgeSlot>
      <Fill>{slope}</Fill>
    </DetailRow>
  );
}

type ReadingValueProps = {
  readout: Readout;
  /** Multiplies the size of the digits, which follow the available space and not the system's text size. */
  digitScale: number;
  /** Takes half the width, with the slope below the badge. */
  isNarrow: boolean;
};

/** The large number, above its badge and the same value as a slope. */
export function ReadingValue({ readout, digitScale, isNarrow }: ReadingValueProps) {
  const { fontSize, lineHeight } = typography.reading;
  return (
    <Container $isNarrow={isNarrow}>
      <Text
        testID="reading-value"
        variant="reading"
        color={readout.status === 'ready' ? 'text' : 'placeholder'}
        align="center"
        isTabular
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: fontSize * digitScale, lineHeight: lineHeight * digitScale }}
      >
        {formatReadoutValue(readout)}
      </Text>
      {readout.status === 'ready' && <ReadingDetails readout={readout} isNarrow={isNarrow} />}
    </Container>
  );
}

const Container = styled.View<{ $isNarrow: boolean }>`
  min-width: ${({ $isNarrow }) => ($isNarrow ? 50 : 100)}%;
`;

const DetailColumn = styled.View`
  align-items: center;
  gap: ${spacing.xs}px;
`;

const DetailRow = styled(Row)`
  height: ${sizes.touchTarget}px;
  margin-bottom: 6px;
`;

const BadgeSlot = styled.View`
  min-width: 45%;
  align-items: flex-end;
`;
