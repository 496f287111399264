import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

interface SectionProps {
  label: string;
  /** A note under the content. */
  footnote?: string;
  /** Omit it to use the label alone as a list's section header. */
  children?: ReactNode;
}

export function Section({ label, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.xs },
});
