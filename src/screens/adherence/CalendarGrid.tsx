import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getAdherence, type OutcomeCounts } from '../../domain/report/adherence';
import { describeTimeline, getDominantOutcome, type Bucket, type Timeline } from '../../domain/report/timeline';
import { getWeekday, type CalendarDate } from '../../domain/time/calendarDate';
import { EVERY_DAY, getWeekdayName, listWeekdays } from '../../domain/time/weekdays';
import { TONE_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { OUTCOME_APPEARANCES } from './OutcomeBadges';

const MAX_CELL_TEXT_SCALE = 1.15;

/** Returns "2/3" for a day with only some doses taken, the count for a day with only as-needed doses, else null. */
function getCellText(counts: OutcomeCounts): string | null {
  if (getDominantOutcome(counts) === 'asNeeded') return String(counts.asNeeded);
  const adherence = getAdherence(counts);
  if (adherence === null || adherence.percent === 0 || adherence.percent === 100) return null;
  return `${adherence.takenCount}/${adherence.dueCount}`;
}

function DayCell({ range, counts }: Bucket): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const outcome = getDominantOutcome(counts);
  if (outcome === null) {
    return (
      <View style={[styles.cell, styles.emptyCell]}>
        <Text variant="label" weight="regular" maxScale={MAX_CELL_TEXT_SCALE}>
          {Number(range.to.slice(8))}
        </Text>
      </View>
    );
  }
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  const { foreground, background } = TONE_COLORS[tone];
  const text = getCellText(counts);
  return (
    <View style={[styles.cell, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={text === null ? 15 : 11} strokeWidth={text === null ? 2.5 : 3} />
      {text !== null && (
        <Text variant="label" weight="bold" color={foreground} maxScale={1}>
          {text}
        </Text>
      )}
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
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 1,
    minHeight: 32,
    borderRadius: 9,
  },
  emptyCell: { borderWidth: 1, borderColor: colors.surfaceMuted },
}));
