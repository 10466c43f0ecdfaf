import ScanText from 'lucide-react-native/icons/scan-text';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { DoseStatusBadge } from '../../components/DoseStatusBadge';
import { MedicationIcon } from '../../components/MedicationIcon';
import { MedicationTitle } from '../../components/MedicationTitle';
import { PersonLine } from '../../components/PersonLine';
import { Text } from '../../components/Text';
import type { DoseState } from '../../domain/dose/doseState';
import { needsVerification, type Medication } from '../../domain/medication/medication';
import { UNVERIFIED_LABEL } from '../../domain/overview/medicationMarks';
import type { Person } from '../../domain/person/person';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

/** It takes texts instead of the dose, so that it does not render again for the same dose on another day. */
interface DoseSummaryProps {
  person: Person;
  medication: Medication;
  name: string;
  strength: string;
  quantity: string;
  time: string;
  position: string | null;
  note: string;
  /** Null hides the badge. */
  state: DoseState | null;
}

export const DoseSummary = memo(function DoseSummary(props: DoseSummaryProps): ReactElement {
  const { person, medication, name, strength, quantity, time, position, note, state } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <>
      {!isLargeText && <MedicationIcon {...medication.appearance} size={44} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <MedicationTitle name={name} strength={strength} />
          </View>
          {state !== null && <DoseStatusBadge state={state} />}
        </View>
        <PersonLine person={person} details={[quantity, time]} />
        {position && <Text variant="secondary">{position}</Text>}
        {note !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            “{note}”
          </Text>
        )}
        {needsVerification(medication) && (
          <Badge label={UNVERIFIED_LABEL} tone="late" icon={ScanText} style={styles.verifyBadge} />
        )}
      </View>
    </>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  texts: { flex: 1 },
  titleRow: isLargeText
    ? { flexDirection: 'column-reverse', gap: SPACING.xs }
    : { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: isLargeText ? {} : { flex: 1, paddingTop: 2 },
  verifyBadge: { marginTop: SPACING.xs },
}));
