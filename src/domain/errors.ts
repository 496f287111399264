/** The database was written by a later version of the app, which this version must not modify. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

export class DuplicateNameError extends Error {
  constructor(kind: string) {
    super(`name must be unique among items of kind ${kind}`);
    this.name = 'DuplicateNameError';
  }
}

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

export class OpenRideError extends Error {
  constructor() {
    super('The operation requires that no ride is open');
    this.name = 'OpenRideError';
  }
}

/** SQLite's wording, POSIX's (Android) and Foundation's (iOS). None of the libraries has an error code for it. */
const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_MESSAGE.test(String(error));
}
