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
