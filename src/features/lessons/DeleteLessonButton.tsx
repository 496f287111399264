import { useState, type ReactNode } from 'react';

import type { SeriesScope } from '@/domain/lesson/lesson';
import { Button } from '@/ui/controls/Button';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

import { useServices } from '../common/AppEnvironment';
import { DELETE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { useAction } from '../common/useAction';
import { SeriesScopeSheet } from './SeriesScopeSheet';

interface DeleteLessonButtonProps {
  lessonId: string;
  hasFollowingLessons: boolean;
  onDeleted: () => void;
}

export function DeleteLessonButton({
  lessonId,
  hasFollowingLessons,
  onDeleted,
}: DeleteLessonButtonProps): ReactNode {
  const { lessons } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteLesson = useAction((scope: SeriesScope) => lessons.deleteLesson(lessonId, scope), {
    onSuccess: onDeleted,
  });

  function closeConfirmation(): void {
    setIsConfirming(false);
    deleteLesson.clearResult();
  }

  const isSheetOpen = isConfirming && !deleteLesson.isSuccess;
  const sheetProps = {
    title: 'Delete this lesson?',
    message: 'Its reminder and calendar event go too. Your rides are kept.',
    confirmLabel: 'Delete',
    isDestructive: true,
    isBusy: deleteLesson.isPending,
    error: deleteLesson.error && DELETE_FAILURE_MESSAGE,
    onCancel: closeConfirmation,
  };
  return (
    <>
      <Button label="Delete lesson" variant="destructive" onPress={() => setIsConfirming(true)} />
      {isSheetOpen && hasFollowingLessons && (
        <SeriesScopeSheet {...sheetProps} onConfirm={deleteLesson.runAction} />
      )}
      {isSheetOpen && !hasFollowingLessons && (
        <ConfirmSheet {...sheetProps} isOpen onConfirm={() => deleteLesson.runAction('single')} />
      )}
    </>
  );
}
