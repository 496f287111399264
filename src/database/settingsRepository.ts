import type { Settings } from '@/domain/settings/settings';

import type { Database } from './createDatabase';

/** Returns only the settings that were stored. The others keep their defaults. */
export async function selectSettings(database: Database): Promise<Partial<Settings>> {
  const rows = await database.selectFrom('settings').selectAll().execute();
  return Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.valueJson)]));
}

export async function upsertSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({ name, valueJson: JSON.stringify(value) }));
  await database.replaceInto('settings').values(rows).execute();
}
