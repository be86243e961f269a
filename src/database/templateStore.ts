import type { TemplateStore } from '@/types/template';
import type { SqlDatabase } from '@/types/sqlDatabase';

export function createTemplateStore(_database: SqlDatabase): TemplateStore {
  return {};
}
