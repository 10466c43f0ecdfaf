import { listRecords } from '../../database/doseRecordRepository';
import { listMedications } from '../../database/medicationRepository';
import { listPeople } from '../../database/personRepository';
import { readSupplyForecasts } from '../../database/readSupplyForecasts';
import { getSettings } from '../../database/settingsRepository';
import { listVersionsSince } from '../../database/slotRepository';
import { listSnoozes } from '../../database/snoozeRepository';
import { getRestockTimes, listSupplyNotices } from '../../database/supplyNoticeRepository';
import type { Medication } from '../../domain/medication/medication';
import { getPlanRange, type PlanInput } from '../../domain/reminder/planReminders';
import { listSpentNotices, type Shortage, type SupplyNotice } from '../../domain/reminder/supplyNotices';
import { addDays } from '../../domain/time/calendarDate';
import type { Instant } from '../../domain/time/instant';
import type { SqlExecutor } from '../../services/sqlStorage';

export interface ReminderData extends Omit<PlanInput, 'formatter' | 'requestLimit' | 'testReminderAt'> {
  storedNotices: SupplyNotice[];
  spentNotices: SupplyNotice[];
}

async function readShortages(sql: SqlExecutor, medications: Medication[], now: Instant): Promise<Shortage[]> {
  const forecasts = await readSupplyForecasts(sql, medications, now);
  const runOutDates = new Map(forecasts.map(({ medicationId, runOutDate }) => [medicationId, runOutDate]));
  return medications.flatMap(({ id, personId, name, supplyNoticeDayCount }) => {
    const runOutDate = runOutDates.get(id) ?? null;
    if (runOutDate === null) return [];
    return { medicationId: id, personId, name, runOutDate, lowFrom: addDays(runOutDate, -supplyNoticeDayCount) };
  });
}

export async function readReminderData(sql: SqlExecutor, now: Instant): Promise<ReminderData> {
  const medications = await listMedications(sql);
  const snoozes = await listSnoozes(sql, now);
  const range = getPlanRange(snoozes, now);
  const shortages = await readShortages(sql, medications, now);
  const storedNotices = await listSupplyNotices(sql);
  const spentNotices = listSpentNotices(storedNotices, shortages, await getRestockTimes(sql), now);
  const spentIds = new Set(spentNotices.map(({ medicationId }) => medicationId));
  return {
    now,
    medications,
    snoozes,
    storedNotices,
    spentNotices,
    shortages: shortages.filter(({ medicationId }) => !spentIds.has(medicationId)),
    people: await listPeople(sql),
    settings: await getSettings(sql),
    slotVersions: await listVersionsSince(sql, range.from),
    records: await listRecords(sql, range),
  };
}
