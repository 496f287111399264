import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Ride } from '@/domain/ride/ride';
import { IconButton } from '@/ui/controls/IconButton';
import { ErrorState } from '@/ui/feedback/ErrorState';
import { getGaitLabel, getGaitShares } from '@/ui/gait/gaitLabels';
import { GaitSwatch } from '@/ui/gait/GaitSwatch';
import { Screen } from '@/ui/layout/Screen';
import { StackScreen } from '@/ui/layout/StackScreen';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { NotFoundScreen } from '../common/feedback/NotFoundScreen';
import { navigateBack } from '../common/navigateBack';
import { RideLoader } from '../common/rides/RideLoader';
import { useRideTrack } from '../common/rides/rideQueries';
import { BAR_HEIGHT, MAP_OVERLAP } from './RideDetailLayout';
import { RideMap } from './RideMap';
import { RideTimeline } from './timeline/RideTimeline';

export function RideMapScreen(): ReactNode {
  return (
    <RideLoader>
      {(ride) =>
        ride.hasTrack ? (
          <FullScreenMap ride={ride} />
        ) : (
          <NotFoundScreen title="No route to show" message="This ride was saved without a GPS track." />
        )
      }
    </RideLoader>
  );
}

function FullScreenMap({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { data: track = null, isError, refetch } = useRideTrack(ride.id);
  const [cursorTimestampMs, setCursorTimestampMs] = useState<number | null>(null);

  if (isError) {
    return (
      <StackScreen onBack={navigateBack}>
        <ErrorState title="The route didn’t load" onRetry={() => refetch()} />
      </StackScreen>
    );
  }
  return (
    <Screen isScrollable={false} safeEdges={[]}>
      <View style={styles.map}>
        <RideMap
          ride={ride}
          track={track}
          cursorTimestampMs={cursorTimestampMs}
          isInteractive
          padding={{ top: insets.top + BAR_HEIGHT, right: SPACING.sm, bottom: MAP_OVERLAP, left: SPACING.sm }}
        />
        <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
          <IconButton icon={X} label="Close map" onPress={navigateBack} />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <RideTimeline
          ride={ride}
          track={track}
          cursorTimestampMs={cursorTimestampMs}
          onCursorChange={setCursorTimestampMs}
        />
        <View role="group" aria-label="Legend" style={styles.legend}>
          {getGaitShares(ride.totals.durationSecByGait).map(({ gait }) => (
            <View key={gait} style={styles.legendItem}>
              <GaitSwatch gait={gait} />
              <Text variant="secondary">{getGaitLabel(gait)}</Text>
            </View>
          ))}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1 },
  closeButton: { position: 'absolute', left: SPACING.lg },
  panel: {
    gap: SPACING.md,
    marginTop: -MAP_OVERLAP,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
