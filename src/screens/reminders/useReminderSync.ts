import { useEffect } from 'react';
import { reloadForTimeZone } from '../../actions/reminders/reloadForTimeZone';
import { registerRemindersAgain, syncReminders } from '../../actions/reminders/syncReminders';
import { MINUTE_MS } from '../../domain/time/instant';
import { runAfterPaint } from '../../queries/runAfterPaint';
import type { CoreServices } from '../../services/services';
import { useServices } from '../../services/ServicesContext';

/** The clock ticks each minute, so a longer step is a jump. */
const MAX_TICK_MS = 2 * MINUTE_MS;

function startSyncing(services: CoreServices): () => void {
  const { clock, database, device } = services;
  let reading = { now: clock.getNow(), timeZone: clock.getTimeZone() };
  let isReloading = false;
  let cancelDeferredSync = (): void => undefined;

  function syncNow(sync: (services: CoreServices) => Promise<unknown> = syncReminders): void {
    cancelDeferredSync();
    if (!device.isTimeZoneStale()) {
      void sync(services);
    } else if (!isReloading) {
      isReloading = true;
      reloadForTimeZone(services, null).catch(() => (isReloading = false));
    }
  }

  /** Planning occupies the JavaScript thread, so the screen shows a commit first. */
  function syncAfterPaint(): void {
    cancelDeferredSync();
    cancelDeferredSync = runAfterPaint(() => syncNow());
  }

  // An ordinary tick does not sync: at a dose's minute, that could cancel its request just before it fires.
  function handleClockChange(): void {
    const previous = reading;
    reading = { now: clock.getNow(), timeZone: clock.getTimeZone() };
    if (reading.now < previous.now) syncNow(registerRemindersAgain);
    else if (reading.timeZone !== previous.timeZone || reading.now - previous.now > MAX_TICK_MS) syncNow();
  }

  syncAfterPaint();
  const cleanups = [
    () => cancelDeferredSync(),
    database.subscribe(syncAfterPaint),
    clock.subscribe(handleClockChange),
    // On return, permissions may have changed. On leaving, timers stop, and a deferred sync would wait with them.
    device.subscribeToForeground(() => syncNow()),
  ];
  return () => cleanups.forEach((cleanUp) => cleanUp());
}

/** Keeps the system's notifications in line with the database, the permissions and the clock. Mount it once. */
export function useReminderSync(): void {
  const services = useServices();
  useEffect(() => startSyncing(services), [services]);
}
