import { useNavigation } from '@react-navigation/native';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';

import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import {
  formatResultSource,
  formatResultValue,
  JUDGMENT_LABELS,
} from '@/domain/records/formatMeasurement';
import { formatTimeOfDay } from '@/domain/records/formatTime';
import { colors } from '@/theme';
import type { Measurement } from '@/types/measurement';

import { ResultSummary } from './ResultSummary';
import { TagList } from './TagList';

/** A screen reader treats the card as one element, so the label carries its content. */
function formatAccessibilityLabel(measurement: Measurement, isSiteNameVisible: boolean): string {
  return [
    `#${measurement.sequenceNumber}`,
    formatResultValue(measurement),
    measurement.kind !== 'calc' && JUDGMENT_LABELS[measurement.judgment],
    formatResultSource(measurement),
    isSiteNameVisible && measurement.siteName,
    formatTimeOfDay(measurement.createdAt),
    ...measurement.tagLabels,
    measurement.memo,
  ]
    .filter(Boolean)
    .join(', ');
}

type MeasurementCardProps = { measurement: Measurement; isSiteNameVisible: boolean };

export function MeasurementCard({ measurement, isSiteNameVisible }: MeasurementCardProps) {
  const navigation = useNavigation();
  const { id, sequenceNumber, memo } = measurement;
  return (
    <Touchable
      testID="measurement-row"
      aria-label={formatAccessibilityLabel(measurement, isSiteNameVisible)}
      onPress={() => navigation.navigate('MeasurementDetail', { measurementId: id })}
    >
      <Card>
        <Row>
          <Fill>
            <Text variant="label" numberOfLines={1}>
              {isSiteNameVisible
                ? `#${sequenceNumber} · ${measurement.siteName}`
                : `#${sequenceNumber}`}
            </Text>
          </Fill>
          {measurement.audioPath !== null && <Mic size={16} color={colors.textSecondary} />}
          {measurement.photoId !== null && <Image size={16} color={colors.textSecondary} />}
          <Text variant="caption" color="textSecondary">
            {formatTimeOfDay(measurement.createdAt)}
          </Text>
        </Row>
        <ResultSummary result={measurement} />
        <TagList labels={measurement.tagLabels} />
        {memo !== '' && <Text numberOfLines={2}>{memo}</Text>}
      </Card>
    </Touchable>
  );
}
