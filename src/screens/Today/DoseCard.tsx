import ScanText from 'lucide-react-native/icons/scan-text';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DoseStatusBadge } from '../../components/DoseStatusBadge';
import { MedicationIcon } from '../../components/MedicationIcon';
import { MedicationTitle } from '../../components/MedicationTitle';
import { PersonLine } from '../../components/PersonLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../components/useDateFormatter';
import { isLogged, isOutstanding, type Dose } from '../../domain/dose/dose';
import { getTakenDateTime } from '../../domain/dose/doseRecord';
import { DOSE_STATE_LABELS, formatPosition } from '../../domain/dose/doseState';
import { needsVerification } from '../../domain/medication/medication';
import { formatMedicationTitle, formatQuantity } from '../../domain/medication/quantity';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { formatDoseTime } from '../doses/doseText';
import type { DoseItem } from './dayItems';
import { DoseActions } from './DoseActions';
import type { LogHandler } from './useDoseLogging';

interface DoseCardProps extends Pick<DoseItem, 'dose' | 'state' | 'unloggedState' | 'person' | 'medication'> {
  canLog: boolean;
  /** Keeps the height of a card that was just logged. */
  isHeld: boolean;
  isFocused: boolean;
  onLog: LogHandler;
  onOpen: (dose: Dose) => void;
}

const VERIFY_LABEL = 'From scan — verify';

export const DoseCard = memo(function DoseCard(props: DoseCardProps): ReactElement {
  const { dose, state, unloggedState, person, medication, canLog, isHeld, isFocused, onLog, onOpen } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const formatter = useDateFormatter();

  const quantity = formatQuantity(dose.quantity, dose.unit);
  const time = formatDoseTime(dose, formatter);
  const position = dose.position && formatPosition(dose.position);
  const note = dose.record?.note ?? '';
  const takenTime = dose.record && getTakenDateTime(dose.record)?.time;
  const isUnverified = needsVerification(medication);
  const sentence = [
    `${person.name}, ${formatMedicationTitle(dose)}, ${quantity}, ${time}`,
    takenTime ? `${DOSE_STATE_LABELS[state]} at ${formatter.formatTime(takenTime)}` : DOSE_STATE_LABELS[state],
    position,
    isUnverified && VERIFY_LABEL,
    note && `Note: ${note}`,
  ];
  const hasBadge = canLog || state !== 'upcoming';

  return (
    <Card style={styles.card}>
      <Touchable aria-label={sentence.filter(Boolean).join(', ')} onPress={() => onOpen(dose)} style={styles.summary}>
        {!isLargeText && <MedicationIcon {...medication.appearance} size={44} />}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <View style={styles.title}>
              <MedicationTitle name={dose.name} strength={dose.strength} />
            </View>
            {hasBadge && <DoseStatusBadge state={state} />}
          </View>
          <PersonLine person={person} details={[quantity, time]} />
          {position && <Text variant="secondary">{position}</Text>}
          {note !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              “{note}”
            </Text>
          )}
          {isUnverified && <Badge label={VERIFY_LABEL} tone="late" icon={ScanText} style={styles.verifyBadge} />}
        </View>
      </Touchable>
      {canLog && (isOutstanding(dose) || isHeld) && (
        <DoseActions
          unloggedState={unloggedState}
          loggedState={isLogged(dose) ? state : null}
          doseName={`${dose.name}, ${person.name}, ${time}`}
          onLog={(status) => onLog([dose], status)}
        />
      )}
      {isFocused && <View style={styles.focusOutline} />}
    </Card>
  );
});

const useStyles = createStyles(({ colors, isLargeText }) => ({
  card: { padding: 0, gap: 0, marginBottom: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  titleRow: isLargeText
    ? { flexDirection: 'column-reverse', gap: SPACING.xs }
    : { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: isLargeText ? {} : { flex: 1, paddingTop: 2 },
  verifyBadge: { marginTop: SPACING.xs },
  focusOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
}));
