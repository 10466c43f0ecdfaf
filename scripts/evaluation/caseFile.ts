import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { CaseRecord } from './evaluation';

export const idSchema = z.union([z.string(), z.number()]);

export function readTextFile(filePath: string): string {
  try {
    return new TextDecoder().decode(readFileSync(filePath));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

export function parseJson(text: string, location: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${location}: invalid JSON: ${(error as Error).message}`, { cause: error });
  }
}

export function readCaseFile(filePath: string): CaseRecord[] {
  const records = readTextFile(filePath)
    .split('\n')
    .flatMap((line, index) => {
      const location = `${filePath}:${index + 1}`;
      return line.trim() === '' ? [] : [{ location, value: parseJson(line, location) }];
    });
  if (records.length === 0) throw new Error(`${filePath} contains no cases`);
  return records;
}

export function parseCases<Case>(records: CaseRecord[], schema: z.ZodType<Case>): Case[] {
  return records.map(({ location, value }) => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const problems = result.error.issues.map(({ path, message }) => `${path.join('.') || 'case'}: ${message}`);
    throw new Error(`${location}: ${problems.join('; ')}`);
  });
}
