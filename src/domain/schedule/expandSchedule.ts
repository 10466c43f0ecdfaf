import { addDays, type CalendarDate } from '../time/calendarDate';
import type { LocalDateTime } from '../time/instant';
import { isAfterMidnight } from '../time/period';
import { EVERY_DAY } from '../time/weekdays';
import type { CourseEnd, Pattern, Schedule, ScheduleInput, Slot, TaperStep } from './schedule';
import { clipFrom, clipThrough, type SlotRule } from './slotRule';
import type { Recurrence } from './slotVersion';

export interface DatedTaperStep extends TaperStep {
  firstDate: CalendarDate;
  lastDate: CalendarDate | null;
}

const DAILY: Recurrence = { kind: 'weekdays', weekdayMask: EVERY_DAY };

export function listDatedTaperSteps(steps: readonly TaperStep[], anchorDate: CalendarDate): DatedTaperStep[] {
  let nextDate = anchorDate;
  return steps.map((step) => {
    const firstDate = nextDate;
    nextDate = addDays(firstDate, step.dayCount ?? 0);
    return { ...step, firstDate, lastDate: step.dayCount === null ? null : addDays(nextDate, -1) };
  });
}

/** Returns true when the schedule counts days or doses from its `anchorDate`. */
export function countsFromAnchor({
  pattern,
  end,
}: {
  pattern: Pick<Pattern, 'kind'>;
  end: Pick<CourseEnd, 'kind'>;
}): boolean {
  return ['interval', 'alternating', 'cycle', 'taper'].includes(pattern.kind) || ['days', 'doses'].includes(end.kind);
}

export function getAnchorDateTime({ anchorDate, firstDoseTime }: ScheduleInput): LocalDateTime {
  return { date: anchorDate, time: firstDoseTime ?? '00:00' };
}

/**
 * A time that moves across 04:00 changes its displayed day, so one calendar date could hold the slot's old dose and
 * its new one. The two sides of 04:00 therefore use different identifiers.
 */
function getVersionSlotId({ id, time }: Slot): string {
  return isAfterMidnight(time) ? `${id}-night` : id;
}

function listSlotRules(slot: Slot, { pattern, anchorDate }: ScheduleInput): SlotRule[] {
  const rule: SlotRule = {
    slotId: getVersionSlotId(slot),
    validFrom: anchorDate,
    validUntil: null,
    time: slot.time,
    recurrence: DAILY,
    quantity: slot.quantity,
  };
  switch (pattern.kind) {
    case 'daily':
      return [rule];
    case 'weekdays':
      return [{ ...rule, recurrence: { kind: 'weekdays', weekdayMask: slot.weekdayMask } }];
    case 'interval': {
      const intervalDayCount = pattern.intervalCount * (pattern.intervalUnit === 'week' ? 7 : 1);
      return [{ ...rule, recurrence: { kind: 'interval', anchorDate, intervalDayCount } }];
    }
    case 'alternating':
      return [slot.quantity, slot.alternateQuantity ?? slot.quantity].map((quantity, dayIndex) => ({
        ...rule,
        quantity,
        recurrence: { kind: 'interval', anchorDate: addDays(anchorDate, dayIndex), intervalDayCount: 2 },
      }));
    case 'cycle': {
      const { onDayCount, offDayCount } = pattern;
      return [{ ...rule, recurrence: { kind: 'cycle', anchorDate, onDayCount, offDayCount } }];
    }
    case 'monthly':
      return [{ ...rule, recurrence: { kind: 'monthly', dayOfMonth: pattern.dayOfMonth } }];
    case 'taper':
      return listDatedTaperSteps(pattern.steps, anchorDate).map(({ quantity, firstDate, lastDate }) => ({
        ...rule,
        quantity,
        validFrom: firstDate,
        validUntil: lastDate,
      }));
    case 'asNeeded':
      return [];
  }
}

/** Returns the rules from the first dose on `anchorDate` through `endsAt`. */
export function expandPattern(schedule: ScheduleInput, endsAt: LocalDateTime | null): SlotRule[] {
  const rules = clipFrom(
    schedule.slots.flatMap((slot) => listSlotRules(slot, schedule)),
    getAnchorDateTime(schedule),
  );
  return endsAt === null ? rules : clipThrough(rules, endsAt);
}

export function expandSchedule(schedule: Schedule): SlotRule[] {
  return clipFrom(expandPattern(schedule, schedule.endsAt), schedule.startsAt);
}
