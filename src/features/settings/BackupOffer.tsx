import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { BackupResultBanner } from '../common/backup/BackupResultBanner';
import { useLastBackupText } from '../common/backup/useBackup';
import type { Action } from '../common/useAction';

/** Offered before "Delete all data". */
export function BackupOffer({ shareBackup }: { shareBackup: Action<void> }): ReactNode {
  const lastBackupText = useLastBackupText();
  return (
    <View style={styles.offer}>
      <Button
        label="Back up first"
        variant="tint"
        icon={Share}
        isBusy={shareBackup.isPending}
        onPress={() => shareBackup.runAction()}
      />
      <Text variant="secondary" color="textSecondary" align="center">
        {lastBackupText ? `Last backup: ${lastBackupText}` : 'You have no backup yet.'}
      </Text>
      <BackupResultBanner shareBackup={shareBackup} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
