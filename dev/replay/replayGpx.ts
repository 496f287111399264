import { IMPORT_PROBLEM_MESSAGES } from '@/domain/gpx/importProblemMessages';
import { createServices } from '@/services/createServices';

import type { NodeAdapters } from '../node/createNodeAdapters';
import { RefusedFileError } from './replayEvents';

/** Runs the file through the real importer and closes the database. Throws when it yields no ride. */
export async function replayGpx(adapters: NodeAdapters, filePath: string): Promise<void> {
  const services = createServices(adapters);
  adapters.fileExchange.selectedPaths = [filePath];
  const report = await services.gpxImporter.pickAndImportFiles({ horseId: null });
  await services.context.database.destroy();

  const entries = report?.entries ?? [];
  if (entries.some((entry) => entry.status === 'imported')) return;
  const messages = entries.flatMap((entry) =>
    entry.status === 'refused' ? [IMPORT_PROBLEM_MESSAGES[entry.problem]] : [],
  );
  throw new RefusedFileError([...new Set(messages)].join('\n'));
}
