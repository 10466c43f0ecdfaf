import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import { describeTimeline, listDayOutcomes, type Bucket, type Timeline } from '../../domain/report/timeline';
import { getWeekday, type CalendarDate } from '../../domain/time/calendarDate';
import { EVERY_DAY, getWeekdayName, listWeekdays } from '../../domain/time/weekdays';
import { TONE_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { OUTCOME_APPEARANCES } from './OutcomeBadges';

const MAX_CELL_TEXT_SCALE = 1.15;

function DayCell({ range, counts }: Bucket): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const outcomes = listDayOutcomes(counts);
  if (outcomes.length === 0) {
    return (
      <View style={[styles.cell, styles.emptyCell]}>
        <Text variant="label" weight="regular" maxScale={MAX_CELL_TEXT_SCALE}>
          {Number(range.to.slice(8))}
        </Text>
      </View>
    );
  }
  const isSplit = outcomes.length > 1;
  return (
    <View style={styles.cell}>
      {outcomes.map((outcome) => {
        const { icon, tone } = OUTCOME_APPEARANCES[outcome];
        const { foreground, background } = TONE_COLORS[tone];
        return (
          <View key={outcome} style={[styles.outcome, { backgroundColor: colors[background] }]}>
            <Icon icon={icon} color={foreground} size={isSplit ? 12 : 15} strokeWidth={isSplit ? 3 : 2.5} />
            {outcome === 'asNeeded' && !isSplit && (
              <Text variant="label" weight="bold" color={foreground} maxScale={1}>
                {counts.asNeeded}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Seven columns of one-day buckets that end with `today` in the last column. */
export function CalendarGrid({ timeline, today }: { timeline: Timeline; today: CalendarDate }): ReactElement {
  const styles = useStyles();
  const label = `Doses by day. ${describeTimeline(timeline, useDateFormatter())}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      <View style={styles.columns}>
        {listWeekdays(EVERY_DAY, getWeekday(today) + 1).map((weekday) => (
          <Text key={weekday} variant="label" align="center" maxScale={1.3} style={styles.column}>
            {getWeekdayName(weekday).charAt(0)}
          </Text>
        ))}
      </View>
      <View style={styles.columns}>
        <View style={{ width: `${((7 - (timeline.buckets.length % 7)) % 7) * COLUMN_PERCENT}%` }} />
        {timeline.buckets.map((bucket) => (
          <View key={bucket.range.to} style={styles.column}>
            <DayCell {...bucket} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** Just under a seventh, so that rounding never wraps the last column. */
const COLUMN_PERCENT = 14.28;
const CELL_INSET = 2;

const useStyles = createStyles(({ colors }) => ({
  grid: { marginHorizontal: -CELL_INSET },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: `${COLUMN_PERCENT}%`, padding: CELL_INSET },
  cell: { flexDirection: 'row', height: 32, overflow: 'hidden', borderRadius: 9 },
  outcome: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  emptyCell: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: colors.surfaceMuted },
}));
