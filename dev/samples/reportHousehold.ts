import type { CoreServices } from '../../src/services/services';
import { addHistory } from './addHistory';
import { addHousehold } from './addHousehold';
import type { SamplePerson } from './referenceHousehold';

const REPORT_HOUSEHOLD: SamplePerson[] = [
  {
    details: { name: 'Ada', color: '#2E7D4F', birthYear: 1948, allergies: 'Sulfa drugs' },
    medications: [
      {
        details: { name: 'Simvastatin', strength: '20 mg', form: 'tablet' },
        slots: [{ time: '20:00' }],
        ageDayCount: 5,
      },
    ],
  },
  { details: { name: 'Noor', color: '#BE3A73', birthYear: null, allergies: '' }, medications: [] },
];

/** In the morning, Ada has exactly five logged doses. Noor has nothing to report. */
export async function loadReportHousehold(services: CoreServices): Promise<void> {
  await addHousehold(services, REPORT_HOUSEHOLD);
  await addHistory(services, 5);
}
