import { prepareBackup } from '@/database/backup/checkBackup';
import { mergeBackup, previewBackup } from '@/database/backup/mergeBackup';
import { SCHEMA_VERSION } from '@/database/migrate';
import { BackupFileError, type BackupPreview, type MergeResult } from '@/domain/backup/backup';
import { checkBackupHeader, checkBackupSize, SQLITE_HEADER_SIZE_BYTES } from '@/domain/backup/backupHeader';
import type { DatabaseFile, PickedFile } from '@/ports/FileExchange';

import { DATA_TOPICS } from '../ChangeNotifier';
import { applyTimeout } from '../concurrency/applyTimeout';
import { PICKED_FILE_TIMEOUT_MS, TEMPORARY_FILE_TIMEOUT_MS } from '../files/fileTimeouts';
import type { ServiceContext } from '../ServiceContext';
import { truncateLogAfterCommit } from '../truncateLogAfterCommit';

/** The drivers report SQLite's errors as text only. */
const INVALID_CONTENT_PATTERN =
  /malformed|not a database|unsupported file format|constraint failed|cannot store|already exists|no such (table|column)/i;

/** A checked copy of a backup, which stays on the phone until `discardBackup`. */
export interface OpenedBackup extends BackupPreview {
  file: DatabaseFile;
}

function convertContentError(error: unknown): unknown {
  const message = String(error);
  return INVALID_CONTENT_PATTERN.test(message) ? new BackupFileError('damaged', message) : error;
}

export class RestoreService {
  constructor(private readonly context: ServiceContext) {}

  /** Resolves to `null` when the rider cancels. */
  async pickBackup(): Promise<PickedFile | null> {
    const [pickedFile] = await this.context.fileExchange.pickFiles({ isMultiple: false });
    return pickedFile ?? null;
  }

  /** Changes no data. Rejects with `BackupFileError` for an unusable file, and `OpenRideError` during a ride. */
  async openBackup(pickedFile: PickedFile): Promise<OpenedBackup> {
    const { clock, database } = this.context;
    try {
      checkBackupSize(pickedFile.sizeBytes);
      const header = await applyTimeout(
        pickedFile.readFirstBytes(SQLITE_HEADER_SIZE_BYTES),
        PICKED_FILE_TIMEOUT_MS,
        clock,
      );
      checkBackupHeader(header, pickedFile.sizeBytes, SCHEMA_VERSION);
      const file = await applyTimeout(pickedFile.copyToDatabaseFile(), PICKED_FILE_TIMEOUT_MS, clock);
      await prepareBackup(file);
      return { ...(await previewBackup(database, file)), file };
    } catch (error) {
      await this.discardBackup();
      throw convertContentError(error);
    }
  }

  /** All or nothing. After a rejection `backup` is still open, so the call can be repeated. */
  async restoreBackup(
    backup: OpenedBackup,
    onProgress: (completedFraction: number) => void = () => {},
  ): Promise<MergeResult> {
    const { changeNotifier, database } = this.context;
    try {
      const result = await mergeBackup(database, backup.file, onProgress);
      // The lesson scheduler rebuilds reminders and calendar events on these topics.
      changeNotifier.publishChange(...DATA_TOPICS);
      await this.discardBackup();
      return result;
    } catch (error) {
      throw convertContentError(error);
    } finally {
      // The log has grown by the size of the backup, whether the transaction committed or not.
      await truncateLogAfterCommit(this.context);
    }
  }

  /** Deletes the app's copies of the picked file. Never rejects: the next launch deletes what remains. */
  async discardBackup(): Promise<void> {
    const { clock, fileExchange, logger } = this.context;
    await applyTimeout(fileExchange.deletePickedCopies(), TEMPORARY_FILE_TIMEOUT_MS, clock).catch((error) =>
      logger.logError('Deleting copies failed', error),
    );
  }
}
