import { addMinutes, setHours, startOfDay, subDays } from 'date-fns';

import type { RideDiary } from '@/domain/ride/ride';

import type { SimulatedRideKind } from '../simulation/gaitPlan';
import { SeededRandom } from '../simulation/SeededRandom';

export interface SampleRide extends RideDiary {
  kind: SimulatedRideKind;
  isIndoor: boolean;
  seed: number;
  startTimestampMs: number;
  durationSec: number;
  horseName: string;
  instructorName: string | null;
  disciplineName: string;
}

interface RideType extends Pick<SampleRide, 'kind' | 'isIndoor' | 'instructorName' | 'disciplineName'> {
  startHour: number;
  durationsMin: readonly number[];
  diaryEntries: readonly Pick<RideDiary, 'notes' | 'nextRideGoal'>[];
}

const HACK: RideType = {
  kind: 'hack',
  isIndoor: false,
  instructorName: null,
  disciplineName: 'Hacking',
  startHour: 10,
  durationsMin: [38, 48, 55, 64, 72, 85],
  diaryEntries: [
    {
      notes: 'Relaxed along the ridge. Picked up canter from the first aid both times.',
      nextRideGoal: 'Keep an even rhythm in trot downhill.',
    },
    { notes: 'Spooked at a pheasant by the ford, then settled quickly.', nextRideGoal: null },
    { notes: 'Muddy in the woods, so we kept the canters short.', nextRideGoal: null },
  ],
};

const DRESSAGE_LESSON: RideType = {
  kind: 'arena',
  isIndoor: true,
  instructorName: 'Coach A',
  disciplineName: 'Dressage',
  startHour: 18,
  durationsMin: [45, 45, 60],
  diaryEntries: [
    {
      notes: 'Leg yield is coming on. Still falling in on the left rein.',
      nextRideGoal: 'More inside leg on the 20 m circle.',
    },
    { notes: 'Square halts at last.', nextRideGoal: 'Prepare the downward transitions earlier.' },
  ],
};

const JUMPING_LESSON: RideType = {
  kind: 'arena',
  isIndoor: false,
  instructorName: 'Coach B',
  disciplineName: 'Jumping',
  startHour: 17,
  durationsMin: [42, 47, 58],
  diaryEntries: [
    {
      notes: 'Clear round at 80 cm. Rushed the double the first time.',
      nextRideGoal: 'Look up and ride the turn before the fence.',
    },
    { notes: 'Gridwork without stirrups.', nextRideGoal: 'Wait for the stride.' },
  ],
};

const SCHOOLING: RideType = {
  kind: 'arena',
  isIndoor: false,
  instructorName: null,
  disciplineName: 'Schooling',
  startHour: 8,
  durationsMin: [28, 34, 40],
  diaryEntries: [{ notes: 'Lots of transitions. Stretched well at the end.', nextRideGoal: null }],
};

const SEED = 7;

const RIDE_PROBABILITY_PER_DAY = 0.3;
/** Repeated entries weight the random choice. */
const RIDE_TYPES = [HACK, HACK, HACK, DRESSAGE_LESSON, JUMPING_LESSON, SCHOOLING];
const HORSE_NAMES = ['Biscuit', 'Biscuit', 'Biscuit', 'Juniper', 'Juniper', 'Otto'];

/** The top of the list always shows each horse and each kind of ride. */
const RECENT_RIDES = [
  { daysAgo: 1, type: HACK, horseName: 'Biscuit' },
  { daysAgo: 2, type: DRESSAGE_LESSON, horseName: 'Juniper' },
  { daysAgo: 3, type: JUMPING_LESSON, horseName: 'Biscuit' },
  { daysAgo: 5, type: HACK, horseName: 'Otto' },
];
const FIRST_RANDOM_DAYS_AGO = 7;

function planRide(nowMs: number, daysAgo: number, type: RideType, horseName: string): SampleRide {
  const { startHour, durationsMin, diaryEntries, ...fields } = type;
  const random = new SeededRandom(daysAgo);
  const startDate = addMinutes(
    setHours(startOfDay(subDays(nowMs, daysAgo)), startHour),
    random.getInteger(0, 40),
  );
  const hasDiary = daysAgo < FIRST_RANDOM_DAYS_AGO || random.getBoolean(0.4);
  return {
    ...fields,
    horseName,
    seed: daysAgo,
    startTimestampMs: startDate.getTime(),
    durationSec: random.getElement(durationsMin) * 60 + random.getInteger(0, 25),
    rating: hasDiary ? random.getInteger(3, 5) : null,
    ...(hasDiary ? random.getElement(diaryEntries) : { notes: null, nextRideGoal: null }),
  };
}

/** About two rides a week for `dayCount` days before `nowMs`, newest first. Only their dates depend on `nowMs`. */
export function planSampleRides(nowMs: number, dayCount: number): SampleRide[] {
  const rides = RECENT_RIDES.map(({ daysAgo, type, horseName }) => planRide(nowMs, daysAgo, type, horseName));
  const random = new SeededRandom(SEED);
  for (let daysAgo = FIRST_RANDOM_DAYS_AGO; daysAgo <= dayCount; daysAgo++) {
    if (!random.getBoolean(RIDE_PROBABILITY_PER_DAY)) continue;
    rides.push(planRide(nowMs, daysAgo, random.getElement(RIDE_TYPES), random.getElement(HORSE_NAMES)));
  }
  return rides;
}
