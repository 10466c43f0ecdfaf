import { screen } from '@testing-library/react-native';
import { logDoses, saveAsNeededDose, updateDose } from '../../src/actions/doseActions';
import { deleteMedication, markMedicationPast, pauseMedication } from '../../src/actions/medicationActions';
import { addMedication, editMedication, getDoses, getMedication, parseLocalTime } from '../builders';
import { createHousehold, createPhotos, openMedication, openProfile } from '../peopleScreens';
import { choosePickerValue, enterText, press } from '../screenActions';

const AS_NEEDED = {
  times: [],
  schedule: { pattern: { kind: 'asNeeded' } },
  asNeeded: { quantity: 2, maxDosesPer24Hours: null, minIntervalMinutes: null },
};
const TAPER = {
  ageDayCount: 1,
  schedule: { pattern: { kind: 'taper', steps: [3, 2, 1].map((quantity) => ({ quantity, dayCount: 3 })) } },
};

const listQuantities = async (services, from, to) => (await getDoses(services, from, to)).map((dose) => dose.quantity);

async function takeEveryDose(services, from, to) {
  for (const dose of await getDoses(services, from, to)) {
    await logDoses(services, [dose], { status: 'taken', takenAt: dose.scheduledAt });
  }
}

describe('schedule', () => {
  it('lists a dose that is due apart from the next one', async () => {
    await openMedication();

    expect(screen.getByRole('button', { name: /Today, 8:00 AM · 1 tablet.*Due/ })).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow, 8:00 AM · 1 tablet')).toBeOnTheScreen();
  });

  it('shows the dates of a taper’s steps', async () => {
    await openMedication(TAPER);

    expect(screen.getAllByText(/ – /).map((text) => text.props.children)).toEqual([
      'Jan 13 – Jan 15',
      'Jan 16 – Jan 18',
      'Jan 19 – Jan 21',
    ]);
  });

  it('logs an as-needed dose', async () => {
    await openMedication(AS_NEEDED);

    await press('Log a dose');
    await press(/^(Log dose|Save)$/);

    expect(
      await screen.findByRole('button', { name: /^Today, 8:04 AM, 10 mg · 2 tablets.*, Taken$/ }),
    ).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('removes the scan mark once the user has checked the label', async () => {
    const { app } = await openMedication({ isFromScan: true, isVerified: false });

    await press('I checked against the label');
    await press('Back');
    await app.waitUntilIdle();

    expect(screen.getByRole('button', { name: /^Lisinopril/ })).not.toHaveTextContent(/verify/);
  });

  it('calls the pharmacy', async () => {
    const { services } = await openMedication({ pharmacyPhone: '555-0134' });

    await press('Call the pharmacy');

    expect(services.recorded.links).toEqual(['tel:555-0134']);
  });

  it('cancels the reminders when their switch is turned off', async () => {
    const { app, services } = await openMedication();
    expect(services.notificationSystem.listPending()).not.toEqual([]);

    await press('Reminders', 'switch');
    await app.waitUntilIdle();

    expect(services.notificationSystem.listPending()).toEqual([]);
  });
});

describe('history', () => {
  it('shows a record as it was logged, after an edit of the strength', async () => {
    await openMedication({ ageDayCount: 1 }, async (services, { id }) => {
      const [dose] = await getDoses(services, '2027-01-13');
      await updateDose(services, dose, {
        status: 'late',
        takenAt: parseLocalTime('2027-01-13T09:30'),
        note: 'Slept in',
      });
      await editMedication(services, id, { strength: '20 mg' });
    });

    const name = 'Yesterday, 8:00 AM, 10 mg · 1 tablet, Taken at 9:30 AM, Slept in, Late';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('expands to the last 30 records', async () => {
    await openMedication({ ageDayCount: 31 }, (services) => takeEveryDose(services, '2026-12-14', '2027-01-13'));

    await press('Show the last 30');

    expect(screen.getAllByRole('button', { name: /Taken at/ })).toHaveLength(30);
  });

  it.each([
    [
      'scheduled',
      {},
      async (services) => {
        const [dose] = await getDoses(services, '2027-01-14');
        await updateDose(services, dose, { status: 'missed', takenAt: null, note: 'Headache' });
      },
    ],
    [
      'as-needed',
      AS_NEEDED,
      (services, { id }) =>
        saveAsNeededDose(services, {
          id: 'dose',
          medicationId: id,
          quantity: 1,
          takenAt: services.clock.getNow(),
          note: 'Headache',
        }),
    ],
  ])('opens a %s record', async (_, options, addRecord) => {
    await openMedication(options, addRecord);

    await press(/Headache, /);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Headache');
  });
});

describe('supply', () => {
  const SUPPLY = { supplyCount: 6, dispensedQuantity: 30 };

  it('suggests the dispensed quantity for a refill', async () => {
    await openMedication(SUPPLY);

    await press('Refill');
    await press('Add to supply');

    expect(await screen.findByText('36 tablets left')).toBeOnTheScreen();
  });

  it('undoes a refill', async () => {
    const { app } = await openMedication(SUPPLY);
    await press('Refill');
    await press('Add to supply');
    await screen.findByText('36 tablets left');

    await press('Undo');
    await app.waitUntilIdle();

    expect(screen.getByText('6 tablets left')).toBeOnTheScreen();
  });

  it.each([
    ['Correct the count', SUPPLY],
    ['Track the supply', {}],
  ])('stores a count from "%s"', async (label, options) => {
    await openMedication(options);

    await press(label);
    await enterText('Quantity on hand', '3,5');
    await press('Save');

    expect(await screen.findByText('3½ tablets left')).toBeOnTheScreen();
  });

  it('names the cause when a quantity is ambiguous', async () => {
    await openMedication(SUPPLY);

    await press('Refill');
    await enterText('Quantity picked up', '1,000');
    await press('Add to supply');

    expect(await screen.findByText(/could mean 1000 or 1/)).toBeOnTheScreen();
  });

  it('keeps the typed quantity when the write fails', async () => {
    const { services } = await openMedication(SUPPLY);
    await press('Refill');
    await enterText('Quantity picked up', '90');
    services.failures.setSqlWritesFailing(true);

    await press('Add to supply');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Quantity picked up')).toHaveDisplayValue('90');
  });
});

describe('pause', () => {
  it('has no doses before the chosen resume date', async () => {
    const { services } = await openMedication();

    await press('Pause');
    await press('Resume on a date', 'switch');
    await press(/^First day back/);
    await choosePickerValue('2027-01-20');
    await press('Pause from today');

    expect(await screen.findByText('Paused until Jan 20')).toBeOnTheScreen();
    expect(await getDoses(services, '2027-01-14', '2027-01-20')).toMatchObject([{ date: '2027-01-20' }]);
  });

  it('resumes a daily medication with no question', async () => {
    const { app, services } = await openMedication();
    await press('Pause');
    await press('Pause from today');
    await app.setNow('2027-01-18T07:00');

    await press('Resume');
    await app.waitUntilIdle();

    expect(await getDoses(services, '2027-01-14', '2027-01-18')).toMatchObject([{ date: '2027-01-18' }]);
  });

  async function openTaperResumeSheet() {
    const { app } = await openMedication(TAPER, (services, { id }) => pauseMedication(services, id, null));
    await app.setNow('2027-01-19T07:00');
    await press('Resume');
    return app;
  }

  it.each([
    [/^Continue where it stopped.*Today, 8:00 AM · 3 tablets/, [3, 3, 2, 2, 2, 1, 1, 1]],
    [/^Keep the original dates.*Today, 8:00 AM · 1 tablet/, [1, 1, 1]],
  ])('resumes a taper as previewed by %s', async (option, expectedQuantities) => {
    const app = await openTaperResumeSheet();

    await press(option, 'radio');
    await press('Resume today');
    await app.waitUntilIdle();

    expect(await listQuantities(app.services, '2027-01-14', '2027-02-14')).toEqual(expectedQuantities);
  });

  it('leaves the choice of how a taper goes on to the user', async () => {
    const app = await openTaperResumeSheet();

    await press('Resume today');
    await app.waitUntilIdle();

    expect(screen.getByText('Choose how the schedule should go on.')).toBeOnTheScreen();
    expect(await listQuantities(app.services, '2027-01-14', '2027-02-14')).toEqual([]);
  });
});

describe('past and current', () => {
  it('acceptance check 5: a past medication moves to Past and has no cards or reminders', async () => {
    const { app, services } = await openMedication({ times: ['20:00'] });
    expect(services.notificationSystem.listPending()).not.toEqual([]);

    await press('Mark as past');
    await press('Move to Past');
    await press('Back');
    await app.waitUntilIdle();

    expect(screen.queryByRole('button', { name: /^Lisinopril/ })).toBeNull();
    await press('Past', 'radio');
    expect(screen.getByRole('button', { name: /^Lisinopril/ })).toBeOnTheScreen();
    await press('Today', 'tab');
    expect(await screen.findByText('Nothing scheduled today')).toBeOnTheScreen();
    expect(await getDoses(services, '2027-01-14', '2027-02-14')).toEqual([]);
    expect(services.notificationSystem.listPending()).toEqual([]);
  });

  it('states the schedule that will apply before it moves a medication to current', async () => {
    const { services, personId } = await createHousehold();
    const { id } = await addMedication(services, personId, TAPER);
    await markMedicationPast(services, id);
    services.clock.setNow('2027-03-01T07:00');
    const app = await openProfile(services);
    await press('Past', 'radio');
    await press(/^Lisinopril/);

    await press('Move to current');
    expect(await screen.findByText(/Next dose: Today, 8:00 AM · 3 tablets Ends: Tue, Mar 9/)).toBeOnTheScreen();

    await press('Start again');
    await app.waitUntilIdle();
    expect(await listQuantities(services, '2027-03-01', '2027-03-31')).toEqual([3, 3, 3, 2, 2, 2, 1, 1, 1]);
  });
});

describe('deletion', () => {
  it('states what will be removed, deletes it and returns to the profile', async () => {
    const { services, personId } = await createHousehold();
    await addMedication(services, personId, { ageDayCount: 2, photos: await createPhotos(services, 1) });
    await takeEveryDose(services, '2027-01-12', '2027-01-13');
    await openProfile(services);
    await press(/^Lisinopril/);

    await press('Delete medication');
    expect(await screen.findByText(/removes 2 doses and 1 photo/)).toBeOnTheScreen();

    await press('Delete');
    expect(await screen.findByText('Nothing to take yet')).toBeOnTheScreen();
    expect(await services.files.listFiles('photos')).toEqual([]);
  });

  it('keeps the medication on Cancel', async () => {
    const { app, services, medication } = await openMedication();

    await press('Delete medication');
    await press('Cancel');
    await app.waitUntilIdle();

    expect(await getMedication(services, medication.id)).toEqual(medication);
  });

  it('says so when the medication is deleted while it is open', async () => {
    const { app, services, medication } = await openMedication();

    await app.runEvent(() => deleteMedication(services, medication.id));

    expect(screen.getByText('This medication is no longer in the app')).toBeOnTheScreen();
  });
});
