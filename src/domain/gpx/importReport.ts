import type { GpxFileProblem, GpxTrackProblem } from './GpxError';

export const MAX_GPX_FILE_SIZE_MB = 25;
export const MAX_GPX_FILE_SIZE_BYTES = MAX_GPX_FILE_SIZE_MB * 1024 * 1024;

export type ImportProblem =
  GpxFileProblem | GpxTrackProblem | 'tooLarge' | 'unreadable' | 'storageFull' | 'saveFailed';

export type ImportOutcome =
  | { status: 'imported'; rideId: string }
  | { status: 'duplicate' }
  | { status: 'refused'; problem: ImportProblem };

/** The outcome of one track, or of a whole file that was refused. */
export type ImportEntry = ImportOutcome & {
  fileName: string;
  /** Counts from 1. `null` unless the file has several tracks. */
  trackNumber: number | null;
};

export interface ImportReport {
  entries: ImportEntry[];
  /** The files left after a cancellation or a full disk. */
  unreadFileCount: number;
}

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
}
