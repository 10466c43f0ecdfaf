import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { DayProgress } from '../../domain/dose/dayProgress';
import { formatCount } from '../../domain/text/phrases';
import { getWeekday, type CalendarDate } from '../../domain/time/calendarDate';
import { getWeekdayName } from '../../domain/time/weekdays';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SHADOWS, SPACING } from '../../theme/layout';

export interface StripDay extends DayProgress {
  date: CalendarDate;
}

interface WeekStripProps {
  days: readonly StripDay[];
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

type DayButtonProps = StripDay & Pick<WeekStripProps, 'today' | 'onSelect'> & { isSelected: boolean };

const MAX_TEXT_SCALE = 1.2;

/** Returns "3 of 10 logged", or "10 doses" for a future day. */
export function describeProgress({ date, loggedCount, doseCount }: StripDay, today: CalendarDate): string {
  if (doseCount === 0) return 'no doses';
  return date > today ? formatCount(doseCount, 'dose') : `${loggedCount} of ${doseCount} logged`;
}

const DayButton = memo(function DayButton({ isSelected, today, onSelect, ...day }: DayButtonProps): ReactElement {
  const styles = useStyles();
  const { date, loggedCount, doseCount } = day;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${useDateFormatter().formatDate(date, 'long')}, ${describeProgress(day, today)}`}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="label"
        color={date === today ? 'primary' : 'textSecondary'}
        weight="bold"
        maxScale={MAX_TEXT_SCALE}
      >
        {getWeekdayName(getWeekday(date)).charAt(0)}
      </Text>
      <ProgressRing progress={doseCount === 0 ? 0 : loggedCount / doseCount} size={36}>
        <Text variant="secondary" color="text" weight="bold" maxScale={MAX_TEXT_SCALE}>
          {Number(date.slice(8))}
        </Text>
      </ProgressRing>
    </Touchable>
  );
});

export function WeekStrip({ days, selectedDate, today, onSelect }: WeekStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {days.map((day) => (
        <DayButton key={day.date} {...day} isSelected={day.date === selectedDate} today={today} onSelect={onSelect} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
    borderRadius: RADIUS.round,
  },
  selectedDay: {
    backgroundColor: colorScheme === 'dark' ? colors.surfaceMuted : colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
