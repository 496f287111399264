import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useTheme } from '@/ui/theme/useTheme';

interface PanelSectionProps {
  title: string;
  /** A short state or hint, shown beside the title. */
  detail?: string;
  children: ReactNode;
}

/** Buttons among the children share a row; a `PanelChoice` or `PanelText` takes a whole row. */
export function PanelSection({ title, detail, children }: PanelSectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={title} style={[styles.section, { borderColor: colors.track }]}>
      <View style={styles.header}>
        <Text style={[styles.title, { color: colors.textPrimary }]}>{title}</Text>
        <Text style={[styles.detail, { color: colors.textSecondary }]}>{detail}</Text>
      </View>
      {children}
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return <Text style={[styles.text, { color: colors.textSecondary }]}>{children}</Text>;
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingTop: 12,
    borderTopWidth: 1,
  },
  header: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: 12,
  },
  title: { fontSize: 15, fontWeight: '700' },
  detail: { flexShrink: 1, fontSize: 13, fontVariant: ['tabular-nums'] },
  text: { width: '100%', fontSize: 13 },
});
