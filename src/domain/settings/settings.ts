import type { ClockTime } from '../time/clockTime';
import type { Instant } from '../time/instant';
import type { Period } from '../time/period';

export const MAX_LATE_THRESHOLD_MINUTES = 240;
/** 0 turns follow-ups off. */
export const FOLLOW_UP_MINUTE_OPTIONS = [0, 15, 30, 60] as const;
export const SNOOZE_MINUTE_OPTIONS = [5, 10, 15, 30, 60] as const;

export interface Settings {
  defaultTimes: Record<Period, ClockTime>;
  lateThresholdMinutes: number;
  areRemindersOn: boolean;
  snoozeMinutes: (typeof SNOOZE_MINUTE_OPTIONS)[number];
  followUpMinutes: (typeof FOLLOW_UP_MINUTE_OPTIONS)[number];
  areNamesHidden: boolean;
  isAppLockOn: boolean;
  disclaimerAcceptedAt: Instant | null;
  lastBackupAt: Instant | null;
  /** The IANA zone that the user last saw. Today shows a notice while the phone's zone differs. */
  acknowledgedTimeZone: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultTimes: { morning: '08:00', afternoon: '13:00', evening: '20:00' },
  lateThresholdMinutes: 60,
  areRemindersOn: true,
  snoozeMinutes: 10,
  followUpMinutes: 30,
  areNamesHidden: false,
  isAppLockOn: false,
  disclaimerAcceptedAt: null,
  lastBackupAt: null,
  acknowledgedTimeZone: null,
};
