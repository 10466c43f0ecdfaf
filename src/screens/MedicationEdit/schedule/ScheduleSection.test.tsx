import { screen } from '@testing-library/react-native';
import { getDoses } from '../../../../test/builders';
import { chooseOption, chooseOtherKind, renderEditor } from '../../../../test/renderEditor';
import { choosePickerValue, enterText, press } from '../../../../test/screenActions';
import { logDoses } from '../../../actions/doseActions';

const renderNamedEditor = (options) => renderEditor({ prefill: { details: { name: 'Warfarin' } }, ...options });
const expectSummary = (text) => expect(screen.getByRole('status')).toHaveTextContent(text, { exact: false });
const listQuantities = async (services, from, to) =>
  (await getDoses(services, from, to)).map(({ quantity }) => quantity);

async function chooseValue(label, value) {
  await press(new RegExp(`^${label},`));
  await choosePickerValue(value);
}

describe('times', () => {
  it('adds 1 tablet twice a day in 3 taps after the name and strength are typed', async () => {
    const editor = await renderEditor();
    await enterText('Name', 'Metformin');
    await enterText('Strength', '500 mg');

    await press(/^How often,/);
    await press(/^Twice a day/, 'radio');
    const { schedule } = await editor.save();

    expect(schedule.slots).toMatchObject([
      { time: '08:00', quantity: 1 },
      { time: '20:00', quantity: 1 },
    ]);
  });

  it('case 2: every 8 hours from 07:00 is 07:00, 15:00 and 23:00, also across a DST change', async () => {
    const editor = await renderNamedEditor({ now: '2027-03-13T06:00', locale: { uses24HourClock: true } });

    await chooseOption('How often', 'Every 8 hours');
    await chooseValue('Starting at', '07:00');

    const timeLabels = screen.getAllByRole('button', { name: /^Time \d/ }).map(({ props }) => props.accessibilityLabel);
    expect(timeLabels).toEqual(['Time 1, Morning, 07:00', 'Time 2, Afternoon, 15:00', 'Time 3, Evening, 23:00']);
    await editor.save();
    expect((await getDoses(editor.services, '2027-03-14')).map(({ time }) => time)).toEqual([
      '07:00',
      '15:00',
      '23:00',
    ]);
  });

  it('sets the default time of a chosen period', async () => {
    await renderNamedEditor();

    await press(/^Part of the day/);
    await press(/^Evening,/);

    expectSummary('1 tablet every day at 8:00 PM.');
  });

  it('removes the chosen time', async () => {
    await renderEditor({ stored: { times: ['08:00', '20:00'] } });

    await press('Remove a time');
    await press('8:00 AM');

    expectSummary('1 tablet every day at 8:00 PM.');
  });

  it.each([
    ['1.5', 'DE'],
    ['1,5', 'DE'],
    ['1.5', 'US'],
    ['1,5', 'US'],
  ])('case 18: stores the quantity "%s" as 1.5 in region %s', async (text, regionCode) => {
    const editor = await renderNamedEditor({ locale: { regionCode } });

    await enterText('Quantity, time 1', text);

    expect((await editor.save()).schedule.slots[0].quantity).toBe(1.5);
  });
});

