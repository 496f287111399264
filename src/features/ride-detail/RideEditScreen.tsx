import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';

import type { Ride } from '@/domain/ride/ride';
import { STABLE_ITEM_KINDS, type StableSelection } from '@/domain/stable/stable';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';

import { useServices } from '../common/AppEnvironment';
import { FormScreen } from '../common/forms/FormScreen';
import { StablePickers } from '../common/pickers/StablePickers';
import { RideLoader } from '../common/rides/RideLoader';
import { useAction } from '../common/useAction';

/** Changes a ride's horse, discipline and instructor, and leads to the gait editor. */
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
      save={save}
      onSave={() => save.runAction()}
    >
      <StablePickers selection={selection} onChange={setSelection} />
      <Section label="Recording">
        <ListCard>
          <ListRow
            icon={Activity}
            title="Gaits"
            subtitle="Correct any part of the ride"
            onPress={() => router.navigate(`/ride/${ride.id}/gaits`)}
          />
          <ListRow
            icon={Scissors}
            title="Trim"
            subtitle="Cut time off the start or the end"
            onPress={() => router.navigate(`/ride/${ride.id}/gaits?mode=trim`)}
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
