import { isSameText } from '@/domain/text/searchKey';
import type { Site } from '@/types/site';

/** Returns the message to show beside the field, or null. `editedSite` may keep its own name. */
export function validateUniqueSiteName(
  name: string,
  sites: Site[],
  editedSite?: Site,
): string | null {
  const isUnchanged = editedSite !== undefined && isSameText(editedSite.name, name);
  return !isUnchanged && sites.some(site => isSameText(site.name, name))
    ? 'Another site has this name'
    : null;
}
