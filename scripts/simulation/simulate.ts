import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { formatFailure, formatJsonReport, formatTextReport } from './report';
import { mergeResults, type SimulationResult } from './tally';

const USAGE = 'Usage: npm run simulate -- [--seed N] [--household-count N] [--worker-count N] [--json]';
const BATCH_SIZE = 25;
const MAX_HOUSEHOLD_COUNT = 100_000;
const MAX_SEED = 2 ** 31;

function parseInteger(name: string, text: string, min: number, max: number): number {
  const value = /^\d+$/.test(text) ? Number(text) : NaN;
  if (value >= min && value <= max) return value;
  throw new RangeError(`--${name} must be an integer from ${min} to ${max}, got "${text}"\n${USAGE}`);
}

async function runBatch(seeds: number[]): Promise<SimulationResult> {
  const workerArguments = [...process.execArgv, path.join(__dirname, 'worker.ts'), ...seeds.map(String)];
  const { stdout } = await promisify(execFile)(process.execPath, workerArguments, { maxBuffer: Infinity });
  return JSON.parse(stdout) as SimulationResult;
}

async function simulateInWorkers(seeds: number[], workerCount: number): Promise<SimulationResult> {
  const batchSize = Math.min(BATCH_SIZE, Math.ceil(seeds.length / workerCount));
  const remainingSeeds = [...seeds];
  const results: SimulationResult[] = [];

  async function runBatches(): Promise<void> {
    while (remainingSeeds.length > 0) {
      const result = await runBatch(remainingSeeds.splice(0, batchSize));
      for (const failure of result.failures) console.error(formatFailure(failure));
      results.push(result);
    }
  }
  await Promise.all(Array.from({ length: workerCount }, runBatches));
  return mergeResults(results);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      'household-count': { type: 'string', default: '20' },
      'worker-count': { type: 'string', default: String(availableParallelism()) },
      json: { type: 'boolean', default: false },
    },
  });
  const firstSeed = parseInteger('seed', values.seed, 0, MAX_SEED);
  const householdCount = parseInteger('household-count', values['household-count'], 1, MAX_HOUSEHOLD_COUNT);
  const workerCount = parseInteger('worker-count', values['worker-count'], 1, 1024);

  const seeds = Array.from({ length: householdCount }, (_, index) => firstSeed + index);
  const result = await simulateInWorkers(seeds, workerCount);
  console.log(values.json ? formatJsonReport(result) : formatTextReport(result));
  if (result.failures.length > 0) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
