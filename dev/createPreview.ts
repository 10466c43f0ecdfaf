import { createDatabase } from '../src/database/database';
import type { Services } from '../src/services/services';
import { DATABASE_KEY, openBrowserStorage, type BrowserStorage } from './browser/browserStorage';
import { saveDatabaseChanges } from './browser/saveDatabaseChanges';
import { isFreshInstall, resolvePhoneState, type PhoneState } from './phoneState';
import type { PreviewHandle } from './previewHandle';
import { getSample } from './sampleRegistry';
import { createSettingsStore } from './settings';
import { createBrowserAuthenticator } from './standIns/browserAuthenticator';
import { createBrowserDevice } from './standIns/browserDevice';
import { createBrowserFileStore } from './standIns/browserFileStore';
import { createBrowserPhotoPicker } from './standIns/browserPhotoPicker';
import { createBrowserFileExchange, createBrowserPdfPrinter } from './standIns/browserSharing';
import { BROWSER_VIEWS } from './standIns/browserViews';
import { withDatabaseFailures } from './standIns/databaseFailures';
import { createEmitter } from './standIns/emitter';
import { createNotificationSystem } from './standIns/notificationSystem';
import { createPreviewCatalog } from './standIns/previewCatalog';
import { createPreviewClock } from './standIns/previewClock';
import { createSqlJsStorage, type SqlJsStorage } from './standIns/sqlJsStorage';
import { createTesseractRecognizer } from './standIns/tesseractRecognizer';
import { formatUrlParameters, parseUrlParameters, type UrlParameters } from './urlParameters';

const SQLITE_WASM_URL = '/dist/sql-wasm-browser.wasm';

/** `storage` is null when nothing persists. */
function createPhone(state: PhoneState, sqlStorage: SqlJsStorage, storage: BrowserStorage | null): PreviewHandle {
  const settingsStore = createSettingsStore(state.settings);
  const { getSettings, updateSettings, hasFailure } = settingsStore;
  const clock = createPreviewClock(state.clock);
  const platform = state.settings.os;
  const notificationSystem = createNotificationSystem({ clock, platform, initialState: state.notifications });
  const files = createBrowserFileStore(storage, settingsStore);
  const device = createBrowserDevice(settingsStore, notificationSystem);
  const pdfPrinter = createBrowserPdfPrinter(files, settingsStore);
  const getPermissionAnswer = (): 'granted' | 'denied' => notificationSystem.getState().permissionAnswer;
  const services: Services = {
    authenticator: createBrowserAuthenticator(settingsStore),
    catalog: createPreviewCatalog(settingsStore),
    clock,
    database: createDatabase(withDatabaseFailures(sqlStorage, settingsStore)),
    device,
    fileExchange: createBrowserFileExchange(files),
    files,
    notifications: notificationSystem.scheduler,
    pdfPrinter,
    photoPicker: createBrowserPhotoPicker({ files, settingsStore, getPermissionAnswer }),
    textRecognizer: createTesseractRecognizer(settingsStore),
    views: BROWSER_VIEWS,
  };

  const changes = createEmitter();
  for (const source of [settingsStore, clock, notificationSystem]) source.subscribe(changes.emit);
  settingsStore.subscribe(() => notificationSystem.setFailing(hasFailure('notifications')));

  return {
    services,
    clock,
    notificationSystem,
    getSettings,
    updateSettings,
    setForeground: device.setForeground,
    runInBackground: device.runInBackground,
    getLastPrintJob: pdfPrinter.getLastJob,
    subscribe: changes.subscribe,
    setFailure(kind, isFailing) {
      const otherKinds = getSettings().failure.filter((otherKind) => otherKind !== kind);
      updateSettings({ failure: isFailing ? [...otherKinds, kind] : otherKinds });
    },
    advanceToNextReminder() {
      const firesAt = notificationSystem.listPending()[0]?.firesAt ?? null;
      if (firesAt === null) throw new Error('No notification is pending');
      clock.setNow(firesAt);
    },
    restart(parameters = {}) {
      // The URL still has parameters only with `persist=0`.
      const { reset, ...currentParameters } = parseUrlParameters(location.search);
      const keptParameters = parameters.reset ? { persist: storage !== null } : currentParameters;
      location.replace(formatUrlParameters({ ...keptParameters, ...parameters }));
    },
  };
}

function savePhoneStateWhenHidden(preview: PreviewHandle, storage: BrowserStorage): void {
  function savePhoneState(): void {
    const state: PhoneState = {
      settings: preview.getSettings(),
      clock: preview.clock.getState(),
      notifications: preview.notificationSystem.getState(),
    };
    storage.saveState(state);
  }

  window.addEventListener('pagehide', savePhoneState);
  // A mobile browser can discard a hidden page without `pagehide`.
  document.addEventListener('visibilitychange', savePhoneState);
}

/** Builds the simulated phone from what the browser has stored and from `parameters`. */
export async function createPreview(parameters: UrlParameters): Promise<PreviewHandle> {
  const sample = parameters.sample === undefined ? null : getSample(parameters.sample);
  const shouldClear = isFreshInstall(parameters);
  const storage = parameters.persist === false ? null : await openBrowserStorage({ shouldClear });
  const state = resolvePhoneState((storage?.initialState ?? null) as PhoneState | null, parameters);
  const initialBytes = storage?.initialFiles.get(DATABASE_KEY);
  const sqlStorage = createSqlJsStorage({ initialBytes, wasmUrl: SQLITE_WASM_URL });

  // Failures are switched on after the sample has loaded, and the app then opens a connection of its own.
  const preview = createPhone({ ...state, settings: { ...state.settings, failure: [] } }, sqlStorage, storage);
  if (sample !== null) {
    await sample.load({ ...preview.services, database: createDatabase(sqlStorage) });
    await storage?.saveFile(DATABASE_KEY, sqlStorage.exportBytes());
  }
  preview.updateSettings({ failure: state.settings.failure });

  if (storage !== null) {
    saveDatabaseChanges(preview.services.database, sqlStorage, storage);
    savePhoneStateWhenHidden(preview, storage);
  }
  return preview;
}
