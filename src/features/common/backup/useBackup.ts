import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isStorageFullError } from '@/domain/errors';
import type { BackupStatus } from '@/services/backup/BackupService';
import { useFormatter } from '@/ui/format/FormatterProvider';

import { useServices } from '../AppEnvironment';
import { useSettings } from '../baseQueries';
import { useAction, type Action } from '../useAction';
import { useCurrentTimeMs } from '../useCurrentTimeMs';

/** The share sheet does not report whether the file was saved, so the rider has to know. */
export const BACKUP_MADE_MESSAGE = 'If you didn’t save or send the file just now, back up again.';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const { backup } = useServices();
  return useQuery({
    queryKey: ['backupStatus'],
    queryFn: () => backup.getStatus(),
    meta: { dataTopics: ['settings', 'stable', 'lessons', 'rides'] },
  });
}

/** For example "Yesterday, 17:30". `null` before the first backup. */
export function useLastBackupText(): string | null {
  const { lastBackupTimestampMs } = useSettings();
  const { formatDateTime } = useFormatter();
  const nowMs = useCurrentTimeMs();
  return lastBackupTimestampMs === null ? null : formatDateTime(lastBackupTimestampMs, nowMs);
}

export function useShareBackup(): Action<void> {
  const { backup } = useServices();
  return useAction(() => backup.shareBackup());
}

export function describeBackupFailure(error: Error): string {
  return isStorageFullError(error)
    ? 'Your phone’s storage is full, so no backup was made. Your log is safe. Free up some space, then try again.'
    : 'The backup couldn’t be made. Your log is safe. Try again.';
}
