import type { SqlDatabase } from '@/types/sqlDatabase';
import type { Tag, TagStore, TagUsage } from '@/types/tag';

export function createTagStore(database: SqlDatabase): TagStore {
  return {
    listTags: () =>
      database.executeQuery<Tag>({
        sql: 'SELECT id, label FROM tag ORDER BY last_used_at DESC, label_key',
      }),

    listTagUsage: () =>
      database.executeQuery<TagUsage>({
        sql: `SELECT id, label,
            (SELECT count(*) FROM measurement_tag WHERE tag_id = tag.id) AS measurementCount
          FROM tag ORDER BY label_key`,
      }),

    deleteTag: id => database.executeBatch([{ sql: 'DELETE FROM tag WHERE id = ?', params: [id] }]),
  };
}
