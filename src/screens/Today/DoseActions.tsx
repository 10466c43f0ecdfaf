import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DoseLog } from '../../actions/doseActions';
import { Button } from '../../components/Button';
import { DOSE_STATE_APPEARANCES } from '../../components/DoseStatusBadge';
import { Icon } from '../../components/Icon';
import { Reveal } from '../../components/Reveal';
import { Text } from '../../components/Text';
import { DOSE_STATE_LABELS, type DoseState } from '../../domain/dose/doseState';
import { TONE_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

interface DoseActionsProps {
  /** The dose's state while it was unlogged. */
  unloggedState: DoseState;
  /** The state to confirm in place of the buttons, or null while the dose is unlogged. */
  loggedState: DoseState | null;
  /** Tells screen readers which dose the buttons act on. */
  doseName: string;
  onLog: (status: DoseLog['status']) => void;
}

const LOG_STATUSES = ['taken', 'late', 'missed'] as const;

function LogConfirmation({ state }: { state: DoseState }): ReactElement {
  const styles = useStyles();
  const { icon, tone } = DOSE_STATE_APPEARANCES[state];
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Reveal aria-hidden distance={4} style={[styles.confirmation, { backgroundColor: useTheme().colors[background] }]}>
      <Icon icon={icon} color={foreground} strokeWidth={2.6} />
      <Text variant="item" color={foreground}>
        {DOSE_STATE_LABELS[state]}
      </Text>
    </Reveal>
  );
}

/** The confirmation covers the buttons, which stay mounted so that the card keeps its height. */
export function DoseActions({ unloggedState, loggedState, doseName, onLog }: DoseActionsProps): ReactElement {
  const styles = useStyles();
  const isQuiet = unloggedState === 'upcoming';
  const takenVariant = unloggedState === 'due' ? 'primary' : 'tinted';
  const isCovered = loggedState !== null;
  return (
    <View style={isQuiet ? styles.quietFrame : styles.frame}>
      <View aria-hidden={isCovered} style={[styles.row, isCovered && styles.covered]}>
        {LOG_STATUSES.map((status) => (
          <Button
            key={status}
            label={DOSE_STATE_LABELS[status]}
            accessibilityLabel={`${DOSE_STATE_LABELS[status]}: ${doseName}`}
            icon={status === 'taken' && unloggedState === 'due' ? Check : undefined}
            variant={isQuiet ? 'quiet' : status === 'taken' ? takenVariant : 'secondary'}
            size="compact"
            isDisabled={isCovered}
            onPress={() => onLog(status)}
            style={status === 'taken' && !isQuiet ? styles.wideButton : styles.button}
          />
        ))}
      </View>
      {isCovered && <LogConfirmation state={loggedState} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  frame: { marginHorizontal: 14, marginBottom: 14 },
  quietFrame: { marginHorizontal: 14, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  covered: { opacity: 0 },
  button: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 0, minWidth: 80 },
  wideButton: { flexGrow: 2, flexBasis: isLargeText ? '100%' : 0, minWidth: 100 },
  confirmation: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.button,
  },
}));
