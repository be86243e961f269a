import styled from 'styled-components/native';

import { JudgmentBadge } from '@/components/common/JudgmentBadge';
import { Column, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { formatResultContext, formatResultValue } from '@/domain/records/formatMeasurement';
import type { MeasurementResult } from '@/types/measurement';

type ResultSummaryProps = { result: MeasurementResult; isLarge?: boolean };

/** A result's value and badge, above a line that says how it was obtained. */
export function ResultSummary({ result, isLarge = false }: ResultSummaryProps) {
  return (
    <Column $gap="xs">
      <ValueRow>
        <Text variant={isLarge ? 'value' : 'title'}>{formatResultValue(result)}</Text>
        {result.kind !== 'calc' && <JudgmentBadge judgment={result.judgment} />}
      </ValueRow>
      <Text variant={isLarge && result.kind === 'calc' ? 'body' : 'caption'} color="textSecondary">
        {formatResultContext(result)}
      </Text>
    </Column>
  );
}

/** The badge wraps before the value does, so that "Y" stays beside its number. */
const ValueRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
`;
