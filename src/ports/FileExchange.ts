import type { SqliteDriver } from './SqliteDriver';

export interface FileType {
  mimeType: string;
  /** The uniform type identifier, which iOS uses in place of `mimeType`. */
  uti: string;
}

export const FILE_TYPES = {
  backup: { mimeType: 'application/octet-stream', uti: 'public.data' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  gpx: { mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' },
  png: { mimeType: 'image/png', uti: 'public.png' },
} satisfies Record<string, FileType>;

/** A temporary SQLite file. Its content never passes through JavaScript. */
export interface DatabaseFile extends SqliteDriver {
  /** The name that `ATTACH` and `VACUUM INTO` take. */
  path: string;
}

export interface ExportDatabaseFile extends DatabaseFile {
  shareFile(): Promise<void>;
  deleteFile(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the whole file as UTF-8, with U+FFFD for invalid bytes. The result may start with a byte-order mark. */
  readText(): Promise<string>;
  /** Resolves to fewer than `byteCount` bytes for a shorter file. */
  readFirstBytes(byteCount: number): Promise<Uint8Array>;
  /** The app may write to the copy, which `deletePickedCopies` deletes. Only the latest copy exists. */
  copyToDatabaseFile(): Promise<DatabaseFile>;
}

/**
 * The document picker and the share sheet.
 *
 * Sharing resolves when the share sheet closes; neither platform reports whether the file was sent. The
 * receiving app may still be reading then, so an export remains until the next one or `deleteTemporaryFiles`.
 */
export interface FileExchange {
  /** Offers files of every type, since providers disagree on GPX's. Resolves to `[]` when the rider cancels. */
  pickFiles(options: { isMultiple: boolean }): Promise<PickedFile[]>;
  /** Call it when done with the result of `pickFiles`, whose files are unreadable afterwards. */
  deletePickedCopies(): Promise<void>;
  shareText(fileName: string, type: FileType, text: string): Promise<void>;
  /** Shares a temporary PNG image, such as a view capture, as `fileName`. `imageUri` is invalid afterwards. */
  shareImage(fileName: string, imageUri: string): Promise<void>;
  /** Reserves a path at which no file exists yet. */
  createExportDatabaseFile(fileName: string): Promise<ExportDatabaseFile>;
  /** Deletes every export and picked copy. */
  deleteTemporaryFiles(): Promise<void>;
}
