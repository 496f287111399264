import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import type { IconComponent } from '../icons/Icon';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isBusy?: boolean;
}

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: EmptyStateAction;
  /** Text buttons under `action`. */
  secondaryActions?: readonly EmptyStateAction[];
}

/** Centers itself in the free space. Put it in a scrolling screen or a list, so that large text fits. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryActions,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} style={styles.mainAction} />}
        {secondaryActions?.map((secondaryAction) => (
          <Button key={secondaryAction.label} variant="text" {...secondaryAction} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { maxWidth: 300, gap: SPACING.sm },
  actions: { minWidth: 240, maxWidth: '100%' },
  mainAction: { marginVertical: SPACING.sm },
});
