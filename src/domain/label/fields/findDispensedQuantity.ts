import type { LabelLine } from '../labelLine';
import type { LabelField } from '../parsedLabel';

/** The second group is the rest of a number that the recognizer split, as in "1 18". */
const AMOUNT = String.raw`(\d{1,4}(?:\.\d{1,3})?)(?![\d/-])( \d\d(?![\d/.-]| ?(?:day|g|ml|ds|ref)))?`;
const CAPTION = String.raw`\b(?:[qo0g]ty|quantity|quant?|qnty|disp(?:ense)?(?! ?#\d{4}))(?: (?:filled|dispensed))?[ .:;#]{0,4}`;

const CAPTIONED = new RegExp(CAPTION + AMOUNT, 'i');
const CAPTION_ALONE = new RegExp(`${CAPTION}$`, 'i');
/** "QTY" is often recognized as two or three other letters that end in y or v. */
const GARBLED_CAPTION = new RegExp(
  String.raw`^(?:\S{1,2} ){0,2}\W{0,2}(?!by|may|day|hwy)[a-z]{1,2}[yv][ .:;]{0,3}${AMOUNT}`,
  'i',
);
const COUNT_WITH_FORM =
  /^\W{0,3}#? ?(\d{2,4}) (?:tabs?|tablets|caps?|capsules|ea)\b(?! (?:by|every|daily|per|in|a)\b)/i;
const NUMBER_SIGN = /(?:^|[a-z] )# ?(\d{1,3})(?: (?:tab|cap|ea)[a-z]*)?$/i;
const NUMBER_ALONE = /^(?:\D{1,4} ){0,2}\W{0,2}(\d{1,3})(?: \D{1,4}){0,2}$/;
const COUNT_BEFORE_NAME = /^(\d{2,3}) (?:(?:tabs?|caps?|ml|gm?) )?[a-z]{3}/i;

function readAmount(pattern: RegExp, line: LabelLine | undefined): LabelField<number> | null {
  const [, amount = '', rest = ''] = pattern.exec(line?.text.replace(/(?<=\d)O\b/, '0') ?? '') ?? [];
  const value = Number(amount.length === 1 ? amount + rest.trim() : amount);
  return line && value > 0 ? { value, sourceLines: line.sourceLines } : null;
}

interface Landmarks {
  nameLine: LabelLine | undefined;
  rxNumberLine: LabelLine | undefined;
}

/** `lines` must not include the directions, whose numbers are doses. */
export function findDispensedQuantity(
  lines: readonly LabelLine[],
  { nameLine, rxNumberLine }: Landmarks,
): LabelField<number> | null {
  const getLineAfter = (index: number): LabelLine | undefined => (index === -1 ? undefined : lines[index + 1]);
  const candidates = [
    ...lines.map((line) => readAmount(CAPTIONED, line)),
    readAmount(NUMBER_ALONE, getLineAfter(lines.findIndex(({ text }) => CAPTION_ALONE.test(text)))),
    ...lines.map((line) => readAmount(GARBLED_CAPTION, line)),
    ...lines.map((line) => readAmount(COUNT_WITH_FORM, line)),
    readAmount(COUNT_BEFORE_NAME, nameLine),
    readAmount(NUMBER_SIGN, nameLine),
    readAmount(NUMBER_ALONE, getLineAfter(lines.findIndex((line) => line === rxNumberLine))),
    ...lines.filter(({ text }) => text.startsWith('#')).map((line) => readAmount(NUMBER_SIGN, line)),
  ];
  return candidates.find((candidate) => candidate !== null) ?? null;
}

export function findDaysSupply(lines: readonly LabelLine[]): number | null {
  const pattern = /\bdays? supply: ?(\d{1,3})\b|\b(\d{1,3})[ -]days? supply/i;
  const [, captionedCount, leadingCount] = lines.map(({ text }) => pattern.exec(text)).find(Boolean) ?? [];
  return Number(captionedCount ?? leadingCount ?? 0) || null;
}
