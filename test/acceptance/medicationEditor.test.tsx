import { screen, waitFor } from '@testing-library/react-native';
import { logDoses } from '../../src/actions/doseActions';
import { acceptDisclaimer, addMedication, addPerson, getDoses } from '../builders';
import { createPhoneServices, renderApp } from '../renderApp';
import { chooseOption } from '../renderEditor';
import { choosePickerValue, enterText, press } from '../screenActions';

async function openProfile(now, { prepare = async () => undefined, fontScale = 1 } = {}) {
  const services = createPhoneServices({ now });
  await acceptDisclaimer(services);
  await prepare(services, await addPerson(services));
  const app = await renderApp(services, { fontScale });
  await press('People', 'tab');
  await press('Mom');
  return app;
}

async function openNewMedication(options) {
  const app = await openProfile('2027-02-01T06:00', options);
  await press('Add medication');
  await press('Enter manually');
  return app;
}

async function openLisinopril(prepare = async () => undefined) {
  const app = await openProfile('2027-02-01T09:00', {
    async prepare(services, personId) {
      await services.notifications.requestPermission();
      await services.notifications.requestExactAlarms();
      await addMedication(services, personId);
      await prepare(services);
    },
  });
  await press(/^Lisinopril/);
  await press('Edit');
  await screen.findByLabelText('Name');
  return app;
}

describe('the medication editor', () => {
  it('acceptance check 2: a dose at 08:00 and 20:00 daily gives a pending card in Morning and in Evening', async () => {
    await openNewMedication();
    await enterText('Name', 'Amoxicillin');
    await enterText('Strength', '500 mg');
    await chooseOption('How often', 'Twice a day');

    await press('Save');
    await press('Not now');
    await press('Today', 'tab');

    const cards = await screen.findAllByRole('button', { name: /^Amoxicillin.*, Mom/ });
    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveAccessibleName(/500\smg, Upcoming, Mom, 1\stablet, 8:00\sAM/);
    expect(cards[1]).toHaveAccessibleName(/500\smg, Upcoming, Mom, 1\stablet, 8:00\sPM/);
    expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
  });

  it('case 9: a taken dose does not come due again when its medication is renamed and its time moves', async () => {
    const app = await openLisinopril(async (services) => {
      await logDoses(services, await getDoses(services, '2027-02-01'), { status: 'taken' });
    });
    await enterText('Name', 'Zestril');
    await press(/^Time 1,/);
    await choosePickerValue('10:00');

    await press('Save');
    await screen.findByText('Zestril saved');

    expect(await getDoses(app.services, '2027-02-01', '2027-02-02')).toMatchObject([
      { date: '2027-02-01', time: '08:00', name: 'Lisinopril', record: { status: 'taken' } },
      { date: '2027-02-02', time: '10:00', name: 'Zestril', record: null },
    ]);
  });
});

describe('at 200% text on a small screen', () => {
  async function submitWarfarin() {
    const app = await openNewMedication({ fontScale: 2 });
    await enterText('Name', 'Warfarin');
    await press('Save');
    return app;
  }

  it('restates the schedule with its next dates before saving', async () => {
    await submitWarfarin();

    expect(await screen.findByText(/^1\stablet every day at 8:00\sAM\.\s+Next: Today/)).toBeOnTheScreen();
  });

  it('saves nothing when the user keeps editing', async () => {
    const app = await submitWarfarin();

    await press('Keep editing');
    await app.waitUntilIdle();

    expect(await getDoses(app.services, '2027-02-01')).toEqual([]);
  });
});

describe('a restart', () => {
  it('reopens a new medication that was left in the background, and saves it', async () => {
    const app = await openNewMedication();
    await enterText('Name', 'Warfarin');
    await app.runEvent(() => app.services.setForeground(false));

    const { services } = await app.restart();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Warfarin');
    await press('Save');
    await press('Not now');
    expect(await getDoses(services, '2027-02-01')).toMatchObject([{ name: 'Warfarin' }]);
  });

  it('asks to check the start date of a new medication that is reopened on a later day', async () => {
    const app = await openNewMedication();
    await enterText('Name', 'Amoxicillin');
    await app.runEvent(() => app.services.setForeground(false));

    await app.restart(() => app.services.clock.setNow('2027-02-02T07:00'));

    expect(await screen.findByText(/The start date is before today/)).toBeOnTheScreen();
  });

  it('reopens an edit that was autosaved while typing', async () => {
    const app = await openLisinopril();
    await enterText('Strength', '20 mg');
    await waitFor(async () => expect(await app.services.files.listFiles('drafts')).toHaveLength(1));

    await app.restart();

    expect(await screen.findByLabelText('Strength')).toHaveDisplayValue('20 mg');
    expect(screen.getByRole('heading', { name: 'Edit medication' })).toBeOnTheScreen();
  });

  it.each([[['Save']], [['Cancel', 'Discard']]])('does not reopen the editor after %j', async (buttonNames) => {
    const app = await openLisinopril();
    await enterText('Strength', '20 mg');
    await app.runEvent(() => app.services.setForeground(false));
    for (const name of buttonNames) await press(name);

    await app.restart();

    expect(screen.queryByLabelText('Strength')).toBeNull();
  });
});
