import type { DiaryDraft } from '@/services/rides/DiaryService';

import { useServices } from '../../common/AppEnvironment';
import { useSnapshot } from '../../common/useSnapshot';

/** The ride's diary changes that are not stored yet, if it has any. */
export function useDiaryDraft(rideId: string): DiaryDraft | undefined {
  return useSnapshot(useServices().diary.drafts).get(rideId);
}
