import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { ActiveFilterChips } from '@/components/history/ActiveFilterChips';
import { FilterSheet } from '@/components/history/FilterSheet';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { MeasurementTimeline } from '@/components/records/MeasurementTimeline';
import { listActiveFilters, type HistoryFilters } from '@/domain/records/historyFilters';
import { useMeasurementSearch } from '@/hooks/useMeasurements';
import type { RouteProps } from '@/navigation/routes';

const NO_MATCHES = {
  icon: SearchX,
  title: 'No matches',
  message: 'Try fewer words or fewer filters.',
};
const NO_RECORDS = {
  icon: History,
  title: 'No measurements yet',
  message: 'Save a reading on Measure or a result on Calc, and it will be listed here.',
};

export function HistoryScreen({ route }: RouteProps<'History'>) {
  const [searchText, setSearchText] = useState(route.params?.query ?? '');
  const [filters, setFilters] = useState<HistoryFilters>({});
  const { showSheet } = useOverlayHost();
  const filter = { ...filters, query: searchText };
  const query = useMeasurementSearch(filter);
  const hasFilters = listActiveFilters(filters).length > 0;

  function handleEditFilters() {
    showSheet(closeSheet => (
      <FilterSheet initialFilters={filters} onApply={setFilters} onClose={closeSheet} />
    ));
  }

  const footer = (
    <>
      {hasFilters && <ActiveFilterChips filters={filters} onChange={setFilters} />}
      <Row>
        <SearchBar value={searchText} onChangeText={setSearchText} />
        <IconButton
          label="Filters"
          icon={SlidersHorizontal}
          color="onPrimary"
          background="primary"
          onPress={handleEditFilters}
        />
      </Row>
    </>
  );
  return (
    <Screen title="History" footer={footer}>
      <QueryContent query={query}>
        {() => (
          <MeasurementTimeline
            query={query}
            scrollResetKey={JSON.stringify(filter)}
            isSiteNameVisible
            emptyState={
              <EmptyState {...(hasFilters || searchText !== '' ? NO_MATCHES : NO_RECORDS)} />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
