import { buildNewValues, buildStoredEditor, changeValues, NEW_CONTEXT, TODAY } from '../../../test/editorBuilders';
import { getAnchorDate, getFirstDoseTime, listFirstDoseSlots } from './scheduleStart';

const EVERY_OTHER_DAY = { kind: 'interval', intervalCount: 2, intervalUnit: 'day' };

function getEditedAnchorDate(stored, changes) {
  const { values, context } = buildStoredEditor(stored);
  return getAnchorDate(changeValues(values, changes), context);
}

describe('getAnchorDate', () => {
  it('follows the start date of a new medication', () => {
    const values = buildNewValues({ startDate: '2027-01-20', pattern: { kind: 'cycle' } });

    expect(getAnchorDate(values, NEW_CONTEXT)).toBe('2027-01-20');
  });

  it('keeps a chosen date when the start date differs', () => {
    const values = buildNewValues({ pattern: { kind: 'cycle' }, schedule: { anchorDate: '2027-01-03' } });

    expect(getAnchorDate(values, NEW_CONTEXT)).toBe('2027-01-03');
  });

  it.each([
    ['a daily schedule becomes a taper', {}, { pattern: { kind: 'taper' } }],
    ['a daily schedule gets a number of days', {}, { end: { kind: 'days' } }],
    ['an interval becomes a taper', { pattern: EVERY_OTHER_DAY }, { pattern: { kind: 'taper' } }],
  ])('is today when %s', (_, stored, changes) => {
    expect(getEditedAnchorDate(stored, changes)).toBe(TODAY);
  });

  it.each([
    ['an interval changes its length', { pattern: EVERY_OTHER_DAY }, { pattern: { intervalCount: '3' } }],
    ['an interval gets a number of days', { pattern: EVERY_OTHER_DAY }, { end: { kind: 'days' } }],
    ['a course in days is counted in doses', { end: { kind: 'days', dayCount: 200 } }, { end: { kind: 'doses' } }],
  ])('is carried over when %s', (_, stored, changes) => {
    expect(getEditedAnchorDate({ ...stored, startDate: '2026-10-01' }, changes)).toBe('2026-10-01');
  });

  it('moves with the start date when a course that begins today is postponed', () => {
    const stored = { startDate: TODAY, end: { kind: 'days', dayCount: 10 } };

    expect(getEditedAnchorDate(stored, { startDate: '2027-01-16' })).toBe('2027-01-16');
  });

  it('moves with the start date when a course that has not begun starts earlier', () => {
    const stored = { startDate: '2027-01-20', end: { kind: 'days', dayCount: 10 } };

    expect(getEditedAnchorDate(stored, { startDate: '2027-01-16' })).toBe('2027-01-16');
  });
});

describe('getFirstDoseTime', () => {
  const slots = [{ id: 'morning' }, { id: 'afternoon', time: '14:30' }];

  it('returns the time of the chosen slot', () => {
    const values = buildNewValues({ slots, schedule: { firstSlotId: 'afternoon' } });

    expect(getFirstDoseTime(values, NEW_CONTEXT)).toBe('14:30');
  });

  it('returns null when the earliest slot is chosen', () => {
    expect(getFirstDoseTime(buildNewValues({ slots, schedule: { firstSlotId: 'morning' } }), NEW_CONTEXT)).toBeNull();
  });

  it('moves with the slot of the stored first dose', () => {
    const { values, context } = buildStoredEditor({
      startDate: TODAY,
      times: ['08:00', '14:00'],
      firstDoseTime: '14:00',
    });

    expect(getFirstDoseTime(changeValues(values, { slots: [{}, { time: '13:00' }] }), context)).toBe('13:00');
  });

  it('drops the stored time when day 1 moves to today', () => {
    const { values, context } = buildStoredEditor({ times: ['08:00', '20:00'], firstDoseTime: '20:00' });

    expect(getFirstDoseTime(changeValues(values, { end: { kind: 'days' } }), context)).toBeNull();
  });
});

describe('listFirstDoseSlots', () => {
  const now = new Date(`${TODAY}T09:00`).getTime();

  it('omits a time that belongs to last night', () => {
    const values = buildNewValues({ slots: [{ time: '20:00' }, { time: '01:00' }, { time: '08:00' }] });

    expect(listFirstDoseSlots(values, NEW_CONTEXT, now).map(({ time }) => time)).toEqual(['08:00', '20:00']);
  });

  it('is empty for an open-ended medication that began earlier', () => {
    const { values, context } = buildStoredEditor({ times: ['08:00', '20:00'] });

    expect(listFirstDoseSlots(values, context, now)).toEqual([]);
  });
});
