import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PermissionProblem } from '../../actions/reminders/permissionActions';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { PERMISSION_TEXTS } from './permissionTexts';
import { useReminderActions } from './useReminderActions';

interface PermissionRowProps {
  title: string;
  /** Undefined when the permission is granted. */
  problem: PermissionProblem | undefined;
}

export function PermissionRow({ title, problem }: PermissionRowProps): ReactElement {
  const { fixProblem } = useReminderActions();
  if (problem === undefined)
    return <ListRow title={title} value={<Badge label="Allowed" tone="taken" icon={Check} />} />;
  const { status, text, actionLabel } = PERMISSION_TEXTS[problem];
  return (
    <View>
      <ListRow title={title} value={<Badge label={status} tone="late" icon={TriangleAlert} />} />
      <View style={styles.fix}>
        <Text variant="secondary">{text}</Text>
        <Button label={actionLabel} variant="tinted" size="compact" onPress={() => void fixProblem(problem)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fix: { gap: SPACING.md, marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
