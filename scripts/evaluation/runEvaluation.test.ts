import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runEvaluation } from './runEvaluation';

const NO_FIELDS = { doseQuantity: null, doseUnit: null, timesPerDay: null, intervalDays: null, durationDays: null };
const DAILY = { ...NO_FIELDS, kind: 'scheduled', doseQuantity: 1, doseUnit: 'tablet', timesPerDay: 1, intervalDays: 1 };
const LABEL_LINES = ['APO-METFORMIN HCL ER 500MG', 'TAKE 1 TABLET DAILY', 'RX 1234567', 'QTY 30'];
const LABEL_FIELDS = {
  name: 'APO-METFORMIN HCL ER',
  strength: '500MG',
  directions: 'TAKE 1 TABLET DAILY.',
  quantity: 30,
  rxNumber: '1234567',
};

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'evaluation-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function evaluateText(name, text, ...options) {
  writeFileSync(join(directory, 'cases.jsonl'), text);
  return runEvaluation([name, 'cases.jsonl', ...options], directory);
}

const evaluate = (name, testCase, ...options) =>
  evaluateText(name, JSON.stringify({ id: 'a', ...testCase }), ...options);

describe('directions', () => {
  it.each([
    ['a teaspoon as 5 mL', '2 tsp daily', { ...DAILY, doseQuantity: 10, doseUnit: 'mL' }],
    ['an inhalation as a puff', '1 inhalation daily', { ...DAILY, doseUnit: 'puff' }],
    ['1 application as no dose', '1 application daily', { ...DAILY, doseQuantity: null, doseUnit: null }],
    ['a taper as unsupported', '2 tabs today then 1 tab daily', { ...NO_FIELDS, kind: 'unsupported' }],
  ])('counts %s', (_, text, expected) => {
    expect(evaluate('directions', { text, expected })).toContain('Directions exact: 1 of 1 (100.0%)');
  });

  it('counts a wrong frequency as an incorrect schedule', () => {
    const report = evaluate('directions', { text: '1 tab bid', expected: DAILY });

    expect(report).toEqual(
      expect.arrayContaining(['INCORRECT SCHEDULE a: 1 tab bid', 'Incorrect schedules: 1 of 1 (100.0%)']),
    );
  });

  it('counts no proposal as a failure, not as an incorrect schedule', () => {
    const report = evaluate('directions', { text: '1 tab', expected: DAILY });

    expect(report).toEqual(expect.arrayContaining(['FAIL a: 1 tab', 'Incorrect schedules: 0 of 1 (0.0%)']));
  });

  it('prints the six fields with --json', () => {
    expect(evaluate('directions', { text: '1 tab qd' }, '--json').map(JSON.parse)).toEqual([
      { id: 'a', actual: DAILY },
    ]);
  });
});

describe('labels', () => {
  it('reports real labels separately', () => {
    const report = evaluate('labels', { lines: LABEL_LINES, origin: 'real', expected: LABEL_FIELDS });

    expect(report).toContain('  Real labels: 1 of 1 (100.0%)');
  });

  it('fails a name that lacks the release marker', () => {
    const lines = ['METFORMIN 500MG', ...LABEL_LINES.slice(1)];

    expect(evaluate('labels', { lines, expected: LABEL_FIELDS })[0]).toMatch(/^FAIL a name/);
  });

  it('fails a schedule from cut-off directions', () => {
    const report = evaluate('labels', { lines: LABEL_LINES, expected: LABEL_FIELDS, truncatedFields: ['directions'] });

    expect(report).toContain('FAIL a: schedule from cut-off directions');
  });

  it('prints the five fields and scheduleKind with --json', () => {
    const [line] = evaluate('labels', { lines: LABEL_LINES }, '--json');

    expect(JSON.parse(line).actual).toEqual({
      name: 'Metformin HCl ER',
      strength: '500 mg',
      directions: 'Take 1 tablet daily',
      quantity: 30,
      rxNumber: '1234567',
      scheduleKind: 'scheduled',
    });
  });
});

describe('search', () => {
  it('scores the rank of the expected catalog ID', () => {
    expect(evaluate('search', { query: 'metformin', expected: { catalogId: '6809' } })).toContain(
      'First: 1 of 1 (100.0%)',
    );
  });

  it('prints the IDs from the catalog that --catalog names', () => {
    const asset = { releaseDate: null, commonCount: 1, records: [{ ui: '1', name: 'examplex' }] };
    writeFileSync(join(directory, 'catalog.json'), JSON.stringify(asset));

    expect(evaluate('search', { query: 'exam' }, '--json', '--catalog', 'catalog.json')).toEqual([
      '{"id":"a","actual":["1"]}',
    ]);
  });
});

describe('input', () => {
  it('may have a byte order mark, CRLF and blank lines', () => {
    const text = '\uFEFF{"id":"a","text":""}\r\n\r\n{"id":"b","text":""}\r\n';

    expect(evaluateText('directions', text, '--json')).toHaveLength(2);
  });

  it.each([
    ['invalid JSON', '\n{"id":', /cases\.jsonl:2: invalid JSON/],
    ['a missing field', '{"id":"a","text":""}', /cases\.jsonl:1: expected: /],
    ['no cases', '\n', /contains no cases/],
  ])('with %s is an error that names the cause', (_, text, message) => {
    expect(() => evaluateText('directions', text)).toThrow(message);
  });

  it('that does not exist is an error that names the file', () => {
    expect(() => runEvaluation(['labels', 'missing.jsonl'], directory)).toThrow(/Cannot read .*missing\.jsonl/);
  });

  it('for an unknown evaluation is a usage error', () => {
    expect(() => runEvaluation(['doses', 'cases.jsonl'], directory)).toThrow(/^Usage/);
  });
});
