import type { PresentedNotification } from '../../dev/standIns/notificationSystemState';
import { syncReminders } from '../../src/actions/reminders/syncReminders';
import { updateSettings } from '../../src/actions/updateSettings';
import type { planReminders } from '../../src/domain/reminder/planReminders';
import { FOLLOW_UP_MINUTE_OPTIONS } from '../../src/domain/settings/settings';
import { Checker, formatInstant, MAX_PENDING_COUNTS } from './checker';
import {
  addMedication,
  countSlots,
  editHousehold,
  MAX_DAILY_DOSE_COUNT,
  storePerson,
  type Household,
} from './editHousehold';
import { generateTimes } from './generateRegimen';
import { answerNotifications, logInApp, SNOOZE_MINUTES } from './logDoses';
import { createPhone, type Phone } from './phone';
import { createRandom, type Random } from './random';
import { Reference } from './reference';
import { DAY_MS, DAY_START_MINUTE, MINUTE_MS, toInstant, toLocalReading } from './regimen';
import type { Platform, Tally } from './tally';

const DAY_COUNT = 60;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_ABSENCE_DAY_COUNT = 35;
/** A snooze and its follow-up are absolute, so they can trail a change of time zone by this much. */
const ABSOLUTE_TRIGGER_MS = 2 * HOUR_MS;
const TIME_ZONES = [
  'America/New_York',
  'America/Phoenix',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
];
/** Each precedes a DST change in those of `TIME_ZONES` that have one. */
const FIRST_DAYS = [Date.UTC(2027, 1, 10), Date.UTC(2027, 8, 1), Date.UTC(2027, 8, 20)].map(
  (instant) => instant / DAY_MS,
);

export interface SimulationOptions {
  /** Changes the zone that `Date` uses. */
  setTimeZone: (timeZone: string) => void;
  /** Replaces the planner, to show that the simulation detects a fault. */
  createPlan?: typeof planReminders;
}

/** One household's 60 days on one system. */
export class HouseholdSimulation {
  readonly events: string[] = [];
  hasFailed = false;
  private readonly random: Random;
  private readonly phone: Phone;
  private readonly household: Household;
  private readonly checker: Checker;
  private readonly endsAt: number;
  private deliveries: PresentedNotification[] = [];
  /** After a change of time zone, deliveries are not checked before this instant or the next opening. */
  private uncheckedUntil = 0;

  constructor(
    seed: number,
    private readonly platform: Platform,
    private readonly options: SimulationOptions,
  ) {
    const random = createRandom(seed);
    const timeZone = random.pick(TIME_ZONES);
    options.setTimeZone(timeZone);
    const startsAt = toInstant(random.pick(FIRST_DAYS) + random.getInteger(0, 20), random.getInteger(6, 22) * 60 + 7);
    const reference = new Reference(random.pick(FOLLOW_UP_MINUTE_OPTIONS));
    const recordEvent = (text: string): void => void this.events.push(`${formatInstant(this.now)} ${text}`);
    this.random = random;
    this.endsAt = startsAt + DAY_COUNT * DAY_MS;
    this.phone = createPhone(platform, startsAt);
    this.household = { services: this.phone.services, reference, random, times: [], current: [], recordEvent };
    this.checker = new Checker(reference, platform, (message) => this.fail(message));
    this.phone.system.subscribeToDeliveries((notification) => this.deliveries.push(notification));
    recordEvent(`start in ${timeZone} with followUpMinutes ${reference.followUpMinutes}`);
  }

  private get now(): number {
    return this.phone.clock.getNow();
  }

  async run(): Promise<Tally> {
    try {
      await this.setUp();
      await this.live();
    } catch (error) {
      this.fail(error instanceof Error ? (error.stack ?? error.message) : String(error));
    }
    await this.phone.dispose();
    return this.checker.tally;
  }

  private async setUp(): Promise<void> {
    const { household, random } = this;
    const followUpMinutes = FOLLOW_UP_MINUTE_OPTIONS.find((option) => option === household.reference.followUpMinutes);
    await updateSettings(household.services, { followUpMinutes, snoozeMinutes: SNOOZE_MINUTES });
    for (let personCount = random.getInteger(1, 6); personCount > 0; personCount -= 1) {
      const person = { name: `Person${personCount}`, areRemindersOn: true };
      household.reference.people.push(person);
      await storePerson(household, person);
    }
    const doseCount = random.getInteger(1, MAX_DAILY_DOSE_COUNT);
    household.times = generateTimes(random, doseCount);
    while (countSlots(household) < doseCount) await addMedication(household, doseCount - countSlots(household));
    await this.sync();
  }

