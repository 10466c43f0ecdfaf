import type { NotificationRequest } from '../../src/domain/reminder/notificationRequest';
import { getNextFiring } from '../../src/domain/reminder/trigger';
import { HOUR_MS, type Instant } from '../../src/domain/time/instant';
import type { Clock } from '../../src/services/clock';
import type {
  NotificationPermissions,
  NotificationResponse,
  NotificationScheduler,
} from '../../src/services/notificationScheduler';
import {
  createInitialState,
  type NotificationSystem,
  type NotificationSystemState,
  type PendingNotification,
  type PresentedNotification,
} from './notificationSystemState';

export type { NotificationSystem };

const IOS_REQUEST_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;
/** The longest documented delay of an inexact alarm outside battery restrictions. */
const INEXACT_ALARM_DELAY_MS = HOUR_MS;

interface Options {
  clock: Clock;
  platform: NotificationScheduler['platform'];
  initialState?: Partial<NotificationSystemState>;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const compareFirings = (first: PendingNotification, second: PendingNotification): number =>
  (first.firesAt ?? Number.MAX_SAFE_INTEGER) - (second.firesAt ?? Number.MAX_SAFE_INTEGER);

/** Models the operating system. It fires when `clock` notifies its subscribers and runs no app code on delivery. */
export function createNotificationSystem({ clock, platform, initialState }: Options): NotificationSystem {
  const isAndroid = platform === 'android';
  const {
    pending: storedPending,
    delivered: storedDelivered,
    ...state
  } = { ...createInitialState(platform), ...initialState };
  const pending = new Map(storedPending.map((request) => [request.identifier, request]));
  const delivered = new Map(storedDelivered.map((notification) => [notification.identifier, notification]));
  const changeListeners = new Set<() => void>();
  const deliveryListeners = new Set<(notification: PresentedNotification) => void>();
  const responseListeners = new Set<(response: NotificationResponse) => void>();
  let schedulingCallCount = 0;
  let previousReading = { now: clock.getNow(), timeZone: clock.getTimeZone() };

  function change(mutate: () => unknown): void {
    mutate();
    for (const listener of changeListeners) listener();
  }

  /** Sets the alarm for the first firing later than `after`, or removes a request that has none. */
  function arm(request: NotificationRequest, after: Instant): void {
    const firing = getNextFiring(request.trigger, after);
    const delay = isAndroid && !state.permissions.canScheduleExactAlarms ? INEXACT_ALARM_DELAY_MS : 0;
    if (firing === null) pending.delete(request.identifier);
    else pending.set(request.identifier, { ...request, firesAt: firing + delay });
  }

  function armAll(): void {
    for (const request of pending.values()) arm(request, clock.getNow());
  }

  function removeAlarms(): void {
    for (const request of pending.values()) pending.set(request.identifier, { ...request, firesAt: null });
  }

  function findFirstDue(now: Instant): { request: NotificationRequest; dueAt: Instant } | null {
    let first: { request: NotificationRequest; dueAt: Instant } | null = null;
    for (const request of pending.values()) {
      const dueAt = request.firesAt ?? Infinity;
      if (dueAt <= now && (first === null || dueAt < first.dueAt)) first = { request, dueAt };
    }
    return first;
  }

  function deliver(request: NotificationRequest, deliveredAt: Instant): void {
    const { notifications, isChannelBlocked } = state.permissions;
    if (!state.isPoweredOn || notifications !== 'granted' || isChannelBlocked) return;
    const { identifier, title, body, trigger, hasDoseActions, payload } = request;
    const notification = { identifier, title, body, trigger, hasDoseActions, payload, deliveredAt };
    delivered.delete(identifier);
    delivered.set(identifier, notification);
    for (const listener of deliveryListeners) listener(notification);
  }

  function fireDue(now: Instant): void {
    for (let due = findFirstDue(now); due !== null; due = findFirstDue(now)) {
      arm(due.request, due.dueAt);
      deliver(due.request, due.dueAt);
    }
  }

  function handleClockChange(): void {
    const reading = { now: clock.getNow(), timeZone: clock.getTimeZone() };
    const hasWallClockMoved = reading.timeZone !== previousReading.timeZone || reading.now < previousReading.now;
    previousReading = reading;
    // An iOS calendar trigger follows the wall clock. An Android alarm stays at its instant.
    const shouldRearm = hasWallClockMoved && !isAndroid;
    if (!shouldRearm && findFirstDue(reading.now) === null) return;
    change(() => {
      fireDue(reading.now);
      if (shouldRearm) armAll();
    });
  }

  function schedule(request: NotificationRequest): void {
    schedulingCallCount += 1;
    if (state.isFailing) throw new Error(`The system rejected request ${request.identifier}`);
    if (!isAndroid && getNextFiring(request.trigger, clock.getNow()) === null) {
      throw new Error(`The trigger of request ${request.identifier} is in the past`);
    }
    pending.delete(request.identifier);
    if (isAndroid && pending.size >= ANDROID_ALARM_LIMIT) {
      throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
    }
    // iOS keeps the requests that were added last, without an error.
    const [oldestIdentifier] = pending.keys();
    if (!isAndroid && pending.size >= IOS_REQUEST_LIMIT && oldestIdentifier) pending.delete(oldestIdentifier);
    arm(request, clock.getNow());
  }

  function setPermissions(permissions: Partial<NotificationPermissions>): void {
    if (isAndroid && state.permissions.canScheduleExactAlarms && permissions.canScheduleExactAlarms === false) {
      removeAlarms();
    }
    state.permissions = { ...state.permissions, ...permissions };
    if (!isAndroid) state.permissions = { ...state.permissions, canScheduleExactAlarms: true, isChannelBlocked: false };
  }

  function respond(identifier: string, action: NotificationResponse['action']): void {
    const notification = delivered.get(identifier);
    if (notification === undefined) throw new Error(`No delivered notification has identifier ${identifier}`);
    if (action !== 'open' && !notification.hasDoseActions) {
      throw new Error(`Notification ${identifier} has no ${action} action`);
    }
    // Android leaves a notification on screen when one of its buttons is pressed.
    if (action === 'open' || !isAndroid) delivered.delete(identifier);
    const response = { identifier, action, payload: notification.payload, deliveredAt: notification.deliveredAt };
    if (responseListeners.size === 0) state.launchResponse = response;
    for (const listener of responseListeners) listener(response);
  }

  const changeAsync = (mutate: () => unknown): Promise<void> => Promise.resolve().then(() => change(mutate));

  clock.subscribe(handleClockChange);
  handleClockChange();

  return {
    scheduler: {
      platform,
      getPermissions: () => Promise.resolve(state.permissions),
      requestPermission: () =>
        changeAsync(() => {
          if (state.permissions.notifications !== 'undetermined') return;
          setPermissions({ notifications: state.permissionAnswer });
        }),
      requestExactAlarms: () =>
        changeAsync(() => {
          if (state.permissionAnswer === 'granted') setPermissions({ canScheduleExactAlarms: true });
        }),
      listPending: () => Promise.resolve([...pending.values()]),
      schedule: (request) => changeAsync(() => schedule(request)),
      present: (identifier, content) =>
        changeAsync(() => {
          const instant = clock.getNow();
          deliver({ ...content, identifier, trigger: { kind: 'instant', instant } }, instant);
        }),
      cancel: (identifier) =>
        changeAsync(() => {
          schedulingCallCount += 1;
          pending.delete(identifier);
        }),
      listDelivered: () => Promise.resolve([...delivered.values()]),
      dismiss: (identifier) => changeAsync(() => delivered.delete(identifier)),
      takeLaunchResponse() {
        const { launchResponse } = state;
        if (launchResponse !== null) change(() => (state.launchResponse = null));
        return launchResponse;
      },
      subscribeToResponses: (listener) => addListener(responseListeners, listener),
    },
    listPending: () => [...pending.values()].sort(compareFirings),
    listDelivered: () => [...delivered.values()],
    respond: (identifier, action) => change(() => respond(identifier, action)),
    setPermissions: (permissions) => change(() => setPermissions(permissions)),
    setPermissionAnswer: (answer) => change(() => (state.permissionAnswer = answer)),
    setFailing: (isFailing) => change(() => (state.isFailing = isFailing)),
    powerOff: () =>
      change(() => {
        state.isPoweredOn = false;
        if (isAndroid) delivered.clear();
      }),
    powerOn: () =>
      change(() => {
        state.isPoweredOn = true;
        armAll();
      }),
    forceStop: () =>
      change(() => {
        if (!isAndroid) return;
        removeAlarms();
        delivered.clear();
      }),
    getSchedulingCallCount: () => schedulingCallCount,
    getState: () => ({ ...state, pending: [...pending.values()], delivered: [...delivered.values()] }),
    subscribe: (listener) => addListener(changeListeners, listener),
    subscribeToDeliveries: (listener) => addListener(deliveryListeners, listener),
  };
}
