import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { IsScreenFocusedContext } from '@/ui/sheet/IsScreenFocusedContext';

/** Asks before Cancel, the back gesture or Android's back button removes a screen that has unsaved changes. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useEffect(() => navigation.addListener('blur', () => setBlockedAction(null)), [navigation]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  // A screen above this one can dispatch the blocked action, so the sheet also shows without focus.
  return (
    <IsScreenFocusedContext value={true}>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title="Discard your changes?"
        message="What you changed here hasn’t been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </IsScreenFocusedContext>
  );
}
