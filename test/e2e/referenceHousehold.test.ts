import { REFERENCE_HOUSEHOLD } from '../../dev/samples/referenceHousehold';
import { FORM_DEFAULTS } from '../../src/domain/medication/forms';
import { expect, test } from './support/fixtures';
import { addMedication, fillField, getControl, openStoredMedication } from './support/medicationEditor';
import { ENTRIES } from './support/referenceEntries';

const byTime = (first, second) => first.time.localeCompare(second.time);

async function addPerson(page, name, isFirst) {
  await getControl(page, isFirst ? 'Add the first person' : 'Add a person').click();
  await fillField(page, 'Name', name);
  await getControl(page, 'Save').click();
}

async function markPast(page, medicationName) {
  await openStoredMedication(page, medicationName);
  await getControl(page, 'Mark as past').click();
  await getControl(page, 'Move to Past').click();
  await expect(page.getByRole('heading', { name: 'Edit medication' })).toBeHidden();
  await getControl(page, 'Back').click();
}

async function readStoredMedications(page) {
  const rows = await page.evaluate(() =>
    window.preview.services.database.read((sql) =>
      sql.execute(`SELECT medication.*, person.name AS person_name,
          (SELECT quantity FROM supply_event WHERE medication_id = medication.id) AS supply_count
        FROM medication JOIN person ON person.id = person_id ORDER BY medication.rowid`),
    ),
  );
  return rows.map((row) => {
    const schedule = JSON.parse(row.schedule);
    return {
      personName: row.person_name,
      name: row.name,
      strength: row.strength,
      schedule: { ...schedule, slots: schedule.slots.sort(byTime) },
      asNeeded: JSON.parse(row.as_needed),
      supplyCount: row.supply_count,
      isPast: row.marked_past_on !== null,
    };
  });
}

function listExpectedMedications() {
  return REFERENCE_HOUSEHOLD.flatMap((person) =>
    person.medications.map(({ details, slots, schedule, supplyCount, pastDayCount }) => ({
      personName: person.details.name,
      name: details.name,
      strength: details.strength ?? '',
      schedule: {
        pattern: { kind: 'daily' },
        unit: FORM_DEFAULTS[details.form].unit,
        firstDoseTime: null,
        end: { kind: 'none' },
        slots: slots.map((slot) => ({ quantity: 1, ...slot })).sort(byTime),
        ...schedule,
      },
      asNeeded: details.asNeeded ?? null,
      supplyCount: supplyCount ?? null,
      isPast: pastDayCount !== undefined,
    })),
  );
}

test('the whole reference household can be entered through the screens', async ({ page, openPreview }) => {
  test.slow();
  await openPreview({ permission: 'granted' });
  await getControl(page, 'I understand').click();
  await getControl(page, 'People', 'tab').click();

  for (const [index, { details, medications }] of REFERENCE_HOUSEHOLD.entries()) {
    await addPerson(page, details.name, index === 0);
    for (const {
      details: { name },
      pastDayCount,
    } of medications) {
      await addMedication(
        page,
        Object.values(ENTRIES).find((entry) => entry.name === name),
      );
      if (pastDayCount !== undefined) await markPast(page, name);
    }
    await getControl(page, 'Back').click();
  }

  expect(await readStoredMedications(page)).toMatchObject(listExpectedMedications());
});
