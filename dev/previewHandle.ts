import type { PrintJob } from '../src/services/pdfPrinter';
import type { Services } from '../src/services/services';
import type { FailureKind, SettingsStore } from './settings';
import type { BrowserDevice } from './standIns/browserDevice';
import type { NotificationSystem } from './standIns/notificationSystem';
import type { PreviewClock } from './standIns/previewClock';
import type { UrlParameters } from './urlParameters';

/** The controls of the simulated phone, for the control panel and, as `window.preview`, for tests. */
export interface PreviewHandle
  extends
    Pick<SettingsStore, 'getSettings' | 'updateSettings'>,
    Pick<BrowserDevice, 'setForeground' | 'runInBackground'> {
  services: Services;
  clock: PreviewClock;
  notificationSystem: NotificationSystem;
  setFailure: (kind: FailureKind, isFailing: boolean) => void;
  /** Sets the clock to the next firing. Throws when no notification is pending. */
  advanceToNextReminder: () => void;
  getLastPrintJob: () => PrintJob | null;
  /** Reloads the phone's page with `parameters`. */
  restart: (parameters?: UrlParameters) => void;
  /** Calls `listener` after a change of the settings, clock or notifications. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
}

/** Posted to the parent window when `preview` is set, and so again after each restart. */
export const PREVIEW_READY_MESSAGE = 'previewready';

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}
