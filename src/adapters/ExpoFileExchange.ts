import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  FILE_TYPES,
  type DatabaseFile,
  type ExportDatabaseFile,
  type FileExchange,
  type FileType,
  type PickedFile,
} from '@/ports/FileExchange';

import { ExpoSqliteDriver } from './ExpoSqliteDriver';

const EXPORT_DIRECTORY_NAME = 'exports';
const IMPORT_DIRECTORY_NAME = 'imports';
/** Where expo-document-picker puts its copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

/** Empties the directory, and returns a file in it that does not exist yet. */
function reserveCacheFile(directoryName: string, fileName: string): File {
  deleteCacheDirectory(directoryName);
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  return new File(directory, fileName);
}

function shareFile(file: File, { mimeType, uti }: FileType): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: uti });
}

function createDatabaseFile(file: File): DatabaseFile {
  const driver = new ExpoSqliteDriver(file.name, file.parentDirectory.uri);
  return {
    path: decodeURIComponent(new URL(file.uri).pathname),
    openConnection: () => driver.openConnection(),
  };
}

async function copyForImport(file: File): Promise<File> {
  const copy = reserveCacheFile(IMPORT_DIRECTORY_NAME, 'import.db');
  await file.copy(copy);
  return copy;
}

function createPickedFile(asset: DocumentPickerAsset): PickedFile {
  const file = new File(asset.uri);
  let copyPromise: Promise<File> | null = null;
  function getCopy(): Promise<File> {
    copyPromise ??= copyForImport(file);
    return copyPromise;
  }
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    // On iOS `file.text()` rejects bytes that are not UTF-8, such as a Latin-1, FIT or zip file has.
    readText: async () => new TextDecoder().decode(await file.bytes()),
    readFirstBytes: async (byteCount) => {
      // A handle needs a seekable file, and an Android cloud provider may offer only a pipe.
      const handle = (await getCopy()).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    copyToDatabaseFile: async () => createDatabaseFile(await getCopy()),
  };
}

export class ExpoFileExchange implements FileExchange {
  async pickFiles({ isMultiple }: { isMultiple: boolean }): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({
      multiple: isMultiple,
      // Android would copy every file on its main thread before the size can be checked. Its content URIs are
      // readable as they are.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(createPickedFile);
  }

  async deletePickedCopies(): Promise<void> {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    deleteCacheDirectory(IMPORT_DIRECTORY_NAME);
  }

  async shareText(fileName: string, type: FileType, text: string): Promise<void> {
    const file = reserveCacheFile(EXPORT_DIRECTORY_NAME, fileName);
    file.write(text);
    await shareFile(file, type);
  }

  async shareImage(fileName: string, imageUri: string): Promise<void> {
    const file = reserveCacheFile(EXPORT_DIRECTORY_NAME, fileName);
    await new File(imageUri).move(file);
    await shareFile(file, FILE_TYPES.png);
  }

  async createExportDatabaseFile(fileName: string): Promise<ExportDatabaseFile> {
    const file = reserveCacheFile(EXPORT_DIRECTORY_NAME, fileName);
    return {
      ...createDatabaseFile(file),
      shareFile: () => shareFile(file, FILE_TYPES.backup),
      deleteFile: async () => deleteCacheDirectory(EXPORT_DIRECTORY_NAME),
    };
  }

  async deleteTemporaryFiles(): Promise<void> {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    await this.deletePickedCopies();
  }
}
