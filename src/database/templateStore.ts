import { createId } from '@/domain/records/identity';
import type { SqlDatabase } from '@/types/sqlDatabase';
import type { ChecklistTemplate, TemplateStore } from '@/types/template';

import { buildInsert } from './sqlCommands';

const SELECT_TEMPLATES = 'SELECT id, name, items FROM checklist_template';

type TemplateRow = Omit<ChecklistTemplate, 'items'> & { items: string };

function parseTemplateRow(row: TemplateRow): ChecklistTemplate {
  return { ...row, items: JSON.parse(row.items) as string[] };
}

export async function selectTemplate(database: SqlDatabase, id: string) {
  const [row] = await database.executeQuery<TemplateRow>({
    sql: `${SELECT_TEMPLATES} WHERE id = ?`,
    params: [id],
  });
  return row ? parseTemplateRow(row) : null;
}

export function createTemplateStore(database: SqlDatabase): TemplateStore {
  return {
    async listTemplates() {
      const rows = await database.executeQuery<TemplateRow>({
        sql: `${SELECT_TEMPLATES} ORDER BY name COLLATE NOCASE, rowid`,
      });
      return rows.map(parseTemplateRow);
    },

    getTemplate: id => selectTemplate(database, id),

    async createTemplate({ name, items }) {
      const id = createId();
      await database.executeBatch([
        buildInsert('checklist_template', { id, name: name.trim(), items: JSON.stringify(items) }),
      ]);
      return id;
    },

    updateTemplate: ({ id, name, items }) =>
      database.executeBatch([
        {
          sql: 'UPDATE checklist_template SET name = ?, items = ? WHERE id = ?',
          params: [name.trim(), JSON.stringify(items), id],
        },
      ]),

    deleteTemplate: id =>
      database.executeBatch([{ sql: 'DELETE FROM checklist_template WHERE id = ?', params: [id] }]),
  };
}
