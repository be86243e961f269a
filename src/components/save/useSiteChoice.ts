import { useState } from 'react';

import { validateSiteName } from '@/domain/records/validation';
import { isSameText } from '@/domain/text/searchKey';
import { useSites } from '@/hooks/useSites';
import type { SiteChoice } from '@/types/site';

export type SiteChoiceState = ReturnType<typeof useSiteChoice>;

/** The state of a `SitePicker`. It starts on the most recently active site, or on a new one. */
export function useSiteChoice() {
  const sitesQuery = useSites();
  const [userChoice, setChoice] = useState<SiteChoice | null>(null);
  const [isValidated, setIsValidated] = useState(false);

  const sites = sitesQuery.data ?? [];
  const choice: SiteChoice =
    userChoice ?? (sites[0] ? { type: 'existing', id: sites[0].id } : { type: 'new', name: '' });
  const nameError = choice.type === 'new' ? validateSiteName(choice.name) : null;

  /** Returns null, and shows the error, when the choice is invalid. */
  function validateChoice(): SiteChoice | null {
    setIsValidated(true);
    if (nameError !== null) {
      return null;
    }
    // Retyping an existing name must not split one site's records across two sites.
    const sameSite =
      choice.type === 'new' && sites.find(site => isSameText(site.name, choice.name));
    return sameSite ? { type: 'existing', id: sameSite.id } : choice;
  }

  return {
    sitesQuery,
    choice,
    setChoice,
    validateChoice,
    nameError: isValidated ? nameError : null,
    hasTypedName: choice.type === 'new' && choice.name !== '',
  };
}
