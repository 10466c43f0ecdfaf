import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { DOSE_STATE_APPEARANCES } from '../../components/DoseStatusBadge';
import { formatOutcomeCount, listCountedOutcomes, type OutcomeCounts } from '../../domain/report/adherence';

export const OUTCOME_APPEARANCES = { ...DOSE_STATE_APPEARANCES, asNeeded: { icon: Pill, tone: 'primary' } } as const;

/** The count of each outcome that occurred. It is also the legend of a chart or calendar. */
export function OutcomeBadges({ counts }: { counts: OutcomeCounts }): ReactElement {
  return (
    <View style={styles.badges}>
      {listCountedOutcomes(counts).map((outcome) => (
        <Badge key={outcome} label={formatOutcomeCount(counts, outcome)} {...OUTCOME_APPEARANCES[outcome]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
