import type { StableItemKind } from '@/domain/stable/stable';

interface SampleStableItem {
  kind: StableItemKind;
  name: string;
  breed?: string;
  coatColor?: string;
  notes?: string;
}

export const SAMPLE_STABLE_ITEMS: readonly SampleStableItem[] = [
  {
    kind: 'horse',
    name: 'Biscuit',
    breed: 'Irish Sport Horse',
    coatColor: 'Chestnut',
    notes: 'Needs a long warm-up. Stiffer on the left rein.',
  },
  { kind: 'horse', name: 'Juniper', breed: 'Connemara', coatColor: 'Dapple grey' },
  { kind: 'horse', name: 'Otto', breed: 'Hanoverian', coatColor: 'Brown', notes: 'Wary of tractors.' },
  { kind: 'instructor', name: 'Coach A', notes: 'Flatwork and dressage.' },
  { kind: 'instructor', name: 'Coach B' },
  { kind: 'discipline', name: 'Hacking' },
  { kind: 'discipline', name: 'Dressage' },
  { kind: 'discipline', name: 'Jumping' },
  { kind: 'discipline', name: 'Schooling' },
];
