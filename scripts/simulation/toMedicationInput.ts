import type { MedicationInput } from '../../src/domain/medication/planSave';
import { createDefaultDetails } from '../../src/domain/medication/prefill';
import type { CourseEnd, Pattern } from '../../src/domain/schedule/schedule';
import { fromEpochDay } from '../../src/domain/time/calendarDate';
import { createClockTime } from '../../src/domain/time/clockTime';
import { createWeekdayMask, EVERY_DAY } from '../../src/domain/time/weekdays';
import { getSlotId, type ReferenceMedication } from './reference';
import type { Regimen, Rhythm } from './regimen';

function toPattern({ rhythm, quantity }: Regimen): Pattern {
  switch (rhythm.kind) {
    case 'daily':
    case 'dayCourse':
    case 'doseCourse':
      return { kind: 'daily' };
    case 'weekdays':
      return { kind: 'weekdays' };
    case 'interval':
      return { kind: 'interval', intervalCount: rhythm.dayCount, intervalUnit: 'day' };
    case 'taper': {
      const steps = Array.from({ length: rhythm.stepCount }, (_, index) => ({
        quantity: quantity * (rhythm.stepCount - index),
        dayCount: rhythm.stepDayCount,
      }));
      return { kind: 'taper', steps };
    }
    default:
      return rhythm;
  }
}

function toCourseEnd(rhythm: Rhythm): CourseEnd {
  if (rhythm.kind === 'dayCourse') return { kind: 'days', dayCount: rhythm.dayCount };
  return rhythm.kind === 'doseCourse' ? { kind: 'doses', doseCount: rhythm.doseCount } : { kind: 'none' };
}

/** Returns what the editor would submit for the medication's latest regimen. */
export function toMedicationInput({ id, person, regimen, areRemindersOn }: ReferenceMedication): MedicationInput {
  const { name, rhythm, minutes, quantity } = regimen;
  const startDate = fromEpochDay(regimen.firstDay);
  const slots = minutes.map((minute, slotIndex) => ({
    id: getSlotId(id, slotIndex),
    time: createClockTime(Math.floor(minute / 60), minute % 60),
    quantity,
    weekdayMask: rhythm.kind === 'weekdays' ? createWeekdayMask(rhythm.weekdays) : EVERY_DAY,
    alternateQuantity: rhythm.kind === 'alternating' ? quantity + 1 : null,
  }));
  return {
    id,
    personId: person.name,
    details: { ...createDefaultDetails('tablet', startDate), name, strength: '5 mg', areRemindersOn },
    schedule: {
      pattern: toPattern(regimen),
      slots,
      unit: 'tablet',
      anchorDate: startDate,
      firstDoseTime: null,
      end: toCourseEnd(rhythm),
    },
    shouldFillEarlierDays: false,
  };
}
