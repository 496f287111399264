import { countRidesEndedAfter, selectLogCounts } from '@/database/backup/logCounts';
import { writeBackup } from '@/database/backup/writeBackup';
import type { LogCounts } from '@/domain/backup/backup';

import { applyTimeout } from '../concurrency/applyTimeout';
import { createExportFileName } from '../files/createExportFileName';
import { TEMPORARY_FILE_TIMEOUT_MS } from '../files/fileTimeouts';
import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';

export interface BackupStatus {
  counts: LogCounts;
  /** Rides that ended after the last backup, or all of them when there is none. */
  laterRideCount: number;
}

export class BackupService {
  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {}

  async getStatus(): Promise<BackupStatus> {
    const { database } = this.context;
    const { lastBackupTimestampMs } = await this.settings.getSettings();
    return {
      counts: await selectLogCounts(database),
      laterRideCount: await countRidesEndedAfter(database, lastBackupTimestampMs ?? 0),
    };
  }

  /** Writes a backup and opens the share sheet. An open ride is left out and keeps recording. */
  async shareBackup(): Promise<void> {
    const { clock, database, fileExchange, logger } = this.context;
    const createdAtMs = clock.getTimeMs();
    const file = await applyTimeout(
      fileExchange.createExportDatabaseFile(createExportFileName(clock, 'ridelog')),
      TEMPORARY_FILE_TIMEOUT_MS,
      clock,
    );
    try {
      await writeBackup(database, file, createdAtMs);
      await file.shareFile();
    } catch (error) {
      await applyTimeout(file.deleteFile(), TEMPORARY_FILE_TIMEOUT_MS, clock).catch((deletionError) =>
        logger.logError('Deleting a failed backup failed', deletionError),
      );
      throw error;
    }
    // The rider has the file by now, so a failure here is not a failed backup.
    await this.settings
      .updateSettings({ lastBackupTimestampMs: createdAtMs })
      .catch((error) => logger.logError('Storing lastBackupTimestampMs failed', error));
  }
}
