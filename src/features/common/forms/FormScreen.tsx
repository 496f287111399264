import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Banner } from '@/ui/feedback/Banner';
import { StackScreen } from '@/ui/layout/StackScreen';

import { SAVE_FAILURE_MESSAGE } from '../feedback/failureMessages';
import { navigateBack } from '../navigateBack';
import type { Action } from '../useAction';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  /** The action that `onSave` runs. The screen closes once it succeeds, without asking. */
  save: Pick<Action<unknown>, 'isPending' | 'isSuccess' | 'error'>;
  /** Replaces the message for `save.error`. It is pinned at the bottom, to be seen at any scroll position. */
  saveError?: string | null;
  /** Closes the screen as a successful save does. */
  isDeleted?: boolean;
  onSave: () => void;
  /** Replaces going back after a save or a deletion. */
  onComplete?: () => void;
  /** Pinned at the bottom, under `saveError`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with Cancel and Save that asks before it drops unsaved changes. */
export function FormScreen({
  title,
  isDirty,
  save,
  saveError = save.error && SAVE_FAILURE_MESSAGE,
  isDeleted = false,
  onSave,
  onComplete = navigateBack,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const isComplete = save.isSuccess || isDeleted;
  // Closing in an effect lets the guard see `isComplete` first.
  const closeScreen = useEffectEvent(onComplete);
  useEffect(() => {
    if (isComplete) closeScreen();
  }, [isComplete]);

  return (
    <StackScreen
      title={title}
      onCancel={navigateBack}
      action={{ label: 'Save', onPress: onSave, isBusy: save.isPending || isComplete }}
      footer={
        (saveError || footer) && (
          <>
            {saveError ? <Banner tone="error" message={saveError} /> : null}
            {footer}
          </>
        )
      }
    >
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isComplete} />
    </StackScreen>
  );
}
