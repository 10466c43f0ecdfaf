import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getAdherence, type OutcomeCounts } from '../../domain/report/adherence';
import type { Report } from '../../domain/report/report';
import { createTimeline, describeTimeline } from '../../domain/report/timeline';
import { getWeekday, type DateRange } from '../../domain/time/calendarDate';
import { getShortWeekdayName } from '../../domain/time/weekdays';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';

/** Top to bottom. Skipped doses are left out, as they are from adherence. */
const SEGMENT_OUTCOMES = ['due', 'notLogged', 'missed', 'late', 'taken'] as const;
const CHART_HEIGHT = 52;
const MAX_WEEKDAY_LABEL_COUNT = 7;
const MAX_AXIS_SCALE = 1.3;
const MAX_WIDE_BAR_COUNT = 45;

function AdherenceBar({ counts }: { counts: OutcomeCounts }): ReactElement {
  const styles = useStyles();
  if (getAdherence(counts) === null) return <View style={[styles.bar, styles.emptyBar]} />;
  return (
    <View style={styles.bar}>
      {SEGMENT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
        <View key={outcome} style={[styles.segment, styles[outcome], { flexGrow: counts[outcome] }]} />
      ))}
    </View>
  );
}

function AsNeededBar({ count, maxCount }: { count: number; maxCount: number }): ReactElement {
  const styles = useStyles();
  if (count === 0) return <View style={[styles.bar, styles.emptyBar]} />;
  return <View style={[styles.bar, styles.asNeeded, { height: (CHART_HEIGHT * count) / maxCount }]} />;
}

function DateAxis({ range, bucketDayCount }: { range: DateRange; bucketDayCount: number }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const textProps = { variant: 'label', weight: 'regular', maxScale: MAX_AXIS_SCALE } as const;
  return (
    <View style={styles.axis}>
      <Text {...textProps}>{formatDate(range.from, 'monthDay')}</Text>
      <Text {...textProps} align="center" style={styles.axisCaption}>
        {`Each bar is ${bucketDayCount === 1 ? 'one day' : `${bucketDayCount} days`}`}
      </Text>
      <Text {...textProps}>{formatDate(range.to, 'monthDay')}</Text>
    </View>
  );
}

/** Charts the share of each outcome, or the number of as-needed doses when no scheduled dose came due. */
export function DayChart({ doses, range }: Pick<Report, 'doses' | 'range'>): ReactElement {
  const styles = useStyles();
  const timeline = createTimeline(doses, range);
  const label = `Chart of doses. ${describeTimeline(timeline, useDateFormatter())}`;
  const { buckets, bucketDayCount } = timeline;
  const hasDueDoses = buckets.some(({ counts }) => getAdherence(counts) !== null);
  const maxAsNeededCount = Math.max(...buckets.map(({ counts }) => counts.asNeeded));
  const hasWeekdayLabels = buckets.length <= MAX_WEEKDAY_LABEL_COUNT;
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={[styles.columns, buckets.length > MAX_WIDE_BAR_COUNT && styles.narrowColumns]}>
        {buckets.map(({ range: { to }, counts }) => (
          <View key={to} style={styles.column}>
            {hasDueDoses ? (
              <AdherenceBar counts={counts} />
            ) : (
              <AsNeededBar count={counts.asNeeded} maxCount={maxAsNeededCount} />
            )}
            {hasWeekdayLabels && (
              <Text variant="label" weight="regular" maxScale={1}>
                {getShortWeekdayName(getWeekday(to))}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!hasWeekdayLabels && <DateAxis range={range} bucketDayCount={bucketDayCount} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: 6, marginTop: SPACING.xs },
  columns: { flexDirection: 'row', gap: 3, minHeight: CHART_HEIGHT },
  axis: { flexDirection: 'row', gap: SPACING.sm },
  axisCaption: { flex: 1 },
  narrowColumns: { gap: 1 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  bar: { width: '100%', maxWidth: 24, height: CHART_HEIGHT, overflow: 'hidden', borderRadius: 6 },
  emptyBar: { height: 4, backgroundColor: colors.track },
  segment: { flexBasis: 0, minHeight: 3 },
  // The opacity separates the outcomes by lightness as well as by hue.
  taken: { backgroundColor: colors.taken, opacity: 0.5 },
  late: { backgroundColor: colors.lateFill },
  missed: { backgroundColor: colors.missed },
  notLogged: { backgroundColor: colors.border },
  due: { backgroundColor: colors.primarySoft },
  asNeeded: { backgroundColor: colors.primary },
}));
