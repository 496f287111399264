import { BackupFileError, MAX_BACKUP_SIZE_GB, type BackupProblem } from '@/domain/backup/backup';
import { isStorageFullError, OpenRideError } from '@/domain/errors';

interface FailureText {
  title: string;
  message: string;
}

const TEXT_BY_PROBLEM: Record<BackupProblem, FailureText> = {
  empty: {
    title: 'That file is empty',
    message: 'It may not have finished downloading. Download it again, or choose another backup.',
  },
  tooLarge: {
    title: 'That file is too large',
    message: `A backup can be up to ${MAX_BACKUP_SIZE_GB} GB. Check that you chose a file ending in .ridelog.`,
  },
  notBackup: {
    title: 'That isn’t a backup',
    message: 'Choose a file that this app made, ending in .ridelog. For a GPX file, use Import instead.',
  },
  newerVersion: {
    title: 'Update the app first',
    message: 'This backup was made by a newer version of the app. Update, then restore it again.',
  },
  truncated: {
    title: 'That backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again, or choose another backup.',
  },
  damaged: {
    title: 'That backup is damaged',
    message: 'Part of the file can’t be read. Try another copy of it, or an earlier backup.',
  },
};

function getFailureText(error: Error): FailureText {
  if (error instanceof BackupFileError) return TEXT_BY_PROBLEM[error.problem];
  if (error instanceof OpenRideError) {
    return { title: 'Finish your ride first', message: 'A backup can’t be restored during a ride.' };
  }
  if (isStorageFullError(error)) {
    return {
      title: 'Your phone’s storage is full',
      message: 'Restoring needs free space of three times the backup’s size. Free some up, then try again.',
    };
  }
  return {
    title: 'That file couldn’t be read',
    message: 'If it is in cloud storage, download it to this phone, then try again.',
  };
}

export function describeRestoreFailure(error: Error): FailureText {
  const { title, message } = getFailureText(error);
  return { title, message: `${message} Your log hasn’t changed.` };
}
