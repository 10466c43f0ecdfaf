import { accessSync, constants, statSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { environment } from './environment';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return statSync(filePath).isFile();
  } catch {
    return false;
  }
}

/** Returns `CHROMIUM_PATH` when it is set, and otherwise the first Chromium or Chrome on `PATH`. */
export function findChromium({ CHROMIUM_PATH, PATH = '' } = environment): string {
  if (CHROMIUM_PATH) {
    if (!isExecutable(CHROMIUM_PATH)) throw new Error(`CHROMIUM_PATH is not an executable file: ${CHROMIUM_PATH}`);
    return CHROMIUM_PATH;
  }
  const directories = PATH.split(path.delimiter).filter(Boolean);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidates.find(isExecutable);
  if (executablePath === undefined) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}

/** Launches a headless Chromium that resolves no host but the loopback interface. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}
