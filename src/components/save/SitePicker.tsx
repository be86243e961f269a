import Plus from 'lucide-react-native/icons/plus';

import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Column, WrappingRow } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { TextField } from '@/components/common/TextField';
import { MAX_LENGTH } from '@/constants/limits';
import { filterByQuery } from '@/domain/text/searchKey';
import type { Site, SiteChoice } from '@/types/site';

import type { SiteChoiceState } from './useSiteChoice';

const MAX_SUGGESTION_COUNT = 4;

/** The most recent sites with the chosen one, or the sites that match the typed name. */
function selectSuggestions(sites: Site[], choice: SiteChoice): Site[] {
  if (choice.type === 'new') {
    return filterByQuery(sites, choice.name, site => site.name).slice(0, MAX_SUGGESTION_COUNT);
  }
  return sites.filter((site, index) => index < MAX_SUGGESTION_COUNT || site.id === choice.id);
}

export function SitePicker({ state }: { state: SiteChoiceState }) {
  const { sitesQuery, choice, setChoice, nameError } = state;
  return (
    <QueryContent query={sitesQuery}>
      {sites => (
        <Column>
          {sites.length > 0 && (
            <Field label="Site">
              <WrappingRow role="radiogroup" aria-label="Site">
                {selectSuggestions(sites, choice).map(({ id, name }) => (
                  <Chip
                    key={id}
                    role="radio"
                    label={name}
                    isSelected={choice.type === 'existing' && choice.id === id}
                    onPress={() => setChoice({ type: 'existing', id })}
                  />
                ))}
                <Chip
                  role="radio"
                  icon={Plus}
                  label={sites.length > MAX_SUGGESTION_COUNT ? 'Other or new site' : 'New site'}
                  isSelected={choice.type === 'new'}
                  onPress={() =>
                    setChoice(choice.type === 'new' ? choice : { type: 'new', name: '' })
                  }
                />
              </WrappingRow>
            </Field>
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
