import { saveAsNeededDose } from '../../src/actions/doseActions';
import { doseRecordTable } from '../../src/database/doseRecordRepository';
import { listMedications } from '../../src/database/medicationRepository';
import { readDoses } from '../../src/database/readDoses';
import type { Dose } from '../../src/domain/dose/dose';
import { createRecord, type DoseOutcome } from '../../src/domain/dose/doseRecord';
import { getTrailingRange } from '../../src/domain/time/calendarDate';
import { HOUR_MS, MINUTE_MS, toCalendarDate } from '../../src/domain/time/instant';
import type { CoreServices } from '../../src/services/services';

/** Doses newer than this stay unlogged, so that Today has something to do. */
const UNLOGGED_WINDOW_MS = 2 * HOUR_MS;
const AS_NEEDED_HOURS_AGO = [5, 11, 200];

/** Returns a repeatable mix of outcomes, mostly taken, or null for a dose that stays unlogged. */
function pickOutcome({ scheduledAt }: Dose, index: number): DoseOutcome | null {
  if (index % 97 === 41) return null;
  if (index % 71 === 29) return { status: 'missed', takenAt: null, note: index % 2 === 0 ? 'Fell asleep early' : '' };
  if (index % 211 === 150) return { status: 'skipped', takenAt: null, note: 'Held before the blood test' };
  if (index % 23 === 7) return { status: 'late', takenAt: scheduledAt + 95 * MINUTE_MS, note: '' };
  return { status: 'taken', takenAt: scheduledAt + ((index * 7) % 19) * MINUTE_MS, note: '' };
}

/** Logs the doses of the last `dayCount` days, and a few as-needed ones. */
export async function addHistory(services: CoreServices, dayCount: number): Promise<void> {
  const now = services.clock.getNow();
  await services.database.write(async (sql) => {
    const doses = await readDoses(sql, getTrailingRange(toCalendarDate(now), dayCount + 1));
    const records = doses.flatMap((dose, index) => {
      const outcome = now - dose.scheduledAt > UNLOGGED_WINDOW_MS ? pickOutcome(dose, index) : null;
      return outcome === null ? [] : createRecord(dose, outcome, null, now);
    });
    await doseRecordTable.insert(sql, records);
  });

  for (const { id: medicationId, asNeeded } of await services.database.read(listMedications)) {
    if (asNeeded === null) continue;
    for (const hourCount of AS_NEEDED_HOURS_AGO) {
      const dose = { medicationId, quantity: asNeeded.quantity, takenAt: now - hourCount * HOUR_MS, note: 'Headache' };
      await saveAsNeededDose(services, { ...dose, id: services.device.createId() });
    }
  }
}
