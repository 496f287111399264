import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/controls/IconButton';
import { Screen } from '@/ui/layout/Screen';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { navigateBack } from '../common/navigateBack';

export const BAR_HEIGHT = 60;
/** The content's rounded corners cover this much of the map. */
export const MAP_OVERLAP = RADIUS.xl;
const MAP_WINDOW_FRACTION = 0.32;
/** The scroll distance over which the bar, and then its title, fade in. */
const FADE_DISTANCE = 40;

interface RideDetailLayoutProps {
  /** Appears in the bar once the heading has scrolled under it. */
  title: string;
  /** Icon buttons at the end of the bar. */
  actions: ReactNode;
  /** Fills the top of the screen, under the status bar and the buttons. */
  map: ReactElement | null;
  children: ReactNode;
}

export function RideDetailLayout({ title, actions, map, children }: RideDetailLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const barBottom = insets.top + BAR_HEIGHT;
  const contentTop = map ? insets.top + Math.round(windowHeight * MAP_WINDOW_FRACTION) : barBottom;
  const collapseOffset = contentTop - barBottom;
  const backdropOffset = Math.max(0, collapseOffset - FADE_DISTANCE);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [backdropOffset, backdropOffset + FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get() - collapseOffset,
      [FADE_DISTANCE, 2 * FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Screen isScrollable={false} safeEdges={[]}>
      <View style={[styles.bar, { height: barBottom, paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <View style={styles.side}>
          <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
        </View>
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </Animated.View>
        <View style={[styles.side, styles.endSide]}>{actions}</View>
      </View>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View style={{ height: contentTop + (map ? MAP_OVERLAP : 0) }}>{map}</View>
        <View style={[styles.content, map && styles.overMap, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {children}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  backdrop: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  side: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  endSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
  overMap: {
    marginTop: -MAP_OVERLAP,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
}));
