import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Text } from '@/components/common/Text';
import { formatDayHeading } from '@/domain/records/formatTime';
import { useMeasurements } from '@/hooks/useMeasurements';
import { colors, radii, spacing } from '@/theme';
import type { Measurement, MeasurementFilter } from '@/types/measurement';

import { MeasurementCard } from './MeasurementCard';

type TimelineEntryProps = {
  measurement: Measurement;
  isFirstOfDay: boolean;
  isSiteNameVisible: boolean;
};

const TimelineEntry = memo(({ isFirstOfDay, ...cardProps }: TimelineEntryProps) => (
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

type MeasurementTimelineProps = {
  filter: MeasurementFilter;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** The measurements that match `filter`, newest first, grouped by day and loaded by page. */
export function MeasurementTimeline({ filter, header, emptyState }: MeasurementTimelineProps) {
  const query = useMeasurements(filter);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <QueryContent query={query}>
      {measurements => (
        <FlatList
          data={measurements}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={6}
          windowSize={7}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            query.isFetchNextPageError ? (
              <Button label="Load more" variant="secondary" onPress={handleEndReached} />
            ) : null
          }
          onEndReached={handleEndReached}
          renderItem={({ item, index }) => {
            const previous = measurements[index - 1];
            return (
              <TimelineEntry
                measurement={item}
                isFirstOfDay={!previous || !isSameDay(previous.createdAt, item.createdAt)}
                isSiteNameVisible={filter.siteId === undefined}
              />
            );
          }}
        />
      )}
    </QueryContent>
  );
}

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

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
