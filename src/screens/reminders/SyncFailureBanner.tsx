import type { ReactElement } from 'react';
import { syncReminders } from '../../actions/reminders/syncReminders';
import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesContext';

export function SyncFailureBanner(): ReactElement {
  const services = useServices();
  return (
    <Banner
      kind="error"
      title="Some reminders couldn’t be set"
      text="Check the app for doses until this is fixed. Restarting the phone can help."
      action={{ label: 'Try again', onPress: () => void syncReminders(services) }}
    />
  );
}
