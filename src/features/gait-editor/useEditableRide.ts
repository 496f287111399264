import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { EditableRide } from '@/services/rides/RideEditor';

import { useServices } from '../common/AppEnvironment';

/** Has no `dataTopics`: a draft starts from what is stored now, and is not reloaded during an edit. */
export function useEditableRide(rideId: string): UseQueryResult<EditableRide | null> {
  const { rideEditor } = useServices();
  return useQuery({
    queryKey: ['editableRide', rideId],
    queryFn: () => rideEditor.getEditableRide(rideId),
    gcTime: 0,
  });
}
