import type { Database } from '../database/database';
import type { Authenticator } from './authenticator';
import type { Clock } from './clock';
import type { Device } from './device';
import type { FileExchange } from './fileExchange';
import type { FileStore } from './fileStore';
import type { MedicationCatalog } from './medicationCatalog';
import type { NativeViews } from './nativeViews';
import type { NotificationScheduler } from './notificationScheduler';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { TextRecognizer } from './textRecognizer';

/** What the daily loop needs. It has no view, so it also serves the Android notification task. */
export interface CoreServices {
  clock: Clock;
  database: Database;
  device: Device;
  files: FileStore;
  notifications: NotificationScheduler;
}

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface Services extends CoreServices {
  authenticator: Authenticator;
  catalog: MedicationCatalog;
  fileExchange: FileExchange;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  textRecognizer: TextRecognizer;
  views: NativeViews;
}
