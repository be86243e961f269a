import type { ChecklistStore } from '@/types/checklist';
import type { SqlDatabase } from '@/types/sqlDatabase';

export function createChecklistStore(_database: SqlDatabase): ChecklistStore {
  return {};
}
