import { interceptSqlStorage } from '../dev/standIns/interceptSqlStorage';
import { createManualClock } from '../dev/standIns/manualClock';
import { createMemoryFileStore } from '../dev/standIns/memoryFileStore';
import { createNotificationSystem } from '../dev/standIns/notificationSystem';
import { createSqlJsStorage } from '../dev/standIns/sqlJsStorage';
import { createDatabase } from '../src/database/database';
import { createFakeCatalog } from './fakes/catalog';
import { createFakeDevice } from './fakes/device';
import { createFailureInjector } from './fakes/failures';
import { createDefaultResponses, createEmptyRecord, createFakeSystemServices } from './fakes/systemServices';

/** A Thursday, in local time. */
const DEFAULT_NOW = '2027-01-14T08:04';

/** Its `setTimeZone` also changes the zone that `Date` uses, until the test ends. */
function createTestClock(now) {
  const clock = createManualClock(now);
  return {
    ...clock,
    setTimeZone(timeZone) {
      globalThis.setTimeZone(timeZone);
      clock.setTimeZone(timeZone);
    },
  };
}

/**
 * Returns every service except the views, on real SQLite, together with the controls of the fakes.
 * `locale` and `responses` are merged into their defaults, and any other option replaces the service of its name.
 */
export function createTestServices({ now = DEFAULT_NOW, platform = 'ios', locale, responses, ...overrides } = {}) {
  const clock = createTestClock(now);
  const recorded = createEmptyRecord();
  const allResponses = { ...createDefaultResponses(), ...responses };
  const { controls, sqlInterceptors, beforeFileOperation, throwIfFailing } = createFailureInjector();
  const sqlStorage = interceptSqlStorage(createSqlJsStorage(), sqlInterceptors);
  const files = createMemoryFileStore({ beforeOperation: beforeFileOperation });
  const notificationSystem = createNotificationSystem({ clock, platform });
  const { device, setForeground } = createFakeDevice({ locale, recorded, responses: allResponses });

  return {
    catalog: createFakeCatalog(),
    clock,
    database: createDatabase(sqlStorage),
    device,
    files,
    notifications: notificationSystem.scheduler,
    ...createFakeSystemServices({ files, recorded, responses: allResponses, throwIfFailing }),

    failures: controls,
    notificationSystem,
    recorded,
    responses: allResponses,
    setForeground,
    sqlStorage,
    ...overrides,
  };
}

/** Returns `services` as a new process would see them: the same phone, and a new connection to the same file. */
export function restartServices(services) {
  return { ...services, database: createDatabase(services.sqlStorage) };
}
