import type { StableItemKind } from '@/domain/stable/stable';

export interface SampleStableItem {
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

const SCHOOL_HORSE_NAMES =
  'Apollo Bramble Clover Dusty Ember Fern Gatsby Harley Indigo Jasper Kestrel Lady Merlin Nutmeg Oakley Pepper Quince Rolo Saffron Teddy Umber Violet Willow Xanthe Yarrow Zephyr Marmalade';
const SCHOOL_COAT_COLORS = ['Bay', 'Grey', 'Chestnut', 'Black', 'Dun', 'Palomino'];

/** `SAMPLE_STABLE_ITEMS`, then the horses that bring their number to 30. */
export const SCHOOL_STABLE_ITEMS: readonly SampleStableItem[] = [
  ...SAMPLE_STABLE_ITEMS,
  ...SCHOOL_HORSE_NAMES.split(' ').map((name, index) => ({
    kind: 'horse' as const,
    name,
    coatColor: SCHOOL_COAT_COLORS[index % SCHOOL_COAT_COLORS.length] ?? 'Bay',
  })),
];
