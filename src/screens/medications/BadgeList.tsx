import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '../../components/Badge';

export type BadgeContent = Omit<ComponentProps<typeof Badge>, 'style'>;

interface BadgeListProps {
  badges: readonly BadgeContent[];
  style?: StyleProp<ViewStyle>;
}

export function BadgeList({ badges, style }: BadgeListProps): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
