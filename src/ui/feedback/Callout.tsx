import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';

/** A tinted note, such as "Work on next time". */
export function Callout({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible style={useStyles().callout}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  callout: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accentTint,
  },
}));
