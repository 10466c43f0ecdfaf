import { unzipSync } from 'fflate';
import { isCalendarDate, type CalendarDate } from '../../src/domain/time/calendarDate';

export interface Release {
  /** The content of RXNCONSO.RRF. */
  bytes: Uint8Array;
  releaseDate: CalendarDate | null;
}

const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;
const PROGRESS_STEP_BYTES = 5_000_000;
const CONCEPT_FILE_PATTERN = /(^|\/)RXNCONSO\.RRF$/;
const README_PATTERN = /Readme\w*_(\d{2})(\d{2})(\d{4})\.txt$/i;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

/** `fetch` reports every network failure as "fetch failed" and puts the reason in `cause`. */
function describeError(error: unknown): string {
  const { message, cause } = error as { message: string; cause?: { message?: string } };
  return cause?.message ? `${message} (${cause.message})` : message;
}

async function downloadBytes(url: string, log: (message: string) => void): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  const totalBytes = Number(response.headers.get('content-length'));
  const total = totalBytes > 0 ? ` of ${formatMegabytes(totalBytes)}` : '';
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let loggedByteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    byteCount += result.value.length;
    if (byteCount - loggedByteCount >= PROGRESS_STEP_BYTES || byteCount === totalBytes) {
      log(`Downloaded ${formatMegabytes(byteCount)}${total}`);
      loggedByteCount = byteCount;
    }
  }
  return Buffer.concat(chunks);
}

/** NLM dates a release in the name of its readme, such as Readme_Full_Prescribe_11022026.txt. */
function findReleaseDate(fileNames: readonly string[]): CalendarDate | null {
  const [, month = '', day = '', year = ''] = fileNames.map((name) => README_PATTERN.exec(name)).find(Boolean) ?? [];
  const date = `${year}-${month}-${day}`;
  return isCalendarDate(date) ? date : null;
}

function extractRelease(archive: Uint8Array): Release {
  const fileNames: string[] = [];
  const files = unzipSync(archive, {
    filter: ({ name }) => {
      fileNames.push(name);
      return CONCEPT_FILE_PATTERN.test(name);
    },
  });
  const [bytes] = Object.values(files);
  if (!bytes) throw new Error('the archive has no RXNCONSO.RRF');
  return { bytes, releaseDate: findReleaseDate(fileNames) };
}

export async function downloadRelease(url: string, log: (message: string) => void): Promise<Release> {
  log(`Downloading ${url}`);
  try {
    return extractRelease(await downloadBytes(url, log));
  } catch (error) {
    const advice = 'Try again, or download and unzip the release and pass --input rrf/RXNCONSO.RRF.';
    throw new Error(`Could not read a release from ${url}: ${describeError(error)}. ${advice}`, { cause: error });
  }
}
