import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ResultSummary } from '@/components/records/ResultSummary';
import { formatResultValue, JUDGMENT_LABELS } from '@/domain/records/formatMeasurement';
import { formatDateTime } from '@/domain/records/formatTime';
import type { Measurement } from '@/types/measurement';

type ReadingOptionProps = { measurement: Measurement; onPress(): void };

export function ReadingOption({ measurement, onPress }: ReadingOptionProps) {
  const { sequenceNumber, siteName, judgment, tagLabels, memo } = measurement;
  const title = `#${sequenceNumber} · ${siteName}`;
  const notes = [...tagLabels, memo].filter(Boolean).join(' · ');
  return (
    <Touchable
      testID="reading-option"
      aria-label={`${title}, ${formatResultValue(measurement)}, ${JUDGMENT_LABELS[judgment]}`}
      onPress={onPress}
    >
      <Card>
        <Row>
          <Fill>
            <Text variant="label" numberOfLines={1}>
              {title}
            </Text>
          </Fill>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(measurement.createdAt)}
          </Text>
        </Row>
        <ResultSummary result={measurement} />
        {notes !== '' && <Text numberOfLines={1}>{notes}</Text>}
      </Card>
    </Touchable>
  );
}
