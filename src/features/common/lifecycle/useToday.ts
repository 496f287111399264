import { getLocalDate, type LocalDate } from '@/domain/time/localDate';

import { useServices } from '../AppEnvironment';
import { useCurrentTimeMs } from './useCurrentTimeMs';

/** The current date in the phone's time zone. */
export function useToday(): LocalDate {
  const { clock } = useServices().context;
  const nowMs = useCurrentTimeMs();
  return getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs));
}
