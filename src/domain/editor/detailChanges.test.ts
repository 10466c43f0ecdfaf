import { buildNewValues, buildStoredEditor, getSubmission, NEW_CONTEXT } from '../../../test/editorBuilders';
import { applyProposal, changeForm } from './detailChanges';

const buildProposal = (schedule) => ({ schedule: buildStoredEditor(schedule).input.schedule, asNeeded: null });

describe('changeForm', () => {
  it('sets the route, unit and icon of the form', () => {
    expect(changeForm(buildNewValues(), 'drops')).toMatchObject({
      route: 'eye',
      appearance: { shape: 'drops', color: 'blue' },
      schedule: { unit: 'drop' },
    });
  });

  it('does not turn 5 mL into 5 tablets', () => {
    const liquid = buildNewValues({ form: 'liquid', schedule: { unit: 'mL' }, slots: [{ quantity: '5' }] });

    expect(changeForm(liquid, 'tablet').schedule).toMatchObject({ unit: 'tablet', slots: [{ quantity: '' }] });
  });

  it('clears the quantities of taper steps and as-needed doses', () => {
    const steps = [{ quantity: '4', dayCount: '3' }];
    const values = buildNewValues({ pattern: { kind: 'taper', steps }, asNeeded: { quantity: '2' } });

    expect(changeForm(values, 'inhaler').schedule).toMatchObject({
      pattern: { steps: [{ quantity: '', dayCount: '3' }] },
      asNeeded: { quantity: '' },
    });
  });

  it('keeps a number of tablets as a number of capsules', () => {
    const { schedule } = changeForm(buildNewValues({ slots: [{ quantity: '2' }] }), 'capsule');

    expect(schedule).toMatchObject({ unit: 'capsule', slots: [{ quantity: '2' }] });
  });

  it.each([
    ['inhaler', '1'],
    ['liquid', ''],
  ])('starts the form %s with the quantity "%s"', (form, quantity) => {
    expect(changeForm(buildNewValues(), form).schedule.slots).toMatchObject([{ quantity }]);
  });

  it('keeps what the user changed', () => {
    const changes = { route: 'ear', appearance: { shape: 'ovalTablet', color: 'red' }, schedule: { unit: 'mg' } };

    expect(changeForm(buildNewValues(changes), 'drops')).toMatchObject(changes);
  });
});

describe('applyProposal', () => {
  it('keeps the stored slot id when the time moves', () => {
    const { values, context } = buildStoredEditor({ times: ['07:00'] });

    const { slots } = applyProposal(values, buildProposal({ times: ['09:00'] }), context).schedule;

    expect(slots).toMatchObject([{ id: 'stored-07:00', time: '09:00' }]);
  });

  it('starts a new medication on the date that the directions state', () => {
    const values = applyProposal(buildNewValues(), buildProposal({ startDate: '2027-01-15' }), NEW_CONTEXT);

    expect(getSubmission(values).input.details.startDate).toBe('2027-01-15');
  });
});
