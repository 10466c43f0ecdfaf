import { z } from 'zod';
import { parseDirections } from '../../src/domain/label/parseDirections';
import { idSchema, parseCases } from './caseFile';
import { directionsFieldsSchema, isExact, isIncorrectSchedule, toDirectionsFields } from './directionsFields';
import { formatScore, type Evaluation } from './evaluation';

const inputSchema = z.object({ id: idSchema, text: z.string() });
const caseSchema = inputSchema.extend({ expected: directionsFieldsSchema });

export const directionsEvaluation: Evaluation = {
  listResults: (records) =>
    parseCases(records, inputSchema).map(({ id, text }) => ({ id, actual: toDirectionsFields(parseDirections(text)) })),

  createReport: (records) => {
    const results = parseCases(records, caseSchema).map(({ id, text, expected }) => {
      const actual = toDirectionsFields(parseDirections(text));
      const isIncorrect = isIncorrectSchedule(actual, expected);
      const failureLines = [
        `${isIncorrect ? 'INCORRECT SCHEDULE' : 'FAIL'} ${id}: ${text}`,
        `  expected ${JSON.stringify(expected)}`,
        `  actual   ${JSON.stringify(actual)}`,
      ];
      return { isPassed: isExact(actual, expected), isIncorrect, failureLines };
    });
    return [
      ...results.flatMap(({ isPassed, failureLines }) => (isPassed ? [] : failureLines)),
      formatScore(
        'Directions exact',
        results.map(({ isPassed }) => isPassed),
      ),
      formatScore(
        'Incorrect schedules',
        results.map(({ isIncorrect }) => isIncorrect),
      ),
    ];
  },
};
