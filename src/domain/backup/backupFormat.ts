import { z } from 'zod';
import { settingsSchema } from '../settings/settingsSchema';
import { instantSchema, type CollectionName } from './entrySchemas';

export const FORMAT_NAME = 'medication-organizer-backup';
/** Increase it whenever a released app could no longer restore a new backup in full. See docs/data.md. */
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'medication-organizer.json';

/** An entry refers only to entries of earlier collections. */
export const COLLECTION_NAMES = [
  'people',
  'medications',
  'slotVersions',
  'doses',
  'supplyEvents',
  'photos',
] as const satisfies CollectionName[];

export type EntryCounts = Record<CollectionName, number>;

/** The app lock, the acknowledged time zone and the last backup's date describe one phone, so they are left out. */
const portableSettingsSchema = settingsSchema.pick({
  defaultTimes: true,
  lateThresholdMinutes: true,
  areRemindersOn: true,
  snoozeMinutes: true,
  followUpMinutes: true,
  areNamesHidden: true,
  disclaimerAcceptedAt: true,
});

/** The fields that the manifest of every version has. */
export const manifestHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantSchema,
  counts: z.record(z.enum(COLLECTION_NAMES), z.int().min(0)),
  settings: portableSettingsSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

export function formatFileNumber(index: number): string {
  return String(index + 1).padStart(4, '0');
}

/** A collection is split into pages, each a JSON array, so that no step holds more than one page in memory. */
export function getPagePath(collectionName: CollectionName, pageIndex: number): string {
  return `data/${collectionName}-${formatFileNumber(pageIndex)}.json`;
}
