import type { MedicationForm, MedicationRoute } from '../medication/forms';
import type { ParsedDirections } from './parsedDirections';
import type { TextTooLong } from './textLimit';

/** Identifies `photos[photoIndex][lineIndex]` in the argument of `parseLabel`. */
export interface LineReference {
  photoIndex: number;
  lineIndex: number;
}

export interface LabelField<Value> {
  /** Ready to display and store. */
  value: Value;
  sourceLines: LineReference[];
}

export interface NameField extends LabelField<string> {
  /** The name as it was recognized. */
  printedText: string;
  /** `corrected` and `completed` names come from the catalog and must be presented as suggestions. */
  match: 'exact' | 'corrected' | 'completed' | 'unlisted';
}

export interface StrengthField extends LabelField<string> {
  /** True when the catalog lists strengths for this medication and `value` is not among them. */
  isUnlisted: boolean;
  /** True when the unit is garbled or cut off, and is the only one that the catalog lists with that number. */
  isUnitInferred: boolean;
  listedStrengths: string[];
}

export interface DirectionsField extends LabelField<string> {
  /** True when part of the directions is, or may be, out of view. */
  isCutOff: boolean;
}

export interface ParsedLabel {
  kind: 'label';
  name: NameField | null;
  catalogId: string | null;
  strength: StrengthField | null;
  form: MedicationForm | null;
  route: MedicationRoute | null;
  directions: DirectionsField | null;
  /** The count in the bottle, never a dose. */
  dispensedQuantity: LabelField<number> | null;
  rxNumber: LabelField<string> | null;
  /** `unsupported` when the directions are missing, cut off or not fully understood. */
  parsedDirections: ParsedDirections;
  /** True when the name or the directions are cut off, so that a photo of the other side would help. */
  isCutOff: boolean;
}

export type LabelResult = ParsedLabel | { kind: 'noText' } | { kind: 'notLabel' } | TextTooLong;
