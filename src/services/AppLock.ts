import { hasLockTimeoutExpired, type ClockReading } from '@/domain/lock/lockTimeout';
import { MS_PER_MINUTE } from '@/domain/time/duration';
import type { AppLifecycleState } from '@/ports/AppLifecycle';
import type { AuthenticationResult, Enrollment } from '@/ports/Authenticator';

import { applyTimeout } from './concurrency/applyTimeout';
import type { ServiceContext } from './ServiceContext';
import type { SettingsService } from './SettingsService';
import { SnapshotStore, type SnapshotSource } from './SnapshotStore';

/** A prompt that never answers must not disable the Unlock button for good. */
const PROMPT_TIMEOUT_MS = 3 * MS_PER_MINUTE;
const ENROLLMENT_TIMEOUT_MS = 10_000;

export type LockState =
  | { phase: 'unlocked' }
  /** In the background. The screens are covered already, so that none shows before the timeout is checked. */
  | { phase: 'covered'; backgroundStart: ClockReading }
  /** `promptPending` opens the prompt without a tap. A failed or cancelled prompt never opens another. */
  | { phase: 'locked'; attempt: 'promptPending' | 'prompting' | 'cancelled' | 'failed' }
  /** The lock turned itself off because biometrics were removed, and the rider has yet to be told. */
  | { phase: 'turnedOff' };

export type LockChangeResult = AuthenticationResult | 'notEnrolled';

/** The app lock. `state` runs whether or not the lock is enabled, and hides the app only while it is. */
export class AppLock {
  private readonly stateStore = new SnapshotStore<LockState>({ phase: 'locked', attempt: 'promptPending' });
  readonly state: SnapshotSource<LockState> = this.stateStore;

  private isPromptOpen = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {
    context.appLifecycle.subscribe((lifecycleState) => this.handleLifecycleChange(lifecycleState));
  }

  /** Never rejects. Does nothing while an earlier call is in progress. */
  async unlockApp(): Promise<void> {
    const state = this.state.getSnapshot();
    if (state.phase !== 'locked' || state.attempt === 'prompting') return;
    this.stateStore.setSnapshot({ phase: 'locked', attempt: 'prompting' });
    try {
      const result = await this.authenticateRider('Unlock your riding log');
      if (result !== 'success') return this.stateStore.setSnapshot({ phase: 'locked', attempt: result });
      // Only after the passcode: otherwise removing biometrics would bypass the lock.
      if ((await this.readEnrollment()) === 'biometrics') this.setUnlocked();
      else await this.turnOffLock();
    } catch (error) {
      this.context.logger.logError('unlockApp failed', error);
      this.stateStore.setSnapshot({ phase: 'locked', attempt: 'failed' });
    }
  }

  /** Changes the setting only when the result is `success`. */
  async setLockEnabled(isLockEnabled: boolean): Promise<LockChangeResult> {
    if (isLockEnabled && (await this.readEnrollment()) !== 'biometrics') {
      return 'notEnrolled';
    }
    const result = await this.authenticateRider(`Turn ${isLockEnabled ? 'on' : 'off'} the app lock`);
    if (result !== 'success') return result;
    this.setUnlocked();
    await this.settings.updateSettings({ isLockEnabled });
    return result;
  }

  acknowledgeTurnedOff(): void {
    if (this.state.getSnapshot().phase === 'turnedOff') this.setUnlocked();
  }

  /** A phone without a passcode has nothing to check against, which counts as a success. */
  private async authenticateRider(promptMessage: string): Promise<AuthenticationResult> {
    const { authenticator, clock } = this.context;
    if ((await this.readEnrollment()) === 'none') return 'success';
    this.isPromptOpen = true;
    try {
      return await applyTimeout(authenticator.authenticateRider(promptMessage), PROMPT_TIMEOUT_MS, clock);
    } finally {
      this.isPromptOpen = false;
    }
  }

  private readEnrollment(): Promise<Enrollment> {
    const { authenticator, clock } = this.context;
    return applyTimeout(authenticator.getEnrollment(), ENROLLMENT_TIMEOUT_MS, clock);
  }

  private async turnOffLock(): Promise<void> {
    try {
      await this.settings.updateSettings({ isLockEnabled: false });
      this.stateStore.setSnapshot({ phase: 'turnedOff' });
    } catch (error) {
      // A full disk must not keep the rider out. The next unlock tries again.
      this.context.logger.logError('Storing isLockEnabled=false failed', error);
      this.setUnlocked();
    }
  }

  /** Android's passcode screen puts the app in the background. The time spent there does not count. */
  private setUnlocked(): void {
    const isInBackground = this.context.appLifecycle.getState() === 'background';
    this.stateStore.setSnapshot(
      isInBackground ? { phase: 'covered', backgroundStart: this.readClocks() } : { phase: 'unlocked' },
    );
  }

  private handleLifecycleChange(lifecycleState: AppLifecycleState): void {
    const state = this.state.getSnapshot();
    if (lifecycleState === 'background' && state.phase === 'unlocked') {
      this.stateStore.setSnapshot({ phase: 'covered', backgroundStart: this.readClocks() });
    } else if (lifecycleState === 'background' && state.phase === 'locked' && state.attempt !== 'prompting') {
      this.stateStore.setSnapshot({ phase: 'locked', attempt: 'promptPending' });
    } else if (lifecycleState === 'active' && state.phase === 'covered') {
      if (!hasLockTimeoutExpired(state.backgroundStart, this.readClocks())) return this.setUnlocked();
      // A prompt that Settings opened is still awaiting its result, and a second one would cancel it.
      this.stateStore.setSnapshot({
        phase: 'locked',
        attempt: this.isPromptOpen ? 'cancelled' : 'promptPending',
      });
    }
  }

  private readClocks(): ClockReading {
    const { clock } = this.context;
    return { timeMs: clock.getTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
  }
}
