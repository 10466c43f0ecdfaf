import type { ScheduleValues } from '../../../domain/editor/editorValues';

/** The props of each part of the schedule section, which edits one form field. */
export interface ScheduleProps {
  schedule: ScheduleValues;
  onChange: (schedule: ScheduleValues) => void;
  /** `path` is relative to `schedule`, such as `slots.0.time`. */
  getError: (path: string) => string | undefined;
}
