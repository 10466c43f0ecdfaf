import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import type { Period } from '../domain/time/period';
import { Icon } from './Icon';

const PERIOD_ICONS = { morning: Sunrise, afternoon: Sun, evening: MoonStar };

export function PeriodIcon({ period, size = 22 }: { period: Period; size?: number }): ReactElement {
  return <Icon icon={PERIOD_ICONS[period]} color={period} size={size} />;
}
