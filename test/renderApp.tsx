import { act, render, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createTestServices, restartServices } from './createTestServices';
import { FAKE_VIEWS } from './fakes/views';
import { waitUntilIdle } from './screenActions';

/** Returns test services whose notification system is that of the Jest preset. */
export function createPhoneServices(options = {}) {
  return createTestServices({ platform: Platform.OS, ...options });
}

/** Renders the whole app, and resolves when its first screen has loaded. `appProps` are passed to `App`. */
export async function renderApp(services = createPhoneServices(), appProps = {}) {
  // The whole app updates itself between a test's steps (reminder sync, navigation timers), so React schedules those
  // updates as on a phone. Testing Library still runs each step in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Opening compiles WebAssembly, which `waitUntilIdle` cannot observe. The app reports a failure itself.
  await services.database.read(async () => {}).catch(() => {});
  const { unmount } = render(<App services={{ views: FAKE_VIEWS, ...services }} {...appProps} />);
  await waitUntilIdle(services);

  /** Runs something that happens outside the app, such as a change of the clock, and waits for the app to react. */
  async function runEvent(event) {
    await act(async () => event());
    await waitUntilIdle(services);
  }

  return {
    services,
    user: userEvent.setup(),
    runEvent,
    setNow: (now) => runEvent(() => services.clock.setNow(now)),
    waitUntilIdle: () => waitUntilIdle(services),
    /** Ends the app, runs `whileClosed`, and starts it again on the same database, files and notifications. */
    async restart(whileClosed = () => {}) {
      await waitUntilIdle(services);
      unmount();
      await whileClosed();
      return renderApp(restartServices(services), appProps);
    },
  };
}
