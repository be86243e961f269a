import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import type { Settings, SettingsStore } from '@/types/settings';
import type { SqlDatabase } from '@/types/sqlDatabase';

import { buildInsert } from './sqlCommands';

export function createSettingsStore(database: SqlDatabase): SettingsStore {
  return {
    async getSettings() {
      const rows = await database.executeQuery<{ name: string; value: string }>({
        sql: 'SELECT name, value FROM setting',
      });
      const storedSettings: Partial<Settings> = Object.fromEntries(
        rows.map(row => [row.name, JSON.parse(row.value)]),
      );
      return { ...DEFAULT_SETTINGS, ...storedSettings };
    },

    async updateSettings(changes) {
      const commands = Object.entries(changes).map(([name, value]) =>
        buildInsert(
          'setting',
          { name, value: JSON.stringify(value) },
          'ON CONFLICT DO UPDATE SET value = excluded.value',
        ),
      );
      if (commands.length > 0) {
        await database.executeBatch(commands);
      }
    },
  };
}
