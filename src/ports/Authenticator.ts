/** The strongest check that is set up on the phone. */
export type Enrollment = 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface Authenticator {
  getEnrollment(): Promise<Enrollment>;
  /** Shows the system's prompt, which offers the passcode when biometrics fail or are not enrolled. */
  authenticateRider(promptMessage: string): Promise<AuthenticationResult>;
}
