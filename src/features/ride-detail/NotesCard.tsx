import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import { Button } from '@/ui/controls/Button';
import { StarRating } from '@/ui/controls/StarRating';
import { Callout } from '@/ui/feedback/Callout';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useDiaryDraft } from './diary/useDiaryDraft';

export function NotesCard({ ride }: { ride: Ride }): ReactNode {
  const { rating, notes, nextRideGoal } = useDiaryDraft(ride.id)?.diary ?? ride;
  const isEmpty = rating === null && !notes && !nextRideGoal;
  const editLabel = isEmpty ? 'Add' : 'Edit';
  return (
    <Card
      title="Notes"
      accessory={
        <View style={styles.accessory}>
          {rating !== null && <StarRating value={rating} />}
          <Button
            variant="text"
            label={editLabel}
            accessibilityLabel={`${editLabel} notes`}
            onPress={() => router.navigate(`/ride/${ride.id}/notes`)}
            style={styles.editButton}
          />
        </View>
      }
    >
      {isEmpty && <Text color="textSecondary">How did it go, and what will you work on next time?</Text>}
      {notes ? <Text selectable>{notes}</Text> : null}
      {nextRideGoal ? <Callout label="Work on next time" text={nextRideGoal} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  editButton: { justifyContent: 'flex-end' },
});
