import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Ride } from '@/domain/ride/ride';
import { StarRating } from '@/ui/controls/StarRating';
import { Callout } from '@/ui/feedback/Callout';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';

import { CollapsibleNotes } from '../common/CollapsibleNotes';
import { useDiaryDraft } from './diary/useDiaryDraft';

export function NotesCard({ ride }: { ride: Ride }): ReactNode {
  const { rating, notes, nextRideGoal } = useDiaryDraft(ride.id)?.diary ?? ride;
  const isEmpty = rating === null && !notes && !nextRideGoal;
  const label = isEmpty ? 'Add' : 'Edit';
  return (
    <Card
      title="Notes"
      accessory={rating !== null && <StarRating value={rating} />}
      action={{
        label,
        accessibilityLabel: `${label} notes`,
        onPress: () => router.navigate(`/ride/${ride.id}/notes`),
      }}
    >
      {isEmpty && <Text color="textSecondary">How did it go, and what will you work on next time?</Text>}
      {notes ? <CollapsibleNotes notes={notes} /> : null}
      {nextRideGoal ? <Callout label="Work on next time" text={nextRideGoal} /> : null}
    </Card>
  );
}
