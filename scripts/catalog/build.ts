import { readCommonNames } from './commonNames';
import { runBuild } from './runBuild';

runBuild(process.argv.slice(2), readCommonNames(), console.log).catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\nThe existing catalog was not changed.`);
  process.exitCode = 1;
});
