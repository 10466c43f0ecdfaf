import { MINUTE_MS, type Instant } from '../../domain/time/instant';
import type { AuthenticationResult } from '../../services/authenticator';
import type { Services } from '../../services/services';

/** `failed` is locked after an attempt that the system rejected. */
type LockStatus = 'unlocked' | 'locked' | 'failed';

export interface AppLock {
  /** The given services, with each call that opens a system screen tracked. */
  services: Services;
  getStatus: () => LockStatus;
  subscribe: (listener: () => void) => () => void;
  /** Locks on each move to the background until the returned function is called. */
  start: () => () => void;
  /** Opens the system's prompt. */
  unlock: () => void;
  /** Unlocks without a prompt. Call it when the lock is turned off. */
  reset: () => void;
}

interface AppLockOptions {
  isInitiallyLocked: boolean;
  /** True on Android, where the camera, pickers, share sheet and permission dialogs are other activities. */
  doSystemScreensCauseBackground: boolean;
}

/** The user can leave from a system screen without the app being told, so a longer absence needs authentication. */
const SYSTEM_SCREEN_TIMEOUT_MS = 2 * MINUTE_MS;
const UNLOCK_PROMPT = 'Unlock Medication Organizer';

function trackSystemScreens(services: Services, changeOpenCount: (change: 1 | -1) => void): Services {
  function track<Parameters extends unknown[], Result>(
    openScreen: (...parameters: Parameters) => Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return (...parameters) => {
      changeOpenCount(1);
      return openScreen(...parameters).finally(() => changeOpenCount(-1));
    };
  }
  const { authenticator, fileExchange, notifications, photoPicker } = services;
  return {
    ...services,
    authenticator: { ...authenticator, authenticate: track(authenticator.authenticate) },
    fileExchange: { pickFile: track(fileExchange.pickFile), shareFile: track(fileExchange.shareFile) },
    notifications: { ...notifications, requestPermission: track(notifications.requestPermission) },
    photoPicker: {
      ...photoPicker,
      pickPhoto: track(photoPicker.pickPhoto),
      requestCameraPermission: track(photoPicker.requestCameraPermission),
    },
  };
}

export function createAppLock(services: Services, options: AppLockOptions): AppLock {
  const { authenticator, clock, device } = services;
  const listeners = new Set<() => void>();
  let status: LockStatus = options.isInitiallyLocked ? 'locked' : 'unlocked';
  let isAuthenticating = false;
  let systemScreenCount = 0;
  let departure: { cause: 'unlockPrompt' | 'systemScreen' | 'user'; leftAt: Instant } | null = null;

  function setStatus(nextStatus: LockStatus): void {
    status = nextStatus;
    for (const listener of listeners) listener();
  }

  async function authenticate(): Promise<void> {
    if (status === 'unlocked' || isAuthenticating) return;
    isAuthenticating = true;
    const result = await authenticator.authenticate(UNLOCK_PROMPT).catch((): AuthenticationResult => 'failed');
    isAuthenticating = false;
    // A phone whose passcode was removed has nothing to check, and its owner must not be locked out.
    if (result === 'success' || result === 'unavailable') setStatus('unlocked');
    else setStatus(result === 'failed' ? 'failed' : 'locked');
  }

  function handleBackground(): void {
    const isSystemScreen = options.doSystemScreensCauseBackground && systemScreenCount > 0 && status === 'unlocked';
    const cause = isAuthenticating ? 'unlockPrompt' : isSystemScreen ? 'systemScreen' : 'user';
    departure = { cause, leftAt: clock.getNow() };
    setStatus('locked');
  }

  function handleForeground(): void {
    const { cause, leftAt } = departure ?? { cause: 'user', leftAt: 0 };
    const absenceMs = clock.getNow() - leftAt;
    const isBrief = absenceMs >= 0 && absenceMs <= SYSTEM_SCREEN_TIMEOUT_MS;
    departure = null;
    // Prompting after the return from the passcode screen would reopen it each time the user cancels.
    if (isBrief && cause === 'unlockPrompt') return;
    if (isBrief && cause === 'systemScreen') {
      setStatus('unlocked');
      return;
    }
    // A prompt that succeeded as the user left has unlocked the app in the background.
    if (cause === 'unlockPrompt') setStatus('locked');
    void authenticate();
  }

  return {
    services: trackSystemScreens(services, (change) => (systemScreenCount += change)),
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      const unsubscribe = device.subscribeToForeground((isForeground) =>
        isForeground ? handleForeground() : handleBackground(),
      );
      void authenticate();
      return unsubscribe;
    },
    unlock: () => void authenticate(),
    reset: () => setStatus('unlocked'),
  };
}
