import type { GaitThresholds } from '../gait/gait';

export const STABLE_ITEM_KINDS = ['horse', 'instructor', 'discipline'] as const;
export type StableItemKind = (typeof STABLE_ITEM_KINDS)[number];

export interface StableItem {
  id: string;
  name: string;
}

export interface Horse extends StableItem {
  breed: string | null;
  coatColor: string | null;
  notes: string | null;
  isArchived: boolean;
  /** `null` when the horse uses the thresholds from Settings. */
  thresholds: GaitThresholds | null;
}

export interface Instructor extends StableItem {
  notes: string | null;
}

/** The three lists, each sorted by name. `horses` includes archived horses. */
export interface Stable {
  horses: Horse[];
  instructors: Instructor[];
  disciplines: StableItem[];
}

/** `null` means that none was chosen. An id that is absent from its list belongs to a deleted item. */
export interface StableSelection {
  horseId: string | null;
  instructorId: string | null;
  disciplineId: string | null;
}

export const EMPTY_STABLE_SELECTION: StableSelection = {
  horseId: null,
  instructorId: null,
  disciplineId: null,
};

/** The number of records that refer to an item. */
export interface StableItemUsage {
  rideCount: number;
  lessonCount: number;
}

const DELETED_ITEM_NAME = '(deleted)';

export function getStableItems(stable: Stable, kind: StableItemKind): StableItem[] {
  return stable[`${kind}s`];
}

/** Returns `null` when none was chosen, and "(deleted)" for an id that is not in `items`. */
export function getItemName(items: readonly StableItem[], id: string | null): string | null {
  if (id === null) return null;
  return items.find((item) => item.id === id)?.name ?? DELETED_ITEM_NAME;
}

/** Clears the choices that a picker no longer offers: deleted items and archived horses. */
export function clearUnavailableItems(stable: Stable, selection: StableSelection): StableSelection {
  return {
    horseId: stable.horses.find((horse) => horse.id === selection.horseId && !horse.isArchived)?.id ?? null,
    instructorId: stable.instructors.find((item) => item.id === selection.instructorId)?.id ?? null,
    disciplineId: stable.disciplines.find((item) => item.id === selection.disciplineId)?.id ?? null,
  };
}
