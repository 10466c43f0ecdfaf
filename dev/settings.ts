import { z } from 'zod';
import { createEmitter } from './standIns/emitter';

export const FAILURE_LABELS = {
  databaseWrite: 'Database writes',
  databaseRead: 'Database reads',
  databaseOpen: 'Database open',
  databaseNewer: 'Newer database',
  slowReads: 'Slow reads',
  stalledReads: 'Stalled reads',
  fileWrite: 'File writes',
  notifications: 'Notifications',
  catalog: 'Catalog',
  slowCatalog: 'Slow catalog',
  recognizer: 'Text recognition',
  printer: 'PDF printer',
};

export type FailureKind = keyof typeof FAILURE_LABELS;
export const FAILURE_KINDS = Object.keys(FAILURE_LABELS) as FailureKind[];

/** The state of the simulated phone that both the control panel and the URL can set. */
export const settingsSchema = z.object({
  // Expo's dev server reserves the URL parameter `platform`.
  os: z.enum(['ios', 'android']),
  theme: z.enum(['system', 'light', 'dark']),
  fontScale: z.coerce.number().min(0.8).max(3.2),
  region: z.string().regex(/^[A-Z]{2}$/, 'Expected a two-letter region code such as GB'),
  clock24: z.boolean(),
  camera: z.enum(['undetermined', 'granted', 'denied', 'blocked']),
  authentication: z.enum(['prompt', 'success', 'failed', 'unavailable']),
  catalog: z.enum(['bundled', 'fixed']),
  banners: z.boolean(),
  failure: z.array(z.enum(FAILURE_KINDS)),
});

export type PreviewSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: PreviewSettings = {
  os: 'ios',
  theme: 'system',
  fontScale: 1,
  region: 'US',
  clock24: false,
  camera: 'undetermined',
  authentication: 'prompt',
  catalog: 'bundled',
  banners: true,
  failure: [],
};

export interface SettingsStore {
  getSettings: () => PreviewSettings;
  updateSettings: (changes: Partial<PreviewSettings>) => void;
  hasFailure: (kind: FailureKind) => boolean;
  /** Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
}

export function createSettingsStore(initialSettings: PreviewSettings): SettingsStore {
  const changes = createEmitter();
  let settings = initialSettings;
  return {
    getSettings: () => settings,
    updateSettings(changedSettings) {
      settings = settingsSchema.parse({ ...settings, ...changedSettings });
      changes.emit();
    },
    hasFailure: (kind) => settings.failure.includes(kind),
    subscribe: changes.subscribe,
  };
}

export function throwIfFailing(settingsStore: SettingsStore, kind: FailureKind): void {
  if (settingsStore.hasFailure(kind)) throw new Error(`Injected failure: ${kind}`);
}
