import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { areEditsEqual, type RideEdits } from '@/domain/editing/rideEdits';
import { Button } from '@/ui/controls/Button';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { SPACING } from '@/ui/theme/tokens';

import type { RideDraft } from './useRideDraft';

export function EditorFooter({
  draft,
  detectedEdits,
}: {
  draft: RideDraft;
  detectedEdits: RideEdits;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetEdits(): void {
    draft.changeEdits(detectedEdits);
    setIsConfirming(false);
  }

  return (
    <View style={styles.row}>
      <Button
        label="Undo"
        icon={Undo2}
        variant="secondary"
        size="compact"
        isDisabled={!draft.canUndo}
        onPress={draft.undoChange}
      />
      <Button
        label={isLargeText ? 'Reset' : 'Reset to detected'}
        accessibilityLabel="Reset to detected"
        variant="text"
        size="compact"
        isDisabled={areEditsEqual(draft.edits, detectedEdits)}
        onPress={() => setIsConfirming(true)}
        style={styles.reset}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Reset to detected?"
        message="This clears your relabelling and trim, and brings back the speeds this ride was recorded with. Gait buttons you pressed in the saddle stay."
        confirmLabel="Reset"
        cancelLabel="Keep my changes"
        onConfirm={resetEdits}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  reset: { flexShrink: 1 },
});
