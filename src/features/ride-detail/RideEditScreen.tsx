import { useState, type ReactNode } from 'react';

import type { Ride } from '@/domain/ride/ride';
import { STABLE_ITEM_KINDS, type StableSelection } from '@/domain/stable/stable';

import { useServices } from '../common/AppEnvironment';
import { SAVE_FAILURE_MESSAGE } from '../common/failureMessages';
import { FormScreen } from '../common/FormScreen';
import { StablePickers } from '../common/pickers/StablePickers';
import { RideLoader } from '../common/rides/RideLoader';
import { useAction } from '../common/useAction';

/** Changes a ride's horse, discipline and instructor. */
export function RideEditScreen(): ReactNode {
  return <RideLoader>{(ride) => <RideEditForm ride={ride} />}</RideLoader>;
}

function RideEditForm({ ride }: { ride: Ride }): ReactNode {
  const { rides } = useServices();
  const { horseId, instructorId, disciplineId } = ride;
  const [selection, setSelection] = useState<StableSelection>({ horseId, instructorId, disciplineId });
  const save = useAction(() => rides.updateRide(ride.id, selection));
  return (
    <FormScreen
      title="Edit ride"
      isDirty={STABLE_ITEM_KINDS.some((kind) => selection[`${kind}Id`] !== ride[`${kind}Id`])}
      isSaving={save.isPending}
      saveError={save.error && SAVE_FAILURE_MESSAGE}
      isComplete={save.isSuccess}
      onSave={() => save.runAction()}
    >
      <StablePickers selection={selection} onChange={setSelection} />
    </FormScreen>
  );
}
