import { z } from 'zod';

import { gaitThresholdsSchema } from '../gait/thresholdRules';
import type { Settings } from '../settings/settings';

export const MAX_BACKUP_SIZE_GB = 2;

export type BackupProblem = 'empty' | 'tooLarge' | 'notBackup' | 'newerVersion' | 'truncated' | 'damaged';

export class BackupFileError extends Error {
  constructor(
    readonly problem: BackupProblem,
    detail: string,
  ) {
    super(`Backup file rejected as ${problem}: ${detail}`);
    this.name = 'BackupFileError';
  }
}

/** `rideCount` leaves out an open ride. */
export interface LogCounts {
  rideCount: number;
  lessonCount: number;
  horseCount: number;
  instructorCount: number;
  disciplineCount: number;
}

export interface MergeResult {
  addedCounts: LogCounts;
  hasAddedPreferences: boolean;
  /** Also true when only the details of an existing horse or instructor were completed. */
  hasChanges: boolean;
}

export interface BackupPreview {
  createdAtMs: number;
  counts: LogCounts;
  /** What restoring would do. */
  mergeResult: MergeResult;
}

/** The settings that a backup holds. The lock, premium and the watch link belong to one phone. */
export const backupSettingsSchema = z.object({
  distanceUnit: z.enum(['km', 'mi']).optional(),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).optional(),
  thresholds: gaitThresholdsSchema.optional(),
  /** The time at which this backup was made. */
  lastBackupTimestampMs: z.int().min(0).max(Date.UTC(9999, 0)),
}) satisfies z.ZodType<Partial<Settings>>;

export type BackupSettings = z.infer<typeof backupSettingsSchema>;
