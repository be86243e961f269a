import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { Column, Fill, Row } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { MAX_LENGTH } from '@/constants/limits';
import { filterByQuery } from '@/domain/text/searchKey';
import type { Site, SiteChoice } from '@/types/site';

import { SuggestionRow } from './SuggestionRow';
import type { SiteChoiceState } from './useSiteChoice';

const MAX_SUGGESTION_COUNT = 4;

/** The sites that match the typed name, or `firstSiteId` followed by the most recent sites. */
function selectSuggestions(sites: Site[], choice: SiteChoice, firstSiteId: string | null): Site[] {
  const candidates =
    choice.type === 'new'
      ? filterByQuery(sites, choice.name, site => site.name)
      : [
          ...sites.filter(site => site.id === firstSiteId),
          ...sites.filter(site => site.id !== firstSiteId),
        ];
  return candidates.slice(0, MAX_SUGGESTION_COUNT);
}

export function SitePicker({ state }: { state: SiteChoiceState }) {
  const { sitesQuery, choice, setChoice, nameError } = state;
  // A site found by name moves to the start of the row, where it is visible without scrolling.
  const [firstSiteId, setFirstSiteId] = useState<string | null>(null);

  function handleSelectSite(id: string) {
    if (choice.type === 'new') {
      setFirstSiteId(id);
    }
    setChoice({ type: 'existing', id });
  }

  return (
    <QueryContent query={sitesQuery}>
      {sites => (
        <Column>
          {sites.length > 0 && (
            <View role="radiogroup" aria-label="Site">
              <Row>
                <Fill>
                  <Text variant="label" color="textSecondary">
                    Site
                  </Text>
                </Fill>
                <Chip
                  role="radio"
                  icon={Plus}
                  label={sites.length > MAX_SUGGESTION_COUNT ? 'Other or new site' : 'New site'}
                  isSelected={choice.type === 'new'}
                  onPress={() =>
                    setChoice(choice.type === 'new' ? choice : { type: 'new', name: '' })
                  }
                />
              </Row>
              {/* The key resets the scroll offset when the suggestions change. */}
              <SuggestionRow key={choice.type === 'new' ? `new:${choice.name}` : 'existing'}>
                {selectSuggestions(sites, choice, firstSiteId).map(({ id, name }) => (
                  <SiteChip
                    key={id}
                    role="radio"
                    label={name}
                    isSelected={choice.type === 'existing' && choice.id === id}
                    onPress={() => handleSelectSite(id)}
                  />
                ))}
              </SuggestionRow>
            </View>
          )}
          {choice.type === 'new' && (
            <TextField
              label="Site name"
              placeholder="Client or address"
              value={choice.name}
              error={nameError}
              characterLimit={MAX_LENGTH.siteName}
              autoFocus={sites.length > 0}
              onChangeText={name => setChoice({ type: 'new', name })}
            />
          )}
        </Column>
      )}
    </QueryContent>
  );
}

/** Narrow enough that part of the next chip shows on a 360-point screen. */
const SiteChip = styled(Chip)`
  max-width: 296px;
`;
