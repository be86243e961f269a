import { useState } from 'react';

import { useSettings } from '@/hooks/useSettings';
import type { AreaUnit } from '@/types/settings';

/**
 * The state of a form that starts in the default area unit. A change of that default resets the
 * form only while `isEmpty`, so that a typed number is never reinterpreted in another unit.
 */
export function useAreaDraft<Draft>(
  createDraft: (areaUnit: AreaUnit) => Draft,
  isEmpty: (draft: Draft) => boolean,
): [Draft, (draft: Draft) => void] {
  const { areaUnit } = useSettings();
  const [state, setState] = useState(() => ({ draft: createDraft(areaUnit), areaUnit }));
  const isOutdated = state.areaUnit !== areaUnit && isEmpty(state.draft);
  return [isOutdated ? createDraft(areaUnit) : state.draft, draft => setState({ draft, areaUnit })];
}
