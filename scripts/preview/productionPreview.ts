import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { environment } from './environment';
import { spawnExpo } from './expoProcess';
import { serveDirectory, type RunningServer } from './staticServer';

async function exportPreview(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], 'pipe');
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  await once(expo, 'close');
  if (expo.exitCode !== 0) throw new Error(`expo export exited with code ${String(expo.exitCode)}:\n${output}`);
}

/** Builds the preview for production and serves it on loopback. When `PREVIEW_URL` is set, returns that instead. */
export async function startProductionPreview(): Promise<RunningServer> {
  const { PREVIEW_URL } = environment;
  if (PREVIEW_URL) return { url: PREVIEW_URL, close: () => Promise.resolve() };

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'medication-organizer-preview-'));
  try {
    await exportPreview(outputDirectory);
    return await serveDirectory(outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
