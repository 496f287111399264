import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { getItemName } from '@/domain/stable/stable';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { HorseAndRiderIcon } from '@/ui/icons/HorseIcons';
import { Icon, type IconComponent } from '@/ui/icons/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { useLiveStatus } from './useLiveStatus';

const HEADING_BY_PHASE: Record<RecordingStatus['phase'], { title: string; icon: IconComponent }> = {
  recording: { title: 'Recording', icon: HorseAndRiderIcon },
  paused: { title: 'Paused', icon: Pause },
  interrupted: { title: 'Ride interrupted', icon: TriangleAlert },
};
const UNSAVED_HEADING = { title: 'Not being saved', icon: TriangleAlert };

/** Sits above the tab bar while a ride is open, and returns to it. */
export function OpenRideBar(): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { horses } = useStable();
  const status = useLiveStatus();
  if (!status) return null;

  const { title, icon } = status.hasUnsavedData ? UNSAVED_HEADING : HEADING_BY_PHASE[status.phase];
  const contentColor = status.hasUnsavedData ? 'onError' : 'onAccent';
  const distanceText = status.distanceM > 0 && formatter.formatDistance(status.distanceM);
  const detail = [distanceText, getItemName(horses, status.horseId)].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={`Return to your ride, ${title}`}
      onPress={() => router.navigate('/recording')}
      style={[styles.bar, status.hasUnsavedData && styles.unsavedBar]}
    >
      <Icon icon={icon} size={26} color={contentColor} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={contentColor} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="secondary" color={contentColor} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        )}
      </View>
      <Text variant="metricSmall" color={contentColor}>
        {formatter.formatStopwatch(status.rideDurationSec)}
      </Text>
      <Icon icon={ChevronRight} size={20} color={contentColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.accent,
  },
  unsavedBar: { backgroundColor: colors.error },
  texts: { flex: 1 },
}));
