import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { getErrorMessage } from '@/domain/text/errorMessage';
import { useUpdateChecklistItem } from '@/hooks/useChecklists';
import type { ChecklistItem, ChecklistItemChange, ChecklistItemState } from '@/types/checklist';

import { ItemNoteSheet } from './ItemNoteSheet';
import { ItemPhotoPicker } from './ItemPhotoPicker';

export type ItemHandlers = ReturnType<typeof useItemHandlers>['itemHandlers'];

type ItemFailure = { itemNumber: number; error: unknown };

function formatFailures(failures: ItemFailure[]): string | null {
  const lastFailure = failures.at(-1);
  if (!lastFailure) {
    return null;
  }
  const itemNumbers = failures.map(failure => failure.itemNumber).sort((a, b) => a - b);
  const noun = failures.length === 1 ? 'item' : 'items';
  return `${getErrorMessage(lastFailure.error)} Not saved: ${noun} ${itemNumbers.join(', ')}.`;
}

/**
 * Returns referentially stable handlers for `ChecklistItemCard`, and a message that names each item
 * whose last write failed.
 */
export function useItemHandlers(siteId: string) {
  const { blockSecondTap, showSheet, showToast } = useOverlayHost();
  const updateItem = useUpdateChecklistItem();
  const [failures, setFailures] = useState<ItemFailure[]>([]);

  async function storeChange(item: ChecklistItem, change: Omit<ChecklistItemChange, 'id'>) {
    const itemNumber = item.order + 1;
    const isOtherItem = (failure: ItemFailure) => failure.itemNumber !== itemNumber;
    try {
      await updateItem({ id: item.id, ...change });
      setFailures(current => current.filter(isOtherItem));
      return true;
    } catch (error) {
      setFailures(current => [...current.filter(isOtherItem), { itemNumber, error }]);
      return false;
    }
  }

  const onChangeState = useLatestCallback(
    async (item: ChecklistItem, state: ChecklistItemState) => {
      const isStored = await storeChange(item, { state });
      if (isStored && state === 'unset') {
        showToast({ message: `${item.state} cleared from item ${item.order + 1}` });
      }
      return isStored;
    },
  );

  const onEditNote = useLatestCallback((item: ChecklistItem) =>
    showSheet(closeSheet => <ItemNoteSheet item={item} onClose={closeSheet} />),
  );

  const onLinkPhoto = useLatestCallback((item: ChecklistItem) =>
    showSheet(closeSheet => <ItemPhotoPicker siteId={siteId} item={item} onClose={closeSheet} />),
  );

  const onUnlinkPhoto = useLatestCallback(async (item: ChecklistItem) => {
    if (await storeChange(item, { photoId: null })) {
      blockSecondTap();
      showToast({
        message: 'Photo unlinked',
        onUndo: () => updateItem({ id: item.id, photoId: item.photoId }),
      });
    }
  });

  return {
    itemHandlers: { onChangeState, onEditNote, onLinkPhoto, onUnlinkPhoto },
    errorMessage: formatFailures(failures),
  };
}
