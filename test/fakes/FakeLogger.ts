import type { Logger } from '@/ports/Logger';

export class FakeLogger implements Logger {
  readonly entries: { message: string; error: unknown }[] = [];

  logError(message: string, error: unknown) {
    this.entries.push({ message, error });
  }
}
