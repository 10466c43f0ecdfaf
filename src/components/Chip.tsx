import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { useControlFill } from './ContainerContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  leading,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const fill = useControlFill();
  const color = isSelected ? 'onInverseSurface' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          leading !== undefined && styles.chipWithLeading,
          { backgroundColor: isSelected ? colors.inverseSurface : fill },
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="secondary" weight="semibold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card + SPACING.xs,
  },
  chipWithLeading: { paddingLeft: 7, paddingRight: 14 },
  label: { flexShrink: 1 },
});
