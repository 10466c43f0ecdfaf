import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/layout';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A command in a `ListGroup`. */
export function ActionRow({ icon, label, isDestructive = false, ...touchableProps }: ActionRowProps): ReactElement {
  const color = isDestructive ? 'missed' : 'primary';
  return (
    <Touchable aria-label={label} style={styles.row} {...touchableProps}>
      <Icon icon={icon} color={color} />
      <Text color={color} weight="semibold" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
