import { loadSampleHousehold } from '../../dev/sampleHousehold';
import { updateDose } from '../../src/actions/doseActions';
import { createReportDocument, shareReportPdf } from '../../src/actions/reports/reportActions';
import { listPeople } from '../../src/database/personRepository';
import { addMedication, addPerson, editMedication, getDoses } from '../builders';
import { createTestServices } from '../createTestServices';
import { expect, test } from './support/fixtures';
import { printToPages } from './support/pdf';

const LAST_30_DAYS = { from: '2026-12-16', to: '2027-01-14' };
const SECTIONS = { includesCurrentMedications: true, includesPastMedications: true, includesDoseHistory: true };
const DOSE_ROW_PATTERN = /^.*\d:\d\d [AP]M .* (Taken|Late|Missed|Skipped|Not logged|Due)\b.*$/gm;

async function printReport(context, services, personId, range = LAST_30_DAYS) {
  await shareReportPdf(services, await createReportDocument(services, { personId, range, ...SECTIONS }));
  return printToPages(context, services.recorded.prints[0]);
}

async function printSampleReport(context, options) {
  const services = createTestServices(options);
  await loadSampleHousehold(services);
  const [mom] = await services.database.read(listPeople);
  return printReport(context, services, mom.id);
}

const listDoseRows = (pages) => pages.join('\n').match(DOSE_ROW_PATTERN) ?? [];

test('acceptance check 11: the PDF lists the 5 doses and the disclaimer, and the share sheet opens', async ({
  context,
  page,
  openPreview,
}) => {
  await openPreview({ sample: 'reports' });

  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Generate PDF' }).click();
  await page.getByRole('button', { name: 'Share PDF' }).click();

  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText('Ada-medication-report-2027-01-14.pdf');
  const pages = await printToPages(context, await page.evaluate(() => window.preview.getLastPrintJob()));
  expect(listDoseRows(pages)).toEqual([
    'Sat Jan 9, 2027 8:00 PM Simvastatin 20 mg 1 tablet Taken 8:00 PM',
    'Sun Jan 10, 2027 8:00 PM Simvastatin 20 mg 1 tablet Taken 8:07 PM',
    'Mon Jan 11, 2027 8:00 PM Simvastatin 20 mg 1 tablet Taken 8:14 PM',
    'Tue Jan 12, 2027 8:00 PM Simvastatin 20 mg 1 tablet Taken 8:02 PM',
    'Wed Jan 13, 2027 8:00 PM Simvastatin 20 mg 1 tablet Taken 8:09 PM',
  ]);
  expect(pages[0]).toContain('Not medical advice.');
});

test('case 12: days before an edit keep their strength and quantity in the PDF', async ({ context }) => {
  const services = createTestServices({ now: '2027-02-01T07:00' });
  const personId = await addPerson(services);
  const { id } = await addMedication(services, personId, { name: 'Warfarin', strength: '5 mg' });
  services.clock.setNow('2027-02-11T07:00');
  await editMedication(services, id, { strength: '2 mg', slots: [{ quantity: 2 }] });
  services.clock.setNow('2027-02-12T10:00');

  const pages = await printReport(context, services, personId, { from: '2027-02-01', to: '2027-02-12' });

  expect(listDoseRows(pages).map((row) => row.split('AM ')[1])).toEqual([
    ...Array(10).fill('Warfarin 5 mg 1 tablet Not logged'),
    ...Array(2).fill('Warfarin 2 mg 2 tablets Not logged'),
  ]);
});

test('case 20: the PDF lists scheduled and as-needed medications, and nothing about another person', async ({
  context,
}) => {
  const services = createTestServices();
  const annaId = await addPerson(services, { name: 'Anna' });
  const borisId = await addPerson(services, { name: 'Boris', allergies: 'Latex' });
  await addMedication(services, annaId, { name: 'Lisinopril', ageDayCount: 2 });
  await addMedication(services, annaId, { name: 'Metformin', ageDayCount: 2 });
  const asNeeded = { quantity: 1, maxDosesPer24Hours: null, minIntervalMinutes: null };
  await addMedication(services, annaId, {
    name: 'Ibuprofen',
    slots: [],
    schedule: { pattern: { kind: 'asNeeded' } },
    asNeeded,
  });
  for (const name of ['Digoxin', 'Sertraline', 'Warfarin'])
    await addMedication(services, borisId, { name, ageDayCount: 2 });

  const pages = await printReport(context, services, annaId);

  expect(pages[0]).toMatch(/Ibuprofen 10 mg 1 tablet as needed.*Lisinopril.*Metformin/s);
  expect(pages.join('\n')).not.toMatch(/Boris|Latex|Digoxin|Sertraline|Warfarin/);
});

test('HTML in a name or note prints as typed', async ({ context }) => {
  const services = createTestServices();
  const personId = await addPerson(services, { name: '<i>Al</i>' });
  await addMedication(services, personId, { name: 'A&amp;D <b>' });
  const [dose] = await getDoses(services, '2027-01-14');
  const note = '</table><script>alert("x")</script> <!-- BP < 90 & dizzy';
  await updateDose(services, dose, { status: 'missed', takenAt: null, note });

  const text = (await printReport(context, services, personId)).join('\n');

  expect(text).toContain('<i>Al</i>');
  expect(text).toContain('A&amp;D <b> 10 mg');
  expect(text).toContain(note);
});

test('the document blocks an injected script and image', async ({ page }) => {
  const services = createTestServices();
  const personId = await addPerson(services);
  await addMedication(services, personId);
  const { html } = await createReportDocument(services, { personId, range: LAST_30_DAYS, ...SECTIONS });
  const imageUrl = 'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';

  await page.setContent(`${html}<script>document.title = 'changed'</script><img src="${imageUrl}">`);

  await expect(page).toHaveTitle('Medication report: Mom, Jan 14, 2027');
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 0);
});

for (const regionCode of ['US', 'GB']) {
  test(`page one holds ten current medications and the disclaimer in region ${regionCode}`, async ({ context }) => {
    const [firstPage] = await printSampleReport(context, { locale: { regionCode } });

    expect(firstPage).toMatch(/Mom.*1951.*Penicillin.*Not medical advice.*10 medications.*Carbidopa.*Warfarin 5 mg/s);
    expect(firstPage).not.toContain('Atorvastatin');
  });
}

test('every later page of the dose table begins with a header and a dated row', async ({ context }) => {
  const pages = await printSampleReport(context);

  const laterPages = pages.slice(pages.findIndex((text) => text.includes('Dose history')) + 1);

  expect(laterPages.length).toBeGreaterThan(3);
  for (const text of laterPages) {
    expect(text).toMatch(/^\s*Date Time Medication for Mom Quantity Status Time taken Note\s+\w{3} \w{3} \d+, 202\d /);
  }
});
