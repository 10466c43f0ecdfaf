import { Mutex } from 'async-mutex';
import type { Database } from '../../database/database';
import type { ReminderPlan } from '../../domain/reminder/planReminders';
import type { Instant } from '../../domain/time/instant';
import type { NotificationPermissions } from '../../services/notificationScheduler';

/** The result of the latest sync. A field is null until a sync has got far enough to know it. */
export interface ReminderStatus {
  permissions: NotificationPermissions | null;
  plan: ReminderPlan | null;
  /** The first failure of the latest sync, or null when it applied the whole plan. */
  error: Error | null;
}

/** What the syncs and responses of one process share. */
export interface ReminderState {
  syncMutex: Mutex;
  responseMutex: Mutex;
  /** A sync that has not started, which later callers join. */
  queuedSync: Promise<ReminderStatus> | null;
  /** The time zone and permissions under which every alarm was last registered, or null when they must be again. */
  registrationKey: string | null;
  testReminderAt: Instant | null;
  /** Whether the editor has asked for permissions since the app started. */
  hasPrompted: boolean;
  status: ReminderStatus;
  listeners: Set<() => void>;
}

const states = new WeakMap<Database, ReminderState>();

/** A process has one `Database`, which the screens and the Android task share, so the state is kept by it. */
export function getReminderState(database: Database): ReminderState {
  const state = states.get(database) ?? {
    syncMutex: new Mutex(),
    responseMutex: new Mutex(),
    queuedSync: null,
    registrationKey: null,
    testReminderAt: null,
    hasPrompted: false,
    status: { permissions: null, plan: null, error: null },
    listeners: new Set(),
  };
  states.set(database, state);
  return state;
}
