import type { StableItemKind } from '@/domain/stable/stable';

/** The heading of one item, and of its list. */
export const STABLE_LABELS: Record<StableItemKind, { singular: string; plural: string }> = {
  horse: { singular: 'Horse', plural: 'Horses' },
  instructor: { singular: 'Instructor', plural: 'Instructors' },
  discipline: { singular: 'Discipline', plural: 'Disciplines' },
};
