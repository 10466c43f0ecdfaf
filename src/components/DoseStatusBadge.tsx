import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { DOSE_STATE_LABELS, type DoseState } from '../domain/dose/doseState';
import type { Tone } from '../theme/colors';
import { Badge } from './Badge';

export const DOSE_STATE_APPEARANCES: Record<DoseState, { icon: LucideIcon; tone: Tone }> = {
  upcoming: { icon: CircleDashed, tone: 'neutral' },
  due: { icon: Bell, tone: 'primary' },
  overdue: { icon: CircleAlert, tone: 'late' },
  notLogged: { icon: Minus, tone: 'neutral' },
  taken: { icon: Check, tone: 'taken' },
  late: { icon: Clock, tone: 'late' },
  missed: { icon: X, tone: 'missed' },
  skipped: { icon: SkipForward, tone: 'neutral' },
  removed: { icon: Ban, tone: 'neutral' },
};

interface DoseStatusBadgeProps {
  state: DoseState;
  label?: string;
}

export function DoseStatusBadge({ state, label = DOSE_STATE_LABELS[state] }: DoseStatusBadgeProps): ReactElement {
  return <Badge label={label} {...DOSE_STATE_APPEARANCES[state]} />;
}
