import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '@/ui/layout/Screen';
import { TabScreen } from '@/ui/layout/TabScreen';
import { SPACING } from '@/ui/theme/tokens';

import { TodayLessonCard } from '../common/lessons/TodayLessonCard';
import { useRideList } from '../common/rides/rideQueries';
import { useHasOpenRide } from '../common/rides/useHasOpenRide';
import { RideList } from './RideList';
import { useWeekSummary } from './useWeekSummary';

const START_ACTION = { label: 'Start ride', icon: Play, onPress: () => router.navigate('/start') };
const OPEN_RIDE_ACTION = { label: 'Go to your ride', onPress: () => router.navigate('/recording') };
const PAST_RIDE_ACTION = { label: 'Add a past ride', onPress: () => router.navigate('/ride/new') };
const RESTORE_ACTION = { label: 'Restore or import rides', onPress: () => router.navigate('/data') };

export function RidesScreen(): ReactNode {
  const query = useRideList({});
  const weekSummary = useWeekSummary();
  const hasRides = query.data !== undefined && query.data.length > 0;
  const hasOpenRide = useHasOpenRide();
  // The empty state has its own Start button, and an open ride has its bar above the tabs.
  const hasFloatingStart = (hasRides || query.isError) && !hasOpenRide;
  return (
    <TabScreen
      title="Rides"
      subtitle={hasRides ? weekSummary : undefined}
      actions={
        <>
          {hasRides && (
            <IconButton icon={Search} label="Search rides" onPress={() => router.navigate('/rides')} />
          )}
          <IconButton icon={Plus} {...PAST_RIDE_ACTION} />
        </>
      }
      floatingAction={hasFloatingStart && <Button size="floating" {...START_ACTION} />}
      isScrollable={false}
    >
      <RideList
        query={query}
        header={<TodayLessonCard style={{ marginBottom: SPACING.md }} />}
        isNewestFeatured
        bottomPadding={hasFloatingStart ? FLOATING_ACTION_CLEARANCE : 0}
        emptyState={
          hasOpenRide ? (
            <EmptyState
              illustration="openRide"
              title="Enjoy your first ride"
              message="It will appear here, with its route and gaits, when you finish."
              action={OPEN_RIDE_ACTION}
            />
          ) : (
            <EmptyState
              illustration="rides"
              title="No rides yet"
              message="Press Start and pocket your phone. See every gait afterwards."
              action={START_ACTION}
              secondaryActions={[PAST_RIDE_ACTION, RESTORE_ACTION]}
            />
          )
        }
      />
    </TabScreen>
  );
}
