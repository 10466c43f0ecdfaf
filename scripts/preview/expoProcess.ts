import { spawn, type ChildProcess } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');

const FONT_STYLES = ['400Regular', '500Medium', '600SemiBold', '700Bold', '800ExtraBold'];

/** Files of installed packages that the page loads by URL, from `/dist/`. */
const RUNTIME_FILES = [
  'sql.js/dist/sql-wasm-browser.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ...FONT_STYLES.map((style) => `@expo-google-fonts/figtree/${style}/Figtree_${style}.ttf`),
];

function copyRuntimeFiles(): void {
  const outputDirectory = path.join(PREVIEW_DIRECTORY, 'public', 'dist');
  mkdirSync(outputDirectory, { recursive: true });
  for (const file of RUNTIME_FILES) {
    copyFileSync(path.join(MODULES_DIRECTORY, file), path.join(outputDirectory, path.basename(file)));
  }
}

/** Runs the Expo CLI on the preview's project, with no network access or telemetry. */
export function spawnExpo(cliArguments: string[], output: 'inherit' | 'pipe'): ChildProcess {
  copyRuntimeFiles();
  const nodeArguments = ['--require', require.resolve('./promiseWithResolvers.js'), require.resolve('expo/bin/cli')];
  return spawn(process.execPath, [...nodeArguments, ...cliArguments], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', output, output],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}
