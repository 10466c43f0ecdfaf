import { isCalendarDate, type CalendarDate } from '../time/calendarDate';

export interface CatalogRecord {
  /** The RxNorm concept identifier (RXCUI). */
  ui: string;
  /** The RxNorm name. */
  name: string;
  /** The name with its ingredients in the order of pharmacy labels, where that differs from `name`. */
  labelName?: string;
  /** Present for a brand only. Empty when the ingredients are unknown or too many to show. */
  ingredient?: string;
  /** Other spellings that find the record: salts and abbreviations. */
  aliases?: string[];
  /** Everyday names that find the record and are shown instead of `name`. */
  synonyms?: string[];
  /** See `encodeProducts`. */
  products?: string;
}

export interface CatalogAsset {
  releaseDate: CalendarDate | null;
  /** The number of leading `records` that come from the common-name list. */
  commonCount: number;
  /** Ordered by rank, most common first. */
  records: CatalogRecord[];
}

function isCatalogRecord(value: unknown): boolean {
  const record = value as Partial<CatalogRecord> | null;
  return typeof record?.ui === 'string' && typeof record.name === 'string';
}

/** Checks only the required fields: a schema library would take longer than the first search itself. */
export function parseCatalogAsset(value: unknown): CatalogAsset {
  const { releaseDate, commonCount, records } = (value ?? {}) as Partial<Record<keyof CatalogAsset, unknown>>;
  if (!Array.isArray(records) || records.length === 0 || !records.every(isCatalogRecord)) {
    throw new Error('Catalog asset: records must be a non-empty array of objects with string ui and name');
  }
  if (typeof commonCount !== 'number') throw new Error('Catalog asset: commonCount must be a number');
  if (releaseDate !== null && !isCalendarDate(releaseDate)) {
    throw new Error('Catalog asset: releaseDate must be YYYY-MM-DD or null');
  }
  return { releaseDate, commonCount, records: records as CatalogRecord[] };
}
