import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride, RideDiary } from '@/domain/ride/ride';
import { MAX_NOTES_LENGTH } from '@/domain/text/optionalTextSchema';
import { StarRating } from '@/ui/controls/StarRating';
import { TextField } from '@/ui/controls/TextField';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useServices } from '../../common/AppEnvironment';
import { useDiaryDraft } from './useDiaryDraft';

const MAX_GOAL_LENGTH = 200;

function getLimitHint(text: string | null, maxLength: number): string | undefined {
  return (text?.length ?? 0) >= maxLength ? `That’s the limit of ${maxLength} characters.` : undefined;
}

/** The rating, notes and goal of a ride. Each change is saved without a button. */
export function DiaryFields({ ride }: { ride: Ride }): ReactNode {
  const services = useServices();
  const { rating, notes, nextRideGoal } = useDiaryDraft(ride.id)?.diary ?? ride;
  // The stored text is trimmed, so showing it again would remove a space that the rider has just typed.
  const [diary, setDiary] = useState<RideDiary>({ rating, notes, nextRideGoal });

  useEffect(() => () => void services.diary.saveDrafts(), [services]);

  function changeDiary(changes: Partial<RideDiary>): void {
    const nextDiary = { ...diary, ...changes };
    setDiary(nextDiary);
    services.diary.setDraft(ride.id, nextDiary);
  }

  return (
    <Card>
      <View style={styles.rating}>
        <Text role="heading" variant="cardTitle" align="center">
          How did it go?
        </Text>
        <StarRating value={diary.rating} onChange={(value) => changeDiary({ rating: value })} />
      </View>
      <TextField
        label="Notes"
        placeholder="What went well? How did the horse feel?"
        multiline
        maxLength={MAX_NOTES_LENGTH}
        hint={getLimitHint(diary.notes, MAX_NOTES_LENGTH)}
        value={diary.notes ?? ''}
        onChangeText={(text) => changeDiary({ notes: text })}
      />
      <TextField
        label="Work on next time"
        placeholder="Shown when you start your next ride"
        returnKeyType="done"
        maxLength={MAX_GOAL_LENGTH}
        hint={getLimitHint(diary.nextRideGoal, MAX_GOAL_LENGTH)}
        value={diary.nextRideGoal ?? ''}
        onChangeText={(text) => changeDiary({ nextRideGoal: text })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rating: { marginBottom: -SPACING.xs },
});
