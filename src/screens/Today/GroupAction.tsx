import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PersonLine } from '../../components/PersonLine';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { Dose } from '../../domain/dose/dose';
import type { Person } from '../../domain/person/person';
import type { LocalDateTime } from '../../domain/time/instant';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { formatDoseTime } from '../doses/doseText';
import type { LogHandler } from './useDoseLogging';

interface GroupActionProps {
  person: Person;
  time: LocalDateTime;
  doses: readonly Dose[];
  groupSize: number;
  onLog: LogHandler;
}

function describeCount(doseCount: number, groupSize: number): string {
  if (doseCount < groupSize) return `${doseCount} more`;
  return doseCount === 2 ? 'both' : `all ${doseCount}`;
}

export function GroupAction({ person, time, doses, groupSize, onLog }: GroupActionProps): ReactElement {
  const styles = useStyles();
  const timeText = formatDoseTime(time, useDateFormatter());
  const label = doses.length === 0 ? 'All logged' : `Mark ${describeCount(doses.length, groupSize)} taken`;
  return (
    <View style={styles.row}>
      <PersonLine person={person} details={[timeText]} />
      <Button
        label={label}
        accessibilityLabel={`${label}: ${person.name}, ${timeText}`}
        icon={CheckCheck}
        variant="quiet"
        size="compact"
        isDisabled={doses.length === 0}
        onPress={() => onLog(doses, 'taken')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    borderRadius: RADIUS.button,
    backgroundColor: colors.primarySoft,
    paddingTop: isLargeText ? SPACING.sm : 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
    paddingLeft: 14,
    paddingRight: 10,
  },
}));
