import type { CatalogIndex } from '../catalog/catalogMatch';
import { contradictsSupply } from './checkSupply';
import { areDirectionsCutOff, endsInsideLabelWord, hasStrayDirections } from './detectCutOff';
import { findDirections, joinDirections } from './fields/findDirections';
import { findDaysSupply, findDispensedQuantity } from './fields/findDispensedQuantity';
import { findMedication, type LabelMedication } from './fields/findMedication';
import { findRxNumber } from './fields/findRxNumber';
import { formatDirections } from './fields/formatDirections';
import { findFormAndRoute } from './fields/formAndRoute';
import { matchesListedStrength } from './fields/strength';
import { joinSplitLines } from './joinSplitLines';
import { createLabelLines, listSourceLines, type LabelLine } from './labelLine';
import { mergePhotos } from './mergePhotos';
import type { LabelResult, ParsedLabel } from './parsedLabel';
import { parseDirections } from './parseDirections';
import type { RecognizedLine } from './recognizedLine';
import { MAX_TEXT_LENGTH, TEXT_TOO_LONG } from './textLimit';

function isNameCutOff({ name, strength }: LabelMedication): boolean {
  return name?.match === 'completed' && strength === null;
}

function parseLines(labelLines: readonly LabelLine[], catalogIndex: CatalogIndex | null): ParsedLabel {
  const lines = joinSplitLines(labelLines);
  const directionsLines = findDirections(lines);
  const directionsText = joinDirections(directionsLines);
  // A line that the directions share with another field stays, without the directions.
  const otherLines = lines.map((line) => {
    const directionsLine = directionsLines.find((candidate) => candidate.line === line);
    if (!directionsLine) return line;
    return {
      ...line,
      text: line.text.includes(directionsLine.text) ? line.text.replace(directionsLine.text, '').trim() : '',
    };
  });

  const medication = findMedication(otherLines, catalogIndex);
  const { name, strength, entry } = medication;
  const rxNumber = findRxNumber(otherLines);
  const dispensedQuantity = findDispensedQuantity(otherLines, {
    nameLine: medication.lines[0],
    rxNumberLine: otherLines.find(({ sourceLines }) => sourceLines === rxNumber?.sourceLines),
  });

  const parsedDirections = parseDirections(directionsText);
  const cutLines = [
    ...otherLines.filter(({ text }) => endsInsideLabelWord(text)),
    ...(isNameCutOff(medication) ? medication.lines : []),
  ];
  const supply = { dispensedQuantity: dispensedQuantity?.value ?? null, daysSupply: findDaysSupply(otherLines) };
  const isCutOff =
    areDirectionsCutOff(directionsLines, cutLines) ||
    hasStrayDirections(directionsLines, otherLines) ||
    contradictsSupply(parsedDirections, directionsLines, supply);

  const products = (entry?.products ?? []).filter(
    (product) => strength === null || matchesListedStrength(strength.value, product.strength),
  );
  const sourceLines = listSourceLines(directionsLines.map(({ line }) => line));
  return {
    kind: 'label',
    name,
    catalogId: entry?.catalogId ?? null,
    strength,
    ...findFormAndRoute(medication.lines.map(({ text }) => text).join(' '), directionsText, products),
    directions: directionsText === '' ? null : { value: formatDirections(directionsText), sourceLines, isCutOff },
    dispensedQuantity,
    rxNumber,
    parsedDirections: isCutOff ? { kind: 'unsupported' } : parsedDirections,
    isCutOff: isCutOff || isNameCutOff(medication),
  };
}

function isComplete({ name, directions, isCutOff }: ParsedLabel): boolean {
  return name !== null && directions !== null && !isCutOff;
}

function isSamePrescription({ rxNumber: first }: ParsedLabel, { rxNumber: second }: ParsedLabel): boolean {
  return !first || !second || first.value.length !== second.value.length || first.value === second.value;
}

/** A later photo is either another side of the label, which is merged, or a better view of all of it. */
function parsePhotos([firstPhoto = [], ...laterPhotos]: LabelLine[][], catalogIndex: CatalogIndex | null): ParsedLabel {
  let lines = firstPhoto;
  let label = parseLines(lines, catalogIndex);
  for (const photo of laterPhotos) {
    const photoLabel = parseLines(photo, catalogIndex);
    if (isSamePrescription(label, photoLabel)) {
      lines = mergePhotos(lines, photo);
      label = parseLines(lines, catalogIndex);
    }
    const isFullerView = (photoLabel.directions?.value.length ?? 0) >= (label.directions?.value.length ?? 0) / 2;
    if (!isComplete(label) && isComplete(photoLabel) && isFullerView && photoLabel.rxNumber && photoLabel.strength) {
      lines = photo;
      label = photoLabel;
    }
  }
  return label;
}

function isMedicationLabel(label: ParsedLabel, text: string): boolean {
  const { name, catalogId, strength, form, directions, rxNumber, dispensedQuantity } = label;
  if (/nutrition facts/i.test(text)) return false;
  const evidence = [name, catalogId, strength, form, directions, rxNumber, dispensedQuantity].filter(Boolean);
  return evidence.length >= 2 && (name ?? strength ?? directions) !== null;
}

/** Reads a pharmacy label. `photos` holds the recognized lines of each photo of it, in reading order. */
export function parseLabel(
  photos: readonly (readonly RecognizedLine[])[],
  catalogIndex: CatalogIndex | null,
): LabelResult {
  const text = photos.flatMap((lines) => lines.map((line) => line.text)).join('');
  if (text.length > MAX_TEXT_LENGTH) return TEXT_TOO_LONG;
  if (!/[\p{L}\d]{2}/u.test(text)) return { kind: 'noText' };
  const label = parsePhotos(photos.map(createLabelLines), catalogIndex);
  return isMedicationLabel(label, text) ? label : { kind: 'notLabel' };
}
