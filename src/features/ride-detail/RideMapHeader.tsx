import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/controls/IconButton';
import { SPACING } from '@/ui/theme/tokens';

import { MAP_OVERLAP } from './RideDetailLayout';
import { RideMap, type RideMapProps } from './RideMap';

const SIDE_PADDING = 52;

/** The still map at the top of a ride. Pressing it opens the full-screen map. */
export function RideMapHeader(props: RideMapProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The side padding keeps the route clear of the buttons in the corners.
  const padding = {
    top: insets.top + SPACING.xxl,
    right: SIDE_PADDING,
    bottom: MAP_OVERLAP,
    left: SIDE_PADDING,
  };

  function openFullMap(): void {
    router.navigate(`/ride/${props.ride.id}/map`);
  }

  return (
    <>
      <RideMap {...props} padding={padding} />
      <Pressable aria-hidden tabIndex={-1} onPress={openFullMap} style={StyleSheet.absoluteFill} />
      <View style={styles.expandButton}>
        <IconButton icon={Maximize2} label="Full-screen map" onPress={openFullMap} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', right: SPACING.lg, bottom: MAP_OVERLAP + SPACING.md },
});
