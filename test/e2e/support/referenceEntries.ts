import type { MedicationEntry } from './medicationEditor';

const atTimes = (...times: string[]): MedicationEntry['slots'] => times.map((time) => ({ time }));

/** The reference household's medications, as a user enters them. */
export const ENTRIES = {
  warfarin: {
    name: 'Warfarin',
    strength: '5 mg',
    kind: 'Some days',
    slots: [
      { time: '18:00', days: ['Monday', 'Wednesday', 'Friday'] },
      { time: '18:00', quantity: '1/2' },
    ],
  },
  methotrexate: {
    name: 'Methotrexate',
    strength: '2.5 mg',
    kind: 'Some days',
    slots: [{ time: '08:00', quantity: '4', days: ['Monday'] }],
  },
  folicAcid: {
    name: 'Folic acid',
    strength: '1 mg',
    kind: 'Some days',
    slots: [{ time: '08:00', days: ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] }],
  },
  metformin: { name: 'Metformin ER', strength: '500 mg', slots: atTimes('08:00', '18:00') },
  lisinopril: { name: 'Lisinopril', strength: '10 mg', supplyCount: '6' },
  carbidopaLevodopa: {
    name: 'Carbidopa-levodopa',
    strength: '25-100 mg',
    slots: atTimes('08:00', '12:00', '16:00', '20:00', '01:00'),
  },
  latanoprost: {
    name: 'Latanoprost',
    strength: '0.005%',
    form: 'Drops',
    slots: atTimes('20:00'),
    texts: { Directions: 'Left eye' },
  },
  furosemide: { name: 'Furosemide', strength: '20 mg', kind: 'Interval' },
  prednisone: {
    name: 'Prednisone',
    strength: '10 mg',
    kind: 'Taper',
    steps: ['4', '3', '2', '1', '½'].map((quantity) => ({ quantity, dayCount: '3' })),
  },
  ibandronate: {
    name: 'Ibandronate',
    strength: '150 mg',
    kind: 'Monthly',
    slots: atTimes('07:00'),
    texts: { 'Day of the month': '31' },
  },
  atorvastatin: { name: 'Atorvastatin', strength: '20 mg', slots: atTimes('20:00') },
  amoxicillin: {
    name: 'Amoxicillin',
    strength: '400 mg/5 mL',
    form: 'Liquid',
    slots: [{ time: '08:00', quantity: '5' }, { time: '14:00' }, { time: '20:00' }],
    choices: { 'First dose': '2:00', Ends: 'After a number of doses' },
    texts: { 'Number of doses': '30' },
  },
  sprintec: { name: 'Sprintec', kind: 'Cycle', slots: atTimes('21:00') },
  acetaminophen: {
    name: 'Acetaminophen',
    strength: '500 mg',
    kind: 'As needed',
    texts: { 'Maximum doses in 24 hours': '4', 'Minimum hours between doses': '4' },
  },
} satisfies Record<string, MedicationEntry>;
