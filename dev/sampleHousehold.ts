import type { CoreServices } from '../src/services/services';
import { addHistory } from './samples/addHistory';
import { addHousehold } from './samples/addHousehold';
import { REFERENCE_HOUSEHOLD } from './samples/referenceHousehold';

const HISTORY_DAY_COUNT = 90;

export async function loadSampleHousehold(services: CoreServices): Promise<void> {
  await addHousehold(services, REFERENCE_HOUSEHOLD);
  await addHistory(services, HISTORY_DAY_COUNT);
}
