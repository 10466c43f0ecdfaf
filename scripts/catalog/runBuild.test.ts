import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { parseCommonNames } from './commonNames';
import { runBuild } from './runBuild';

function formatRow(rxcui: number, termType: string, name: string, source = 'RXNORM', suppress = 'N') {
  return `${rxcui}|ENG||||||1|1|${rxcui}||${source}|${termType}|${rxcui}|${name}||${suppress}|4096|\n`;
}

const FIRST_ROW = formatRow(6809, 'IN', 'metformin');
const RRF = FIRST_ROW + formatRow(29046, 'IN', 'lisinopril') + formatRow(314076, 'SCD', 'lisinopril 10 MG Oral Tablet');
const EXPECTED_RECORDS = [
  { ui: '29046', name: 'lisinopril', products: '~|tablet|oral|10 mg' },
  { ui: '6809', name: 'metformin' },
];
const OLD_ASSET = JSON.stringify({ releaseDate: null, commonCount: 2, records: [{ ui: '1', name: 'old' }] });
const ARCHIVE = zipSync({ 'rrf/RXNCONSO.RRF': strToU8(RRF), 'Readme_Full_Prescribe_11022026.txt': strToU8('') });

let directory: string;
let outputPath: string;
let messages: string[];
let server: Server | undefined;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'catalog-'));
  outputPath = join(directory, 'catalog.json');
  messages = [];
  writeFileSync(outputPath, OLD_ASSET);
});

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  rmSync(directory, { recursive: true });
});

const readOutput = () => readFileSync(outputPath, 'utf8');

function build(args: string[], commonNamesText = 'lisinopril\nmetformin') {
  return runBuild(['--output', outputPath, ...args], parseCommonNames(commonNamesText), (text) => messages.push(text));
}

function writeInput(content: string) {
  const inputPath = join(directory, 'RXNCONSO.RRF');
  writeFileSync(inputPath, content);
  return ['--input', inputPath];
}

async function serve(listener: RequestListener) {
  const startedServer = createServer(listener);
  server = startedServer;
  await new Promise<void>((resolve) => startedServer.listen(0, '127.0.0.1', resolve));
  return ['--url', `http://127.0.0.1:${(startedServer.address() as AddressInfo).port}/release.zip`];
}

describe('with --input', () => {
  it.each([
    ['a clean file', RRF],
    ['CRLF line ends', RRF.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${RRF}`],
    ['no final line break', RRF.trimEnd()],
    ['no-break spaces', RRF.replaceAll(' ', '\u00A0')],
    ['repeated rows', RRF + RRF],
    ['another source', RRF + formatRow(6809, 'IN', 'METFORMIN HCL', 'MTHSPL')],
    ['another term type', RRF + formatRow(6809, 'TMSY', 'metFORMIN')],
    ['a suppressed row', RRF + formatRow(7, 'BN', 'Obsolete', 'RXNORM', 'O')],
  ])('writes the same records for %s', async (_description, content) => {
    await build(writeInput(content));

    expect(JSON.parse(readOutput()).records).toEqual(EXPECTED_RECORDS);
  });

  it('stores --release-date', async () => {
    await build([...writeInput(RRF), '--release-date', '2027-01-04']);

    expect(JSON.parse(readOutput()).releaseDate).toBe('2027-01-04');
  });

  it('leaves no temporary file', async () => {
    await build(writeInput(RRF));

    expect(readdirSync(directory).sort()).toEqual(['RXNCONSO.RRF', 'catalog.json']);
  });

  it.each([
    ['a file cut inside a row', RRF.slice(0, -20), 'Line 3'],
    ['a file cut at a line break', FIRST_ROW, 'truncated'],
    ['another kind of file', 'name,strength\naspirin,81 mg\n', 'Line 1'],
    ['an empty file', '', 'no RxNorm concepts'],
  ])('refuses %s and keeps the old asset', async (_description, content, message) => {
    await expect(build(writeInput(content))).rejects.toThrow(message);

    expect(readOutput()).toBe(OLD_ASSET);
  });

  it('refuses a release that lacks its last rows, although it has every common name', async () => {
    const rows = Array.from({ length: 1000 }, (_, index) => formatRow(400_000 + index, 'IN', `ingredient ${index}`));

    await expect(build(writeInput(RRF + rows.join('')))).rejects.toThrow('ends at RXCUI 400999');
  });

  it('refuses a --release-date that is not a date', async () => {
    await expect(build([...writeInput(RRF), '--release-date', '2027-02-30'])).rejects.toThrow('--release-date');
  });

  it('fails a --common-only build when a listed name is not found', async () => {
    await expect(build([...writeInput(RRF), '--common-only'], 'lisinopril\nmetformin\nZofran')).rejects.toThrow(
      'Zofran',
    );
  });

  it('completes a full build when a listed name was discontinued', async () => {
    await build(writeInput(RRF), 'lisinopril\nmetformin\nZofran');

    expect(messages).toEqual([expect.stringContaining('Zofran'), expect.stringContaining('Wrote 2 names')]);
  });
});

describe('with a download', () => {
  it("writes the archive's records and release date", async () => {
    await build(await serve((_request, response) => response.end(ARCHIVE)));

    expect(JSON.parse(readOutput())).toMatchObject({ releaseDate: '2026-11-02', records: EXPECTED_RECORDS });
  });

  it('reports progress', async () => {
    await build(await serve((_request, response) => response.end(ARCHIVE)));

    expect(messages).toContain('Downloaded 0.0 MB of 0.0 MB');
  });

  it.each<[string, RequestListener, string]>([
    ['an error status', (_request, response) => response.writeHead(503).end(), 'HTTP status 503'],
    ['a web page', (_request, response) => response.end('<html>Down for maintenance</html>'), 'invalid zip'],
    ['a truncated archive', (_request, response) => response.end(ARCHIVE.slice(0, -40)), 'invalid zip'],
    ['another archive', (_request, response) => response.end(zipSync({ 'a.txt': strToU8('a') })), 'no RXNCONSO.RRF'],
    ['a dropped connection', (request) => request.socket.destroy(), 'fetch failed'],
  ])('reports %s and keeps the old asset', async (_description, listener, message) => {
    await expect(build(await serve(listener))).rejects.toThrow(message);

    expect(readOutput()).toBe(OLD_ASSET);
  });
});
