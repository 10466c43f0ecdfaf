import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_ACTION_CLEARANCE = 96;

interface FloatingActionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** At large text sizes only the icon shows, so that the button does not cover the list. */
export function FloatingActionButton({ icon, label, onPress }: FloatingActionButtonProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const bottom = useBottomInset() + SPACING.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon icon={icon} color="onPrimary" size={22} strokeWidth={2.4} />
      {!isLargeText && (
        <Text variant="item" color="onPrimary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    minWidth: 56,
    paddingHorizontal: isLargeText ? 0 : 20,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
