import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { updateSettings } from '../../actions/updateSettings';
import { useDialog } from '../../components/DialogProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/ToastProvider';
import { useAuthenticationAvailability } from '../../queries/useAuthenticationAvailability';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';

export function AppLockRow(): ReactElement {
  const services = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const { isAppLockOn } = useSettings();
  const isAvailable = useAuthenticationAvailability();

  const change = useMutation({
    async mutationFn(shouldLock: boolean) {
      const result = await services.authenticator.authenticate(shouldLock ? 'Turn on app lock' : 'Turn off app lock');
      if (result === 'success' || (result === 'unavailable' && !shouldLock)) {
        await updateSettings(services, { isAppLockOn: shouldLock });
      } else if (result === 'unavailable') {
        await dialog.inform({
          title: 'Set a passcode first',
          message: 'App lock uses your phone’s passcode, face or fingerprint. Set one up in your phone’s settings.',
        });
      } else if (result === 'failed') {
        toast.show({ message: `That wasn’t recognized. App lock is still ${shouldLock ? 'off' : 'on'}.` });
      }
    },
    onError: () => toast.show({ message: 'App lock wasn’t changed. Try again.' }),
  });

  return (
    <SwitchRow
      title="App lock"
      subtitle={
        isAppLockOn && !isAvailable
          ? 'Not locking, because this phone has no passcode'
          : 'Face, fingerprint or passcode'
      }
      value={isAppLockOn}
      onChange={(shouldLock) => {
        if (!change.isPending) change.mutate(shouldLock);
      }}
    />
  );
}
