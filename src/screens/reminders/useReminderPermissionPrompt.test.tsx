import { act, renderHook, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { ComponentProviders } from '../../../test/renderComponent';
import { press, waitUntilIdle } from '../../../test/screenActions';
import { updateSettings } from '../../actions/updateSettings';
import { ServicesContext } from '../../services/ServicesContext';
import { useReminderPermissionPrompt } from './useReminderPermissionPrompt';

let services;
let prompt;

beforeEach(async () => {
  services = createTestServices({ platform: 'android' });
  await updateSettings(services, { areRemindersOn: true });
  const wrapper = ({ children }) => (
    <ComponentProviders>
      <ServicesContext value={services}>{children}</ServicesContext>
    </ComponentProviders>
  );
  const { result } = renderHook(useReminderPermissionPrompt, { wrapper });
  prompt = async () => {
    await act(async () => void result.current());
    await waitUntilIdle(services);
  };
});

it('asks for notifications and then for exact alarms', async () => {
  await prompt();

  await press('Allow notifications');
  await press('Allow exact alarms');
  await waitUntilIdle(services);

  expect(await services.notifications.getPermissions()).toMatchObject({
    notifications: 'granted',
    canScheduleExactAlarms: true,
  });
});

it('does not ask for exact alarms when notifications are refused', async () => {
  services.notificationSystem.setPermissionAnswer('denied');
  await prompt();

  await press('Allow notifications');
  await waitUntilIdle(services);

  expect(screen.queryByRole('button', { name: 'Allow exact alarms' })).toBeNull();
});

it('does not ask again after Not now', async () => {
  await prompt();
  await press('Not now');

  await prompt();

  expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
});

it('does not ask while reminders are off', async () => {
  await updateSettings(services, { areRemindersOn: false });

  await prompt();

  expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
});
