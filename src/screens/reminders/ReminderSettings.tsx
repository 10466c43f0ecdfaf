import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listPermissionProblems } from '../../actions/reminders/permissionActions';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import { FOLLOW_UP_MINUTE_OPTIONS, SNOOZE_MINUTE_OPTIONS } from '../../domain/settings/settings';
import { formatCount } from '../../domain/text/phrases';
import { useReminderStatus } from '../../queries/useReminderStatus';
import { useSettings } from '../../queries/useSettings';
import { PermissionRow } from './PermissionRow';
import { useReminderActions } from './useReminderActions';

const SNOOZE_OPTIONS = SNOOZE_MINUTE_OPTIONS.map((value) => ({ value, label: formatCount(value, 'minute') }));
const FOLLOW_UP_OPTIONS = FOLLOW_UP_MINUTE_OPTIONS.map((value) => ({
  value,
  label: value === 0 ? 'Off' : `After ${formatCount(value, 'minute')}`,
  description: value === 0 ? undefined : 'If the dose is still not logged',
}));

export function ReminderSettings(): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const { permissions } = useReminderStatus();
  const { saveSettings } = useReminderActions();
  return (
    <>
      <SectionHeader title="Reminders" />
      <ListGroup>
        <SwitchRow
          title="Reminders"
          subtitle="For everyone on this phone"
          value={settings.areRemindersOn}
          onChange={(areRemindersOn) => saveSettings({ areRemindersOn })}
        />
        <SelectField
          layout="inline"
          label="Snooze"
          options={SNOOZE_OPTIONS}
          value={settings.snoozeMinutes}
          onChange={(snoozeMinutes) => saveSettings({ snoozeMinutes })}
        />
        <SelectField
          layout="inline"
          label="Follow-up"
          options={FOLLOW_UP_OPTIONS}
          value={settings.followUpMinutes}
          onChange={(followUpMinutes) => saveSettings({ followUpMinutes })}
        />
        <SwitchRow
          title="Hide names in notifications"
          subtitle="Doses are then shown only in the app"
          value={settings.areNamesHidden}
          onChange={(areNamesHidden) => saveSettings({ areNamesHidden })}
        />
        {permissions !== null && (
          <PermissionRow title="Notifications" problem={listPermissionProblems(permissions)[0]} />
        )}
        <ListRow
          title="Reminder check"
          subtitle="See what is set and send a test"
          onPress={() => navigation.navigate('ReminderCheck')}
        />
      </ListGroup>
    </>
  );
}
