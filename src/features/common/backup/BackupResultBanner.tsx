import type { ReactNode } from 'react';

import { isStorageFullError } from '@/domain/errors';
import { Banner } from '@/ui/feedback/Banner';

import type { Action } from '../useAction';

/** The share sheet does not report whether the file was saved, so the rider has to know. */
const BACKUP_MADE_MESSAGE = 'If you didn’t save or send the file just now, back up again.';

function describeBackupFailure(error: Error): string {
  return isStorageFullError(error)
    ? 'Your phone’s storage is full, so no backup was made. Your log is safe. Free up some space, then try again.'
    : 'The backup couldn’t be made. Your log is safe. Try again.';
}

/** Renders nothing until `shareBackup` has succeeded or failed. */
export function BackupResultBanner({ shareBackup }: { shareBackup: Action<void> }): ReactNode {
  if (shareBackup.error) return <Banner tone="error" message={describeBackupFailure(shareBackup.error)} />;
  return shareBackup.isSuccess && <Banner title="Backup made" message={BACKUP_MADE_MESSAGE} />;
}
