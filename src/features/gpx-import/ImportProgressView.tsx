import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportProgress } from '@/domain/gpx/importReport';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { PageIntroduction } from '../common/PageIntroduction';

export function ImportProgressView({ progress }: { progress: ImportProgress }): ReactNode {
  const { formatNumber } = useFormatter();
  const { fileName, fileIndex, fileCount } = progress;
  const positionText = `File ${formatNumber(fileIndex + 1)} of ${formatNumber(fileCount)}`;
  return (
    <View style={styles.container}>
      <PageIntroduction illustration="import" title="Importing your rides" message={positionText} />
      <ProgressBar label={positionText} fraction={fileIndex / fileCount} />
      <Text variant="secondary" color="textSecondary" align="center" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl },
});
