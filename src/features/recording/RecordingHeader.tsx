import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GpsQuality } from '@/domain/ride/live/recordingStatus';
import { getItemName } from '@/domain/stable/stable';
import { IconButton } from '@/ui/controls/IconButton';
import { StatusPill } from '@/ui/feedback/StatusPill';
import type { Tone } from '@/ui/feedback/tone';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { navigateBack } from '../common/navigateBack';
import { StableHorseAvatar } from '../common/stable/StableHorseAvatar';

type Signal = GpsQuality | 'indoor' | 'unavailable';

const PILL_BY_SIGNAL: Record<Signal, { label: string; tone: Tone }> = {
  searching: { label: 'Finding GPS', tone: 'neutral' },
  good: { label: 'GPS good', tone: 'info' },
  weak: { label: 'GPS weak', tone: 'warning' },
  lost: { label: 'GPS lost', tone: 'error' },
  indoor: { label: 'Indoor', tone: 'neutral' },
  unavailable: { label: 'Time only', tone: 'warning' },
};

interface RecordingHeaderProps {
  horseId: string | null;
  signal: Signal;
  isCompact: boolean;
  isLocked: boolean;
  onLock: () => void;
}

export const RecordingHeader = memo(function RecordingHeader({
  horseId,
  signal,
  isCompact,
  isLocked,
  onLock,
}: RecordingHeaderProps): ReactNode {
  const horseName = getItemName(useStable().horses, horseId);
  return (
    <View style={styles.header}>
      <View style={styles.backButton}>
        <IconButton
          icon={ChevronLeft}
          label="Back, without ending the ride"
          variant="plain"
          color="accent"
          isDisabled={isLocked}
          onPress={navigateBack}
        />
      </View>
      {horseName !== null && !isCompact && <StableHorseAvatar horseId={horseId} size={32} />}
      <Text
        role="heading"
        variant="cardTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {horseName ?? 'Your ride'}
      </Text>
      <StatusPill {...PILL_BY_SIGNAL[signal]} />
      <IconButton icon={Lock} label="Lock the screen" isDisabled={isLocked} onPress={onLock} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  name: { flex: 1 },
});
