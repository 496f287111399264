import { BackupFileError, MAX_BACKUP_SIZE_GB } from './backup';

/** "HRLB" in ASCII. SQLite keeps it in the file's header, where it tells a backup from any other database. */
export const BACKUP_APPLICATION_ID = 0x48524c42;

// The header's layout: https://www.sqlite.org/fileformat.html#the_database_header
export const SQLITE_HEADER_SIZE_BYTES = 100;
const SQLITE_MAGIC = 'SQLite format 3\0';
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
const USER_VERSION_OFFSET = 60;
const APPLICATION_ID_OFFSET = 68;

const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_GB * 1e9;

/** Throws `BackupFileError` for a file that is refused without reading it. */
export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new BackupFileError('empty', 'sizeBytes is 0');
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupFileError('tooLarge', `sizeBytes=${sizeBytes} exceeds ${MAX_BACKUP_SIZE_BYTES}`);
  }
}

/** Throws `BackupFileError` unless `header` starts a complete backup of at most `supportedVersion`. */
export function checkBackupHeader(header: Uint8Array, sizeBytes: number, supportedVersion: number): void {
  const magic = String.fromCharCode(...header.subarray(0, SQLITE_MAGIC.length));
  if (!SQLITE_MAGIC.startsWith(magic)) throw new BackupFileError('notBackup', 'no SQLite header');
  if (header.length < SQLITE_HEADER_SIZE_BYTES) {
    throw new BackupFileError('truncated', `header has ${header.length} bytes`);
  }

  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const applicationId = view.getUint32(APPLICATION_ID_OFFSET);
  if (applicationId !== BACKUP_APPLICATION_ID) {
    throw new BackupFileError('notBackup', `application_id=${applicationId}`);
  }
  const version = view.getUint32(USER_VERSION_OFFSET);
  if (version > supportedVersion) {
    throw new BackupFileError('newerVersion', `user_version=${version} exceeds ${supportedVersion}`);
  }
  // SQLite itself pads an incomplete last page with zeros, which its integrity check can miss.
  const expectedSizeBytes = view.getUint16(PAGE_SIZE_OFFSET) * view.getUint32(PAGE_COUNT_OFFSET);
  if (sizeBytes < expectedSizeBytes) {
    throw new BackupFileError('truncated', `sizeBytes=${sizeBytes} is below ${expectedSizeBytes}`);
  }
}
