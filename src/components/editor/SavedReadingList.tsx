import Ruler from 'lucide-react-native/icons/ruler';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Text } from '@/components/common/Text';
import { useMeasurementSearch } from '@/hooks/useMeasurements';
import type { AngleResult, LevelResult } from '@/types/measurement';

import { ReadingOption } from './ReadingOption';

const NO_READINGS = {
  icon: Ruler,
  title: 'No saved readings',
  message: 'Take a live reading now. Readings that you save on Measure are listed here.',
};

const NO_MATCHES = {
  icon: SearchX,
  title: 'No matching readings',
  message: 'Try another site name, tag or word from a memo.',
};

type SavedReadingListProps = {
  searchText: string;
  onSelect(result: AngleResult | LevelResult): void;
};

/** The angle and level measurements of every site, newest first, a page at a time. */
export function SavedReadingList({ searchText, onSelect }: SavedReadingListProps) {
  const query = useMeasurementSearch({ query: searchText });
  const readings = query.data?.filter(measurement => measurement.kind !== 'calc') ?? [];
  if (query.isSuccess && readings.length === 0 && !query.hasNextPage) {
    return <EmptyState {...(searchText === '' ? NO_READINGS : NO_MATCHES)} />;
  }
  return (
    <QueryContent query={query}>
      {() => (
        <Column>
          <Text variant="label" color="textSecondary">
            Saved readings, newest first
          </Text>
          {readings.map(reading => (
            <ReadingOption
              key={reading.id}
              measurement={reading}
              onPress={() => onSelect(reading)}
            />
          ))}
          {query.hasNextPage && (
            <Button
              label="Show older"
              variant="secondary"
              isBusy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </Column>
      )}
    </QueryContent>
  );
}
