import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactWindow } from '@/ui/layout/useIsCompactWindow';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { useServices } from '../common/AppEnvironment';
import { RouteMap } from '../common/rides/RouteMap';
import { useVisibleSnapshot } from './useVisibleSnapshot';

/** The route of the open ride. It takes the height that the screen has left. */
export const LiveMap = memo(function LiveMap(): ReactNode {
  const styles = useStyles();
  const chunks = useVisibleSnapshot(useServices().recorder.route);
  const isCompact = useIsCompactWindow();
  return (
    <RouteMap chunks={chunks} style={[styles.map, isCompact && styles.scrolledMap]}>
      {chunks.length === 0 && (
        <View style={styles.hint}>
          <Text variant="secondary" color="textSecondary" align="center">
            Your route appears here as you ride
          </Text>
        </View>
      )}
    </RouteMap>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flexGrow: 1, minHeight: 84, justifyContent: 'center', borderRadius: RADIUS.lg },
  scrolledMap: { minHeight: 200 },
  hint: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.mapBackground,
  },
}));
