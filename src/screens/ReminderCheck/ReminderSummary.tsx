import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listPermissionProblems } from '../../actions/reminders/permissionActions';
import type { ReminderStatus } from '../../actions/reminders/reminderState';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useSettings } from '../../queries/useSettings';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

interface Summary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

function getSummary({ permissions, plan, error }: ReminderStatus, areRemindersOn: boolean): Summary {
  if (!areRemindersOn) {
    return { icon: BellOff, tone: 'neutral', title: 'Reminders are off', text: 'You can turn them on in Settings.' };
  }
  const hasPermissionProblem = permissions !== null && listPermissionProblems(permissions).length > 0;
  if (error !== null || plan === null || hasPermissionProblem || plan.uncoveredDoses.length > 0) {
    return { icon: TriangleAlert, tone: 'late', title: 'Reminders need attention', text: 'See what to do below.' };
  }
  if (!plan.hasDoses) {
    const text = 'No upcoming dose has reminders turned on.';
    return { icon: Bell, tone: 'primary', title: 'No reminders yet', text };
  }
  return {
    icon: BellRing,
    tone: 'taken',
    title: 'Reminders are set',
    text: 'They arrive even when the app is closed.',
  };
}

export function ReminderSummary({ status }: { status: ReminderStatus }): ReactElement {
  const { icon, tone, title, text } = getSummary(status, useSettings().areRemindersOn);
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.sm },
});
