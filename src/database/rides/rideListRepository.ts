import { expressionBuilder, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';

import {
  ANY_DELETED_ITEM,
  type RideCursor,
  type RideFilter,
  type RideListTotals,
  type RidePage,
} from '@/domain/ride/rideList';
import { foldSearchText, getSearchTerms } from '@/domain/ride/rideSearch';
import { getStableItems, STABLE_ITEM_KINDS, type Stable } from '@/domain/stable/stable';

import type { Database } from '../createDatabase';
import type { Schema } from '../schema';
import { selectStable } from '../stableRepository';
import { readRide } from './rideRow';
import { decodeThumbnail } from './thumbnailCodec';

type RidesBuilder = ExpressionBuilder<Schema, 'rides'>;
type Condition = Expression<SqlBool>;

function buildSelectionConditions(builder: RidesBuilder, filter: RideFilter): Condition[] {
  const conditions: Condition[] = [];
  for (const kind of STABLE_ITEM_KINDS) {
    const column = `${kind}Id` as const;
    const itemId = filter[column];
    if (itemId === ANY_DELETED_ITEM) {
      // NOT IN is true for NULL when the list is empty.
      conditions.push(builder(column, 'is not', null));
      conditions.push(builder(column, 'not in', builder.selectFrom(`${kind}s`).select('id')));
    } else if (itemId !== undefined) {
      conditions.push(builder(column, 'is', itemId));
    }
  }
  return conditions;
}

/** Names are matched here, since SQLite cannot fold accents. `instr` has no wildcards to escape. */
function buildTermCondition(builder: RidesBuilder, term: string, stable: Stable): Condition {
  const nameConditions = STABLE_ITEM_KINDS.map((kind) => {
    const items = getStableItems(stable, kind).filter(({ name }) => foldSearchText(name).includes(term));
    return builder(
      `${kind}Id`,
      'in',
      items.map(({ id }) => id),
    );
  });
  return builder.or([
    builder(builder.fn('instr', ['searchText', builder.val(term)]), '>', 0),
    ...nameConditions,
  ]);
}

/** True for the finished rides that match `filter`. */
async function buildFilterCondition(database: Database, filter: RideFilter): Promise<Condition> {
  const builder = expressionBuilder<Schema, 'rides'>();
  const conditions = [builder('state', '=', 'finished'), ...buildSelectionConditions(builder, filter)];
  if (filter.rideId) conditions.push(builder('id', '=', filter.rideId));
  if (filter.startDate) conditions.push(builder('localDate', '>=', filter.startDate));
  if (filter.endDate) conditions.push(builder('localDate', '<', filter.endDate));

  const terms = getSearchTerms(filter.searchText ?? '');
  if (terms.length > 0) {
    const stable = await selectStable(database);
    for (const term of terms) conditions.push(buildTermCondition(builder, term, stable));
  }
  return builder.and(conditions);
}

/** Finished rides, newest first. */
export async function selectRidePage(
  database: Database,
  filter: RideFilter,
  cursor: RideCursor | null,
  pageSize: number,
): Promise<RidePage> {
  let query = database
    .selectFrom('rides')
    .leftJoin('routeThumbnails', 'routeThumbnails.rideKey', 'rides.rideKey')
    .selectAll('rides')
    .select('linesJson')
    .where(await buildFilterCondition(database, filter))
    .orderBy('startTimestampMs', 'desc')
    .orderBy('rides.rideKey', 'desc')
    .limit(pageSize + 1);
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('startTimestampMs', 'rides.rideKey'), '<', tuple(cursor.startTimestampMs, cursor.rideKey)),
    );
  }

  const rows = await query.execute();
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rides: rows.slice(0, pageSize).map((row) => ({
      ...readRide(row),
      thumbnailLines: row.linesJson ? decodeThumbnail(row.linesJson) : [],
    })),
    nextCursor: lastRow ? { startTimestampMs: lastRow.startTimestampMs, rideKey: lastRow.rideKey } : null,
  };
}

export async function selectRideListTotals(database: Database, filter: RideFilter): Promise<RideListTotals> {
  return database
    .selectFrom('rides')
    .select(({ fn }) => [
      fn.countAll<number>().as('rideCount'),
      fn<number>('total', ['rideDurationSec']).as('rideDurationSec'),
    ])
    .where(await buildFilterCondition(database, filter))
    .executeTakeFirstOrThrow();
}
