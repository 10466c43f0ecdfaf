import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DOSE_STATE_APPEARANCES } from '../../components/DoseStatusBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DOSE_STATUSES, type DoseStatus } from '../../domain/dose/dose';
import { DOSE_STATE_LABELS } from '../../domain/dose/doseState';
import { TONE_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SHADOWS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

interface StatusPickerProps {
  status: DoseStatus;
  onChange: (status: DoseStatus) => void;
}

export function StatusPicker({ status: selectedStatus, onChange }: StatusPickerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Status" style={styles.group}>
      {DOSE_STATUSES.map((status) => {
        const isSelected = status === selectedStatus;
        const label = status === 'pending' ? 'Pending' : DOSE_STATE_LABELS[status];
        const { icon, tone } = DOSE_STATE_APPEARANCES[status === 'pending' ? 'upcoming' : status];
        const { foreground, background } = TONE_COLORS[tone];
        const color = isSelected ? foreground : 'textSecondary';
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(status)}
            style={[
              styles.tile,
              isSelected && { backgroundColor: colors[background], borderColor: colors[foreground] },
            ]}
          >
            <Icon icon={icon} size={24} color={color} strokeWidth={2.3} />
            <Text variant="label" weight="bold" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 62,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
