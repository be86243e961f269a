import { View } from 'react-native';
import styled from 'styled-components/native';

import { JudgmentBadge } from '@/components/common/JudgmentBadge';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { formatTolerance } from '@/domain/measurement/formatReadout';
import { formatAcceptedRange } from '@/domain/target/target';
import { colors, radii, spacing } from '@/theme';

/** A null value is one whose field is empty or invalid. */
type AcceptedRangeProps = { targetDeg: number | null; thresholdDeg: number | null };

export function AcceptedRange({ targetDeg, thresholdDeg }: AcceptedRangeProps) {
  return (
    <Panel accessible aria-live="polite" $gap="md">
      {targetDeg === null || thresholdDeg === null ? (
        <Text color="textSecondary">The OK range will show here</Text>
      ) : (
        <>
          <JudgmentBadge judgment="OK" />
          <View>
            <Text testID="accepted-range" variant="title" isTabular>
              {formatAcceptedRange(targetDeg, thresholdDeg)}
            </Text>
            <Text variant="caption" color="textSecondary">
              Target {formatTolerance(targetDeg, thresholdDeg)}
            </Text>
          </View>
        </>
      )}
    </Panel>
  );
}

const Panel = styled(Row)`
  min-height: 58px;
  justify-content: center;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.surfaceMuted};
`;
