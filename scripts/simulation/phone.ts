import { createManualClock, type ManualClock } from '../../dev/standIns/manualClock';
import { createMemoryFileStore } from '../../dev/standIns/memoryFileStore';
import { createNotificationSystem, type NotificationSystem } from '../../dev/standIns/notificationSystem';
import { createSqlJsStorage } from '../../dev/standIns/sqlJsStorage';
import { createDatabase } from '../../src/database/database';
import type { Device } from '../../src/services/device';
import type { CoreServices } from '../../src/services/services';
import type { SqlStorage } from '../../src/services/sqlStorage';
import type { Platform } from './tally';

export interface Phone {
  clock: ManualClock;
  system: NotificationSystem;
  services: CoreServices;
  /** Discards everything that the app holds in memory. */
  restartApp: () => void;
  /** Frees the SQLite memory, which the garbage collector does not manage. */
  dispose: () => Promise<void>;
}

function createHeadlessDevice(): Device {
  let idCount = 0;
  const doNothing = (): undefined => undefined;
  const resolve = (): Promise<void> => Promise.resolve();
  return {
    createId: () => `id-${(idCount += 1)}`,
    getLocale: () => ({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 }),
    isTimeZoneStale: () => false,
    subscribeToForeground: () => doNothing,
    moveScreenReaderFocus: () => undefined,
    playHaptic: doNothing,
    hideSplashScreen: doNothing,
    openAppSettings: resolve,
    callPhoneNumber: resolve,
    reloadApp: resolve,
    loadFonts: resolve,
  };
}

/** Emulated file locks and journals take a large share of a run, and nothing else opens this file. */
function createFastStorage(): SqlStorage {
  const storage = createSqlJsStorage();
  return {
    delete: storage.delete,
    async open() {
      const connection = await storage.open();
      await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
      await connection.execute('PRAGMA journal_mode = MEMORY');
      return connection;
    },
  };
}

/** Returns a phone on which every permission is granted. */
export function createPhone(platform: Platform, now: number): Phone {
  const clock = createManualClock(now);
  const storage = createFastStorage();
  const system = createNotificationSystem({ clock, platform });
  system.setPermissions({ notifications: 'granted', canScheduleExactAlarms: true });
  const services: CoreServices = {
    clock,
    database: createDatabase(storage),
    device: createHeadlessDevice(),
    files: createMemoryFileStore(),
    notifications: system.scheduler,
  };
  return {
    clock,
    system,
    services,
    restartApp: () => {
      services.database = createDatabase(storage);
    },
    dispose: () => services.database.erase(),
  };
}
