import { MAX_DOSE_QUANTITY, roundQuantity, type DoseUnit } from '../medication/quantity';
import type { AsNeededRule, Pattern, ScheduleInput, Slot } from '../schedule/schedule';
import { addDays, type CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import { compareDisplayTimes, type Period } from '../time/period';
import { listClockTimes } from './listClockTimes';
import type {
  AsNeededDirections,
  DirectionsUnit,
  Dosage,
  ParsedDirections,
  Recurrence,
  ScheduledDirections,
} from './parsedDirections';

interface ProposalOptions {
  defaultTimes: Record<Period, ClockTime>;
  today: CalendarDate;
  createId: () => string;
  /** The unit of the medication's form, for directions such as "take 1 daily". */
  fallbackUnit: DoseUnit;
}

export interface ScheduleProposal {
  schedule: ScheduleInput;
  asNeeded: AsNeededRule | null;
  /** When false, the directions give no amount and the proposal counts 1 dose or 1 application. */
  isDoseStated: boolean;
}

/** "Take 1" does not say that 1 of these is meant. */
const MEASURED_UNITS: readonly DoseUnit[] = ['mL', 'mg', 'mcg', 'g', 'oz', 'unit', 'teaspoon', 'tablespoon'];

/** Returns null when the app cannot count `quantities` of `unit`. */
function resolveUnit(
  unit: DirectionsUnit | null,
  quantities: (number | null)[],
  fallbackUnit: DoseUnit,
): DoseUnit | null {
  const statedQuantities = quantities.filter((quantity) => quantity !== null);
  if (statedQuantities.length === 0) return fallbackUnit === 'application' ? 'application' : 'dose';
  const isCountable = (quantity: number): boolean =>
    quantity <= MAX_DOSE_QUANTITY && quantity === roundQuantity(quantity);
  if (statedQuantities.length < quantities.length || !statedQuantities.every(isCountable)) return null;
  if (unit === 'inhalation') return 'puff';
  if (unit === 'other') return statedQuantities.every((quantity) => quantity === 1) ? 'dose' : null;
  return unit ?? (MEASURED_UNITS.includes(fallbackUnit) ? null : fallbackUnit);
}

function createPattern(recurrence: Recurrence, anchorDate: CalendarDate): Pattern {
  if (recurrence.kind === 'monthly') return { kind: 'monthly', dayOfMonth: Number(anchorDate.slice(8)) };
  if (recurrence.kind !== 'interval') return recurrence;
  const { dayCount } = recurrence;
  if (dayCount === 1) return { kind: 'daily' };
  return dayCount % 7 === 0
    ? { kind: 'interval', intervalCount: dayCount / 7, intervalUnit: 'week' }
    : { kind: 'interval', intervalCount: dayCount, intervalUnit: 'day' };
}

/** Returns null when a dosage has no customary times, or two of the times coincide. */
function createSlots(dosages: Dosage[], { defaultTimes, createId }: ProposalOptions): Slot[] | null {
  const slots: Slot[] = [];
  for (const { quantity, timing, weekdayMask } of dosages) {
    const times = listClockTimes(timing, defaultTimes);
    if (!times) return null;
    for (const time of times) {
      if (slots.some((slot) => slot.time === time && (slot.weekdayMask & weekdayMask) !== 0)) return null;
      slots.push({ id: createId(), time, quantity: quantity ?? 1, weekdayMask, alternateQuantity: null });
    }
  }
  return slots.sort((first, second) => compareDisplayTimes(first.time, second.time));
}

function proposeScheduled(directions: ScheduledDirections, options: ProposalOptions): ScheduleProposal | null {
  const { dosages, recurrence, end, startDayOffset } = directions;
  const quantities = (recurrence.kind === 'taper' ? recurrence.steps : dosages).map(({ quantity }) => quantity);
  const unit = resolveUnit(directions.unit, quantities, options.fallbackUnit);
  const slots = createSlots(dosages, options);
  if (unit === null || slots === null || startDayOffset === null) return null;
  const anchorDate = addDays(options.today, startDayOffset);
  return {
    schedule: { pattern: createPattern(recurrence, anchorDate), slots, unit, anchorDate, firstDoseTime: null, end },
    asNeeded: null,
    isDoseStated: !quantities.includes(null),
  };
}

function proposeAsNeeded(directions: AsNeededDirections, options: ProposalOptions): ScheduleProposal | null {
  const { quantity, maxDosesPer24Hours, minIntervalMinutes, end } = directions;
  const unit = resolveUnit(directions.unit, [quantity], options.fallbackUnit);
  if (unit === null) return null;
  return {
    schedule: {
      pattern: { kind: 'asNeeded' },
      slots: [],
      unit,
      anchorDate: options.today,
      firstDoseTime: null,
      end,
    },
    asNeeded: { quantity: quantity ?? 1, maxDosesPer24Hours, minIntervalMinutes },
    isDoseStated: quantity !== null,
  };
}

/** Returns null when the directions are not understood, or a schedule cannot express them without a guess. */
export function createScheduleProposal(
  directions: ParsedDirections,
  options: ProposalOptions,
): ScheduleProposal | null {
  if (directions.kind === 'scheduled') return proposeScheduled(directions, options);
  return directions.kind === 'asNeeded' ? proposeAsNeeded(directions, options) : null;
}
