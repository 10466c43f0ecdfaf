import fc from 'fast-check';
import { MAX_DOSE_QUANTITY } from '../medication/quantity';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { createScheduleProposal } from './createScheduleProposal';
import { KNOWN_WORDS } from './directions/tokenize';
import { parseDirections } from './parseDirections';
import { parseLabel } from './parseLabel';

const SETTINGS = { seed: 20270110, numRuns: 100 };
const DIRECTIONS_KINDS = ['scheduled', 'asNeeded', 'unsupported'];
const LABEL_KINDS = ['label', 'noText', 'notLabel'];

const toLines = (texts) => texts.map((text) => ({ text, frame: null }));
const joinWords = (words) => words.join(' ');

const PHRASES = [
  ...['take', '1 tablet', '2 tabs', '1/2', '0', '150 mg', '5 mL', 'daily', 'bid', 'q8h', 'every 0 hours', 'weekly'],
  ...['at bedtime', 'at 8 am', 'on Mondays', 'and', 'then', 'for 3 days', 'prn', 'RX 1234567', 'QTY 30', '.', ','],
];
const phraseText = fc.array(fc.constantFrom(...PHRASES), { maxLength: 7 }).map(joinWords);
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ maxLength: 200 }),
  fc.array(fc.constantFrom(...KNOWN_WORDS, 'constructor', '__proto__', '1', '2')).map(joinWords),
  phraseText,
);

it('parseDirections never throws', () => {
  fc.assert(
    fc.property(anyText, (text) => DIRECTIONS_KINDS.includes(parseDirections(text).kind)),
    SETTINGS,
  );
});

it('parseLabel never throws', () => {
  const photos = fc.array(fc.array(anyText).map(toLines), { maxLength: 3 });

  fc.assert(
    fc.property(photos, (lines) => LABEL_KINDS.includes(parseLabel(lines, null).kind)),
    SETTINGS,
  );
});

// Backtracking on these inputs would exceed the test runner's timeout by orders of magnitude.
it('both parsers finish on repetitive text up to the length limit', () => {
  const repeatedText = fc.constantFrom('1', '1 ', '1/', '1.', '1-', '1 mg/', 'a', 'a ', ' ', 'mon, ', 'take 1 ', 'rx ');

  fc.assert(
    fc.property(repeatedText, fc.constantFrom(400, 1000, 10_000), (unit, length) => {
      const text = `${unit.repeat(length).slice(0, length - 1)}!`;
      const photo = toLines(Array.from({ length: 10_000 / length }, () => text));

      expect(DIRECTIONS_KINDS).toContain(parseDirections(text + text).kind);
      expect(DIRECTIONS_KINDS).toContain(parseDirections(text).kind);
      expect(LABEL_KINDS).toContain(parseLabel([photo, photo], null).kind);
    }),
    { ...SETTINGS, numRuns: 20 },
  );
});

it('a proposal has only quantities that the editor accepts', () => {
  const options = { ...DEFAULT_SETTINGS, today: '2027-02-10', createId: () => 'id', fallbackUnit: 'tablet' };

  fc.assert(
    fc.property(phraseText, (text) => {
      const proposal = createScheduleProposal(parseDirections(text), options);
      fc.pre(proposal !== null);
      const doses = proposal.asNeeded ? [proposal.asNeeded] : proposal.schedule.slots;
      return doses.length > 0 && doses.every(({ quantity }) => quantity > 0 && quantity <= MAX_DOSE_QUANTITY);
    }),
    SETTINGS,
  );
});

describe('a label cut at any column', () => {
  const prescription = fc.constantFrom(
    ['TAKE 1 TABLET BY MOUTH TWICE DAILY', 60],
    ['TAKE 1 TABLET BY MOUTH THREE TIMES DAILY FOR 10 DAYS', 30],
    ['TAKE 1 TABLET BY MOUTH EVERY 6 HOURS AS NEEDED FOR PAIN', 20],
    ['TAKE 1 TABLET BY MOUTH EVERY OTHER DAY', 15],
    ['TAKE 1 AND 1/2 TABLETS BY MOUTH DAILY', 45],
    ['TAKE 1 TABLET BY MOUTH EVERY 12 HOURS FOR 14 DAYS', 28],
    ['TAKE 1 TABLET BY MOUTH EVERY MORNING AND AT BEDTIME', 60],
    ['TAKE 4 TABLETS BY MOUTH ONCE A WEEK', 16],
    ['TAKE 2 TABLETS BY MOUTH DAILY FOR 3 DAYS THEN 1 TABLET DAILY FOR 3 DAYS', 9],
    ['TAKE 1 TABLET BY MOUTH DAILY ON MONDAY WEDNESDAY AND FRIDAY', 12],
    ['TAKE 7.5 ML BY MOUTH TWICE DAILY FOR 10 DAYS', 150],
    ['INJECT 15 UNITS UNDER THE SKIN TWICE DAILY BEFORE MEALS', 10],
  );
  const label = fc.tuple(prescription, fc.integer({ min: 18, max: 30 })).map(([[directions, quantity], width]) => {
    const directionsLines = directions.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)`, 'g'));
    return ['PREDNISONE 20MG', ...directionsLines, 'RX 0765432-04321', `QTY ${quantity}`];
  });
  const column = fc.integer({ min: 16, max: 29 });
  const parseSchedule = (...photos) => parseLabel(photos.map(toLines), null).parsedDirections;

  it('has a schedule before it is cut', () => {
    fc.assert(
      fc.property(label, (lines) => parseSchedule(lines).kind !== 'unsupported'),
      SETTINGS,
    );
  });

  it('gives the same schedule or none', () => {
    fc.assert(
      fc.property(label, column, (lines, index) => {
        const schedule = parseSchedule(lines.map((text) => text.slice(0, index)));

        expect([parseSchedule(lines), { kind: 'unsupported' }]).toContainEqual(schedule);
      }),
      { ...SETTINGS, numRuns: 250 },
    );
  });

  it('gives the same schedule or none when merged with its other side', () => {
    fc.assert(
      fc.property(label, column, fc.integer({ min: -2, max: 10 }), (lines, index, overlapLength) => {
        const leftSide = lines.map((text) => text.slice(0, index));
        const rightSide = lines.map((text) => text.slice(index - overlapLength));

        expect([parseSchedule(lines), { kind: 'unsupported' }]).toContainEqual(parseSchedule(leftSide, rightSide));
      }),
      { ...SETTINGS, numRuns: 250 },
    );
  });
});
