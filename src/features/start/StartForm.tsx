import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';

import type { Lesson } from '@/domain/lesson/lesson';
import type { RideChoices } from '@/domain/ride/live/OpenRide';
import { clearUnavailableItems } from '@/domain/stable/stable';
import { findAccessProblem } from '@/services/recorder/LocationUpdates';
import { Button } from '@/ui/controls/Button';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Banner } from '@/ui/feedback/Banner';
import { Callout } from '@/ui/feedback/Callout';
import { ListCard } from '@/ui/layout/Card';
import { StackScreen } from '@/ui/layout/StackScreen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { LocationProblemBanner } from '../common/feedback/LocationProblemBanner';
import { navigateBack } from '../common/navigateBack';
import { StablePickers } from '../common/pickers/StablePickers';
import { GpsReadiness } from './GpsReadiness';
import { LessonCaption } from './LessonCaption';
import { useLocationAccess } from './useLocationAccess';
import { useNextRideGoal } from './useNextRideGoal';
import { useStartRide } from './useStartRide';

const START_FAILURE_MESSAGE =
  'The ride couldn’t start. Check that your phone has free space, then try again.';

function RideGoal({ horseId }: { horseId: string | null }): ReactNode {
  const { data: goal } = useNextRideGoal(horseId);
  return goal ? <Callout label="Work on today" text={goal} /> : null;
}

interface StartFormProps {
  initialChoices: RideChoices;
  lesson: Lesson | null;
}

export function StartForm({ initialChoices, lesson }: StartFormProps): ReactNode {
  const [editedChoices, setEditedChoices] = useState(initialChoices);
  const choices = { ...editedChoices, ...clearUnavailableItems(useStable(), editedChoices) };
  const access = useLocationAccess();
  const startRide = useStartRide();
  // An undetermined permission is no problem yet: Start asks for it.
  const isAwaitingPermission = access?.permission === 'undetermined' && access.areServicesEnabled;
  const problem = access && !isAwaitingPermission && !choices.isIndoor ? findAccessProblem(access) : null;

  function changeChoices(changes: Partial<RideChoices>): void {
    setEditedChoices((previousChoices) => ({ ...previousChoices, ...changes }));
  }

  const footer = (
    <>
      {startRide.error && <Banner tone="error" message={START_FAILURE_MESSAGE} />}
      <GpsReadiness isIndoor={choices.isIndoor} access={access} problem={problem} />
      <Button
        label="Start"
        icon={Play}
        size="saddle"
        isBusy={startRide.isPending}
        onPress={() => startRide.runAction(choices)}
      />
    </>
  );
  return (
    <StackScreen onCancel={navigateBack} footer={footer}>
      <Text role="heading" variant="title" style={{ marginTop: -SPACING.xs }}>
        Start a ride
      </Text>
      {lesson && <LessonCaption lesson={lesson} />}
      {problem && <LocationProblemBanner problem={problem} />}
      <StablePickers selection={choices} onChange={changeChoices} />
      <ListCard style={{ marginTop: SPACING.xs }}>
        <SwitchRow
          title="Indoor arena"
          subtitle="Records time without GPS"
          value={choices.isIndoor}
          onChange={(isIndoor) => changeChoices({ isIndoor })}
        />
      </ListCard>
      <RideGoal horseId={choices.horseId} />
    </StackScreen>
  );
}
