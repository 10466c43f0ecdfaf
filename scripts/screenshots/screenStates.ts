import type { ScreenState } from './screenState';
import { BACKUP_STATES } from './states/backup';
import { EDITOR_STATES } from './states/editor';
import { PEOPLE_STATES } from './states/people';
import { REMINDER_STATES } from './states/reminders';
import { REPORT_STATES } from './states/reports';
import { SCAN_STATES } from './states/scan';
import { TODAY_STATES } from './states/today';

export const SCREEN_STATES: ScreenState[] = [
  ...TODAY_STATES,
  ...PEOPLE_STATES,
  ...EDITOR_STATES,
  ...REMINDER_STATES,
  ...SCAN_STATES,
  ...REPORT_STATES,
  ...BACKUP_STATES,
];
