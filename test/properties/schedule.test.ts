import fc from 'fast-check';
import { logDoses } from '../../src/actions/doseActions';
import {
  markMedicationCurrent,
  markMedicationPast,
  pauseMedication,
  resumeMedication,
} from '../../src/actions/medicationActions';
import { isLogged, isOutstanding } from '../../src/domain/dose/dose';
import { toLocalDateTime } from '../../src/domain/time/instant';
import { getDisplayDate } from '../../src/domain/time/period';
import { addMedication, addPerson, editMedication, getDoses, parseLocalTime } from '../builders';
import { createTestServices } from '../createTestServices';
import { findReferenceAnchor, findReferenceInstant, listReferenceDoses, shiftDate } from './referenceDoses';

const TIME_ZONES = ['America/New_York', 'Australia/Lord_Howe', 'America/Santiago', 'Europe/Berlin'];
/** Each start is followed, within the simulated days, by a DST change in every zone above. */
const START_DATES = ['2027-03-05', '2027-09-01', '2027-09-28'];
const DAY_COUNT = 45;

const integer = (min, max) => fc.integer({ min, max });
const quantity = fc.constantFrom(0.5, 1, 2);
const kind = (name, fields = {}) => fc.record({ kind: fc.constant(name), ...fields });
const time = fc.constantFrom('00:00', '00:30', '01:45', '02:15', '03:59', '04:00', '08:00', '13:00', '20:00', '23:30');
const slots = fc.uniqueArray(fc.record({ time, quantity, weekdayMask: integer(1, 127), alternateQuantity: quantity }), {
  minLength: 1,
  maxLength: 3,
  selector: (slot) => slot.time,
});
const pattern = fc.oneof(
  kind('daily'),
  kind('weekdays'),
  kind('alternating'),
  kind('interval', { intervalCount: integer(1, 5), intervalUnit: fc.constantFrom('day', 'week') }),
  kind('cycle', { onDayCount: integer(1, 21), offDayCount: integer(1, 7) }),
  kind('monthly', { dayOfMonth: fc.constantFrom(1, 15, 30, 31) }),
  kind('taper', { steps: fc.array(fc.record({ quantity, dayCount: integer(1, 12) }), { minLength: 1, maxLength: 4 }) }),
);
const regimen = fc.record({
  pattern,
  slots,
  end: fc.oneof(kind('none'), kind('days', { dayCount: integer(1, 40) })),
  strength: fc.constantFrom('5 mg', '2 mg'),
});
const event = fc.oneof(
  kind('edit', { regimen }),
  kind('pause'),
  kind('resume'),
  kind('travel', { timeZone: fc.constantFrom(...TIME_ZONES) }),
);
const eventsByDay = fc.array(fc.option(event, { freq: 2 }), { minLength: DAY_COUNT, maxLength: DAY_COUNT });

function toSchedule({ pattern: schedulePattern, slots: scheduleSlots, end }, anchorDate) {
  const identifiedSlots = scheduleSlots.map((slot, index) => ({ ...slot, id: `slot-${index}` }));
  const courseEnd = schedulePattern.kind === 'taper' ? { kind: 'none' } : end;
  return { pattern: schedulePattern, slots: identifiedSlots, end: courseEnd, anchorDate };
}

/** Applies `dayEvent` to the app and returns the regimen that the reference then follows. */
async function applyEvent(services, medicationId, state, dayEvent, date) {
  switch (dayEvent.kind) {
    case 'edit': {
      const { strength } = dayEvent.regimen;
      const schedule = toSchedule(dayEvent.regimen, state.schedule.anchorDate);
      await editMedication(services, medicationId, { strength, schedule });
      const anchorDate = findReferenceAnchor(state.schedule, schedule, state.stopDate ?? date);
      return { ...state, schedule: { ...schedule, anchorDate }, strength };
    }
    case 'pause': {
      await pauseMedication(services, medicationId, null);
      const isDayOver = state.schedule.slots.every((slot) => slot.time < '04:00');
      return { ...state, isRunning: false, stopDate: state.stopDate ?? shiftDate(date, isDayOver ? 1 : 0) };
    }
    case 'resume':
      await resumeMedication(services, medicationId, 'keepDates');
      return { ...state, isRunning: true, stopDate: null };
    default:
      services.clock.setTimeZone(dayEvent.timeZone);
      return state;
  }
}

const toLine = ({ date, scheduledAt, quantity: doseQuantity, strength }) =>
  `${date} ${new Date(scheduledAt).toISOString()} ${doseQuantity} ${strength}`;

it.each(TIME_ZONES)(
  'matches a day-by-day reference through edits, pauses and travel from %s',
  async (timeZone) => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...START_DATES),
        regimen,
        eventsByDay,
        async (startDate, firstRegimen, events) => {
          setTimeZone(timeZone);
          const services = createTestServices({ now: `${shiftDate(startDate, -2)}T12:00` });
          let state = {
            schedule: toSchedule(firstRegimen, startDate),
            strength: firstRegimen.strength,
            isRunning: true,
          };
          const { id } = await addMedication(services, await addPerson(services), { ...state, startDate });

          const expectedDoses = listReferenceDoses(state, shiftDate(startDate, -1));
          for (const [dayIndex, dayEvent] of events.entries()) {
            const date = shiftDate(startDate, dayIndex);
            services.clock.setNow(parseLocalTime(`${date}T12:00`));
            if (dayEvent !== null) state = await applyEvent(services, id, state, dayEvent, date);
            expectedDoses.push(...listReferenceDoses(state, date));
          }

          const lastDate = shiftDate(startDate, DAY_COUNT - 1);
          const expectedLines = expectedDoses
            .filter(({ date }) => date <= lastDate)
            .map((dose) => toLine({ ...dose, scheduledAt: findReferenceInstant(dose.date, dose.time) }));
          const doses = await getDoses(services, shiftDate(startDate, -5), lastDate);
          expect(doses.map(toLine).sort()).toEqual(expectedLines.sort());
        },
      ),
      { seed: 2027, numRuns: 40 },
    );
  },
  120_000,
);

