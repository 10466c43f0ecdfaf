import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { useControlFill } from './ContainerContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'quiet' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** A fuller name for screen readers, which should contain `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'primary',
  quiet: 'primary',
  destructive: 'missed',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const fills: Record<ButtonVariant, string> = {
    primary: colors.primary,
    secondary: useControlFill(),
    tinted: colors.primarySoft,
    quiet: 'transparent',
    destructive: colors.missedSoft,
  };
  const color = LABEL_COLORS[variant];
  const isQuiet = variant === 'quiet';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[isQuiet ? 'quiet' : size], { backgroundColor: fills[variant] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && !isLargeText && icon && <Icon icon={icon} color={color} size={isQuiet ? 18 : 20} strokeWidth={2.4} />}
      <Text
        variant={isQuiet && size === 'compact' ? 'secondary' : 'item'}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: 54, paddingHorizontal: SPACING.lg },
  compact: { paddingHorizontal: SPACING.md },
  quiet: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
