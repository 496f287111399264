import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';

interface CardProps {
  title?: string;
  /** A text button opposite `title`. */
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  /** Other content opposite `title`. It does not add to the card's height. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, action, accessory, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </Text>
          {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
          {action && <Button variant="text" style={styles.action} {...action} />}
        </View>
      )}
      {children}
    </View>
  );
}

/** A card of rows, with a divider between each child and the next. */
export function ListCard({ style, children }: Pick<CardProps, 'style' | 'children'>): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  accessory: { marginVertical: -13, flexShrink: 1 },
  action: { marginVertical: -13, justifyContent: 'flex-end' },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
