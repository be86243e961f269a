import { memo } from 'react';
import styled from 'styled-components/native';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { formatDayHeading } from '@/domain/records/formatTime';
import { colors, radii, spacing } from '@/theme';
import type { Measurement } from '@/types/measurement';

import { MeasurementCard } from './MeasurementCard';

type TimelineEntryProps = {
  measurement: Measurement;
  isFirstOfDay: boolean;
  isSiteNameVisible: boolean;
};

export const TimelineEntry = memo(({ isFirstOfDay, ...cardProps }: TimelineEntryProps) => (
  <>
    {isFirstOfDay && (
      <DayHeading>
        <DayMarker />
        <Text role="heading" variant="label" color="textSecondary">
          {formatDayHeading(cardProps.measurement.createdAt)}
        </Text>
      </DayHeading>
    )}
    <EntryBody>
      <MeasurementCard {...cardProps} />
    </EntryBody>
  </>
));

const DayHeading = styled(Row)`
  padding: ${spacing.sm}px 0;
`;

const DayMarker = styled.View`
  width: 10px;
  height: 10px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.primary};
`;

const EntryBody = styled.View`
  margin-left: ${spacing.xs}px;
  padding: 0 0 ${spacing.sm}px ${spacing.md}px;
  border-left-width: 2px;
  border-left-color: ${colors.border};
`;
