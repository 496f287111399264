import { useState, type ReactNode } from 'react';

import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { findEndTimeProblem, isProbablyStillRiding } from '@/domain/ride/live/rideEnd';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card, ListCard } from '@/ui/layout/Card';
import { Section } from '@/ui/layout/Section';
import { StackScreen } from '@/ui/layout/StackScreen';
import { useIsCompactWindow } from '@/ui/layout/useIsCompactWindow';
import { Text } from '@/ui/Text';

import { navigateBack } from '../common/navigateBack';
import { EndTimeField } from './EndTimeField';
import { FinishSheet } from './FinishSheet';
import { LiveMap } from './LiveMap';
import { RideButtons } from './RideButtons';
import { RideSummary } from './RideSummary';

/** Offers Resume or Finish for a ride whose process died. */
export function InterruptedRide({ status }: { status: RecordingStatus }): ReactNode {
  const { formatTime } = useFormatter();
  const isCompact = useIsCompactWindow();
  const [endDate, setEndDate] = useState(() => new Date(status.lastActivityTimestampMs));
  const [wasRiding, setWasRiding] = useState(() => isProbablyStillRiding(status));
  const [isFinishing, setIsFinishing] = useState(false);
  const lastActivityText = formatTime(status.lastActivityTimestampMs);
  const problem = findEndTimeProblem(status, endDate.getTime());
  const errorByProblem = {
    tooEarly: `Choose a time at least a minute after you started, at ${formatTime(status.startTimestampMs)}.`,
    inFuture: 'Choose a time that has already passed.',
  };

  const footer = (
    <RideButtons
      isPaused
      wasRiding={wasRiding}
      isFinishDisabled={problem !== null}
      onFinish={() => setIsFinishing(true)}
    />
  );
  return (
    <StackScreen onBack={navigateBack} footer={footer}>
      <Text role="heading" variant="heading">
        Your ride was interrupted
      </Text>
      <Text color="textSecondary">
        The app was closed while recording. Everything up to {lastActivityText} is safe.
      </Text>
      {status.distanceM > 0 && !isCompact && <LiveMap />}
      <Card>
        <RideSummary status={status} />
      </Card>
      <Section label="If you have finished">
        <EndTimeField
          value={endDate}
          currentTimestampMs={status.timestampMs}
          error={problem && errorByProblem[problem]}
          onChange={setEndDate}
        />
      </Section>
      <Section label="If you are resuming">
        <ListCard>
          <SwitchRow
            title="I never stopped riding"
            subtitle={`The time since ${lastActivityText} ${wasRiding ? 'counts as riding' : 'becomes a pause'}`}
            value={wasRiding}
            onChange={setWasRiding}
          />
        </ListCard>
      </Section>
      {isFinishing && (
        <FinishSheet
          status={status}
          endTimestampMs={endDate.getTime()}
          onClose={() => setIsFinishing(false)}
        />
      )}
    </StackScreen>
  );
}
