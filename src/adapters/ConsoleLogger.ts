import type { Logger } from '@/ports/Logger';

export class ConsoleLogger implements Logger {
  logError(message: string, error: unknown): void {
    console.error(message, error);
  }
}
