import type { AuthenticationResult, Authenticator, Enrollment } from '@/ports/Authenticator';

export class FakeAuthenticator implements Authenticator {
  enrollment: Enrollment = 'biometrics';
  result: AuthenticationResult = 'success';
  promptCount = 0;
  /** Runs while the prompt is open. */
  onPrompt: () => unknown = () => {};

  async getEnrollment(): Promise<Enrollment> {
    return this.enrollment;
  }

  async authenticateRider(): Promise<AuthenticationResult> {
    if (this.enrollment === 'none') return 'failed';
    this.promptCount += 1;
    await this.onPrompt();
    return this.result;
  }
}
