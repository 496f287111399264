import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/controls/IconButton';
import { SPACING } from '@/ui/theme/tokens';

import { BAR_HEIGHT, MAP_OVERLAP } from './RideDetailLayout';
import { RideMap, type RideMapProps } from './RideMap';

/** The still map at the top of a ride. Pressing it opens the full-screen map. */
export function RideMapHeader(props: RideMapProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = { top: insets.top + BAR_HEIGHT - SPACING.md, right: 0, bottom: MAP_OVERLAP, left: 0 };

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
