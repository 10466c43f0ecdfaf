import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getAdherence, type OutcomeCounts } from '../../domain/report/adherence';
import { describeTimeline, type Timeline } from '../../domain/report/timeline';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';

/** Top to bottom. Skipped doses are left out, as they are from adherence. */
const SEGMENT_OUTCOMES = ['notLogged', 'missed', 'late', 'taken'] as const;
const CHART_HEIGHT = 52;

function Bar({ counts, maxAsNeededCount }: { counts: OutcomeCounts; maxAsNeededCount: number }): ReactElement {
  const styles = useStyles();
  if (getAdherence(counts) !== null) {
    return (
      <View style={styles.bar}>
        {SEGMENT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
          <View key={outcome} style={[styles.segment, styles[outcome], { flexGrow: counts[outcome] }]} />
        ))}
      </View>
    );
  }
  if (counts.asNeeded === 0) return <View style={[styles.bar, styles.emptyBar]} />;
  return (
    <View style={[styles.bar, styles.asNeeded, { height: (CHART_HEIGHT * counts.asNeeded) / maxAsNeededCount }]} />
  );
}

export function DayChart({ timeline }: { timeline: Timeline }): ReactElement {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { buckets, bucketDayCount } = timeline;
  const maxAsNeededCount = Math.max(...buckets.map(({ counts }) => counts.asNeeded));
  const gap = buckets.length > 45 ? 1 : SPACING.xs;
  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={`Chart of doses. ${describeTimeline(timeline, formatter)}`}
        style={[styles.bars, { gap }]}
      >
        {buckets.map(({ range, counts }) => (
          <Bar key={range.to} counts={counts} maxAsNeededCount={maxAsNeededCount} />
        ))}
      </View>
      <Text variant="label" weight="regular" align="center">
        {bucketDayCount === 1
          ? 'Each bar is one day, oldest first'
          : `Each bar is ${bucketDayCount} days, oldest first`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: CHART_HEIGHT },
  bar: { flex: 1, height: CHART_HEIGHT, gap: 1, overflow: 'hidden', borderRadius: RADIUS.small / 2 },
  emptyBar: { height: 4, backgroundColor: colors.track },
  segment: { flexBasis: 0, minHeight: 3 },
  taken: { backgroundColor: colors.taken, opacity: 0.45 },
  late: { backgroundColor: colors.late },
  missed: { backgroundColor: colors.missed },
  notLogged: { backgroundColor: colors.border },
  asNeeded: { backgroundColor: colors.primary },
}));
