import { SerialQueue } from './SerialQueue';

/** Runs one operation serially. Requests share a run that has not started, since it will see all of their changes. */
export class CoalescingTask<Result> {
  private readonly queue = new SerialQueue();
  private queuedRun: Promise<Result> | null = null;

  constructor(private readonly operation: () => Promise<Result>) {}

  /** Settles as the first run that starts after this call does. */
  requestRun(): Promise<Result> {
    this.queuedRun ??= this.queue.enqueueOperation(() => {
      this.queuedRun = null;
      return this.operation();
    });
    return this.queuedRun;
  }
}
