import {
  closeSync,
  copyFileSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';

import {
  FILE_TYPES,
  type DatabaseFile,
  type ExportDatabaseFile,
  type FileExchange,
  type FileType,
  type PickedFile,
} from '@/ports/FileExchange';

import { NodeSqliteDriver } from './NodeSqliteDriver';

export interface SharedFile {
  name: string;
  mimeType: string;
  path: string;
}

function createDatabaseFile(path: string): DatabaseFile {
  return {
    path,
    openConnection: () => new NodeSqliteDriver(path).openConnection(),
  };
}

function readFirstBytes(path: string, byteCount: number): Uint8Array {
  const buffer = Buffer.alloc(byteCount);
  const descriptor = openSync(path, 'r');
  try {
    return buffer.subarray(0, readSync(descriptor, buffer));
  } finally {
    closeSync(descriptor);
  }
}

/** A document picker and a share sheet on real files. Its I/O is synchronous, so it completes under fake timers. */
export class NodeFileExchange implements FileExchange {
  /** The paths that the next `pickFiles` returns. Empty means that the rider cancels. */
  selectedPaths: string[] = [];
  /** The names of the picked files whose content was read or copied. */
  readonly readFileNames: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  /** When set, writing or copying a file rejects with it. */
  writeError: Error | null = null;
  hasPickedCopies = false;

  constructor(private readonly rootDirectory: string) {}

  /** Stores a file outside the app, and adds it to the next choice. */
  selectFile(name: string, content: string | Uint8Array): string {
    const path = join(this.createDirectory('documents'), name);
    writeFileSync(path, content);
    this.selectedPaths.push(path);
    return path;
  }

  readLastSharedFile(): Buffer {
    const file = this.sharedFiles.at(-1);
    if (!file) throw new Error('sharedFiles is empty');
    return readFileSync(file.path);
  }

  listTemporaryFileNames(): string[] {
    return ['exports', 'imports'].flatMap((name) => readdirSync(this.createDirectory(name)));
  }

  async pickFiles({ isMultiple }: { isMultiple: boolean }): Promise<PickedFile[]> {
    const paths = this.selectedPaths.splice(0);
    this.hasPickedCopies ||= paths.length > 0;
    return (isMultiple ? paths : paths.slice(0, 1)).map((path) => this.createPickedFile(path));
  }

  async deletePickedCopies(): Promise<void> {
    this.hasPickedCopies = false;
    this.deleteDirectory('imports');
  }

  async shareText(fileName: string, type: FileType, text: string): Promise<void> {
    const path = this.reserveFile('exports', fileName);
    writeFileSync(path, text);
    this.recordShare(path, type);
  }

  /** The shared file's content is `imageUri` itself. */
  shareImage(fileName: string, imageUri: string): Promise<void> {
    return this.shareText(fileName, FILE_TYPES.png, imageUri);
  }

  async createExportDatabaseFile(fileName: string): Promise<ExportDatabaseFile> {
    const path = this.reserveFile('exports', fileName);
    return {
      ...createDatabaseFile(path),
      shareFile: async () => this.recordShare(path, FILE_TYPES.backup),
      deleteFile: async () => this.deleteDirectory('exports'),
    };
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.deleteDirectory('exports');
    await this.deletePickedCopies();
  }

  private createPickedFile(path: string): PickedFile {
    const name = basename(path);
    return {
      name,
      sizeBytes: statSync(path).size,
      readText: async () => {
        this.readFileNames.push(name);
        return readFileSync(path, 'utf8');
      },
      readFirstBytes: async (byteCount) => readFirstBytes(path, byteCount),
      copyToDatabaseFile: async () => {
        this.readFileNames.push(name);
        const copyPath = this.reserveFile('imports', 'import.db');
        copyFileSync(path, copyPath);
        return createDatabaseFile(copyPath);
      },
    };
  }

  private recordShare(path: string, { mimeType }: FileType): void {
    this.sharedFiles.push({ name: basename(path), mimeType, path });
  }

  private reserveFile(directoryName: string, fileName: string): string {
    if (this.writeError) throw this.writeError;
    this.deleteDirectory(directoryName);
    return join(this.createDirectory(directoryName), fileName);
  }

  private createDirectory(directoryName: string): string {
    const directory = join(this.rootDirectory, directoryName);
    mkdirSync(directory, { recursive: true });
    return directory;
  }

  private deleteDirectory(directoryName: string): void {
    rmSync(join(this.rootDirectory, directoryName), { recursive: true, force: true });
  }
}
