import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { listPermissionProblems, type PermissionProblem } from '../../actions/reminders/permissionActions';
import { sendTestReminder } from '../../actions/reminders/syncReminders';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useToast } from '../../components/ToastProvider';
import { useReminderStatus } from '../../queries/useReminderStatus';
import type { NotificationPermissions } from '../../services/notificationScheduler';
import { useServices } from '../../services/ServicesContext';
import { PermissionRow } from '../reminders/PermissionRow';
import { SyncFailureBanner } from '../reminders/SyncFailureBanner';
import { Coverage, NextReminders, UncoveredDoses } from './PlanSections';
import { ReminderHelp } from './ReminderHelp';
import { ReminderSummary } from './ReminderSummary';

function Permissions({ permissions }: { permissions: NotificationPermissions }): ReactElement {
  const isAndroid = useServices().notifications.platform === 'android';
  const problems = listPermissionProblems(permissions);
  const findProblem = (...kinds: PermissionProblem[]): PermissionProblem | undefined =>
    problems.find((problem) => kinds.includes(problem));
  return (
    <>
      <SectionHeader title="Permissions" />
      <ListGroup>
        <PermissionRow title="Notifications" problem={findProblem('notAsked', 'denied')} />
        {isAndroid && <PermissionRow title="Reminders category" problem={findProblem('channelBlocked')} />}
        {isAndroid && <PermissionRow title="Exact alarms" problem={findProblem('inexactAlarms')} />}
      </ListGroup>
    </>
  );
}

function TestReminderButton(): ReactElement {
  const services = useServices();
  const toast = useToast();

  async function sendTest(): Promise<void> {
    const { permissions, error } = await sendTestReminder(services);
    const isBlocked = permissions !== null && (permissions.notifications !== 'granted' || permissions.isChannelBlocked);
    if (isBlocked) toast.show({ message: 'Allow notifications first, or the test can’t reach you.' });
    else if (error !== null) toast.show({ message: 'The test reminder may not have been set. Please try again.' });
    else toast.show({ message: 'A test reminder is due in 5 seconds. You can lock the phone.' });
  }

  return <Button label="Send a test reminder" icon={Send} onPress={() => void sendTest()} />;
}

export function ReminderCheckScreen(): ReactElement {
  const navigation = useNavigation();
  const status = useReminderStatus();
  const { permissions, plan, error } = status;
  const hasSynced = plan !== null || error !== null;
  return (
    <StackScreen title="Reminder check" onBack={() => navigation.goBack()}>
      {hasSynced ? <ReminderSummary status={status} /> : <LoadingState />}
      {error !== null && <SyncFailureBanner />}
      {permissions !== null && <Permissions permissions={permissions} />}
      {hasSynced && <TestReminderButton />}
      {/* After a failure, the plan is not what the phone holds. */}
      {plan !== null && error === null && (
        <>
          <UncoveredDoses plan={plan} />
          <NextReminders plan={plan} />
          <Coverage plan={plan} />
        </>
      )}
      <ReminderHelp />
    </StackScreen>
  );
}
