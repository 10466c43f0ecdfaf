import { planReminders } from '../../src/domain/reminder/planReminders';
import { formatFailure } from './report';
import { simulateHouseholds } from './simulateHouseholds';

const TIMEOUT_MS = 240_000;
const SEEDS = [1, 4];

const dropRequests = (identifierPattern) => (input) => {
  const plan = planReminders(input);
  return { ...plan, requests: plan.requests.filter(({ identifier }) => !identifierPattern.test(identifier)) };
};

it(
  'finds no fault in the planner',
  async () => {
    const { tallies, failures } = await simulateHouseholds(SEEDS, { setTimeZone });

    expect(failures.map(formatFailure)).toEqual([]);
    expect(Math.min(tallies.ios.doseCount, tallies.android.doseCount)).toBeGreaterThan(500);
  },
  TIMEOUT_MS,
);

it.each([
  ['drops one-shots', 'missedReminderCount', dropRequests(/\/once\//)],
  ['drops follow-ups', 'missedReminderCount', dropRequests(/^followUp/)],
  ['drops snoozes', 'missedReminderCount', dropRequests(/^snooze/)],
  ['ignores logged doses', 'falseReminderCount', (input) => planReminders({ ...input, records: [] })],
  ['uses too small a limit', 'avoidableUnnamedCount', (input) => planReminders({ ...input, requestLimit: 40 })],
])(
  'fails on a planner that %s',
  async (_, countName, createPlan) => {
    const { tallies } = await simulateHouseholds([SEEDS[0]], { setTimeZone, createPlan });

    expect(tallies.android[countName]).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
