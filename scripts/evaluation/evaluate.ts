import { runEvaluation } from './runEvaluation';

try {
  // npm runs scripts in the project root and records the caller's directory in INIT_CWD.
  const workingDirectory = String(process.env.INIT_CWD ?? process.cwd());
  console.log(runEvaluation(process.argv.slice(2), workingDirectory).join('\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
