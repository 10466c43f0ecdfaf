import { parseArgs } from 'node:util';
import { environment } from './environment';
import { spawnExpo } from './expoProcess';

const DEFAULT_PORT = '8081';
const MAX_PORT = 65_535;

const { values } = parseArgs({ options: { port: { type: 'string', default: environment.PORT ?? DEFAULT_PORT } } });
const port = Number(values.port);
if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
  console.error(`port must be an integer from 1 to ${MAX_PORT}, got "${values.port}"`);
  process.exit(2);
}

console.log(`Starting the preview at http://localhost:${port}`);
const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], 'inherit');
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
