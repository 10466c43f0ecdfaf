import Calendar from 'lucide-react-native/icons/calendar';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { PersonFilter } from '../../components/PersonFilter';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { Person } from '../../domain/person/person';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import type { DaySelection } from './useDaySelection';
import { describeProgress, WeekStrip, type StripDay } from './WeekStrip';

interface DayHeaderProps {
  today: CalendarDate;
  selection: DaySelection;
  days: readonly StripDay[];
  people: readonly Person[];
  onOpenCalendar: () => void;
}

export function DayHeader({ today, selection, days, people, onOpenCalendar }: DayHeaderProps): ReactElement {
  const formatter = useDateFormatter();
  const { date, personId, selectDate, selectPerson } = selection;
  const selectEveryone = useCallback(() => selectPerson(null), [selectPerson]);
  const selectedDay = days.find((day) => day.date === date);
  const progress = selectedDay && selectedDay.doseCount > 0 ? [describeProgress(selectedDay, today)] : [];
  const { isLargeText } = useTheme();
  const dateText = formatter.formatDate(date, isLargeText ? 'weekdayMonthDay' : 'long');
  return (
    <View style={styles.header}>
      <LargeTitle
        title={formatter.formatRelativeDate(date, today)}
        eyebrow={[dateText, ...progress].join(isLargeText ? '\n' : ' · ')}
        trailing={<IconButton icon={Calendar} label="Choose a day" variant="surface" onPress={onOpenCalendar} />}
      />
      {people.length > 0 && <WeekStrip days={days} selectedDate={date} today={today} onSelect={selectDate} />}
      {people.length > 1 && (
        <PersonFilter people={people} selectedId={personId} onSelect={selectPerson} onSelectAll={selectEveryone} />
      )}
      {date !== today && (
        <Banner
          text={date > today ? 'A look ahead. Log each dose on its day.' : 'You are looking at an earlier day.'}
          action={{ label: 'Back to today', onPress: () => selectDate(today) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingTop: SPACING.xs } });
