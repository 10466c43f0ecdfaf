import type { CatalogIndex, CatalogMatch } from '../domain/catalog/catalogMatch';
import type { CalendarDate } from '../domain/time/calendarDate';

/** The bundled catalog, loaded on first use. Every method rejects when the asset cannot be read. */
export interface MedicationCatalog {
  search: (term: string) => Promise<CatalogMatch[]>;
  loadIndex: () => Promise<CatalogIndex>;
  getReleaseDate: () => Promise<CalendarDate | null>;
}
