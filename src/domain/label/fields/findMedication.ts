import type { CatalogEntry, CatalogIndex } from '../../catalog/catalogMatch';
import { listWords, type LabelLine } from '../labelLine';
import { isWholeWord } from '../labelWords';
import type { NameField, StrengthField } from '../parsedLabel';
import { hasFormWord, listNameCandidates, removeBrandReferences, type NameCandidate } from './nameCandidates';
import { FORM_WORDS, RELEASE_MARKERS } from './nameWords';
import { recognizeName, type RecognizedName } from './recognizeName';
import { findStrength, matchesListedStrength } from './strength';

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

function getScore(candidate: NameCandidate, { match, entry }: RecognizedName): number {
  const { layoutScore, words, isSpeculative } = candidate;
  if (isSpeculative && (match !== 'exact' || !entry || createStrengthField(candidate, entry)?.isUnlisted !== false))
    return 0;
  const isOrdinaryText = words.every((word) => isWholeWord(word.toLowerCase()));
  if (match === 'unlisted') return isOrdinaryText ? 0 : layoutScore;
  return layoutScore + (match === 'exact' && !isOrdinaryText ? 3.5 : 2.5);
}

function chooseCandidate(
  candidates: NameCandidate[],
  catalogIndex: CatalogIndex | null,
): [NameCandidate, RecognizedName] | null {
  const [best] = [...candidates]
    .sort(
      (first, second) =>
        Number(first.isSpeculative) - Number(second.isSpeculative) || second.layoutScore - first.layoutScore,
    )
    .map((candidate, rank) => {
      const name = recognizeName(candidate.words, catalogIndex, rank >= MAX_INEXACT_LOOKUP_COUNT);
      return { candidate, name, score: getScore(candidate, name) };
    })
    .sort((first, second) => second.score - first.score);
  return best && best.score >= MIN_SCORE ? [best.candidate, best.name] : null;
}

function createStrengthField(
  { strength, damagedAmount, line }: NameCandidate,
  entry: CatalogEntry | null,
): StrengthField | null {
  const listedStrengths = [...new Set(entry?.products.map((product) => product.strength))].filter(Boolean);
  if (strength) {
    const isListed = listedStrengths.some((listed) => matchesListedStrength(strength.value, listed));
    const isUnlisted = listedStrengths.length > 0 && !isListed;
    return {
      value: strength.value,
      sourceLines: strength.line.sourceLines,
      isUnlisted,
      isUnitInferred: false,
      listedStrengths,
    };
  }
  // The catalog supplies only the unit, and only when the line shows that the number is complete.
  const isAmountComplete = damagedAmount !== null && !line.text.endsWith(damagedAmount);
  const [value, ...others] = listedStrengths.filter((listed) => listed.replace(/ [a-z]+$/i, '') === damagedAmount);
  if (!isAmountComplete || value === undefined || others.length > 0) return null;
  return { value, sourceLines: line.sourceLines, isUnlisted: false, isUnitInferred: true, listedStrengths };
}

/** Returns a release marker that is printed after the strength, as in "300MG ER CAPSULE". */
function findTrailingMarker({ strength, words }: NameCandidate): string | undefined {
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
  const field = {
    value: strength.value,
    sourceLines: line.sourceLines,
    isUnlisted: false,
    isUnitInferred: false,
    listedStrengths: [],
  };
  return { name: null, strength: field, entry: null, lines: [line] };
}

/** `labelLines` must not include the directions. */
export function findMedication(labelLines: readonly LabelLine[], catalogIndex: CatalogIndex | null): LabelMedication {
  const lines = removeBrandReferences(labelLines);
  const choice = chooseCandidate(listNameCandidates(lines), catalogIndex);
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
