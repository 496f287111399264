import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { Fragment, useEffect, useState, type ReactNode } from 'react';

import type { Horse } from '@/domain/stable/stable';
import { Screen } from '@/ui/layout/Screen';

import { useStable } from '../common/baseQueries';
import { NotFoundScreen } from '../common/feedback/NotFoundScreen';
import { navigateBack } from '../common/navigateBack';

/** Renders a screen for the horse with the route's `id`. Once the horse is deleted, going back skips the screen. */
export function HorseLoader({ children }: { children: (horse: Horse) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const horse = useStable().horses.find((item) => item.id === id);
  const [wasFoundOnMount] = useState(horse !== undefined);
  const isDeleted = wasFoundOnMount && !horse;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDeleted && isFocused) navigateBack();
  }, [isDeleted, isFocused]);

  if (horse) return <Fragment key={horse.id}>{children(horse)}</Fragment>;
  if (isDeleted) return <Screen>{null}</Screen>;
  return (
    <NotFoundScreen title="Horse not found" message="It may have been deleted. Its rides are still saved." />
  );
}
