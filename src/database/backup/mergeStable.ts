import { sql, type RawBuilder } from 'kysely';

import { STABLE_ITEM_KINDS, type StableItemKind } from '@/domain/stable/stable';

import type { Database } from '../createDatabase';
import { selectColumnNames } from './backupTables';

/** Rows of `backupId` and `phoneId`: the backup's items that the phone has under the same name and another id. */
function buildNameMatches(kind: StableItemKind): RawBuilder<unknown> {
  const table = sql.id(`${kind}s`);
  return sql`(
    SELECT backupItem.id AS backupId, phoneItem.id AS phoneId
    FROM backup.${table} AS backupItem JOIN main.${table} AS phoneItem USING (nameKey)
    WHERE backupItem.id NOT IN (SELECT id FROM main.${table})
  )`;
}

/** The phone's id for the item that the row `source` of the backup refers to. */
export function buildPhoneItemId(kind: StableItemKind): RawBuilder<unknown> {
  const backupId = sql.id('source', `${kind}Id`);
  return sql`coalesce((SELECT phoneId FROM ${buildNameMatches(kind)} WHERE backupId = ${backupId}), ${backupId})`;
}

/** A rider who typed a horse's name on a new phone before restoring still gets its other details back. */
async function completeNameMatches(
  transaction: Database,
  kind: StableItemKind,
  columnNames: readonly string[],
): Promise<void> {
  const table = sql.id(`${kind}s`);
  for (const column of columnNames.map((name) => sql.id(name))) {
    await sql`
      UPDATE main.${table} AS target SET ${column} = source.${column}
      FROM ${buildNameMatches(kind)} JOIN backup.${table} AS source ON source.id = backupId
      WHERE target.id = phoneId AND target.${column} IS NULL AND source.${column} IS NOT NULL
    `.execute(transaction);
  }
}

/** Rides and lessons that show "(deleted)" get their item back, also when it was added again under a new id. */
async function relinkDeletedItems(transaction: Database, kind: StableItemKind): Promise<void> {
  const column = sql.id(`${kind}Id`);
  for (const tableName of ['rides', 'lessons']) {
    await sql`
      UPDATE main.${sql.id(tableName)} SET ${column} = phoneId
      FROM ${buildNameMatches(kind)} WHERE ${column} = backupId
    `.execute(transaction);
  }
}

/** Adds the backup's horses, instructors and disciplines that the phone has under neither their id nor their name. */
export async function mergeStable(transaction: Database): Promise<void> {
  // A horse that is on the phone under its own id stays as it is, so a removed photo does not return.
  const { rows: existingHorses } = await sql<{ id: string }>`SELECT id FROM main.horses`.execute(transaction);

  for (const kind of STABLE_ITEM_KINDS) {
    const table = sql.id(`${kind}s`);
    const columnNames = await selectColumnNames(transaction, 'main', `${kind}s`);
    const columns = sql.join(columnNames.map((name) => sql.id(name)));
    await sql`
      INSERT INTO main.${table} (${columns}) SELECT ${columns} FROM backup.${table}
      WHERE true ON CONFLICT DO NOTHING
    `.execute(transaction);
    await completeNameMatches(transaction, kind, columnNames);
    await relinkDeletedItems(transaction, kind);
  }

  await sql`
    INSERT INTO main.horsePhotos (horseId, jpegBase64)
    SELECT ${buildPhoneItemId('horse')}, jpegBase64 FROM backup.horsePhotos AS source
    WHERE source.horseId NOT IN (${sql.join(existingHorses.map(({ id }) => id))})
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}
