import type { Database } from '@/database/createDatabase';
import {
  deleteStableItem,
  selectItemIdByName,
  selectItemUsage,
  upsertStableItem,
} from '@/database/stableRepository';
import { DATA_TOPICS } from '@/services/ChangeNotifier';
import type { ServiceContext } from '@/services/ServiceContext';

import { insertSampleRide } from './insertSampleRide';
import { planSampleRides } from './planSampleRides';
import { insertSampleLessons } from './sampleLessons';
import { SAMPLE_STABLE_ITEMS, SCHOOL_STABLE_ITEMS, type SampleStableItem } from './sampleStable';

/** The start of the UUID of every sample row, which tells it from what the rider entered. */
const SAMPLE_ID_PREFIX = '00000000-0000-4000-8000-';

function createSampleId(index: number): string {
  return SAMPLE_ID_PREFIX + String(index).padStart(12, '0');
}

/** Returns the ids by name. An existing item with a sample's name is used as it is. */
async function insertSampleStable(
  database: Database,
  createdAtMs: number,
  items: readonly SampleStableItem[] = SAMPLE_STABLE_ITEMS,
): Promise<Map<string | null, string>> {
  const idsByName = new Map<string | null, string>();
  for (const [index, { kind, ...fields }] of items.entries()) {
    const existingId = await selectItemIdByName(database, kind, fields.name);
    const id = existingId ?? createSampleId(index);
    if (existingId === null) {
      await upsertStableItem(database, kind, {
        breed: null,
        coatColor: null,
        notes: null,
        ...fields,
        id,
        createdAtMs,
      });
    }
    idsByName.set(fields.name, id);
  }
  return idsByName;
}

async function deleteSampleRides(database: Database): Promise<void> {
  await database.deleteFrom('rides').where('id', 'like', `${SAMPLE_ID_PREFIX}%`).execute();
}

/** Replaces any earlier sample rides. */
export async function loadSampleData(
  { database, clock, changeNotifier }: ServiceContext,
  dayCount = 365,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  await database.transaction().execute(async (transaction) => {
    await deleteSampleRides(transaction);
    const idsByName = await insertSampleStable(transaction, nowMs);
    for (const [index, ride] of planSampleRides(nowMs, dayCount).entries()) {
      await insertSampleRide(transaction, ride, {
        id: createSampleId(index),
        horseId: idsByName.get(ride.horseName) ?? null,
        instructorId: idsByName.get(ride.instructorName) ?? null,
        disciplineId: idsByName.get(ride.disciplineName) ?? null,
      });
    }
  });
  changeNotifier.publishChange(...DATA_TOPICS);
}

export async function loadSampleLessons({ database, clock, changeNotifier }: ServiceContext): Promise<void> {
  const nowMs = clock.getTimeMs();
  await database.transaction().execute(async (transaction) => {
    await insertSampleLessons(
      transaction,
      nowMs,
      await insertSampleStable(transaction, nowMs),
      createSampleId,
    );
  });
  changeNotifier.publishChange('stable', 'lessons');
}

export async function loadSampleHorses({ database, clock, changeNotifier }: ServiceContext): Promise<void> {
  await database
    .transaction()
    .execute((transaction) => insertSampleStable(transaction, clock.getTimeMs(), SCHOOL_STABLE_ITEMS));
  changeNotifier.publishChange('stable');
}

/** Keeps the rider's own rides and lessons, and the sample items that they use. */
export async function clearSampleData({ database, changeNotifier }: ServiceContext): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await deleteSampleRides(transaction);
    await transaction.deleteFrom('lessons').where('id', 'like', `${SAMPLE_ID_PREFIX}%`).execute();
    for (const [index, { kind }] of SCHOOL_STABLE_ITEMS.entries()) {
      const { rideCount, lessonCount } = await selectItemUsage(transaction, kind, createSampleId(index));
      if (rideCount + lessonCount === 0) await deleteStableItem(transaction, kind, createSampleId(index));
    }
  });
  changeNotifier.publishChange(...DATA_TOPICS);
}
