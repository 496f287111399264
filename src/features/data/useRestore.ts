import { useState } from 'react';

import type { MergeResult } from '@/domain/backup/backup';
import type { OpenedBackup } from '@/services/backup/RestoreService';

import { useServices } from '../common/AppEnvironment';
import { useAction } from '../common/useAction';

export type RestoreState =
  | { step: 'closed' }
  | { step: 'checking'; fileName: string }
  | { step: 'refused'; error: Error }
  /** `error` is that of a failed attempt to restore. */
  | { step: 'preview'; backup: OpenedBackup; error: Error | null }
  | { step: 'restoring'; completedFraction: number }
  | { step: 'restored'; result: MergeResult };

export interface Restore {
  state: RestoreState;
  chooseFile: () => void;
  restoreBackup: (backup: OpenedBackup) => void;
  closeSheet: () => void;
}

export function useRestore(): Restore {
  const { restore } = useServices();
  const [state, setState] = useState<RestoreState>({ step: 'closed' });

  const openFile = useAction(
    async () => {
      const pickedFile = await restore.pickBackup();
      if (!pickedFile) return;
      setState({ step: 'checking', fileName: pickedFile.name });
      setState({ step: 'preview', backup: await restore.openBackup(pickedFile), error: null });
    },
    { onError: (error) => setState({ step: 'refused', error }) },
  );

  function showProgress(completedFraction: number): void {
    setState({ step: 'restoring', completedFraction });
  }

  const mergeFile = useAction(
    (backup: OpenedBackup) => {
      showProgress(0);
      return restore.restoreBackup(backup, showProgress);
    },
    {
      onSuccess: (result) => setState({ step: 'restored', result }),
      onError: (error, backup) => setState({ step: 'preview', backup, error }),
    },
  );

  function closeSheet(): void {
    setState({ step: 'closed' });
    void restore.discardBackup();
  }

  return { state, chooseFile: () => openFile.runAction(), restoreBackup: mergeFile.runAction, closeSheet };
}
