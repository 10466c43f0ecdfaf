import type { CatalogEntry, CatalogIndex } from '../../catalog/catalogMatch';
import { listWords, type LabelLine } from '../labelLine';
import { isWholeWord } from '../labelWords';
import type { NameField, StrengthField } from '../parsedLabel';
import { findBrandReference, isFieldLine, isManufacturerLine, isNoticeLine } from './lineKinds';
import { FORM_WORDS, listNameRuns, RELEASE_MARKERS } from './nameWords';
import { recognizeName, type RecognizedName } from './recognizeName';
import { findDamagedStrength, findStrength, matchesListedStrength, type PrintedStrength } from './strength';

const MIN_SCORE = 3;
/** Inexact lookups are slow, so only this many of the best candidates get one. */
const MAX_INEXACT_LOOKUP_COUNT = 3;

export interface LabelMedication {
  name: NameField | null;
  strength: StrengthField | null;
  entry: CatalogEntry | null;
  /** The lines that print the name, the strength and the form, the name's line first. */
  lines: LabelLine[];
}

interface Candidate {
  words: string[];
  line: LabelLine;
  strength: (PrintedStrength & { line: LabelLine }) | null;
  damagedAmount: string | null;
  layoutScore: number;
}

function hasFormWord(text: string): boolean {
  return listWords(text).some((word) => FORM_WORDS.has(word));
}

function removeBrandReferences(lines: readonly LabelLine[]): LabelLine[] {
  return lines.map((line, index) => {
    const previousText = lines[index - 1]?.text ?? '';
    const isWrappedBrand = findBrandReference(previousText) !== -1 && /(?:for|of|to|:)$/i.test(previousText);
    const endIndex = isWrappedBrand || isManufacturerLine(line.text) ? 0 : findBrandReference(line.text);
    return endIndex === -1 ? line : { ...line, text: line.text.slice(0, endIndex).trim() };
  });
}

function findStrengthBelow(line: LabelLine | undefined): Candidate['strength'] {
  const strength = line && findStrength(line.text);
  return strength && !/[A-Za-z][a-z]{4}|[A-Z]{8}/.test(line.text.slice(0, strength.startIndex))
    ? { ...strength, line }
    : null;
}

function listCandidates(line: LabelLine, nextLine: LabelLine | undefined, isAboveManufacturer: boolean): Candidate[] {
  const strength = findStrength(line.text);
  if (!strength && (isNoticeLine(line.text) || (isFieldLine(line.text) && !nextLine))) return [];
  const damagedStrength = strength ? null : findDamagedStrength(line.text);
  const strengthBelow = strength ? null : findStrengthBelow(nextLine);
  const runs = listNameRuns(line.text.slice(0, (strength ?? damagedStrength)?.startIndex).trim());
  const layoutScore =
    (strength ? 3 : 0) +
    (strengthBelow ? 2 : 0) +
    (hasFormWord(line.text) || (strengthBelow && hasFormWord(strengthBelow.line.text)) ? 1 : 0) +
    (isAboveManufacturer && !isFieldLine(line.text) ? 3 : 0);
  const candidate = {
    line,
    strength: strength ? { ...strength, line } : strengthBelow,
    damagedAmount: damagedStrength?.value ?? null,
  };
  const runCandidates = (strength ? runs.slice(-1) : runs).map((words) => ({ ...candidate, words, layoutScore }));
  // In a panel layout the name shares its line with other panels, so each word can be the name by itself.
  const wordCandidates = (strengthBelow ? runs.flat() : [])
    .filter((word) => word.length > 4)
    .map((word) => ({ ...candidate, words: [word], layoutScore: 0.5 }));
  return [...runCandidates, ...wordCandidates];
}

function getScore({ layoutScore, words }: Candidate, { match }: RecognizedName): number {
  const isOrdinaryText = words.every((word) => isWholeWord(word.toLowerCase()));
  if (match === 'unlisted') return isOrdinaryText ? 0 : layoutScore;
  return layoutScore + (match === 'exact' && !isOrdinaryText ? 3.5 : 2.5);
}

