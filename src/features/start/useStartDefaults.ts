import { useQuery } from '@tanstack/react-query';

import type { Lesson } from '@/domain/lesson/lesson';
import type { RideChoices } from '@/domain/ride/live/OpenRide';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';
import type { Services } from '@/services/createServices';

import { useServices } from '../common/AppEnvironment';

interface StartDefaults {
  choices: RideChoices;
  lesson: Lesson | null;
}

const BLANK_DEFAULTS: StartDefaults = {
  choices: { ...EMPTY_STABLE_SELECTION, lessonId: null, isIndoor: false },
  lesson: null,
};

async function loadStartDefaults(
  { lessons, rides, watch }: Services,
  lessonId: string | null,
): Promise<StartDefaults> {
  const lesson = await (lessonId === null ? watch.pendingLessons.getLesson() : lessons.getLesson(lessonId));
  if (!lesson && lessonId !== null) return BLANK_DEFAULTS;
  const { horseId, instructorId, disciplineId } = lesson ?? (await rides.getLastRideChoices());
  const isIndoor = await rides.wasLastRideIndoor(lesson);
  return { choices: { horseId, instructorId, disciplineId, isIndoor, lessonId: lesson?.id ?? null }, lesson };
}

/** `null` while loading. A failed query gives blank choices, since it must not keep the rider from starting. */
export function useStartDefaults(lessonId: string | null): StartDefaults | null {
  const services = useServices();
  const { data, isPending } = useQuery({
    queryKey: ['startDefaults', lessonId],
    queryFn: () => loadStartDefaults(services, lessonId),
    // The form copies its first value, so a cached one would be that of an earlier ride.
    gcTime: 0,
  });
  return isPending ? null : (data ?? BLANK_DEFAULTS);
}
