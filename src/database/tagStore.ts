import type { SqlDatabase } from '@/types/sqlDatabase';
import type { Tag, TagStore } from '@/types/tag';

export function createTagStore(database: SqlDatabase): TagStore {
  return {
    listTags: () =>
      database.executeQuery<Tag>({
        sql: 'SELECT id, label FROM tag ORDER BY last_used_at DESC, label_key',
      }),
  };
}
