import { createDatabase } from '../database/database';
import { createMedicationCatalog } from '../services/createMedicationCatalog';
import type { Services } from '../services/services';
import { authenticator } from './authenticator';
import { clock } from './clock';
import { DatePicker, TimePicker } from './dateTimePickers';
import { createDevice } from './device';
import { fileExchange } from './fileExchange';
import { fileStore } from './fileStore';
import { HtmlPreview } from './HtmlPreview';
import { createNotificationScheduler } from './notificationScheduler';
import { pdfPrinter } from './pdfPrinter';
import { photoPicker } from './photoPicker';
import { sqlStorage } from './sqlStorage';
import { textRecognizer } from './textRecognizer';

function loadCatalogAsset(): unknown {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate the catalog at start.
  return require('../../assets/catalog/rxnorm-names.json');
}

/** Call once per runtime, so that the screens and the notification task share one database connection. */
export function createNativeServices(): Services {
  return {
    authenticator,
    catalog: createMedicationCatalog(loadCatalogAsset),
    clock,
    database: createDatabase(sqlStorage),
    device: createDevice(clock),
    fileExchange,
    files: fileStore,
    notifications: createNotificationScheduler(),
    pdfPrinter,
    photoPicker,
    textRecognizer,
    views: { DatePicker, HtmlPreview, TimePicker },
  };
}
