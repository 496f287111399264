import { getDocumentAsync } from 'expo-document-picker';
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import { ExpoSqliteDriver } from '@/adapters/ExpoSqliteDriver';
import {
  FILE_TYPES,
  type DatabaseFile,
  type ExportDatabaseFile,
  type FileExchange,
  type FileType,
  type PickedFile,
} from '@/ports/FileExchange';

// SQLite's browser storage has room for six files, journals included, so these names are fixed.
const EXPORT_DATABASE_NAME = 'export.db';
const IMPORT_DATABASE_NAME = 'import.db';

function downloadUri(fileName: string, uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

function downloadContent(fileName: string, { mimeType }: FileType, content: BlobPart): void {
  const uri = URL.createObjectURL(new Blob([content], { type: mimeType }));
  downloadUri(fileName, uri);
  URL.revokeObjectURL(uri);
}

function createDatabaseFile(databaseName: string): DatabaseFile {
  return {
    path: databaseName,
    openConnection: () => new ExpoSqliteDriver(databaseName).openConnection(),
  };
}

async function downloadDatabase(fileName: string): Promise<void> {
  const database = await openDatabaseAsync(EXPORT_DATABASE_NAME, { useNewConnection: true });
  try {
    downloadContent(fileName, FILE_TYPES.backup, new Uint8Array(await database.serializeAsync()));
  } finally {
    await database.closeAsync();
  }
  await deleteDatabaseAsync(EXPORT_DATABASE_NAME);
}

async function uploadDatabase(file: File): Promise<DatabaseFile> {
  await deleteDatabaseAsync(IMPORT_DATABASE_NAME);
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  const destDatabase = await openDatabaseAsync(IMPORT_DATABASE_NAME, { useNewConnection: true });
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
  return createDatabaseFile(IMPORT_DATABASE_NAME);
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    readFirstBytes: async (byteCount) => new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
    copyToDatabaseFile: () => uploadDatabase(file),
  };
}

/** Uploads for the picker and downloads for the share sheet. Unlike on a phone, a database passes through memory. */
export class BrowserFileExchange implements FileExchange {
  async pickFiles({ isMultiple }: { isMultiple: boolean }): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ multiple: isMultiple, base64: false });
    return (assets ?? []).flatMap(({ file }) => (file ? [createPickedFile(file)] : []));
  }

  deletePickedCopies(): Promise<void> {
    return deleteDatabaseAsync(IMPORT_DATABASE_NAME);
  }

  async shareText(fileName: string, type: FileType, text: string): Promise<void> {
    downloadContent(fileName, type, text);
  }

  async shareImage(fileName: string, imageUri: string): Promise<void> {
    downloadUri(fileName, imageUri);
  }

  async createExportDatabaseFile(fileName: string): Promise<ExportDatabaseFile> {
    await deleteDatabaseAsync(EXPORT_DATABASE_NAME);
    return {
      ...createDatabaseFile(EXPORT_DATABASE_NAME),
      shareFile: () => downloadDatabase(fileName),
      deleteFile: () => deleteDatabaseAsync(EXPORT_DATABASE_NAME),
    };
  }

  async deleteTemporaryFiles(): Promise<void> {
    await deleteDatabaseAsync(EXPORT_DATABASE_NAME);
    await this.deletePickedCopies();
  }
}
