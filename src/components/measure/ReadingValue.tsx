import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { JudgmentBadge } from '@/components/common/JudgmentBadge';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatReadoutSlope, formatReadoutValue } from '@/domain/measurement/formatReadout';
import type { Readout, ReadyReadout } from '@/domain/measurement/readout';
import { useRememberChoice, useSettings } from '@/hooks/useSettings';
import { colors, sizes, typography } from '@/theme';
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
    <Text testID="reading-slope" variant="title" isTabular numberOfLines={1}>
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

type ReadingValueProps = {
  readout: Readout;
  /** Multiplies the size of the digits, which follow the available space and not the system's text size. */
  digitScale: number;
};

/** The large number, above its badge and the same value as a slope. */
export function ReadingValue({ readout, digitScale }: ReadingValueProps) {
  const { fontSize, lineHeight } = typography.reading;
  return (
    <View>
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
      {readout.status === 'ready' && (
        <DetailRow $gap="lg">
          <BadgeSlot>
            <JudgmentBadge testID="judgment-badge" judgment={readout.result.judgment} isLarge />
          </BadgeSlot>
          <Fill>
            <SlopeValue readout={readout} />
          </Fill>
        </DetailRow>
      )}
    </View>
  );
}

const DetailRow = styled(Row)`
  height: ${sizes.touchTarget}px;
  margin-bottom: 6px;
`;

const BadgeSlot = styled.View`
  width: 45%;
  align-items: flex-end;
`;
