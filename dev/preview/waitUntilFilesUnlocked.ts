const POLL_INTERVAL_MS = 100;

async function hasLockedFile(directory: FileSystemDirectoryHandle): Promise<boolean> {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory' ? await hasLockedFile(handle) : await isFileLocked(handle)) return true;
  }
  return false;
}

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // An aborted stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/**
 * In a browser, SQLite's worker locks its files exclusively, and cannot recover when it finds them locked.
 * The worker of the previous page can outlive a reload, and another tab holds the lock until it closes.
 */
export async function waitUntilFilesUnlocked(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  while (await hasLockedFile(rootDirectory)) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
