import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../components/useDateFormatter';
import { isLogged, isOutstanding, type Dose } from '../../domain/dose/dose';
import { getTakenDateTime } from '../../domain/dose/doseRecord';
import { DOSE_STATE_LABELS, formatPosition } from '../../domain/dose/doseState';
import { needsVerification } from '../../domain/medication/medication';
import { formatMedicationTitle, formatQuantity } from '../../domain/medication/quantity';
import { UNVERIFIED_LABEL } from '../../domain/overview/medicationMarks';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { formatDoseTime } from '../doses/doseText';
import type { DoseItem } from './dayItems';
import { DoseActions } from './DoseActions';
import { DoseSummary } from './DoseSummary';
import type { LogHandler } from './useDoseLogging';

interface DoseCardProps extends Pick<DoseItem, 'dose' | 'state' | 'unloggedState' | 'person' | 'medication'> {
  canLog: boolean;
  /** Keeps the height of a card that was just logged. */
  isHeld: boolean;
  isFocused: boolean;
  onLog: LogHandler;
  onOpen: (dose: Dose) => void;
}

export const DoseCard = memo(function DoseCard(props: DoseCardProps): ReactElement {
  const { dose, state, unloggedState, person, medication, canLog, isHeld, isFocused, onLog, onOpen } = props;
  const styles = useStyles();
  const formatter = useDateFormatter();

  const quantity = formatQuantity(dose.quantity, dose.unit);
  const time = formatDoseTime(dose, formatter);
  const position = dose.position && formatPosition(dose.position);
  const note = dose.record?.note ?? '';
  const takenTime = dose.record && getTakenDateTime(dose.record)?.time;
  const isUnverified = needsVerification(medication);
  const hasBadge = canLog || state !== 'upcoming';
  // The order is that of the visible text, so that voice control finds the card by what it shows.
  const sentence = [
    formatMedicationTitle(dose),
    hasBadge && DOSE_STATE_LABELS[state],
    `${person.name}, ${quantity}, ${time}`,
    position,
    note && `“${note}”`,
    isUnverified && UNVERIFIED_LABEL,
    takenTime && `taken at ${formatter.formatTime(takenTime)}`,
  ];

  return (
    <Card style={styles.card}>
      <Touchable aria-label={sentence.filter(Boolean).join(', ')} onPress={() => onOpen(dose)} style={styles.summary}>
        <DoseSummary
          person={person}
          medication={medication}
          name={dose.name}
          strength={dose.strength}
          quantity={quantity}
          time={time}
          position={position}
          note={note}
          state={hasBadge ? state : null}
        />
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

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, marginBottom: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  focusOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
}));
