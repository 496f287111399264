import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

const COLLAPSED_LINE_COUNT = 8;
/** Longer than `COLLAPSED_LINE_COUNT` lines on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 500;

/** Shows the start of long notes, so that the cards under them stay within reach. */
export function CollapsibleNotes({ notes }: { notes: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length <= MAX_UNCOLLAPSED_LENGTH) return <Text selectable>{notes}</Text>;
  return (
    <>
      <Text selectable={isExpanded} numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {notes}
      </Text>
      <Button
        variant="text"
        label={isExpanded ? 'Show less' : 'Read more'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});
