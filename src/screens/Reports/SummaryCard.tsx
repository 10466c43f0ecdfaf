import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import { countOutcomes, describeAdherence, getAdherence, type OutcomeCounts } from '../../domain/report/adherence';
import type { Report } from '../../domain/report/report';
import { formatRange } from '../../domain/report/reportRequest';
import { formatCount } from '../../domain/text/phrases';
import { countDaysBetween } from '../../domain/time/calendarDate';
import { toCalendarDate } from '../../domain/time/instant';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';
import { AdherenceDefinition } from '../adherence/AdherenceDefinition';
import { OutcomeBadges } from '../adherence/OutcomeBadges';
import { DayChart } from './DayChart';

/** A range that begins longer ago than this is written with its years. */
const RECENT_DAY_COUNT = 180;

function getHeadline(counts: OutcomeCounts): string {
  const adherence = getAdherence(counts);
  if (adherence !== null) return describeAdherence(adherence);
  if (counts.asNeeded > 0) return `${formatCount(counts.asNeeded, 'dose')} taken as needed`;
  return counts.skipped > 0 ? `${formatCount(counts.skipped, 'dose')} skipped` : 'No doses on these days';
}

export const SummaryCard = memo(function SummaryCard({ report }: { report: Report }): ReactElement {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { doses, range, createdAt } = report;
  const counts = countOutcomes(doses);
  const adherence = getAdherence(counts);
  const isRecent = countDaysBetween(range.from, toCalendarDate(createdAt)) <= RECENT_DAY_COUNT;
  return (
    <Card>
      <View style={styles.overview}>
        {adherence && (
          <ProgressRing progress={adherence.percent / 100} size={76} strokeWidth={7}>
            <Text variant="section" weight="extrabold" maxScale={1.1}>{`${adherence.percent}%`}</Text>
          </ProgressRing>
        )}
        <View style={styles.figures}>
          <Text role="heading" variant="section">
            {getHeadline(counts)}
          </Text>
          <Text variant="secondary">{formatRange(range, formatter, isRecent ? 'monthDay' : 'withYear')}</Text>
        </View>
      </View>
      {doses.length > 0 && <OutcomeBadges counts={counts} />}
      {doses.length > 0 && <DayChart doses={doses} range={range} />}
      {adherence && <AdherenceDefinition />}
    </Card>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  overview: isLargeText ? { gap: SPACING.md } : { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  figures: { flexShrink: 1, gap: 2 },
}));
