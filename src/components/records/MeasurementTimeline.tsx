import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import type { MeasurementsQuery } from '@/hooks/useMeasurements';
import { spacing } from '@/theme';

import { TimelineEntry } from './TimelineEntry';

type MeasurementTimelineProps = {
  query: MeasurementsQuery;
  emptyState: ReactElement;
  isSiteNameVisible?: boolean;
  /** Keyed rows above the measurements, virtualized with them. */
  leadingRows?: ReactElement[];
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string;
};

/** The measurements of `query`, newest first, grouped by day and loaded by page. */
export function MeasurementTimeline({
  query,
  emptyState,
  isSiteNameVisible = false,
  leadingRows = [],
  scrollResetKey,
}: MeasurementTimelineProps) {
  const listRef = useRef<FlatList<ReactElement>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // Read during render, because React Query re-renders only for the properties that were read.
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isError;

  function handleEndReached() {
    if (canFetchNextPage) {
      query.fetchNextPage();
    }
  }

  const entries = (query.data ?? []).map((measurement, index, measurements) => {
    const previous = measurements[index - 1];
    return (
      <TimelineEntry
        key={measurement.id}
        measurement={measurement}
        isFirstOfDay={!previous || !isSameDay(previous.createdAt, measurement.createdAt)}
        isSiteNameVisible={isSiteNameVisible}
      />
    );
  });
  const errorFooter = (
    <Column>
      <Notice tone="error" message="Could not load the measurements." />
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
      />
    </Column>
  );
  return (
    <FlatList
      ref={listRef}
      data={[...leadingRows, ...entries]}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={5}
      ListEmptyComponent={query.isSuccess ? emptyState : null}
      ListFooterComponent={query.isError ? errorFooter : null}
      renderItem={({ item }) => item}
      onEndReachedThreshold={2}
      onEndReached={handleEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
