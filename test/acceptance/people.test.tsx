import { screen, within } from '@testing-library/react-native';
import { logDoses } from '../../src/actions/doseActions';
import { markMedicationPast, pauseMedication } from '../../src/actions/medicationActions';
import { deletePerson } from '../../src/actions/personActions';
import { updateSettings } from '../../src/actions/updateSettings';
import { countRecords } from '../../src/database/doseRecordRepository';
import { listMedications } from '../../src/database/medicationRepository';
import { listPeople } from '../../src/database/personRepository';
import { addMedication, addPerson, getDoses } from '../builders';
import { createHousehold, createPhotos, openProfile, openTab } from '../peopleScreens';
import { createPhoneServices, renderApp } from '../renderApp';
import { enterText, press } from '../screenActions';

const readPeople = (services) => services.database.read(listPeople);

async function openNewPersonForm() {
  const { services } = await createHousehold();
  const app = await openTab(services, 'People');
  await press('Add a person');
  return app;
}

describe('first launch', () => {
  it('acceptance check 1: shows the empty states once the disclaimer is accepted', async () => {
    await renderApp();
    expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();

    await press('I understand');
    expect(await screen.findByText('Nothing scheduled today')).toBeOnTheScreen();

    await press('People', 'tab');
    expect(await screen.findByText('Who takes medications?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add the first person' })).toBeOnTheScreen();
  });

  it('stays on the disclaimer when the acceptance cannot be saved', async () => {
    const services = createPhoneServices();
    await renderApp(services);
    services.failures.setSqlWritesFailing(true);

    await press('I understand');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('People', () => {
  it('sums up the day and the supply on a person’s card', async () => {
    const { services, personId } = await createHousehold();
    await addMedication(services, personId, { times: ['07:00', '08:00', '20:00'], supplyCount: 6 });
    const [firstDose] = await getDoses(services, '2027-01-14');
    await logDoses(services, [firstDose], { status: 'taken' });

    await openTab(services, 'People');

    const card = within(screen.getByRole('button', { name: 'Mom' }));
    expect(card.getByLabelText('1 of 3 doses logged today')).toBeOnTheScreen();
    expect(card.getByText('Next: Lisinopril 10 mg, 1 tablet at 8:00 PM')).toBeOnTheScreen();
    expect(card.getByText('1 dose to log')).toBeOnTheScreen();
    expect(card.getByText('1 running low')).toBeOnTheScreen();
  });

  it('adds no statement to a commit while it is hidden', async () => {
    const { services } = await createHousehold();
    const app = await renderApp(services);
    async function countCommitStatements() {
      const initialCount = services.failures.getSqlStatementCount();
      await app.runEvent(() => updateSettings(services, { lateThresholdMinutes: 60 }));
      return services.failures.getSqlStatementCount() - initialCount;
    }
    const expectedCount = await countCommitStatements();
    await press('People', 'tab');
    await press('Today', 'tab');
    await app.waitUntilIdle();

    expect(await countCommitStatements()).toBe(expectedCount);
  });

  it('shows what changed while it was hidden', async () => {
    const { services, personId } = await createHousehold();
    const app = await openTab(services, 'People');
    await press('Today', 'tab');
    await app.runEvent(() => addMedication(services, personId));

    await press('People', 'tab');

    expect(await screen.findByRole('button', { name: 'Mom' })).toHaveTextContent(/1\scurrent medication/);
  });

  it('loads on Retry after a failed read', async () => {
    const { services } = await createHousehold();
    await renderApp(services);
    services.failures.setSqlReadsFailing(true);
    await press('People', 'tab');
    await screen.findByText('This didn’t load');
    services.failures.setSqlReadsFailing(false);

    await press('Retry');

    expect(await screen.findByRole('button', { name: /^Mom/ })).toBeOnTheScreen();
  });
});

describe('Person Edit', () => {
  it('saves a new person with the first unused color', async () => {
    const app = await openNewPersonForm();
    await enterText('Name', ' Dad ');
    await enterText('Birth year', '1948');
    await enterText('Allergies', 'Latex');

    await press('Save');
    await app.waitUntilIdle();

    const [, dad] = await readPeople(app.services);
    expect(dad).toMatchObject({ name: 'Dad', color: '#B84F15', birthYear: 1948, allergies: 'Latex' });
  });

  it('leads on to a new person’s profile, with People behind it', async () => {
    await openNewPersonForm();
    await enterText('Name', 'Dad');

    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Dad' })).toBeOnTheScreen();

    await press('Back');
    expect(await screen.findByRole('button', { name: 'Dad' })).toHaveTextContent(/No current/);
  });

  it('shows each error beside its field and saves nothing', async () => {
    const { services } = await openNewPersonForm();
    await enterText('Birth year', '51');

    await press('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a year from 1900 to 2027.')).toBeOnTheScreen();
    expect(await readPeople(services)).toHaveLength(1);
  });

  it('keeps what was typed when the write fails', async () => {
    const { services } = await openNewPersonForm();
    await enterText('Name', 'Dad');
    services.failures.setSqlWritesFailing(true);

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad');
  });

  it('asks before it discards typed text', async () => {
    await openNewPersonForm();
    await enterText('Name', 'Dad');

    await press('Cancel');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad');
  });

  it('shows an edit on the profile', async () => {
    await openProfile((await createHousehold()).services);
    await press('Edit Mom');
    await press(/^Reminders/, 'switch');

    await press('Save');

    expect(await screen.findByText('Reminders are off for Mom.')).toBeOnTheScreen();
  });
});

describe('deleting a person', () => {
  async function askToDeleteMom() {
    const { services, personId } = await createHousehold();
    await addMedication(services, personId, { times: ['08:00', '20:00'], photos: await createPhotos(services, 2) });
    await addMedication(services, personId, { name: 'Warfarin', photos: await createPhotos(services, 1) });
    const doses = await getDoses(services, '2027-01-14');
    await logDoses(services, doses.slice(0, 2), { status: 'taken' });
    const app = await openProfile(services);
    await press('Edit Mom');
    await press('Delete person');
    return app;
  }

  it('states what will be removed', async () => {
    await askToDeleteMom();

    expect(await screen.findByText(/removes 2 medications, 2 doses and 3 photos/)).toBeOnTheScreen();
  });

  it('acceptance check 12: removes their medications, records, photo files and notifications', async () => {
    const { services, waitUntilIdle } = await askToDeleteMom();
    expect(services.notificationSystem.listPending()).not.toEqual([]);
    expect(await services.files.listFiles('photos')).toHaveLength(3);

    await press('Delete');
    await waitUntilIdle();

    expect(screen.getByText('Who takes medications?')).toBeOnTheScreen();
    expect(await services.database.read((sql) => listMedications(sql))).toEqual([]);
    expect(await services.database.read((sql) => countRecords(sql, {}))).toBe(0);
    expect(await services.files.listFiles('photos')).toEqual([]);
    expect(services.notificationSystem.listPending()).toEqual([]);
  });

  it('keeps the photos when the write fails', async () => {
    const { services } = await askToDeleteMom();
    services.failures.setSqlWritesFailing(true);

    await press('Delete');

    expect(await screen.findByText('Mom couldn’t be deleted')).toBeOnTheScreen();
    expect(await services.files.listFiles('photos')).toHaveLength(3);
  });
});

describe('Person Profile', () => {
  it('lists only the person’s current medications under Current', async () => {
    const { services, personId } = await createHousehold();
    await addMedication(services, personId);
    await markMedicationPast(services, (await addMedication(services, personId, { name: 'Atorvastatin' })).id);
    await addMedication(services, await addPerson(services, { name: 'Leo' }), { name: 'Amoxicillin' });

    await openProfile(services);

    expect(screen.getByRole('button', { name: 'Lisinopril 10 mg, 1 tablet every day at 8:00 AM' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Atorvastatin|Amoxicillin/ })).toBeNull();
  });

  it('keeps a paused medication under Current, with its resume date', async () => {
    const { services, personId } = await createHousehold();
    const { id } = await addMedication(services, personId);
    await pauseMedication(services, id, { date: '2027-01-20', mode: 'keepDates' });

    await openProfile(services);

    expect(screen.getByText('Paused until Jan 20')).toBeOnTheScreen();
  });

  it('moves a course to Past when its last day ends', async () => {
    const { services, personId } = await createHousehold();
    await addMedication(services, personId, { schedule: { end: { kind: 'days', dayCount: 1 } } });
    const app = await openProfile(services);

    await app.setNow('2027-01-15T00:00');
    await press('Past', 'radio');

    expect(screen.getByText('Ended Jan 14, 2027')).toBeOnTheScreen();
  });

  it('says so when its person is deleted while it is open', async () => {
    const { services, personId } = await createHousehold();
    const app = await openProfile(services);

    await app.runEvent(() => deletePerson(services, personId));

    expect(screen.getByText('This person is no longer in the app')).toBeOnTheScreen();
  });
});
