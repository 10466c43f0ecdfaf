import { screen } from '@testing-library/react-native';
import { buildStoredEditor, TODAY } from '../../../test/editorBuilders';
import { chooseOption, renderEditor } from '../../../test/renderEditor';
import { enterText, press } from '../../../test/screenActions';

const SCAN_MARK = 'From scan — verify';
const details = { name: 'Metformin ER', strength: '500 mg', isFromScan: true };
const proposal = {
  schedule: buildStoredEditor({ startDate: TODAY, times: ['08:00', '20:00'] }).input.schedule,
  asNeeded: null,
};

describe('a scan', () => {
  it('marks the name, strength and schedule that it filled', async () => {
    await renderEditor({ prefill: { details, proposal } });

    expect(screen.getAllByText(SCAN_MARK)).toHaveLength(3);
  });

  it('can be saved unverified', async () => {
    const editor = await renderEditor({ prefill: { details, proposal } });

    expect(await editor.save()).toMatchObject({
      isFromScan: true,
      isVerified: false,
      schedule: { slots: [{ time: '08:00' }, { time: '20:00' }] },
    });
  });

  it('loses its marks when the user has checked the label', async () => {
    const editor = await renderEditor({ prefill: { details, proposal } });

    await press('I checked against the label', 'checkbox');

    expect(screen.queryByText(SCAN_MARK)).toBeNull();
    expect((await editor.save()).isVerified).toBe(true);
  });

  it('without a proposal is saved only after the user chooses the days and how often', async () => {
    const editor = await renderEditor({ prefill: { details } });
    expect(await editor.save()).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a schedule.');

    await press('Daily', 'radio');
    expect(await editor.save()).toBeUndefined();

    await chooseOption('How often', 'Twice a day');
    expect((await editor.save()).schedule.slots).toHaveLength(2);
  });

  it('asks before it is discarded unchanged', async () => {
    await renderEditor({ prefill: { details, proposal } });

    await press('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  it('offer their schedule when they are typed', async () => {
    const editor = await renderEditor({ prefill: { details: { name: 'Cephalexin' } } });
    await enterText('Directions', 'Take 2 capsules twice daily for 10 days');

    await press('Use this schedule');

    expect((await editor.save()).schedule).toMatchObject({
      unit: 'capsule',
      slots: [
        { time: '08:00', quantity: 2 },
        { time: '20:00', quantity: 2 },
      ],
      end: { kind: 'days', dayCount: 10 },
    });
  });

  it('offer nothing as scanned, since they may be cut off', async () => {
    await renderEditor({ prefill: { details: { ...details, directions: 'Take 1 tablet by mouth daily' } } });

    expect(screen.queryByRole('button', { name: 'Use this schedule' })).toBeNull();
  });
});
