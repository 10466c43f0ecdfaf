import { createPersonOverview, type PersonOverview } from '../domain/overview/overview';
import { toCalendarDate, type Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlStorage';
import { listMedications } from './medicationRepository';
import { listPeople } from './personRepository';
import { readDisplayDays, readDisplayedToday } from './readDoses';
import { readSupplyForecasts } from './readSupplyForecasts';

export async function readPersonOverviews(sql: SqlExecutor, now: Instant): Promise<PersonOverview[]> {
  const medications = await listMedications(sql);
  const displayedToday = await readDisplayedToday(sql, now);
  const days = await readDisplayDays(sql, { from: displayedToday, to: displayedToday });
  const source = {
    forecasts: await readSupplyForecasts(sql, medications, now),
    doses: days.flatMap(({ doses }) => doses),
    today: toCalendarDate(now),
  };
  return (await listPeople(sql)).map((person) => createPersonOverview(person, medications, source));
}
