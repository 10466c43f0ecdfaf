import type { PresentedNotification } from '../../dev/standIns/notificationSystemState';
import { groupBy } from '../../src/domain/collections';
import type { NotificationContent } from '../../src/domain/reminder/notificationRequest';
import { countNamedPlanRequests } from './namedPlanSize';
import { formatDueTime, isFollowUp, readNotification, type ReminderKind } from './readNotification';
import type { Reference, ReferenceDose } from './reference';
import { DAY_MS, MINUTE_MS, toInstant } from './regimen';
import { createTally, type Platform } from './tally';

export const MAX_PENDING_COUNTS = { ios: 60, android: 400 };
const RESERVED_COUNT = 8;
/** The coverage notice and the next low-supply notice. */
const NOTICE_COUNT = 2;

interface Expectation {
  kind: ReminderKind;
  dose: ReferenceDose;
  instant: number;
}

/** Compares what the system delivered with what the reference expects. */
export class Checker {
  readonly tally = createTally();
  /** The doses that each correct notification named, by identifier. */
  readonly namedDoses = new Map<string, ReferenceDose[]>();
  /** True from a change of time zone until the app next runs. */
  isPlanFromOtherZone = false;
  private readonly noticedMedicationNames = new Set<string>();
  private requiredFollowUpKeys = new Set<string>();
  private lastSync = { now: 0, budget: 0 };
  /** Null until it is needed, because it is costly to work out. */
  private doesNamedPlanFit: boolean | null = null;

  constructor(
    private readonly reference: Reference,
    private readonly platform: Platform,
    private readonly reportFault: (message: string) => void,
  ) {}

  /** Works out what the request limit leaves room for, each time that the app has run. */
  observeSync(now: number, pending: readonly NotificationContent[]): void {
    this.isPlanFromOtherZone = false;
    const limit = MAX_PENDING_COUNTS[this.platform];
    const later = this.listExpectations(now - DAY_MS, now + 7 * DAY_MS).filter(({ instant }) => instant > now);
    const listRequests = (kind: ReminderKind): Expectation[][] => {
      const expectations = later.filter((expectation) => expectation.kind === kind);
      const getKey = ({ dose, instant }: Expectation): string =>
        `${dose.medication.person.name}/${dose.instant}/${instant}`;
      return [
        ...groupBy(
          expectations.sort((first, second) => first.instant - second.instant),
          getKey,
        ).values(),
      ];
    };
    const snoozeCount = listRequests('snooze').length;
    const otherCount = pending.filter((request) => !isFollowUp(request)).length;
    const roomCount = Math.max(limit - otherCount, RESERVED_COUNT - NOTICE_COUNT - snoozeCount);
    const followUps = listRequests('followUp');
    // Of simultaneous follow-ups that do not all fit, any may be chosen.
    const cutoff = followUps[roomCount]?.[0]?.instant ?? Infinity;
    const required = followUps.flat().filter(({ instant }) => instant < cutoff);
    this.requiredFollowUpKeys = new Set(required.map(({ dose }) => dose.key));

    this.lastSync = { now, budget: limit - Math.max(RESERVED_COUNT, NOTICE_COUNT + snoozeCount) };
    this.doesNamedPlanFit = null;
  }

  /** Returns whether a fully named plan fitted at the last sync. Call it before the time zone changes. */
  resolveNamedPlanFit(): boolean {
    this.doesNamedPlanFit ??= countNamedPlanRequests(this.reference, this.lastSync.now) <= this.lastSync.budget;
    return this.doesNamedPlanFit;
  }

  /** Checks an interval in which the user did nothing and the time zone did not change. */
  checkInterval(after: number, through: number, deliveries: readonly PresentedNotification[]): void {
    const expectations = this.listExpectations(after - DAY_MS, through).filter(
      ({ instant }) => instant > after && instant <= through,
    );
    const unmet = groupBy(expectations, ({ kind, instant, dose }) =>
      [
        kind,
        instant,
        dose.medication.person.name,
        kind === 'dose' ? '' : formatDueTime(dose.instant),
        dose.line,
      ].join(),
    );
    const checks = new Set<string>();
    for (const notification of deliveries) this.matchDelivery(notification, unmet, checks);

    this.tally.doseCount += expectations.filter(({ kind }) => kind === 'dose').length;
    for (const { kind, dose, instant } of [...unmet.values()].flat()) {
      const personName = dose.medication.person.name;
      const description = `${kind} reminder at ${formatInstant(instant)} for ${personName}: ${dose.line}`;
      if (kind === 'followUp' && !this.requiredFollowUpKeys.has(dose.key)) {
        this.tally.unscheduledFollowUpCount += 1;
      } else if (kind === 'dose' && checks.has([instant, personName].join())) {
        this.tally.unnamedReminderCount += 1;
        if (this.resolveNamedPlanFit()) this.countFault('avoidableUnnamedCount', `avoidably unnamed ${description}`);
      } else {
        this.countFault('missedReminderCount', `missed ${description}`);
      }
    }
  }

  private matchDelivery(
    notification: PresentedNotification,
    unmet: Map<string, Expectation[]>,
    checks: Set<string>,
  ): void {
    const { identifier, deliveredAt } = notification;
    const reading = readNotification(notification);
    const countFalse = (text: string): void =>
      this.countFault('falseReminderCount', `false ${reading.kind} reminder at ${formatInstant(deliveredAt)}: ${text}`);
    if (reading.kind === 'other') return;
    if (reading.kind === 'check') {
      for (const personName of reading.personNames) checks.add([deliveredAt, personName].join());
      return;
    }
    if (reading.kind === 'supply') {
      // No household refills, so each medication has one shortage.
      for (const name of reading.medicationNames) {
        if (this.noticedMedicationNames.has(name)) countFalse(name);
        this.noticedMedicationNames.add(name);
      }
      return;
    }
    const doses = reading.lines.flatMap((line) => {
      const expectation = unmet
        .get([reading.kind, deliveredAt, reading.personName, reading.dueTime, line].join())
        ?.pop();
      if (expectation === undefined) countFalse(line);
      return expectation?.dose ?? [];
    });
    this.namedDoses.set(identifier, doses);
    if (reading.kind === 'snooze') this.tally.snoozeCount += doses.length;
    if (reading.kind === 'followUp') this.tally.followUpCount += doses.length;
  }

  /** Returns every reminder of the doses that are due later than `after` and no later than `through`. */
  private listExpectations(after: number, through: number): Expectation[] {
    const { followUpMinutes } = this.reference;
    const expectations: Expectation[] = [];
    for (const dose of this.reference.listOutstandingBetween(after, through)) {
      const lastInstant = this.reference.getLastReminderInstant(dose);
      expectations.push({ kind: 'dose', dose, instant: dose.instant });
      if (lastInstant > dose.instant) expectations.push({ kind: 'snooze', dose, instant: lastInstant });
      if (followUpMinutes === 0) continue;
      // A plan from another zone cannot know this zone's DST change, so its follow-ups count on the clock face.
      const instant =
        this.isPlanFromOtherZone && lastInstant === dose.instant
          ? toInstant(dose.day, dose.minute + followUpMinutes)
          : lastInstant + followUpMinutes * MINUTE_MS;
      expectations.push({ kind: 'followUp', dose, instant });
    }
    return expectations;
  }

  private countFault(
    key: 'missedReminderCount' | 'falseReminderCount' | 'avoidableUnnamedCount',
    message: string,
  ): void {
    this.tally[key] += 1;
    this.reportFault(message);
  }
}

export function formatInstant(instant: number): string {
  return new Date(instant).toString().slice(0, 33);
}
