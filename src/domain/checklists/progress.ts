import type { ChecklistItem, ChecklistItemState } from '@/types/checklist';
import type { Judgment } from '@/types/reading';

export type ChecklistProgress = {
  /** Items set to OK, NG or NA. */
  answeredCount: number;
  itemCount: number;
  okCount: number;
  ngCount: number;
};

export function computeProgress(items: Pick<ChecklistItem, 'state'>[]): ChecklistProgress {
  const countItems = (state: ChecklistItemState) =>
    items.filter(item => item.state === state).length;
  return {
    answeredCount: items.length - countItems('unset'),
    itemCount: items.length,
    okCount: countItems('OK'),
    ngCount: countItems('NG'),
  };
}

/** "3/12": answered items over all items. */
export function formatProgress({ answeredCount, itemCount }: ChecklistProgress): string {
  return `${answeredCount}/${itemCount}`;
}

/** NG from the first NG item. OK requires every item answered and at least one of them OK. */
export function judgeProgress({
  answeredCount,
  itemCount,
  okCount,
  ngCount,
}: ChecklistProgress): Judgment {
  if (ngCount > 0) {
    return 'NG';
  }
  return answeredCount === itemCount && okCount > 0 ? 'OK' : 'NONE';
}

export function formatOutcome(progress: ChecklistProgress): string {
  const remainingCount = progress.itemCount - progress.answeredCount;
  const labels: Record<Judgment, string> = {
    OK: 'OK',
    NG: `${progress.ngCount} NG`,
    NONE: remainingCount > 0 ? `${remainingCount} to check` : 'All NA',
  };
  return labels[judgeProgress(progress)];
}
