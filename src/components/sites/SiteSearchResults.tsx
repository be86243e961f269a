import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { MeasurementTimeline } from '@/components/records/MeasurementTimeline';
import { formatCount } from '@/domain/text/formatCount';
import { filterByQuery } from '@/domain/text/searchKey';
import { useMeasurementSearch } from '@/hooks/useMeasurements';
import { spacing } from '@/theme';
import type { Site } from '@/types/site';

import { SiteRow } from './SiteRow';

function renderHeading(key: string, title: string): ReactElement {
  return (
    <Heading key={key} role="heading" variant="heading">
      {title}
    </Heading>
  );
}

function renderSite(site: Site): ReactElement {
  return (
    <SiteEntry key={site.id}>
      <SiteRow site={site} />
    </SiteEntry>
  );
}

type SiteSearchResultsProps = { sites: Site[]; searchText: string };

/** The sites whose name matches, followed by the matching measurements. */
export function SiteSearchResults({ sites, searchText }: SiteSearchResultsProps) {
  const query = useMeasurementSearch({ query: searchText });
  const leadingRows = filterByQuery(sites, searchText, site => site.name).map(renderSite);
  if (leadingRows.length > 0) {
    leadingRows.unshift(renderHeading('sites', formatCount(leadingRows.length, 'site')));
  }
  if (query.data?.length) {
    leadingRows.push(renderHeading('measurements', 'Measurements'));
  }
  return (
    <MeasurementTimeline
      query={query}
      leadingRows={leadingRows}
      scrollResetKey={searchText}
      isSiteNameVisible
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No matches"
          message="Check the spelling, or try fewer words."
        />
      }
    />
  );
}

const Heading = styled(Text)`
  padding-top: ${spacing.sm}px;
`;

const SiteEntry = styled.View`
  padding: ${spacing.xs}px 0;
`;
