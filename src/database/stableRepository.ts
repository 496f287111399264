import type { Selectable } from 'kysely';

import type { GaitThresholds } from '@/domain/gait/gait';
import type { Horse, Stable, StableItem, StableItemKind, StableItemUsage } from '@/domain/stable/stable';
import type { StableItemFields } from '@/domain/stable/stableItemSchema';
import { foldText } from '@/domain/text/foldText';

import type { Database } from './createDatabase';
import type { HorsesTable } from './schema';

function readHorse(row: Selectable<HorsesTable>): Horse {
  const { id, name, breed, coatColor, notes, haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps } = row;
  const hasThresholds = haltMaxSpeedMps !== null && walkMaxSpeedMps !== null && trotMaxSpeedMps !== null;
  return {
    id,
    name,
    breed,
    coatColor,
    notes,
    isArchived: row.isArchived === 1,
    thresholds: hasThresholds ? { haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps } : null,
  };
}

// SQLite orders by code point, which would put "Éclair" after "Zorro".
function sortByName<Item extends StableItem>(items: Item[]): Item[] {
  return items.sort((first, second) => first.name.localeCompare(second.name));
}

export async function selectStable(database: Database): Promise<Stable> {
  const horseRows = await database.selectFrom('horses').selectAll().execute();
  return {
    horses: sortByName(horseRows.map(readHorse)),
    instructors: sortByName(
      await database.selectFrom('instructors').select(['id', 'name', 'notes']).execute(),
    ),
    disciplines: sortByName(await database.selectFrom('disciplines').select(['id', 'name']).execute()),
  };
}

export async function selectItemIdByName(
  database: Database,
  kind: StableItemKind,
  name: string,
): Promise<string | null> {
  const row = await database
    .selectFrom(`${kind}s`)
    .select('id')
    .where('nameKey', '=', foldText(name))
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Writes the fields that `kind` has. `createdAtMs` applies only to a new row. */
export async function upsertStableItem(
  database: Database,
  kind: StableItemKind,
  item: StableItemFields & { id: string; createdAtMs: number },
): Promise<void> {
  const { id, createdAtMs, name, notes, breed, coatColor } = item;
  const nameColumns = { name, nameKey: foldText(name) };
  const columns = {
    horse: { ...nameColumns, notes, breed, coatColor },
    instructor: { ...nameColumns, notes },
    discipline: nameColumns,
  }[kind];
  await database
    .insertInto(`${kind}s`)
    .values({ id, createdAtMs, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export async function deleteStableItem(database: Database, kind: StableItemKind, id: string): Promise<void> {
  await database.deleteFrom(`${kind}s`).where('id', '=', id).execute();
}

export async function selectItemUsage(
  database: Database,
  kind: StableItemKind,
  id: string,
): Promise<StableItemUsage> {
  async function countRows(table: 'rides' | 'lessons'): Promise<number> {
    const { rowCount } = await database
      .selectFrom(table)
      .select((builder) => builder.fn.countAll<number>().as('rowCount'))
      .where(`${kind}Id`, '=', id)
      .executeTakeFirstOrThrow();
    return rowCount;
  }
  return { rideCount: await countRows('rides'), lessonCount: await countRows('lessons') };
}

export async function selectHorsePhoto(database: Database, horseId: string): Promise<string | null> {
  const row = await database
    .selectFrom('horsePhotos')
    .select('jpegBase64')
    .where('horseId', '=', horseId)
    .executeTakeFirst();
  return row?.jpegBase64 ?? null;
}

/** `null` when the horse has no thresholds of its own, or does not exist. */
export async function selectHorseThresholds(
  database: Database,
  horseId: string,
): Promise<GaitThresholds | null> {
  const row = await database
    .selectFrom('horses')
    .select(['haltMaxSpeedMps', 'walkMaxSpeedMps', 'trotMaxSpeedMps'])
    .where('id', '=', horseId)
    .where('haltMaxSpeedMps', 'is not', null)
    .$narrowType<GaitThresholds>()
    .executeTakeFirst();
  return row ?? null;
}

/** `null` clears the horse's own thresholds. Does nothing for a deleted horse. */
export async function updateHorseThresholds(
  database: Database,
  horseId: string,
  thresholds: GaitThresholds | null,
): Promise<void> {
  await database
    .updateTable('horses')
    .set({
      haltMaxSpeedMps: thresholds?.haltMaxSpeedMps ?? null,
      walkMaxSpeedMps: thresholds?.walkMaxSpeedMps ?? null,
      trotMaxSpeedMps: thresholds?.trotMaxSpeedMps ?? null,
    })
    .where('id', '=', horseId)
    .execute();
}

export async function updateHorseArchived(
  database: Database,
  horseId: string,
  isArchived: boolean,
): Promise<void> {
  await database
    .updateTable('horses')
    .set({ isArchived: isArchived ? 1 : 0 })
    .where('id', '=', horseId)
    .execute();
}

export async function upsertHorsePhoto(
  database: Database,
  horseId: string,
  jpegBase64: string,
): Promise<void> {
  await database
    .insertInto('horsePhotos')
    .values({ horseId, jpegBase64 })
    .onConflict((conflict) => conflict.column('horseId').doUpdateSet({ jpegBase64 }))
    .execute();
}

export async function deleteHorsePhoto(database: Database, horseId: string): Promise<void> {
  await database.deleteFrom('horsePhotos').where('horseId', '=', horseId).execute();
}