function chooseCandidate(
  candidates: Candidate[],
  catalogIndex: CatalogIndex | null,
): [Candidate, RecognizedName] | null {
  const [best] = [...candidates]
    .sort((first, second) => second.layoutScore - first.layoutScore)
    .map((candidate, rank) => {
      const name = recognizeName(candidate.words, catalogIndex, rank >= MAX_INEXACT_LOOKUP_COUNT);
      return { candidate, name, score: getScore(candidate, name) };
    })
    .sort((first, second) => second.score - first.score);
  return best && best.score >= MIN_SCORE ? [best.candidate, best.name] : null;
}

function createStrengthField(
  { strength, damagedAmount, line }: Candidate,
  entry: CatalogEntry | null,
): StrengthField | null {
  const listedStrengths = [...new Set(entry?.products.map((product) => product.strength))].filter(Boolean);
  if (strength) {
    const isListed = listedStrengths.some((listed) => matchesListedStrength(strength.value, listed));
    const isUnlisted = listedStrengths.length > 0 && !isListed;
    return { value: strength.value, sourceLines: strength.line.sourceLines, isUnlisted, listedStrengths };
  }
  // The catalog supplies only the unit, and only when the line shows that the number is complete.
  const isAmountComplete = damagedAmount !== null && !line.text.endsWith(damagedAmount);
  const [value, ...others] = listedStrengths.filter((listed) => listed.replace(/ [a-z]+$/i, '') === damagedAmount);
  if (!isAmountComplete || value === undefined || others.length > 0) return null;
  return { value, sourceLines: line.sourceLines, isUnlisted: false, listedStrengths };
}

/** Returns a release marker that is printed after the strength, as in "300MG ER CAPSULE". */
function findTrailingMarker({ strength, words }: Candidate): string | undefined {
  if (!strength || words.some((word) => RELEASE_MARKERS.has(word.toLowerCase()))) return undefined;
  const text = strength.line.text.slice(strength.endIndex);
  if (/ext(?:ended)?[ -]rel/i.test(text)) return 'ER';
  if (/delayed[ -]rel/i.test(text)) return 'DR';
  const marker = /^ ?(?:(?:tab|cap|oral|24)[a-z]*,? ){0,2}([A-Z]{2,3})(?![A-Za-z.])/i.exec(text)?.[1] ?? '';
  return isUpperCaseMarker(marker) ? marker : undefined;
}

function isUpperCaseMarker(word: string): boolean {
  return word === word.toUpperCase() && RELEASE_MARKERS.has(word.toLowerCase());
}

function findStrengthAlone(lines: readonly LabelLine[]): LabelMedication {
  const line = lines.find(({ text }) => findStrength(text) && hasFormWord(text));
  const strength = line && findStrength(line.text);
  if (!strength) return { name: null, strength: null, entry: null, lines: [] };
  const field = { value: strength.value, sourceLines: line.sourceLines, isUnlisted: false, listedStrengths: [] };
  return { name: null, strength: field, entry: null, lines: [line] };
}

/** `labelLines` must not include the directions. */
export function findMedication(labelLines: readonly LabelLine[], catalogIndex: CatalogIndex | null): LabelMedication {
  const lines = removeBrandReferences(labelLines);
  const candidates = lines.flatMap((line, index) =>
    listCandidates(line, lines[index + 1], isManufacturerLine(labelLines[index + 1]?.text ?? '')),
  );
  const choice = chooseCandidate(candidates, catalogIndex);
  if (!choice) return findStrengthAlone(lines);

  const [candidate, { value, match, entry }] = choice;
  const marker = findTrailingMarker(candidate);
  const nextLine = lines[lines.indexOf(candidate.line) + 1];
  const isFormBelow = nextLine !== undefined && FORM_WORDS.has(listWords(nextLine.text)[0] ?? '');
  return {
    name: {
      value: marker === undefined ? value : `${value} ${marker}`,
      printedText: candidate.words.join(' '),
      match,
      sourceLines: candidate.line.sourceLines,
    },
    strength: createStrengthField(candidate, entry),
    entry,
    lines: [
      ...new Set([candidate.line, candidate.strength?.line ?? candidate.line, ...(isFormBelow ? [nextLine] : [])]),
    ],
  };
}
