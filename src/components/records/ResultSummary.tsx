import { JudgmentBadge } from '@/components/common/JudgmentBadge';
import { Column, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { formatResultContext, formatResultValue } from '@/domain/records/formatMeasurement';
import type { MeasurementResult } from '@/types/measurement';

type ResultSummaryProps = { result: MeasurementResult; isLarge?: boolean };

/** A result's value and badge, above a line that says how it was obtained. */
export function ResultSummary({ result, isLarge = false }: ResultSummaryProps) {
  return (
    <Column $gap="xs">
      <Row>
        <Fill>
          <Text variant={isLarge ? 'value' : 'title'}>{formatResultValue(result)}</Text>
        </Fill>
        {result.kind !== 'calc' && <JudgmentBadge judgment={result.judgment} />}
      </Row>
      <Text variant={isLarge && result.kind === 'calc' ? 'body' : 'caption'} color="textSecondary">
        {formatResultContext(result)}
      </Text>
    </Column>
  );
}
