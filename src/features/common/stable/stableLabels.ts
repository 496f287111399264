import type { Horse, StableItemKind } from '@/domain/stable/stable';

/** The heading of one item, and of its list. */
export const STABLE_LABELS: Record<StableItemKind, { singular: string; plural: string }> = {
  horse: { singular: 'Horse', plural: 'Horses' },
  instructor: { singular: 'Instructor', plural: 'Instructors' },
  discipline: { singular: 'Discipline', plural: 'Disciplines' },
};

/** "Chestnut · Irish Sport Horse". Empty when neither is given. */
export function describeHorse({ coatColor, breed }: Horse): string {
  return [coatColor, breed].filter(Boolean).join(' · ');
}
