import { fireEvent, screen } from '@testing-library/react-native';
import { chooseOption, renderEditor } from '../../../test/renderEditor';
import { enterText, press, waitUntilIdle } from '../../../test/screenActions';
import { getSupplyBalances, supplyEventTable } from '../../database/supplyRepository';

describe('saving', () => {
  it('adds one tablet every morning from a name alone', async () => {
    const editor = await renderEditor();

    await enterText('Name', ' Lisinopril ');

    expect(await editor.save()).toMatchObject({
      name: 'Lisinopril',
      schedule: { pattern: { kind: 'daily' }, unit: 'tablet', slots: [{ time: '08:00', quantity: 1 }] },
    });
    expect(editor.isOpen()).toBe(false);
  });

  it('saves and leaves once on a double tap', async () => {
    const editor = await renderEditor({ stored: {} });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle(editor.services);

    expect(editor.services.recorded.haptics).toEqual(['success']);
  });

  it('shows the errors of all fields at once', async () => {
    const editor = await renderEditor();
    await enterText('Quantity, time 1', '0');
    await enterText('Pharmacy phone', 'ask');

    await editor.save();

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter the medication’s name.',
      'The quantity must be more than 0.',
      'Enter the phone number in digits.',
    ]);
  });

  it('removes an error when its field is corrected', async () => {
    const editor = await renderEditor({ stored: {} });
    await enterText('Quantity, time 1', '0');
    await editor.save();

    await editor.pressAndWait('Increase Quantity, time 1');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the form after a failed write, and saves it on the next try', async () => {
    const editor = await renderEditor();
    await enterText('Name', 'Lisinopril');
    editor.services.failures.setSqlWritesFailing(true);

    expect(await editor.save()).toBeUndefined();
    expect(screen.getByText('This wasn’t saved')).toBeOnTheScreen();
    await press('OK');

    editor.services.failures.setSqlWritesFailing(false);
    expect(await editor.save()).toMatchObject({ name: 'Lisinopril' });
  });

  it('sets the route, unit and icon from the form', async () => {
    const editor = await renderEditor();
    await enterText('Name', 'Latanoprost');

    await chooseOption('Form', 'Drops');

    expect(await editor.save()).toMatchObject({
      route: 'eye',
      appearance: { shape: 'drops' },
      schedule: { unit: 'drop' },
    });
  });

  it('stores the chosen icon', async () => {
    const editor = await renderEditor({ stored: {} });

    await press(/^Icon,/);
    await press('Oval tablet', 'radio');
    await press('Blue', 'radio');
    await press('Done');

    expect((await editor.save()).appearance).toEqual({ shape: 'ovalTablet', color: 'blue' });
  });

  it('marks a medication as past together with its edits', async () => {
    const editor = await renderEditor({ stored: {} });
    await enterText('Notes', 'Stopped by Dr. Lee');

    await editor.pressAndWait('Mark as past');
    await screen.findByText('Mark Lisinopril as past?');
    await editor.pressAndWait('Move to Past');

    expect(await editor.getMedication()).toMatchObject({ markedPastOn: '2027-01-14', notes: 'Stopped by Dr. Lee' });
  });
});

describe('leaving', () => {
  it('asks nothing when nothing changed', async () => {
    const editor = await renderEditor({ stored: {} });

    await editor.pressAndWait('Cancel');

    expect(editor.isOpen()).toBe(false);
  });

  it('keeps the changes when the user keeps editing after going back', async () => {
    const editor = await renderEditor();
    await enterText('Strength', '5 mg');

    await editor.goBack();
    await editor.pressAndWait('Keep editing');

    expect(screen.getByLabelText('Strength')).toHaveDisplayValue('5 mg');
  });

  it('stores nothing when a schedule change is discarded', async () => {
    const editor = await renderEditor({ stored: {} });
    await press('Increase Quantity, time 1');

    await press('Cancel');
    await editor.pressAndWait('Discard');

    expect(editor.isOpen()).toBe(false);
    expect((await editor.getMedication()).schedule.slots[0].quantity).toBe(1);
  });
});

describe('the name', () => {
  it('fills the catalog id, strength, form and route from a chosen suggestion', async () => {
    const editor = await renderEditor();
    await enterText('Name', 'amoxi');

    await press(/^Amoxicillin,/);
    await press(/^400 mg\/5 mL,/);
    await enterText('Quantity, time 1', '5');

    expect(await editor.save()).toMatchObject({
      name: 'Amoxicillin',
      catalogId: '723',
      strength: '400 mg/5 mL',
      form: 'liquid',
      route: 'oral',
      schedule: { unit: 'mL' },
    });
  });

  it('stays as typed while a correction is only suggested', async () => {
    const editor = await renderEditor();
    await enterText('Name', 'lisinipril');

    await screen.findByText(/^Closest matches for “lisinipril”/);

    expect(await editor.save()).toMatchObject({ name: 'lisinipril', catalogId: null });
  });

  it('loses its catalog id when it is retyped', async () => {
    const editor = await renderEditor({ prefill: { details: { name: 'Lisinopril', catalogId: '29046' } } });

    await enterText('Name', 'Losartan');

    expect((await editor.save()).catalogId).toBeNull();
  });

  it('gets a warning when the person has a current medication of that name', async () => {
    await renderEditor({ other: { name: 'Lisinopril', strength: '10 mg' } });

    await enterText('Name', 'lisinopril ');

    expect(screen.getByText('Mom already has Lisinopril 10 mg')).toBeOnTheScreen();
  });
});

describe('the supply', () => {
  it('records no new count when another field is edited', async () => {
    const editor = await renderEditor({ stored: { supplyCount: 6 } });
    await enterText('Purpose', 'Blood pressure');

    await editor.save();

    expect(await editor.services.database.read((sql) => supplyEventTable.select(sql, ''))).toHaveLength(1);
  });

  it('is counted again after the unit changes', async () => {
    const editor = await renderEditor({ stored: { supplyCount: 6 } });
    await chooseOption('Form', 'Liquid');
    await enterText('Quantity, time 1', '5');
    await editor.save();
    expect(screen.getByRole('alert')).toHaveTextContent('The unit changed. Enter the supply again, in mL.');

    await enterText('Supply on hand', '150');
    const { id } = await editor.save();

    expect((await editor.services.database.read(getSupplyBalances)).get(id)).toBe(150);
  });
});
