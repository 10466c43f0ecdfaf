import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

const MAX_ICON_SCALE = 1.3;
const RIGID_STYLE = { flexShrink: 0 };

/** A decorative icon that grows a little with the text size. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const scaledSize = Math.round(size * Math.min(Math.max(fontScale, 1), MAX_ICON_SCALE));
  return <Glyph aria-hidden size={scaledSize} color={colors[color]} strokeWidth={strokeWidth} style={RIGID_STYLE} />;
});