  private async live(): Promise<void> {
    const { random, household } = this;
    const responseRate = random.getInteger(30, 95) / 100;
    let nextDisruptionAt = this.now + random.getInteger(1, 12) * DAY_MS;
    while (this.now < this.endsAt && !this.hasFailed) {
      const isDisrupted = this.now >= nextDisruptionAt;
      const leadMs = !isDisrupted && random.hasChance(0.1) ? random.getInteger(1, 110) * MINUTE_MS : 0;
      if (isDisrupted) {
        this.disrupt();
        nextDisruptionAt = this.now + random.getInteger(1, 12) * DAY_MS;
      } else {
        this.waitUntil(this.chooseVisit(responseRate, leadMs));
      }
      if (random.hasChance(0.03)) this.restartApp();
      const hasAnswered =
        leadMs === 0 &&
        random.hasChance(0.6) &&
        (await answerNotifications(household, this.phone.system, this.checker.namedDoses));
      if (!hasAnswered) await logInApp(household, leadMs);
      if (random.hasChance(0.04) && toLocalReading(this.now).minute >= DAY_START_MINUTE) await editHousehold(household);
      await this.sync();
    }
  }

  /** Returns when the user next acts: `leadMs` before a dose time, else usually soon after one and sometimes late. */
  private chooseVisit(responseRate: number, leadMs: number): number {
    const { random, now } = this;
    const doses = this.household.reference.listOutstandingBetween(now + leadMs, now + DAY_MS);
    const doseAt = [...new Set(doses.map(({ instant }) => instant))].find(() => random.hasChance(responseRate));
    const delayMinutes = random.hasChance(0.75) ? random.getInteger(0, 10) : random.getInteger(11, 150);
    return (doseAt ?? now + DAY_MS) + (leadMs > 0 ? -leadMs : delayMinutes * MINUTE_MS);
  }

  private disrupt(): void {
    const { random, phone } = this;
    const kind = random.pick(['absence', 'absence', 'reboot', 'travel', 'forceStop'] as const);
    const { day, minute } = toLocalReading(this.now);
    this.household.recordEvent(kind);
    if (kind === 'forceStop') {
      phone.system.forceStop();
      this.restartApp();
      return;
    }
    if (kind === 'reboot') this.reboot();
    if (kind === 'travel') this.travel();
    const maxDayCount = kind === 'absence' ? MAX_ABSENCE_DAY_COUNT : 2;
    const dayCount = random.hasChance(0.2) ? maxDayCount : random.getInteger(0, maxDayCount);
    this.waitUntil(Math.min(this.endsAt, toInstant(day + dayCount, minute)));
  }

  private reboot(): void {
    const { clock, system } = this.phone;
    const bootsAt = this.now + this.random.getInteger(1, 600) * MINUTE_MS;
    this.checker.tally.phoneOffDoseCount += this.household.reference.listOutstandingBetween(this.now, bootsAt).length;
    system.powerOff();
    clock.setNow(bootsAt);
    system.powerOn();
    this.restartApp();
  }

  private travel(): void {
    const { now } = this;
    const { reference, recordEvent } = this.household;
    const timeZone = this.random.pick(TIME_ZONES);
    const previousOffset = new Date(now).getTimezoneOffset();
    this.checker.resolveNamedPlanFit();
    this.options.setTimeZone(timeZone);
    reference.clearCache();
    this.checker.namedDoses.clear();
    this.checker.isPlanFromOtherZone = true;
    this.phone.clock.setTimeZone(timeZone);
    recordEvent(`arrive in ${timeZone}`);
    // Going west repeats wall-clock times and going east skips them, on either system.
    const westwardMs = (new Date(now).getTimezoneOffset() - previousOffset) * MINUTE_MS;
    this.checker.tally.travelDoseCount += reference.listOutstandingBetween(now + Math.min(0, westwardMs), now).length;
    this.uncheckedUntil = this.platform === 'android' ? Infinity : now + Math.max(0, westwardMs) + ABSOLUTE_TRIGGER_MS;
  }

  private restartApp(): void {
    this.household.recordEvent('restart');
    this.phone.restartApp();
  }

  private waitUntil(instant: number): void {
    const { now, checker } = this;
    if (instant <= now) return;
    this.deliveries = [];
    this.phone.clock.setNow(instant);
    const checkedFrom = Math.min(instant, Math.max(now, this.uncheckedUntil));
    checker.tally.travelDoseCount += this.household.reference.listOutstandingBetween(now, checkedFrom).length;
    const deliveries = this.deliveries.filter(({ deliveredAt }) => deliveredAt > checkedFrom);
    checker.checkInterval(checkedFrom, instant, deliveries);
  }

  private async sync(): Promise<void> {
    const { error } = await syncReminders(this.phone.services, this.options.createPlan);
    if (error !== null) throw new Error(`The sync failed: ${String(error.cause)}`);
    const { pending } = this.phone.system.getState();
    const { tally } = this.checker;
    tally.maxPendingCount = Math.max(tally.maxPendingCount, pending.length);
    if (pending.length > MAX_PENDING_COUNTS[this.platform]) this.fail(`${pending.length} requests are pending`);
    this.uncheckedUntil = 0;
    this.checker.observeSync(this.now, pending);
  }

  private fail(message: string): void {
    this.hasFailed = true;
    this.events.push(`FAULT ${message}`);
  }
}
