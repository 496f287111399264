import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/time/duration';

/** For creating and deleting the app's temporary files. */
export const TEMPORARY_FILE_TIMEOUT_MS = 30 * MS_PER_SECOND;
/** On Android, reading a picked file can download it from a cloud provider, which may never answer. */
export const PICKED_FILE_TIMEOUT_MS = 5 * MS_PER_MINUTE;
