import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium } from './chromium';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'chromium-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function createExecutable(name) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, '', { mode: 0o755 });
  return filePath;
}

it('finds Chromium on PATH', () => {
  const executablePath = createExecutable('chromium-browser');

  expect(findChromium({ PATH: directory })).toBe(executablePath);
});

it('prefers CHROMIUM_PATH', () => {
  createExecutable('chromium');
  const executablePath = createExecutable('custom');

  expect(findChromium({ PATH: directory, CHROMIUM_PATH: executablePath })).toBe(executablePath);
});

it('rejects a CHROMIUM_PATH that is a directory', () => {
  expect(() => findChromium({ CHROMIUM_PATH: directory })).toThrow('CHROMIUM_PATH is not an executable file');
});

it('names the setting when PATH has no Chromium', () => {
  expect(() => findChromium({ PATH: directory })).toThrow('Install Chromium or set CHROMIUM_PATH');
});