it('keeps the total of a course counted in doses through logs, edits and continued pauses', async () => {
  const step = fc.record({
    dayCount: integer(0, 2),
    logCount: integer(0, 2),
    change: fc.oneof(kind('edit', { slots }), kind('pause', { dayCount: integer(1, 9) })),
  });
  await fc.assert(
    fc.asyncProperty(slots, fc.array(step, { maxLength: 4 }), async (firstSlots, steps) => {
      let date = '2027-03-05';
      const services = createTestServices({ now: `${date}T23:45` });
      const toCourse = (courseSlots) => ({
        slots: courseSlots.map((slot, index) => ({ ...slot, id: `slot-${index}` })),
        end: { kind: 'doses', doseCount: 50 },
      });
      const moveBy = (dayCount) => {
        date = shiftDate(date, dayCount);
        services.clock.setNow(parseLocalTime(`${date}T23:45`));
      };
      const { id } = await addMedication(services, await addPerson(services), { schedule: toCourse(firstSlots) });

      for (const { dayCount, logCount, change } of steps) {
        moveBy(dayCount);
        const todayDoses = (await getDoses(services, date)).filter(
          (dose) => isOutstanding(dose) && dose.time >= '04:00',
        );
        await logDoses(services, todayDoses.slice(-logCount || todayDoses.length), { status: 'taken' });
        if (change.kind === 'edit') {
          await editMedication(services, id, {
            schedule: toCourse(change.slots),
            editStart: logCount > 1 ? 'tomorrow' : 'today',
          });
        } else {
          await pauseMedication(services, id, null);
          moveBy(change.dayCount);
          await resumeMedication(services, id, 'continue');
        }
      }

      expect(await getDoses(services, '2027-03-01', '2027-12-31')).toHaveLength(50);
    }),
    { seed: 2028, numRuns: 150 },
  );
}, 120_000);

it('changes no logged dose and no earlier day, whatever the change and its time of day', async () => {
  const mode = fc.constantFrom('keepDates', 'continue');
  const step = fc.record({
    hourCount: integer(0, 40),
    shouldLog: fc.boolean(),
    change: fc.oneof(
      kind('edit', { regimen, anchorOffset: integer(-3, 3), editStart: fc.constantFrom('today', 'tomorrow') }),
      kind('pause', { mode, dayCount: fc.option(integer(1, 3)) }),
      kind('resume', { mode }),
      kind('markPast'),
      kind('markCurrent'),
    ),
  });

  function applyChange(services, id, change, date) {
    switch (change.kind) {
      case 'edit': {
        const schedule = toSchedule(change.regimen, shiftDate(date, change.anchorOffset));
        return editMedication(services, id, {
          schedule,
          strength: change.regimen.strength,
          editStart: change.editStart,
        });
      }
      case 'pause':
        return pauseMedication(
          services,
          id,
          change.dayCount && { date: shiftDate(date, change.dayCount), mode: change.mode },
        );
      case 'resume':
        return resumeMedication(services, id, change.mode);
      default:
        return (change.kind === 'markPast' ? markMedicationPast : markMedicationCurrent)(services, id);
    }
  }

  await fc.assert(
    fc.asyncProperty(regimen, fc.array(step, { minLength: 4, maxLength: 8 }), async (firstRegimen, steps) => {
      const services = createTestServices({ now: '2027-03-10T00:10' });
      const { id } = await addMedication(services, await addPerson(services), {
        schedule: toSchedule(firstRegimen, '2027-03-10'),
      });
      const listAllDoses = () => getDoses(services, '2027-03-01', '2027-03-31');

      for (const { hourCount, shouldLog, change } of steps) {
        services.clock.advanceBy(hourCount * 3_600_000);
        const now = services.clock.getNow();
        const dueDoses = (await listAllDoses()).filter((dose) => isOutstanding(dose) && dose.scheduledAt <= now);
        if (shouldLog) await logDoses(services, dueDoses.slice(-1), { status: 'taken' });
        const reading = toLocalDateTime(now);
        const isSettled = (dose) => isLogged(dose) || getDisplayDate(dose) < getDisplayDate(reading);
        const expectedLines = (await listAllDoses()).filter(isSettled).map(toLine);

        await applyChange(services, id, change, reading.date);

        const doses = await listAllDoses();
        expect(doses.filter(isSettled).map(toLine)).toEqual(expectedLines);
        expect(new Set(doses.map((dose) => dose.id)).size).toBe(doses.length);
      }
    }),
    { seed: 2029, numRuns: 100 },
  );
}, 120_000);
