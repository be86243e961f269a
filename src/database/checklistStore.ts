import { createId, getCurrentTime } from '@/domain/records/identity';
import type {
  Checklist,
  ChecklistItem,
  ChecklistItemChange,
  ChecklistStore,
} from '@/types/checklist';
import type { SqlCommand, SqlDatabase } from '@/types/sqlDatabase';

import { buildSiteActivityUpdate } from './siteCommands';
import { buildInsert } from './sqlCommands';
import { selectTemplate } from './templateStore';

const SELECT_CHECKLISTS = `SELECT id, site_id AS siteId, template_id AS templateId, name,
    created_at AS createdAt,
    (SELECT json_group_array(
        json_object('id', id, 'order', item_order, 'text', text, 'state', state, 'note', note,
          'photoId', photo_id) ORDER BY item_order)
      FROM checklist_item WHERE checklist_id = checklist.id) AS items
  FROM checklist`;

type ChecklistRow = Omit<Checklist, 'items'> & { items: string };

function parseChecklistRow(row: ChecklistRow): Checklist {
  return { ...row, items: JSON.parse(row.items) as ChecklistItem[] };
}

function buildItemUpdates({ id, state, note, photoId }: ChecklistItemChange): SqlCommand[] {
  return Object.entries({ state, note: note?.trim(), photo_id: photoId }).flatMap(
    ([column, value]) =>
      value === undefined
        ? []
        : { sql: `UPDATE checklist_item SET ${column} = ? WHERE id = ?`, params: [value, id] },
  );
}

export function createChecklistStore(database: SqlDatabase): ChecklistStore {
  return {
    async listChecklists(siteId) {
      const rows = await database.executeQuery<ChecklistRow>({
        sql: `${SELECT_CHECKLISTS} WHERE site_id = ? ORDER BY created_at DESC, rowid DESC`,
        params: [siteId],
      });
      return rows.map(parseChecklistRow);
    },

    async getChecklist(id) {
      const [row] = await database.executeQuery<ChecklistRow>({
        sql: `${SELECT_CHECKLISTS} WHERE id = ?`,
        params: [id],
      });
      return row ? parseChecklistRow(row) : null;
    },

    async startChecklist({ siteId, templateId }) {
      const template = await selectTemplate(database, templateId);
      if (!template) {
        throw new Error(`templateId ${templateId} matches no template`);
      }
      const id = createId();
      await database.executeBatch([
        buildSiteActivityUpdate('site', siteId),
        buildInsert('checklist', {
          id,
          site_id: siteId,
          template_id: templateId,
          name: template.name,
          created_at: getCurrentTime(),
        }),
        ...template.items.map((text, index) =>
          buildInsert('checklist_item', {
            id: createId(),
            checklist_id: id,
            item_order: index,
            text,
            state: 'unset',
            note: '',
          }),
        ),
      ]);
      return id;
    },

    updateChecklistItem: change =>
      database.executeBatch([
        buildSiteActivityUpdate('checklist_item', change.id),
        ...buildItemUpdates(change),
      ]),

    deleteChecklist: id =>
      database.executeBatch([
        buildSiteActivityUpdate('checklist', id),
        { sql: 'DELETE FROM checklist WHERE id = ?', params: [id] },
      ]),
  };
}
