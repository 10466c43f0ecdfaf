import type { AsNeededRule, ScheduleInput } from '../schedule/schedule';
import type { CalendarDate } from '../time/calendarDate';
import { FORM_DEFAULTS, type MedicationForm } from './forms';
import { DEFAULT_SUPPLY_NOTICE_DAY_COUNT, type MedicationDetails } from './medication';
import type { Photo } from './photo';

/** What the catalog or a scan hands to the medication editor. */
export interface MedicationPrefill {
  details: Partial<MedicationDetails>;
  proposal?: { schedule: ScheduleInput; asNeeded: AsNeededRule | null };
  /** Files that no row refers to yet. The editor deletes them unless it saves them. */
  photos?: Pick<Photo, 'filePath' | 'kind'>[];
}

export function createDefaultDetails(form: MedicationForm, startDate: CalendarDate): MedicationDetails {
  return {
    name: '',
    catalogId: null,
    strength: '',
    form,
    route: FORM_DEFAULTS[form].route,
    appearance: FORM_DEFAULTS[form].appearance,
    directions: '',
    purpose: '',
    prescriber: '',
    notes: '',
    startDate,
    asNeeded: null,
    dispensedQuantity: null,
    rxNumber: '',
    pharmacyPhone: '',
    supplyNoticeDayCount: DEFAULT_SUPPLY_NOTICE_DAY_COUNT,
    areRemindersOn: true,
    isFromScan: false,
    isVerified: false,
  };
}