describe('kinds', () => {
  it('adds the other days at the same time with their own quantity', async () => {
    await renderNamedEditor();
    await press('Some days', 'radio');
    for (const day of ['Monday', 'Wednesday', 'Friday']) await press(`${day}, time 1`, 'checkbox');

    await press('Add the other days');
    await press('Decrease Quantity, time 2');

    expectSummary('1 tablet on Mon, Wed and Fri at 8:00 AM; ½ tablet on Tue, Thu, Sat and Sun at 8:00 AM.');
  });

  it('restates an interval in weeks with its next dates', async () => {
    await renderNamedEditor();

    await chooseOtherKind('Interval');
    await press('Weeks', 'radio');

    expectSummary('1 tablet every 2 weeks on Thursday at 8:00 AM.');
    expectSummary('Next: Today · Thu, Jan 28 · Thu, Feb 11');
  });

  it('alternates two quantities from day 1', async () => {
    const editor = await renderNamedEditor();
    await chooseOtherKind('Alternating');
    await enterText('Days 2, 4, 6…, time 1', '2');

    await editor.save();

    expect(await listQuantities(editor.services, '2027-01-14', '2027-01-16')).toEqual([1, 2, 1]);
  });

  it('shows the stored schedule beside a changed one', async () => {
    const pattern = { kind: 'interval', intervalCount: 1, intervalUnit: 'week' };
    await renderEditor({ stored: { schedule: { pattern } } });

    await press('Daily', 'radio');

    expectSummary(/^1\stablet every day.*Was: 1\stablet .*Thursday/);
  });

  it('asks for a quantity when a stored taper becomes daily', async () => {
    const editor = await renderEditor({
      stored: { schedule: { pattern: { kind: 'taper', steps: [{ quantity: 4, dayCount: 5 }] } } },
    });
    await press('Daily', 'radio');

    await editor.save();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a quantity.');
  });

  it('offers to remove only the steps of a running taper that have not finished', async () => {
    const steps = [4, 3].map((quantity) => ({ quantity, dayCount: 2 }));
    await renderEditor({ stored: { ageDayCount: 3, schedule: { pattern: { kind: 'taper', steps } } } });

    expect(screen.getByRole('button', { name: /^Remove step/ })).toHaveAccessibleName('Remove step 2');
  });

  it('changes a taper midway without changing earlier days', async () => {
    const steps = [4, 3].map((quantity) => ({ quantity, dayCount: 2 }));
    const editor = await renderEditor({ stored: { ageDayCount: 3, schedule: { pattern: { kind: 'taper', steps } } } });

    await enterText('Quantity, step 2', '2');
    await press('Add a step');
    await enterText('Quantity, step 3', '1');
    await editor.save();

    expect(await listQuantities(editor.services, '2027-01-11', '2027-01-20')).toEqual([4, 4, 3, 2, 1, 1]);
  });

  it('marks the current step of a taper', async () => {
    const steps = [4, 3].map((quantity) => ({ quantity, dayCount: 2 }));

    await renderEditor({ stored: { ageDayCount: 3, schedule: { pattern: { kind: 'taper', steps } } } });

    expect(screen.getAllByText(/^(Step \d|Now)$/).map(({ props }) => props.children)).toEqual([
      'Step 1',
      'Step 2',
      'Now',
    ]);
  });

  it('stores an as-needed rule beside the schedule', async () => {
    const editor = await renderNamedEditor();

    await press('Also as needed', 'switch');
    await enterText('Minimum hours between doses', '4');

    expect(await editor.save()).toMatchObject({
      asNeeded: { quantity: 1, maxDosesPer24Hours: null, minIntervalMinutes: 240 },
      schedule: { slots: [{ time: '08:00' }] },
    });
  });

  it('fills in the days since an earlier start on request', async () => {
    const editor = await renderNamedEditor();
    await chooseValue('Start date', '2027-01-12');

    await press('Fill in earlier days', 'switch');
    await editor.save();

    expect(await getDoses(editor.services, '2027-01-01', '2027-01-14')).toHaveLength(3);
  });
});

describe('impossible input', () => {
  async function expectRefusal(editor, message) {
    expect(await editor.save()).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warfarin');
  }

  it('refuses an interval of 0', async () => {
    const editor = await renderNamedEditor();
    await chooseOtherKind('Interval');
    await enterText('Repeat every', '0');

    await expectRefusal(editor, 'Enter a whole number from 1 to 366.');
  });

  it('refuses an empty taper', async () => {
    const editor = await renderNamedEditor();
    await chooseOtherKind('Taper');
    await press('Remove step 1');

    await expectRefusal(editor, 'Add at least one step.');
  });

  it('refuses an end before the start', async () => {
    const editor = await renderNamedEditor();
    await chooseOption('Ends', 'On a date');
    await chooseValue('Last day', '2027-01-13');

    await expectRefusal(editor, 'The end cannot be before the start.');
  });
});

describe('an added time on a day with a logged dose', () => {
  async function saveAddedTime() {
    const editor = await renderEditor({ stored: {} });
    await logDoses(editor.services, await getDoses(editor.services, '2027-01-14'), { status: 'taken' });
    await press('Add a time');
    await editor.save();
    return editor;
  }

  it.each([
    ['Start tomorrow', ['08:00']],
    ['Start today', ['08:00', '13:00']],
  ])('follows the answer "%s"', async (answer, expectedTimes) => {
    const editor = await saveAddedTime();

    await editor.pressAndWait(answer);

    expect((await getDoses(editor.services, '2027-01-14')).map(({ time }) => time)).toEqual(expectedTimes);
  });

  it('is not saved when the question is canceled', async () => {
    const editor = await saveAddedTime();

    await editor.pressAndWait('Keep editing');

    expect(editor.isOpen()).toBe(true);
    expect((await editor.getMedication()).schedule.slots).toHaveLength(1);
  });
});
