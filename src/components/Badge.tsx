import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.wrapper, style]}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={foreground} size={14} strokeWidth={2.5} />}
        <Text variant="label" weight="bold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The wrapper keeps the badge at its content width in a column, and leaves its alignment to the parent in a row.
  wrapper: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 9,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
