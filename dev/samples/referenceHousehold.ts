import type { MedicationForm } from '../../src/domain/medication/forms';
import type { MedicationDetails } from '../../src/domain/medication/medication';
import type { PersonDetails } from '../../src/domain/person/personSchema';
import type { ScheduleInput, Slot } from '../../src/domain/schedule/schedule';
import type { ClockTime } from '../../src/domain/time/clockTime';
import { createWeekdayMask, EVERY_DAY } from '../../src/domain/time/weekdays';

export interface SampleMedication {
  details: Partial<MedicationDetails> & { name: string; form: MedicationForm };
  slots: (Partial<Slot> & { time: ClockTime })[];
  schedule?: Partial<ScheduleInput>;
  /** How many days before today the medication started. */
  ageDayCount: number;
  /** How many days before today it was marked as past. */
  pastDayCount?: number;
  supplyCount?: number;
}

export interface SamplePerson {
  details: Omit<PersonDetails, 'areRemindersOn'>;
  medications: SampleMedication[];
}

const MONDAY = createWeekdayMask([1]);
const MONDAY_WEDNESDAY_FRIDAY = createWeekdayMask([1, 3, 5]);

const MOM_MEDICATIONS: SampleMedication[] = [
  {
    details: {
      name: 'Warfarin',
      strength: '5 mg',
      form: 'tablet',
      appearance: { shape: 'roundTablet', color: 'orange' },
      purpose: 'Blood thinner',
      prescriber: 'Anticoagulation clinic',
    },
    schedule: { pattern: { kind: 'weekdays' } },
    slots: [
      { time: '18:00', weekdayMask: MONDAY_WEDNESDAY_FRIDAY },
      { time: '18:00', weekdayMask: EVERY_DAY & ~MONDAY_WEDNESDAY_FRIDAY, quantity: 0.5 },
    ],
    ageDayCount: 90,
  },
  {
    details: {
      name: 'Methotrexate',
      strength: '2.5 mg',
      form: 'tablet',
      appearance: { shape: 'roundTablet', color: 'yellow' },
      purpose: 'Arthritis',
      directions: 'Take 4 tablets by mouth once a week',
    },
    schedule: { pattern: { kind: 'weekdays' } },
    slots: [{ time: '08:00', weekdayMask: MONDAY, quantity: 4 }],
    ageDayCount: 90,
  },
  {
    details: {
      name: 'Folic acid',
      strength: '1 mg',
      form: 'tablet',
      appearance: { shape: 'ovalTablet', color: 'yellow' },
    },
    schedule: { pattern: { kind: 'weekdays' } },
    slots: [{ time: '08:00', weekdayMask: EVERY_DAY & ~MONDAY }],
    ageDayCount: 90,
  },
  {
    details: {
      name: 'Metformin ER',
      strength: '500 mg',
      form: 'tablet',
      appearance: { shape: 'ovalTablet', color: 'white' },
      purpose: 'Blood sugar',
      directions: 'Take 1 tablet by mouth twice daily with meals',
    },
    slots: [{ time: '08:00' }, { time: '18:00' }],
    ageDayCount: 90,
  },
  {
    details: {
      name: 'Lisinopril',
      strength: '10 mg',
      form: 'tablet',
      purpose: 'Blood pressure',
      directions: 'Take 1 tablet by mouth every morning',
      dispensedQuantity: 30,
      rxNumber: '4821937',
      pharmacyPhone: '(555) 555-0134',
    },
    slots: [{ time: '08:00' }],
    ageDayCount: 90,
    supplyCount: 6,
  },
  {
    details: {
      name: 'Carbidopa-levodopa',
      strength: '25-100 mg',
      form: 'tablet',
      appearance: { shape: 'ovalTablet', color: 'blue' },
      purpose: 'Parkinson’s',
    },
    slots: [{ time: '01:00' }, { time: '08:00' }, { time: '12:00' }, { time: '16:00' }, { time: '20:00' }],
    ageDayCount: 90,
  },
  {
    details: { name: 'Latanoprost', strength: '0.005%', form: 'drops', directions: 'Left eye', purpose: 'Glaucoma' },
    slots: [{ time: '20:00' }],
    ageDayCount: 90,
  },
  {
    details: {
      name: 'Furosemide',
      strength: '20 mg',
      form: 'tablet',
      appearance: { shape: 'roundTablet', color: 'white' },
    },
    schedule: { pattern: { kind: 'interval', intervalCount: 2, intervalUnit: 'day' } },
    slots: [{ time: '08:00' }],
    ageDayCount: 90,
  },
  {
    details: {
      name: 'Prednisone',
      strength: '10 mg',
      form: 'tablet',
      appearance: { shape: 'roundTablet', color: 'green' },
    },
    schedule: { pattern: { kind: 'taper', steps: [4, 3, 2, 1, 0.5].map((quantity) => ({ quantity, dayCount: 3 })) } },
    slots: [{ time: '08:00' }],
    ageDayCount: 4,
  },
  {
    details: {
      name: 'Ibandronate',
      strength: '150 mg',
      form: 'tablet',
      appearance: { shape: 'ovalTablet', color: 'purple' },
    },
    schedule: { pattern: { kind: 'monthly', dayOfMonth: 31 } },
    slots: [{ time: '07:00' }],
    ageDayCount: 90,
  },
  {
    details: {
      name: 'Atorvastatin',
      strength: '20 mg',
      form: 'tablet',
      appearance: { shape: 'ovalTablet', color: 'white' },
    },
    slots: [{ time: '20:00' }],
    ageDayCount: 90,
    pastDayCount: 20,
  },
];

/** Test data that uses every kind of schedule. It is not clinical advice. */
export const REFERENCE_HOUSEHOLD: SamplePerson[] = [
  {
    details: { name: 'Mom', color: '#7C5CC4', birthYear: 1951, allergies: 'Penicillin' },
    medications: MOM_MEDICATIONS,
  },
  {
    details: { name: 'Leo', color: '#B84F15', birthYear: 2020, allergies: '' },
    medications: [
      {
        details: { name: 'Amoxicillin', strength: '400 mg/5 mL', form: 'liquid', purpose: 'Ear infection' },
        schedule: { firstDoseTime: '14:00', end: { kind: 'doses', doseCount: 30 } },
        slots: (['08:00', '14:00', '20:00'] as const).map((time) => ({ time, quantity: 5 })),
        ageDayCount: 3,
      },
    ],
  },
  {
    details: { name: 'Sam', color: '#2B6CB8', birthYear: 1988, allergies: '' },
    medications: [
      {
        details: { name: 'Sprintec', form: 'tablet', appearance: { shape: 'roundTablet', color: 'blue' } },
        schedule: { pattern: { kind: 'cycle', onDayCount: 21, offDayCount: 7 } },
        slots: [{ time: '21:00' }],
        ageDayCount: 67,
      },
      {
        details: {
          name: 'Acetaminophen',
          strength: '500 mg',
          form: 'tablet',
          appearance: { shape: 'capsule', color: 'red' },
          asNeeded: { quantity: 1, maxDosesPer24Hours: 4, minIntervalMinutes: 240 },
        },
        schedule: { pattern: { kind: 'asNeeded' } },
        slots: [],
        ageDayCount: 90,
      },
    ],
  },
];
