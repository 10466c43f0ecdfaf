import { useFocusEffect } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useCallback, type ReactElement } from 'react';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useToast } from './ToastProvider';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_ACTION_CLEARANCE = 96;
const BUTTON_SIZE = 56;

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
  const { setClearance } = useToast();
  useFocusEffect(
    useCallback(() => {
      setClearance(BUTTON_SIZE + SPACING.sm);
      return () => setClearance(0);
    }, [setClearance]),
  );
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
    minHeight: BUTTON_SIZE,
    minWidth: BUTTON_SIZE,
    paddingHorizontal: isLargeText ? 0 : 20,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
