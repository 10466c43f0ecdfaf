import { simulateHouseholds } from './simulateHouseholds';

// A child process rather than a thread, because the time zone is shared by a whole process.
async function runWorker(): Promise<void> {
  const seeds = process.argv.slice(2).map(Number);
  const result = await simulateHouseholds(seeds, { setTimeZone: (timeZone) => void (process.env.TZ = timeZone) });
  process.stdout.write(JSON.stringify(result));
}

void runWorker();
