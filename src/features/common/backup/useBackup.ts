import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BackupStatus } from '@/services/backup/BackupService';
import { useFormatter } from '@/ui/format/FormatterProvider';

import { useServices } from '../AppEnvironment';
import { useSettings } from '../baseQueries';
import { useCurrentTimeMs } from '../lifecycle/useCurrentTimeMs';
import { useAction, type Action } from '../useAction';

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
