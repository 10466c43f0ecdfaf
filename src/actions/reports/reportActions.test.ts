import fc from 'fast-check';
import { parse } from 'papaparse';
import { addMedication, addPerson, editMedication, getDoses, parseLocalTime } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { NothingToReportError } from '../../domain/report/report';
import { saveAsNeededDose, updateDose } from '../doseActions';
import { markMedicationPast, pauseMedication } from '../medicationActions';
import { createReportDocument, shareDoseCsv, shareReportPdf } from './reportActions';

const RANGE = { from: '2026-12-16', to: '2027-01-14' };
const SECTIONS = { includesCurrentMedications: true, includesPastMedications: true, includesDoseHistory: true };
const AS_NEEDED = {
  slots: [],
  schedule: { pattern: { kind: 'asNeeded' } },
  asNeeded: { quantity: 2, maxDosesPer24Hours: null, minIntervalMinutes: null },
};

let services;
let personId;

beforeEach(async () => {
  services = createTestServices({ now: '2027-01-14T08:04' });
  personId = await addPerson(services);
});

const createDocument = (changes = {}) =>
  createReportDocument(services, { personId, range: RANGE, ...SECTIONS, ...changes });

async function readBodyText(changes) {
  const { html } = await createDocument(changes);
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

async function updateDoseOn(date, outcome) {
  const [dose] = await getDoses(services, date);
  await updateDose(services, dose, { takenAt: null, note: '', ...outcome });
}

async function exportCsv() {
  await shareDoseCsv(services, { personId, range: RANGE });
  return Buffer.from(services.recorded.shares.at(-1).bytes).toString();
}

const exportCsvRows = async () => parse(await exportCsv(), { header: true, skipEmptyLines: true }).data;

describe('createReportDocument', () => {
  it('rejects for a person with no medication', async () => {
    await expect(createDocument()).rejects.toThrow(NothingToReportError);
  });

  it('rejects when the only requested section is empty', async () => {
    await addMedication(services, personId);

    await expect(createDocument({ includesCurrentMedications: false, includesDoseHistory: false })).rejects.toThrow(
      NothingToReportError,
    );
  });

  it('rejects a range above the limit', async () => {
    await expect(createDocument({ range: { from: '1900-01-01', to: RANGE.to } })).rejects.toMatchObject({
      userMessage: expect.stringContaining('up to 11 years'),
    });
  });

  it('lists a medication that has no dose in the range', async () => {
    await addMedication(services, personId, { times: ['20:00'] });

    expect(await readBodyText()).toMatch(/Lisinopril 10 mg.*1 tablet every day at 8:00 PM.*No doses on these days/);
  });

  it('does not present empty allergies as none', async () => {
    await addMedication(services, personId);

    expect(await readBodyText()).toContain('Allergies Not entered');
  });

  it('marks an unverified scan', async () => {
    await addMedication(services, personId, { isFromScan: true, isVerified: false });

    expect(await readBodyText()).toContain('From scan — verify');
  });

  it('marks a paused medication', async () => {
    const { id } = await addMedication(services, personId, { ageDayCount: 3 });
    await pauseMedication(services, id, { date: '2027-01-20', mode: 'keepDates' });

    expect(await readBodyText()).toContain('Paused since Jan 14, 2027, resumes Jan 20, 2027');
  });

  it('states the current step of a taper', async () => {
    const steps = [4, 0.5].map((quantity) => ({ quantity, dayCount: 3 }));
    await addMedication(services, personId, { ageDayCount: 4, schedule: { pattern: { kind: 'taper', steps } } });

    expect(await readBodyText()).toContain('Current step: ½ tablet, through Jan 15, 2027');
  });

  it.each([
    ['includesCurrentMedications', 'Current medications'],
    ['includesPastMedications', 'Past medications'],
    ['includesDoseHistory', 'Dose history'],
  ])('keeps the disclaimer and omits the section when %s is false', async (key, heading) => {
    await addMedication(services, personId);
    await markMedicationPast(services, (await addMedication(services, personId, { name: 'Atorvastatin' })).id);

    expect(await readBodyText()).toContain(heading);
    expect(await readBodyText({ [key]: false })).not.toContain(heading);
    expect(await readBodyText({ [key]: false })).toContain('Not medical advice.');
  });

  it('gives each outcome its own symbol in the grid', async () => {
    await addMedication(services, personId, { ageDayCount: 5 });
    await updateDoseOn('2027-01-10', { status: 'taken', takenAt: parseLocalTime('2027-01-10T08:00') });
    await updateDoseOn('2027-01-11', { status: 'late', takenAt: parseLocalTime('2027-01-11T10:00') });
    await updateDoseOn('2027-01-12', { status: 'missed' });
    await updateDoseOn('2027-01-13', { status: 'skipped' });

    expect(await readBodyText()).toContain('Lisinopril 8:00 AM ? • L M S D');
  });

  it('gives the date of a dose taken after midnight', async () => {
    await addMedication(services, personId, { ageDayCount: 1, times: ['23:30'] });
    await updateDoseOn('2027-01-13', { status: 'taken', takenAt: parseLocalTime('2027-01-14T00:20') });

    expect(await readBodyText()).toContain('11:30 PM Lisinopril 10 mg 1 tablet Taken Jan 14, 12:20 AM');
  });

  it('names no strength beside an adherence figure that spans two', async () => {
    const { id } = await addMedication(services, personId, { ageDayCount: 1 });
    await editMedication(services, id, { strength: '20 mg' });

    expect(await readBodyText()).toContain('Lisinopril 0% 0 of 2');
  });

  it('escapes every text field', async () => {
    const text = '<img src=x>';
    personId = await addPerson(services, { name: text, allergies: text });
    const fields = { name: text, strength: text, directions: text, purpose: text, prescriber: text };
    await addMedication(services, personId, { ...fields, ageDayCount: 1 });
    await updateDoseOn('2027-01-13', { status: 'missed', note: text });
    await updateDoseOn('2027-01-14', { status: 'missed', note: text.repeat(10) });

    expect((await createDocument()).html).not.toContain('<img');
  });
});

describe('shareReportPdf', () => {
  it('prints on the paper of the region and shares the named file', async () => {
    services = createTestServices({ locale: { regionCode: 'DE' } });
    personId = await addPerson(services);
    await addMedication(services, personId);

    await shareReportPdf(services, await createDocument());

    expect(services.recorded.prints).toMatchObject([{ page: { width: 595, height: 842 } }]);
    expect(services.recorded.shares).toMatchObject([
      { path: 'exports/Mom-medication-report-2027-01-14.pdf', fileType: 'pdf' },
    ]);
  });
});

describe('shareDoseCsv', () => {
  it('writes a byte order mark, CRLF line ends and decimal quantities', async () => {
    await addMedication(services, personId, { ageDayCount: 1, slots: [{ time: '08:00', quantity: 0.5 }] });
    await updateDoseOn('2027-01-13', {
      status: 'late',
      takenAt: parseLocalTime('2027-01-13T09:30'),
      note: 'Café, "late"',
    });

    expect((await exportCsv()).split('\r\n')).toEqual([
      '\uFEFFPerson,Date,Time,Medication,Strength,Quantity,Unit,Type,Status,Date taken,Time taken,Note',
      'Mom,2027-01-13,08:00,Lisinopril,10 mg,0.5,tablet,Scheduled,Late,2027-01-13,09:30,"Café, ""late"""',
      'Mom,2027-01-14,08:00,Lisinopril,10 mg,0.5,tablet,Scheduled,Due,,,',
      '',
    ]);
  });

  it('marks an as-needed dose', async () => {
    const { id } = await addMedication(services, personId, AS_NEEDED);
    await saveAsNeededDose(services, {
      id: 'dose',
      medicationId: id,
      quantity: 2,
      takenAt: services.clock.getNow(),
      note: '',
    });

    expect(await exportCsvRows()).toMatchObject([{ Type: 'As needed', Status: 'Taken', Quantity: '2' }]);
  });

  it.each(['=1+1', '+1', '-2 pills', '@SUM(A1)', '=1+1\nsecond line'])('keeps the note %j as text', async (note) => {
    await addMedication(services, personId);
    await updateDoseOn('2027-01-14', { status: 'missed', note });

    expect(await exportCsvRows()).toMatchObject([{ Note: `'${note}` }]);
  });

  it('keeps any note whole in its own cell', async () => {
    await addMedication(services, personId);
    const property = fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'a,;"\r\n\t é李') }), async (text) => {
      await updateDoseOn('2027-01-14', { status: 'missed', note: text });

      expect(await exportCsvRows()).toMatchObject([{ Status: 'Missed', Note: text.trim() }]);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('writes no file when the range has no dose', async () => {
    await addMedication(services, personId, AS_NEEDED);

    await expect(exportCsv()).rejects.toThrow(NothingToReportError);
    expect(await services.files.listFiles('exports')).toEqual([]);
  });
});
