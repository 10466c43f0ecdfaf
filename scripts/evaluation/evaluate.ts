import { runEvaluation } from './runEvaluation';

try {
  // npm runs scripts in the project root and records the caller's directory in INIT_CWD.
  console.log(runEvaluation(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()).join('\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
