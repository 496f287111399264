import { truncateSync } from 'node:fs';

import fc from 'fast-check';

import { prepareBackup } from '@/database/backup/checkBackup';
import { INITIAL_SCHEMA_SQL } from '@/database/migrations/001-initial-schema';
import { BackupFileError } from '@/domain/backup/backup';

import {
  createBackupBytes,
  createFilledPhone,
  editDatabaseBytes,
  openBackupBytes,
  readAllRows,
  restoreBackupBytes,
} from '../../../test/builders/buildBackup';
import { createTestServices } from '../../../test/createTestServices';

const PAGE_SIZE_BYTES = 4096;

let validBytes: Buffer;
beforeAll(async () => {
  validBytes = await createBackupBytes(await createFilledPhone());
});

function editBackup(script: string) {
  return editDatabaseBytes(validBytes, script);
}

test.each([
  ['an empty file', 'empty', () => Buffer.alloc(0)],
  ['a GPX file', 'notBackup', () => Buffer.from('<?xml version="1.0"?><gpx/>')],
  [
    "another app's database",
    'notBackup',
    () => editDatabaseBytes(Buffer.alloc(0), 'CREATE TABLE rides (id)'),
  ],
  ['a newer version', 'newerVersion', () => editBackup('PRAGMA user_version = 999')],
  ['half a header', 'truncated', () => validBytes.subarray(0, 50)],
  ['a file without its last page', 'truncated', () => validBytes.subarray(0, -PAGE_SIZE_BYTES)],
  ['a file without its last byte', 'truncated', () => validBytes.subarray(0, -1)],
  ['a zeroed second half', 'damaged', () => Buffer.from(validBytes).fill(0, validBytes.length / 2)],
  ['an unreadable schema', 'damaged', () => Buffer.from(validBytes).fill(255, 100, PAGE_SIZE_BYTES)],
  ['version 0', 'damaged', () => editBackup('PRAGMA user_version = 0')],
  ['a missing table', 'damaged', () => editBackup('DROP TABLE trackPoints')],
  ['a missing column', 'damaged', () => editBackup('ALTER TABLE trackPoints DROP COLUMN speedCmps')],
  ['a view', 'damaged', () => editBackup('CREATE VIEW extra AS SELECT 1')],
  ['an invalid date', 'damaged', () => editBackup("UPDATE rides SET localDate = 'June'")],
  ['an unfinished ride', 'damaged', () => editBackup("UPDATE rides SET state = 'paused'")],
  [
    'a thumbnail without points',
    'damaged',
    () => editBackup(`UPDATE routeThumbnails SET linesJson = '[{"gait":"walk"}]'`),
  ],
  ['an invalid thumbnail', 'damaged', () => editBackup("UPDATE routeThumbnails SET linesJson = '[{'")],
  [
    'an unknown unit',
    'damaged',
    () => editBackup(`REPLACE INTO settings VALUES ('distanceUnit', '"furlong"')`),
  ],
  ["a ride's missing lesson", 'damaged', () => editBackup('PRAGMA foreign_keys = OFF; DELETE FROM lessons')],
])('refuses %s as %s and leaves no trace', async (_, problem, createBytes) => {
  const phone = createTestServices();
  await phone.stable.addItem('horse', { name: 'Otto' });
  const rowsBefore = readAllRows(phone);

  await expect(openBackupBytes(phone, createBytes())).rejects.toMatchObject({ problem });

  expect(readAllRows(phone)).toEqual(rowsBefore);
  expect(phone.fileExchange.listTemporaryFileNames()).toEqual([]);
});

test('refuses a file over 2 GB without reading it', async () => {
  const { fileExchange, restore } = createTestServices();
  truncateSync(fileExchange.selectFile('film.mov', ''), 2_000_000_001);

  await expect(restore.openBackup(await restore.pickBackup())).rejects.toMatchObject({ problem: 'tooLarge' });

  expect(fileExchange.readFileNames).toEqual([]);
});

test('takes neither the lock nor premium from an edited file', async () => {
  const phone = createTestServices();

  await restoreBackupBytes(
    phone,
    editBackup("INSERT INTO settings VALUES ('isPremium', 'true'), ('isLockEnabled', 'true')"),
  );

  expect(await phone.settings.getSettings()).toMatchObject({ isPremium: false, isLockEnabled: false });
});

test('either previews or names the problem when any one byte is changed', async () => {
  const phone = createTestServices();

  await fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), fc.nat(255), async (offset, value) => {
      const bytes = Buffer.from(validBytes).fill(value, offset, offset + 1);
      const outcome = await openBackupBytes(phone, bytes).catch((error) => error);
      expect(outcome instanceof BackupFileError || 'counts' in outcome).toBe(true);
    }),
  );
});

test("migrates the copy of an older version's backup", async () => {
  const { fileExchange, restore } = createTestServices();
  fileExchange.selectFile('old.ridelog', validBytes);
  const file = await (await restore.pickBackup()).copyToDatabaseFile();

  await prepareBackup(file, [
    INITIAL_SCHEMA_SQL,
    'ALTER TABLE horses ADD COLUMN heightCm INTEGER DEFAULT 148',
  ]);

  const connection = await file.openConnection();
  expect(await connection.executeQuery('SELECT heightCm FROM horses', [])).toEqual([{ heightCm: 148 }]);
  await connection.closeConnection();
});
