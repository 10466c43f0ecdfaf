import type { CoreServices } from '../src/services/services';
import { loadSampleHousehold } from './sampleHousehold';
import { DECADE_DAY_COUNT, loadBenchmarkHousehold } from './samples/benchmarkHousehold';
import { loadEdgeCaseHousehold } from './samples/edgeCaseHousehold';
import { loadBusyDay, loadCompleteDay, loadLongNames, loadNoMedications } from './samples/edgeHouseholds';
import { loadReportHousehold } from './samples/reportHousehold';

interface Sample {
  /** The text of its button in the control panel. */
  label: string;
  load: (services: CoreServices) => Promise<void>;
}

/** The data sets that the `sample` URL parameter names. Each is loaded into an empty database. */
export const SAMPLES: Record<string, Sample> = {
  reference: { label: 'Load sample household', load: loadSampleHousehold },
  edgeCases: { label: 'Load edge cases', load: loadEdgeCaseHousehold },
  longNames: { label: 'Load long names', load: loadLongNames },
  busyDay: { label: 'Load 40 doses a day', load: loadBusyDay },
  completeDay: { label: 'Load a complete day', load: loadCompleteDay },
  noMedications: { label: 'Load one person', load: loadNoMedications },
  reports: { label: 'Load a five-dose report', load: loadReportHousehold },
  tenYears: { label: 'Load ten years', load: (services) => loadBenchmarkHousehold(services, DECADE_DAY_COUNT) },
};

export function getSample(name: string): Sample {
  const sample = new Map(Object.entries(SAMPLES)).get(name);
  if (sample === undefined) throw new Error(`sample must be one of ${Object.keys(SAMPLES).join(', ')}, got "${name}"`);
  return sample;
}
