import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import Pause from 'lucide-react-native/icons/pause';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { MedicationMarkKind } from '../../domain/overview/medicationMarks';
import type { Tone } from '../../theme/colors';

export const MARK_APPEARANCES: Record<MedicationMarkKind, { icon: LucideIcon; tone: Tone }> = {
  ended: { icon: Archive, tone: 'neutral' },
  paused: { icon: Pause, tone: 'neutral' },
  position: { icon: CalendarDays, tone: 'primary' },
  lowSupply: { icon: Package, tone: 'late' },
  unverified: { icon: ScanText, tone: 'late' },
  remindersOff: { icon: BellOff, tone: 'neutral' },
};
