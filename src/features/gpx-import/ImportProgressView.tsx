import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportProgress } from '@/domain/gpx/importReport';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { ImportHeading } from './ImportHeading';

export function ImportProgressView({ progress }: { progress: ImportProgress }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { fileName, fileIndex, fileCount } = progress;
  const positionText = `File ${formatNumber(fileIndex + 1)} of ${formatNumber(fileCount)}`;
  return (
    <View style={styles.container}>
      <ImportHeading title="Importing your rides" message={positionText} />
      <View
        accessible
        role="progressbar"
        aria-label={positionText}
        aria-valuemin={0}
        aria-valuemax={fileCount}
        aria-valuenow={fileIndex}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${((fileIndex + 0.5) / fileCount) * 100}%` }]} />
      </View>
      <Text variant="secondary" color="textSecondary" align="center" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
