import type { DoseRecord } from '../dose/dose';
import type { Photo } from '../medication/photo';
import type { MedicationState } from '../medication/planSave';
import type { Person } from '../person/person';
import type { MedicationOverview } from './overview';

export const HISTORY_RECORD_COUNT = 30;

export interface MedicationDetail extends MedicationOverview {
  state: MedicationState;
  person: Person;
  photos: Photo[];
  /** Newest first. */
  latestRecords: DoseRecord[];
}
