import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { useControlFill } from './ContainerContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'surface' | 'tinted';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tinted' ? 'primary' : 'text',
  iconSize = 22,
  isDisabled,
}: IconButtonProps): ReactElement {
  const fills = { plain: 'transparent', surface: useControlFill(), tinted: useTheme().colors.primarySoft };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, { backgroundColor: fills[variant] }]}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADIUS.round } });
