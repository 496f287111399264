import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'safeEdges'> {
  title: string;
  subtitle?: string;
  /** Icon buttons opposite the title. */
  actions?: ReactNode;
}

/** A screen with a large title. The tab bar under it covers the bottom safe area. */
export function TabScreen({ title, subtitle, actions, ...screenProps }: TabScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {subtitle ? (
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return <Screen header={header} safeEdges={['top']} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_TARGET.compact },
  title: { flex: 1 },
});
