import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: useTheme().colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
