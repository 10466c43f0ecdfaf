import {
  addDays,
  fromEpochDay,
  getEarlierDate,
  getLaterDate,
  toEpochDay,
  type CalendarDate,
} from '../time/calendarDate';
import { isEarlier, type LocalDateTime } from '../time/instant';
import { createNextDayFinder } from './recurrence';
import type { SlotVersion } from './slotVersion';

/** The part of a slot version that says when and how much. */
export type SlotRule = Pick<SlotVersion, 'slotId' | 'validFrom' | 'validUntil' | 'time' | 'recurrence' | 'quantity'>;

export interface Occurrence extends LocalDateTime {
  slotId: string;
  quantity: number;
}

function getFirstDateFrom({ time }: SlotRule, boundary: LocalDateTime): CalendarDate {
  return time >= boundary.time ? boundary.date : addDays(boundary.date, 1);
}

function hasValidDates({ validFrom, validUntil }: SlotRule): boolean {
  return validUntil === null || validFrom <= validUntil;
}

function closeRule<Rule extends SlotRule>(rule: Rule, lastDate: CalendarDate): Rule {
  return { ...rule, validUntil: getEarlierDate(rule.validUntil ?? lastDate, lastDate) };
}

/** Keeps the doses at or after `boundary`. */
export function clipFrom<Rule extends SlotRule>(rules: readonly Rule[], boundary: LocalDateTime): Rule[] {
  return rules
    .map((rule) => ({ ...rule, validFrom: getLaterDate(rule.validFrom, getFirstDateFrom(rule, boundary)) }))
    .filter(hasValidDates);
}

/** Keeps the doses before `boundary`. */
export function clipBefore<Rule extends SlotRule>(rules: readonly Rule[], boundary: LocalDateTime): Rule[] {
  return rules.map((rule) => closeRule(rule, addDays(getFirstDateFrom(rule, boundary), -1))).filter(hasValidDates);
}

/** Keeps the doses at or before `boundary`. */
export function clipThrough<Rule extends SlotRule>(rules: readonly Rule[], boundary: LocalDateTime): Rule[] {
  return rules
    .map((rule) => closeRule(rule, rule.time <= boundary.time ? boundary.date : addDays(boundary.date, -1)))
    .filter(hasValidDates);
}

/** Returns the first `maxCount` occurrences at or after `from`, in chronological order. */
export function listOccurrences(rules: readonly SlotRule[], from: LocalDateTime, maxCount: number): Occurrence[] {
  const occurrences = clipFrom(rules, from).flatMap(({ slotId, time, quantity, recurrence, validFrom, validUntil }) => {
    const findNextDay = createNextDayFinder(recurrence);
    const lastEpochDay = toEpochDay(validUntil ?? '9999-12-31');
    const ruleOccurrences: Occurrence[] = [];
    let epochDay = findNextDay(toEpochDay(validFrom));
    while (epochDay <= lastEpochDay && ruleOccurrences.length < maxCount) {
      ruleOccurrences.push({ slotId, date: fromEpochDay(epochDay), time, quantity });
      epochDay = findNextDay(epochDay + 1);
    }
    return ruleOccurrences;
  });
  return occurrences.sort((first, second) => (isEarlier(first, second) ? -1 : 1)).slice(0, maxCount);
}
