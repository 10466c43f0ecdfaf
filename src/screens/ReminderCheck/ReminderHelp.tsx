import BatteryLow from 'lucide-react-native/icons/battery-low';
import Moon from 'lucide-react-native/icons/moon';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Plane from 'lucide-react-native/icons/plane';
import Power from 'lucide-react-native/icons/power';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useServices } from '../../services/ServicesContext';
import { useReminderActions } from '../reminders/useReminderActions';

const PHONE_OFF_TOPIC = {
  icon: Power,
  title: 'Phone turned off',
  text: 'A reminder that falls due while the phone is off may never appear. Today still shows the dose.',
};

const TOPICS = {
  ios: [
    {
      icon: Moon,
      title: 'Focus and silent mode',
      text: 'Keep Time Sensitive Notifications on for this app, so that a Focus lets them through. Silent mode mutes them.',
    },
    {
      icon: BatteryLow,
      title: 'Battery and closing the app',
      text: 'Low Power Mode does not stop reminders, and neither does a force stop from the app switcher.',
    },
    PHONE_OFF_TOPIC,
  ],
  android: [
    {
      icon: BatteryLow,
      title: 'Battery restrictions',
      text: 'Some phones put apps to sleep. In this app’s settings, set battery use to Unrestricted.',
    },
    {
      icon: OctagonX,
      title: 'Force stop',
      text: 'After a force stop, no reminder comes until you open the app again.',
    },
    {
      icon: Plane,
      title: 'Travel',
      text: 'Open the app once in a new time zone, so that reminders follow the local clock.',
    },
    PHONE_OFF_TOPIC,
  ],
};

export function ReminderHelp(): ReactElement {
  const { notifications } = useServices();
  const { fixProblem } = useReminderActions();
  return (
    <>
      <SectionHeader title="If a reminder doesn’t come" />
      <ListGroup>
        {TOPICS[notifications.platform].map(({ icon, title, text }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={title}
            titleWeight="semibold"
            subtitle={text}
          />
        ))}
      </ListGroup>
      <Button label="Open phone settings" variant="quiet" icon={Settings} onPress={() => void fixProblem('denied')} />
    </>
  );
}
