import { pauseMedication } from '../../src/actions/medicationActions';
import { listMedications } from '../../src/database/medicationRepository';
import type { CoreServices } from '../../src/services/services';
import { addHistory } from './addHistory';
import { addHousehold } from './addHousehold';
import type { SamplePerson } from './referenceHousehold';

const PAUSED_NAME = 'Methylprednisolone';

const EDGE_CASE_HOUSEHOLD: SamplePerson[] = [
  {
    details: {
      name: 'Grandma Wilhelmina Featherstonehaugh-Lee',
      color: '#BE3A73',
      birthYear: 1934,
      allergies: 'Penicillin (hives), sulfa drugs, latex and iodinated contrast dye',
    },
    medications: [
      {
        details: {
          name: 'Olmesartan medoxomil / amlodipine / hydrochlorothiazide extended-release tablets',
          strength: '40-10-12.5 mg',
          form: 'tablet',
          purpose: 'Blood pressure',
          directions: 'Take one and a half tablets by mouth every morning with a full glass of water.',
          notes: 'The new bottle has oval tablets. The old round ones are the same medication.',
          dispensedQuantity: 90,
          isFromScan: true,
          isVerified: false,
          areRemindersOn: false,
        },
        slots: [{ time: '08:00', quantity: 1.5 }],
        ageDayCount: 3,
        supplyCount: 0,
      },
      {
        details: { name: PAUSED_NAME, strength: '4 mg', form: 'tablet' },
        schedule: { pattern: { kind: 'taper', steps: [3, 2, 1].map((quantity) => ({ quantity, dayCount: 3 })) } },
        slots: [{ time: '09:00' }],
        ageDayCount: 2,
      },
    ],
  },
  { details: { name: 'Noor', color: '#0E7787', birthYear: null, allergies: '' }, medications: [] },
];

/** Names of the maximum length, an unverified scan, an empty bottle, a paused taper and a person with no medication. */
export async function loadEdgeCaseHousehold(services: CoreServices): Promise<void> {
  await addHousehold(services, EDGE_CASE_HOUSEHOLD);
  await addHistory(services, 3);
  const medications = await services.database.read((sql) => listMedications(sql));
  for (const { id, name } of medications) {
    if (name === PAUSED_NAME) await pauseMedication(services, id, null);
  }
}
