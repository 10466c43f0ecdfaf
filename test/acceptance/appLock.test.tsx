import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/actions/updateSettings';
import { addSmallHousehold } from '../backupBuilders';
import { createPhoneServices, renderApp } from '../renderApp';
import { enterText, press } from '../screenActions';

let services;

beforeEach(async () => {
  services = createPhoneServices();
  await addSmallHousehold(services);
});

describe('turning the app lock on', () => {
  async function pressSwitch() {
    const app = await renderApp(services);
    await press('Settings', 'tab');
    await press('App lock', 'switch');
    await app.waitUntilIdle();
  }

  it('authenticates once, stays unlocked and hides the snapshot', async () => {
    await pressSwitch();

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
    expect(services.recorded).toMatchObject({ authenticationPrompts: ['Turn on app lock'], isSnapshotHidden: true });
  });

  it.each(['canceled', 'failed'])('leaves it off after the result %s', async (result) => {
    services.responses.authenticationResult = result;

    await pressSwitch();

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('asks for a passcode on a phone without one', async () => {
    services.responses.isAuthenticationAvailable = false;

    await pressSwitch();

    expect(screen.getByText('Set a passcode first')).toBeOnTheScreen();
  });
});

describe('with the app lock on', () => {
  beforeEach(() => updateSettings(services, { isAppLockOn: true }));

  it('exposes only the lock screen until authentication succeeds', async () => {
    services.responses.authenticationResult = 'canceled';

    await renderApp(services);

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
    expect(screen.queryByText(/Lisinopril/)).toBeNull();
  });

  it('keeps what was typed through the background and a canceled prompt', async () => {
    const app = await renderApp(services);
    await press('People', 'tab');
    await press('Add a person');
    await enterText('Name', 'Grandpa');
    services.responses.authenticationResult = 'canceled';
    await app.runEvent(() => services.setForeground(false));
    await app.runEvent(() => services.setForeground(true));
    expect(screen.queryByLabelText('Name')).toBeNull();

    services.responses.authenticationResult = 'success';
    await press('Unlock');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Grandpa');
  });

  it('opens, and says that it does not lock, after the passcode was removed', async () => {
    services.responses.isAuthenticationAvailable = false;
    await renderApp(services);

    await press('Settings', 'tab');

    expect(await screen.findByText('Not locking, because this phone has no passcode')).toBeOnTheScreen();
  });

  it('stops locking once it is turned off', async () => {
    const app = await renderApp(services);
    await press('Settings', 'tab');
    await press('App lock', 'switch');
    await app.waitUntilIdle();

    await app.runEvent(() => services.setForeground(false));

    expect(screen.queryByText('The app is locked')).toBeNull();
    expect(services.recorded.isSnapshotHidden).toBe(false);
  });
});
