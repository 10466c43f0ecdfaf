import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { countOutcomes, getAdherence, listReportedDoses, type OutcomeCounts } from '../../domain/report/adherence';
import { createTimeline } from '../../domain/report/timeline';
import { getTrailingRange } from '../../domain/time/calendarDate';
import { useDoseHistory } from '../../queries/useDoseHistory';
import { useCalendarToday, useNow } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { SPACING } from '../../theme/layout';
import { AdherenceDefinition } from './AdherenceDefinition';
import { CalendarGrid } from './CalendarGrid';
import { OutcomeBadges } from './OutcomeBadges';

const DAY_COUNT = 30;

function getHeadline(counts: OutcomeCounts): { figure: string; subject: string } {
  const adherence = getAdherence(counts);
  if (adherence !== null) {
    const { takenCount, dueCount } = adherence;
    return { figure: `${takenCount} of ${dueCount}`, subject: dueCount === 1 ? 'dose taken' : 'doses taken' };
  }
  const [count, verb] = counts.asNeeded > 0 ? [counts.asNeeded, 'taken'] : [counts.skipped, 'skipped'];
  return { figure: String(count), subject: `${count === 1 ? 'dose' : 'doses'} ${verb}` };
}

/** The last 30 days of one medication. It renders nothing when those days have no dose. */
export function AdherenceCalendar({ medicationId }: { medicationId: string }): ReactElement | null {
  const today = useCalendarToday();
  const now = useNow();
  const { lateThresholdMinutes } = useSettings();
  const range = getTrailingRange(today, DAY_COUNT);
  const { data, isError, refetch } = useDoseHistory(medicationId, range);

  if (isError) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Banner kind="error" title={`The last ${DAY_COUNT} days didn’t load`} action={action} />;
  }
  if (data === undefined) return <LoadingState label={`Loading the last ${DAY_COUNT} days`} rowCount={1} />;
  const doses = listReportedDoses(data, now, lateThresholdMinutes);
  if (doses.length === 0) return null;

  const counts = countOutcomes(doses);
  const { figure, subject } = getHeadline(counts);
  const caption = `${subject} in the last ${DAY_COUNT} days`;
  return (
    <Card>
      <View accessible role="heading" aria-label={`${figure} ${caption}`} style={styles.headline}>
        <Text variant="title">{figure}</Text>
        <Text variant="secondary" style={styles.caption}>
          {caption}
        </Text>
      </View>
      <CalendarGrid timeline={createTimeline(doses, range)} today={today} />
      <OutcomeBadges counts={counts} />
      {getAdherence(counts) !== null && <AdherenceDefinition />}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  caption: { flexShrink: 1 },
});
