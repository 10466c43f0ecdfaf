/** `unavailable` means that the phone has neither a passcode nor biometrics. */
export type AuthenticationResult = 'success' | 'canceled' | 'failed' | 'unavailable';

export interface Authenticator {
  isAvailable: () => Promise<boolean>;
  authenticate: (prompt: string) => Promise<AuthenticationResult>;
  /** Hides or shows the app's content in the app switcher's snapshot. */
  setSnapshotHidden: (isHidden: boolean) => Promise<void>;
}
