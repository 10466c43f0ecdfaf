import { buildNewValues, getSubmission, TODAY } from '../../../test/editorBuilders';
import { createDateFormatter } from '../time/dateFormatter';
import { createWeekdayMask } from '../time/weekdays';
import { describeOutlook } from './describeOutlook';

const FORMATTER = createDateFormatter({ regionCode: 'US', uses24HourClock: true, firstWeekday: 0 });

function describeNewMedication(changes) {
  const { input } = getSubmission(buildNewValues(changes));
  const lines = describeOutlook(input, null, new Date(`${TODAY}T09:00`).getTime(), FORMATTER);
  return lines.map((line) => line.replace(/\s/g, ' '));
}

describe('describeOutlook', () => {
  it('lists the next dates of a weekly medication', () => {
    const changes = { pattern: { kind: 'weekdays' }, slots: [{ weekdayMask: createWeekdayMask([1]) }] };

    expect(describeNewMedication(changes)).toEqual(['Next: Mon, Jan 18 · Mon, Jan 25 · Mon, Feb 1']);
  });

  it('gives the last of 30 doses that begin at the second time', () => {
    const lines = describeNewMedication({
      slots: [{}, { id: 'afternoon', time: '14:00' }, { time: '20:00' }],
      schedule: { firstSlotId: 'afternoon' },
      end: { kind: 'doses', doseCount: '30' },
    });

    expect(lines).toEqual(['Next: Today · Tomorrow · Sat, Jan 16', 'Last dose: Sun, Jan 24, 08:00']);
  });

  it('finds a last dose that is months before the end date', () => {
    const lines = describeNewMedication({
      pattern: { kind: 'interval', intervalCount: '12', intervalUnit: 'week' },
      end: { kind: 'date', date: '2027-06-30' },
    });

    expect(lines[1]).toBe('Last dose: Thu, Apr 8, 08:00');
  });

  it('says when a course is already over', () => {
    expect(describeNewMedication({ startDate: '2026-12-01', end: { kind: 'days', dayCount: '10' } })).toEqual([
      'No doses ahead. It will be listed under Past.',
    ]);
  });
});
