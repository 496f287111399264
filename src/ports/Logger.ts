/** Records an error that was handled. Nothing leaves the phone. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
