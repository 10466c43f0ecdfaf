import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function runScript(script: string, commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(script), ...commandArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

/** Returns the standard output of the Expo CLI. Throws, with its standard error, when it fails. */
export function runExpo(commandArguments: string[]): string {
  return runScript('expo/bin/cli', commandArguments);
}

/** Returns the parsed JSON output of an autolinking command. */
export function runAutolinking(command: 'resolve' | 'react-native-config', platform: string): unknown {
  return JSON.parse(runScript('expo/bin/autolinking', [command, '--platform', platform, '--json']));
}
