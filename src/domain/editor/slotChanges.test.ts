import { buildNewValues, SLOT_DEFAULTS } from '../../../test/editorBuilders';
import { createWeekdayMask } from '../time/weekdays';
import { addSlot, applyPreset, changeSlot, getOtherDaysSlot } from './slotChanges';

const buildSchedule = (slots, kind = 'daily') => buildNewValues({ slots, pattern: { kind } }).schedule;
const applyTimesPerDay = (schedule, doseCount) =>
  applyPreset(schedule, { kind: 'timesPerDay', doseCount }, SLOT_DEFAULTS);

describe('applyPreset', () => {
  it('keeps the id of a slot whose time stays', () => {
    const { slots } = applyTimesPerDay(buildSchedule([{ id: 'evening', time: '20:00' }]), 2);

    expect(slots).toMatchObject([
      { id: expect.stringMatching(/^new/), time: '08:00' },
      { id: 'evening', time: '20:00' },
    ]);
  });

  it('passes the ids of moved slots on in order', () => {
    const schedule = buildSchedule([
      { id: 'first', time: '07:00' },
      { id: 'second', time: '18:00' },
    ]);

    expect(applyTimesPerDay(schedule, 2).slots.map(({ id }) => id)).toEqual(['first', 'second']);
  });

  it('keeps an evening quantity in the evening when a time is added', () => {
    const schedule = buildSchedule([
      { time: '07:00', quantity: '1' },
      { time: '21:00', quantity: '2' },
    ]);

    expect(applyTimesPerDay(schedule, 3).slots.map(({ quantity }) => quantity)).toEqual(['1', '1', '2']);
  });

  it('gives each group of weekdays every time', () => {
    const firstDays = { quantity: '1', weekdayMask: createWeekdayMask([1, 3, 5]) };
    const otherDays = { quantity: '½', weekdayMask: createWeekdayMask([0, 2, 4, 6]) };

    expect(applyTimesPerDay(buildSchedule([firstDays, otherDays], 'weekdays'), 2).slots).toMatchObject([
      { ...firstDays, time: '08:00' },
      { ...otherDays, time: '08:00' },
      { ...firstDays, time: '20:00' },
      { ...otherDays, time: '20:00' },
    ]);
  });

  it('gives added slots the quantity of the first', () => {
    const { slots } = applyTimesPerDay(buildSchedule([{ quantity: '5' }]), 3);

    expect(slots.map(({ quantity }) => quantity)).toEqual(['5', '5', '5']);
  });

  it('counts an hourly preset from the first time', () => {
    const { slots } = applyPreset(
      buildSchedule([{ time: '07:00' }]),
      { kind: 'everyHours', hourCount: 8 },
      SLOT_DEFAULTS,
    );

    expect(slots.map(({ time }) => time)).toEqual(['07:00', '15:00', '23:00']);
  });
});

describe('changeSlot', () => {
  it('leaves the hourly preset when a time is edited', () => {
    const schedule = applyPreset(buildSchedule([{ id: 'first' }]), { kind: 'everyHours', hourCount: 8 }, SLOT_DEFAULTS);

    expect(changeSlot(schedule, 'first', { time: '09:00' }).hourly).toBeNull();
  });
});

describe('addSlot', () => {
  it.each([
    ['08:00', '13:00'],
    ['14:00', '20:00'],
    ['23:30', '00:30'],
  ])('follows %s with %s', (time, expectedTime) => {
    expect(addSlot(buildSchedule([{ time }]), SLOT_DEFAULTS).slots[1].time).toBe(expectedTime);
  });

  it('keeps a weekly medication on its one day', () => {
    const weekdayMask = createWeekdayMask([1]);

    expect(addSlot(buildSchedule([{ weekdayMask }], 'weekdays'), SLOT_DEFAULTS).slots[1].weekdayMask).toBe(weekdayMask);
  });
});

describe('getOtherDaysSlot', () => {
  it('has the same time on the remaining days', () => {
    const schedule = buildSchedule([{ time: '18:00', weekdayMask: createWeekdayMask([1, 3, 5]) }], 'weekdays');

    expect(getOtherDaysSlot(schedule)).toMatchObject({ time: '18:00', weekdayMask: createWeekdayMask([0, 2, 4, 6]) });
  });

  it('is null when every day has that time', () => {
    const slots = [{ weekdayMask: createWeekdayMask([1, 3, 5]) }, { weekdayMask: createWeekdayMask([0, 2, 4, 6]) }];

    expect(getOtherDaysSlot(buildSchedule(slots, 'weekdays'))).toBeNull();
  });
});
