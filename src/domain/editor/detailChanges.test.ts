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
