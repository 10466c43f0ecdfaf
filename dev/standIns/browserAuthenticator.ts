import type { AuthenticationResult, Authenticator } from '../../src/services/authenticator';
import { showSystemSheet } from '../phone/showSystemSheet';
import type { SettingsStore } from '../settings';

export function createBrowserAuthenticator({ getSettings }: SettingsStore): Authenticator {
  return {
    isAvailable: () => Promise.resolve(getSettings().authentication !== 'unavailable'),
    async authenticate(prompt) {
      const { authentication } = getSettings();
      if (authentication !== 'prompt') return authentication;
      const result = await showSystemSheet<AuthenticationResult>({
        title: 'Face, fingerprint or passcode',
        message: prompt,
        choices: [
          { label: 'Recognized', value: 'success' },
          { label: 'Not recognized', value: 'failed' },
        ],
      });
      return result ?? 'canceled';
    },
    // A browser has no app switcher.
    setSnapshotHidden: () => Promise.resolve(),
  };
}
