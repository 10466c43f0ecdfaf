import { HouseholdSimulation, type SimulationOptions } from './householdSimulation';
import { addTally, mergeResults, PLATFORMS, type SimulationResult } from './tally';

/** Simulates the household of each seed on both systems. A household stops at the first interval that has a fault. */
export async function simulateHouseholds(
  seeds: readonly number[],
  options: SimulationOptions,
): Promise<SimulationResult> {
  const result = mergeResults([]);
  for (const seed of seeds) {
    for (const platform of PLATFORMS) {
      const simulation = new HouseholdSimulation(seed, platform, options);
      addTally(result.tallies[platform], await simulation.run());
      if (simulation.hasFailed) result.failures.push({ seed, platform, events: simulation.events });
    }
  }
  return result;
}
