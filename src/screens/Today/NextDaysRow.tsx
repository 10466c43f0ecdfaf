import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { addDays, type CalendarDate } from '../../domain/time/calendarDate';
import { SPACING } from '../../theme/layout';

interface NextDaysRowProps {
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export const NextDaysRow = memo(function NextDaysRow({ today, onSelect }: NextDaysRowProps): ReactElement {
  return (
    <ListGroup style={styles.group}>
      <ListRow
        title="Next 7 days"
        subtitle="For filling a pill organizer"
        leading={<IconTile icon={CalendarRange} />}
        hasChevron
        onPress={() => onSelect(addDays(today, 1))}
      />
    </ListGroup>
  );
});

const styles = StyleSheet.create({ group: { marginTop: SPACING.lg } });
