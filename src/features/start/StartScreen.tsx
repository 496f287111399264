import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { LoadingState } from '@/ui/feedback/LoadingState';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useLessonIdParameter } from '../common/lessons/useLessonIdParameter';
import { navigateBack } from '../common/navigateBack';
import { useHasOpenRide } from '../common/rides/useHasOpenRide';
import { StartForm } from './StartForm';
import { useStartDefaults } from './useStartDefaults';

/** Gives way to the recording screen as soon as a ride is open, wherever it was started. */
export function StartScreen(): ReactNode {
  const lessonId = useLessonIdParameter();
  const defaults = useStartDefaults(lessonId);
  const hasOpenRide = useHasOpenRide();
  const isFocused = useIsFocused();

  useEffect(() => {
    // `dismissTo` returns to a recording screen in the stack, and otherwise replaces this screen.
    if (hasOpenRide && isFocused) router.dismissTo('/recording');
  }, [hasOpenRide, isFocused]);

  if (defaults)
    return <StartForm key={lessonId} initialChoices={defaults.choices} lesson={defaults.lesson} />;
  return (
    <StackScreen onCancel={navigateBack}>
      <LoadingState />
    </StackScreen>
  );
}
