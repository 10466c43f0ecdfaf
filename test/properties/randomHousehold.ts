import { addHistory } from '../../dev/samples/addHistory';
import { createRandom } from '../../scripts/simulation/random';
import { logDoses, updateDose } from '../../src/actions/doseActions';
import {
  markMedicationCurrent,
  markMedicationPast,
  pauseMedication,
  resumeMedication,
} from '../../src/actions/medicationActions';
import { countSupply, refillSupply } from '../../src/actions/supplyActions';
import { updateSettings } from '../../src/actions/updateSettings';
import { MEDICATION_FORMS } from '../../src/domain/medication/forms';
import { addDays } from '../../src/domain/time/calendarDate';
import { HOUR_MS, toCalendarDate } from '../../src/domain/time/instant';
import { addPhotoFile } from '../backupBuilders';
import { acceptDisclaimer, addMedication, addPerson, editMedication, getDoses } from '../builders';

const ODD_TEXTS = [
  '<b>&amp;</b>',
  'O\'Neil"; DROP TABLE',
  '王秀英 💊',
  'أم',
  '=1+1\\n',
  'a\nb\tc\u2028d',
  'null',
  '../é',
];
const TIMES = ['00:30', '02:30', '08:00', '13:15', '20:00', '23:59'];
const PATTERNS = [
  { kind: 'daily' },
  { kind: 'weekdays' },
  { kind: 'interval', intervalCount: 3, intervalUnit: 'day' },
  { kind: 'interval', intervalCount: 52, intervalUnit: 'week' },
  { kind: 'alternating' },
  { kind: 'cycle', onDayCount: 21, offDayCount: 7 },
  { kind: 'monthly', dayOfMonth: 31 },
  { kind: 'taper', steps: [4, 2, 0.5].map((quantity) => ({ quantity, dayCount: 9 })) },
  { kind: 'taper', steps: [{ quantity: 1, dayCount: null }] },
  { kind: 'asNeeded' },
];

const getToday = ({ clock }) => toCalendarDate(clock.getNow());

async function addRandomMedication(services, random, personId, pattern) {
  const isAsNeeded = pattern.kind === 'asNeeded';
  const datedEnds = [{ kind: 'none' }, { kind: 'date', date: addDays(getToday(services), 9) }];
  const ends = [
    ...datedEnds,
    { kind: 'days', dayCount: 14 },
    ...(isAsNeeded ? [] : [{ kind: 'doses', doseCount: 30 }]),
  ];
  const photos = [];
  for (let count = random.getInteger(0, 2); count > 0; count--) {
    const bytes = Uint8Array.from({ length: random.pick([0, 9, 70_000]) }, () => random.getInteger(0, 255));
    photos.push(await addPhotoFile(services, bytes, random.pick(['bottle', 'pill'])));
  }
  return addMedication(services, personId, {
    name: random.pick(ODD_TEXTS),
    notes: random.pick(ODD_TEXTS).repeat(90),
    form: random.pick(MEDICATION_FORMS),
    asNeeded: isAsNeeded ? { quantity: 1.5, maxDosesPer24Hours: 4, minIntervalMinutes: null } : null,
    slots: random.sample(TIMES, isAsNeeded ? 0 : random.getInteger(1, 3)).map((time) => ({
      time,
      quantity: random.pick([0.125, 1 / 3, 1, 100]),
      weekdayMask: random.getInteger(1, 127),
      alternateQuantity: 0.5,
    })),
    schedule: { pattern, end: pattern.kind === 'taper' ? { kind: 'none' } : random.pick(ends) },
    ageDayCount: random.pick([0, 5, 60]),
    supplyCount: random.pick([null, 0, 90]),
    photos,
  });
}

function changeMedication(services, random, { id }) {
  const mode = random.pick(['keepDates', 'continue']);
  return random.pick([
    () => pauseMedication(services, id, null),
    () => pauseMedication(services, id, { date: addDays(getToday(services), 4), mode }),
    () => resumeMedication(services, id, mode),
    () => markMedicationPast(services, id),
    () => markMedicationCurrent(services, id),
    () => countSupply(services, id, random.getInteger(0, 60)).then(() => refillSupply(services, id, 30)),
    () => refillSupply(services, id, 0.5).then(() => countSupply(services, id, 12)),
    () => editMedication(services, id, { strength: random.pick(ODD_TEXTS), editStart: 'tomorrow' }),
  ])();
}

/** Builds, through the app's actions, a household with every kind of schedule and some weeks of changes. */
export async function addRandomHousehold(services, seed) {
  const random = createRandom(seed);
  await acceptDisclaimer(services);
  await updateSettings(services, { lateThresholdMinutes: random.getInteger(0, 240), areNamesHidden: seed % 2 === 0 });
  const personIds = [];
  for (const name of random.sample(ODD_TEXTS, random.getInteger(1, 3))) {
    personIds.push(await addPerson(services, { name, allergies: name, birthYear: random.pick([null, 1900, 2027]) }));
  }
  const medications = [];
  for (const pattern of PATTERNS) {
    medications.push(await addRandomMedication(services, random, random.pick(personIds), pattern));
  }
  await addHistory(services, 60);

  for (let stepCount = 0; stepCount < 25; stepCount++) {
    services.clock.advanceBy(random.getInteger(0, 60) * HOUR_MS);
    await changeMedication(services, random, random.pick(medications));
    const [firstDose, ...otherDoses] = await getDoses(services, addDays(getToday(services), -1));
    if (firstDose === undefined) continue;
    await updateDose(services, firstDose, { status: 'pending', takenAt: null, note: random.pick(ODD_TEXTS) });
    await logDoses(services, otherDoses, { status: random.pick(['taken', 'late', 'missed']) });
  }
}
