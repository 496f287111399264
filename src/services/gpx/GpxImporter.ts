import type { Database } from '@/database/createDatabase';
import { hasDuplicateRide, insertImportedRide } from '@/database/rides/gpxRepository';
import { isStorageFullError } from '@/domain/errors';
import type { GaitThresholds } from '@/domain/gait/gait';
import { convertTrack, type ImportedRide } from '@/domain/gpx/convertTrack';
import { GpxError, type GpxTrackProblem } from '@/domain/gpx/GpxError';
import {
  MAX_GPX_FILE_SIZE_BYTES,
  type ImportEntry,
  type ImportOutcome,
  type ImportProblem,
  type ImportProgress,
  type ImportReport,
} from '@/domain/gpx/importReport';
import { parseGpx } from '@/domain/gpx/parseGpx';
import type { PickedFile } from '@/ports/FileExchange';

import { applyTimeout } from '../concurrency/applyTimeout';
import { PICKED_FILE_TIMEOUT_MS, TEMPORARY_FILE_TIMEOUT_MS } from '../files/fileTimeouts';
import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';

interface ImportOptions {
  horseId: string | null;
  /** Takes effect between files. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

type ConvertedTrack = ImportedRide | GpxTrackProblem;

function refuseFile(problem: ImportProblem): ImportOutcome[] {
  return [{ status: 'refused', problem }];
}

function isStorageFull(outcome: ImportOutcome): boolean {
  return outcome.status === 'refused' && outcome.problem === 'storageFull';
}

/** Imports GPX files one at a time, each in its own transaction. */
export class GpxImporter {
  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {}

  /** Opens the document picker. Resolves to `null` when the rider picks nothing. */
  async pickAndImportFiles(options: ImportOptions): Promise<ImportReport | null> {
    const { changeNotifier, clock, fileExchange, logger } = this.context;
    const files = await fileExchange.pickFiles({ isMultiple: true });
    if (files.length === 0) return null;
    try {
      return await this.importFiles(files, options);
    } finally {
      changeNotifier.publishChange('rides', 'tracks');
      await applyTimeout(fileExchange.deletePickedCopies(), TEMPORARY_FILE_TIMEOUT_MS, clock).catch((error) =>
        logger.logError('deletePickedCopies failed after a GPX import', error),
      );
    }
  }

  private async importFiles(files: PickedFile[], options: ImportOptions): Promise<ImportReport> {
    const { horseId, signal, onProgress } = options;
    const thresholds = await this.settings.getRideThresholds(horseId);
    const entries: ImportEntry[] = [];
    let fileIndex = 0;
    for (const file of files) {
      if (signal?.aborted) break;
      onProgress?.({ fileName: file.name, fileIndex, fileCount: files.length });
      const outcomes = await this.importFile(file, horseId, thresholds);
      outcomes.forEach((outcome, index) =>
        entries.push({
          ...outcome,
          fileName: file.name,
          trackNumber: outcomes.length > 1 ? index + 1 : null,
        }),
      );
      fileIndex++;
      if (outcomes.some(isStorageFull)) break;
    }
    return { entries, unreadFileCount: files.length - fileIndex };
  }

  private async importFile(
    file: PickedFile,
    horseId: string | null,
    thresholds: GaitThresholds,
  ): Promise<ImportOutcome[]> {
    const { clock, database, logger } = this.context;
    if (file.sizeBytes > MAX_GPX_FILE_SIZE_BYTES) return refuseFile('tooLarge');

    let tracks: ConvertedTrack[];
    try {
      const text = await applyTimeout(file.readText(), PICKED_FILE_TIMEOUT_MS, clock);
      tracks = parseGpx(text).map((track) =>
        convertTrack(track, { thresholds, getPhoneUtcOffsetMin: (timeMs) => clock.getUtcOffsetMin(timeMs) }),
      );
    } catch (error) {
      if (error instanceof GpxError) return refuseFile(error.problem);
      logger.logError('Reading a GPX file failed', error);
      return refuseFile('unreadable');
    }

    try {
      return await database.transaction().execute(async (transaction) => {
        const outcomes: ImportOutcome[] = [];
        for (const track of tracks) outcomes.push(await this.storeTrack(transaction, track, horseId));
        return outcomes;
      });
    } catch (error) {
      logger.logError('Storing the rides of a GPX file failed', error);
      return refuseFile(isStorageFullError(error) ? 'storageFull' : 'saveFailed');
    }
  }

  private async storeTrack(
    transaction: Database,
    track: ConvertedTrack,
    horseId: string | null,
  ): Promise<ImportOutcome> {
    if (typeof track === 'string') return { status: 'refused', problem: track };
    if (await hasDuplicateRide(transaction, track)) return { status: 'duplicate' };

    const rideId = track.details.id ?? this.context.idGenerator.generateId();
    await insertImportedRide(transaction, { id: rideId, horseId }, track);
    return { status: 'imported', rideId };
  }
}
