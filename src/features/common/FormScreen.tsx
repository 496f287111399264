import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Banner } from '@/ui/feedback/Banner';
import { StackScreen } from '@/ui/layout/StackScreen';

import { navigateBack } from './navigateBack';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  isSaving: boolean;
  /** Says why saving failed. It is pinned at the bottom, so that it is seen at any scroll position. */
  saveError: string | null;
  /** Set once the record is saved or deleted. The screen then closes without asking. */
  isComplete: boolean;
  onSave: () => void;
  /** Replaces going back when `isComplete` is set. */
  onComplete?: () => void;
  /** Pinned at the bottom, under `saveError`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with Cancel and Save that asks before it drops unsaved changes. */
export function FormScreen({
  title,
  isDirty,
  isSaving,
  saveError,
  isComplete,
  onSave,
  onComplete = navigateBack,
  footer,
  children,
}: FormScreenProps): ReactNode {
  // Closing in an effect lets the guard see `isComplete` first.
  const closeScreen = useEffectEvent(onComplete);
  useEffect(() => {
    if (isComplete) closeScreen();
  }, [isComplete]);

  return (
    <StackScreen
      title={title}
      onCancel={navigateBack}
      action={{ label: 'Save', onPress: onSave, isBusy: isSaving || isComplete }}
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
