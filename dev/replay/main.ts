import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

import { createDatabase } from '@/database/createDatabase';

import { createNodeAdapters } from '../node/createNodeAdapters';
import { NodeSqliteDriver } from '../node/NodeSqliteDriver';
import { readSavedRides } from './readSavedRides';
import { parseReplayEvents, RefusedFileError } from './replayEvents';
import { replayGpx } from './replayGpx';
import { replayRecording } from './replayRecording';

const REFUSED_EXIT_CODE = 2;

async function replayFile(filePath: string | undefined, databasePath: string): Promise<void> {
  if (!filePath) throw new RefusedFileError('Usage: npm run --silent replay -- FILE.jsonl | FILE.gpx');
  if (!existsSync(filePath)) throw new RefusedFileError(`File not found: ${filePath}`);

  if (extname(filePath).toLowerCase() === '.jsonl') {
    const events = parseReplayEvents(readFileSync(filePath, 'utf8'));
    await replayRecording(createNodeAdapters(databasePath, events[0]?.timestampMs ?? 0), events);
  } else {
    await replayGpx(createNodeAdapters(databasePath, Date.now()), filePath);
  }

  const database = createDatabase(new NodeSqliteDriver(databasePath));
  for (const ride of await readSavedRides(database)) console.log(JSON.stringify(ride));
  await database.destroy();
}

async function runCommand(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'riding-log-replay-'));
  try {
    await replayFile(process.argv[2], join(temporaryDirectory, 'replay.db'));
  } catch (error) {
    if (!(error instanceof RefusedFileError)) throw error;
    console.error(error.message);
    process.exitCode = REFUSED_EXIT_CODE;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void runCommand();
