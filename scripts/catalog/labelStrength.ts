import { getForm, getRoute } from './doseForm';
import type { Component, ParsedProduct } from './productName';

/** A label's unit, and the factor that converts RxNorm's amount to it. */
interface LabelUnit {
  factor: number;
  suffix: string;
}

const MAX_COMPONENT_COUNT = 4;
const MAX_SINGLE_DOSE_VOLUME_ML = 5;
const RXNORM_SIGNIFICANT_DIGITS = 3;
const MAX_TWO_DIGIT_ERROR = 0.005;
const VITAMIN_D_UNITS_PER_MG = 40_000;

const VITAMIN_D = /^(chole|ergo)calciferol/;
const LABELED_IN_MCG = /^(levothyroxine|liothyronine|vitamin B12|biotin|fentanyl|selenium|chromium)/;
const LABELED_IN_MCG_BELOW_1_MG =
  /^(folic acid|misoprostol|linaclotide|digoxin|dofetilide|buprenorphine|vitamin K|(chole|ergo)calciferol)/;
const NASAL_LABELED_IN_PERCENT = /^(oxymetazoline|phenylephrine|sodium chloride|xylometazoline)/;
const SINGLE_DOSE_SPRAY = /^naloxone/;
const LABELED_PER_15_ML = /^(lactulose|potassium chloride|hydrocodone bitartrate|bismuth|magnesium hydroxide)/;
const LABELED_PER_1_ML =
  /^(alprazolam|aripiprazole|cannabidiol|(chole|ergo)calciferol|clobazam|cyclosporine|digoxin|enalapril|furosemide|haloperidol|lacosamide|levetiracetam|levothyroxine|lisinopril|lorazepam|oseltamivir|risperidone|sertraline|simethicone|sirolimus|vitamin B12)/;

const MG: LabelUnit = { factor: 1, suffix: ' mg' };
const MCG: LabelUnit = { factor: 1000, suffix: ' mcg' };
const GRAMS: LabelUnit = { factor: 0.001, suffix: ' g' };
const FIXED_UNITS: Record<string, LabelUnit | undefined> = {
  MEQ: { factor: 1, suffix: ' mEq' },
  UNT: { factor: 1, suffix: ' units' },
  'UNT/ML': { factor: 1, suffix: ' units/mL' },
  'UNT/MG': { factor: 1000, suffix: ' units/g' },
  'UNT/ACTUAT': { factor: 1, suffix: ' units/actuation' },
  'MG/MG': { factor: 100, suffix: '%' },
};

function hasSubstance({ components }: ParsedProduct, pattern: RegExp): boolean {
  return components.some(({ substance }) => pattern.test(substance));
}

function divideBy(unit: LabelUnit, count: number, denominator: string): LabelUnit {
  return { factor: unit.factor * count, suffix: `${unit.suffix}/${denominator}` };
}

/** `milligrams` is the amount that the label will show. Combinations share one unit, which is mg. */
function getMassUnit(product: ParsedProduct, milligrams: number): LabelUnit {
  if (product.components.length > 1) return MG;
  if (hasSubstance(product, LABELED_IN_MCG) || milligrams < 0.05) return MCG;
  if (hasSubstance(product, LABELED_IN_MCG_BELOW_1_MG) && milligrams < 1) return MCG;
  return milligrams >= 3000 ? GRAMS : MG;
}

/** Nebulizer vials hold 3 mL. The 5 mg/mL concentrate comes in a bottle. */
function isAlbuterolVial(product: ParsedProduct): boolean {
  const isDilute = product.components.every(({ amount }) => amount < 1);
  return product.doseForm === 'Inhalation Solution' && isDilute && hasSubstance(product, /^(lev)?albuterol/);
}

function getLabelVolumeMl(product: ParsedProduct): number {
  const { doseForm, quantity } = product;
  if (getRoute(doseForm) === 'nasal' && hasSubstance(product, SINGLE_DOSE_SPRAY)) return 0.1;
  if (isAlbuterolVial(product)) return 3;
  if (getRoute(doseForm) === 'oral') {
    if (hasSubstance(product, LABELED_PER_1_ML)) return 1;
    return hasSubstance(product, LABELED_PER_15_ML) ? 15 : 5;
  }
  // A pen holds many doses, so its total content could be mistaken for one dose.
  const isSingleDose = /^(Auto-Injector|Prefilled Syringe|Injection)$/.test(doseForm) && quantity?.unit === 'ML';
  return isSingleDose && quantity.amount <= MAX_SINGLE_DOSE_VOLUME_ML ? quantity.amount : 1;
}

function getConcentrationUnit(product: ParsedProduct, { amount, unit }: Component): LabelUnit {
  const isLabeledInPercent =
    /Cream|Ointment|Mouthwash|Mucous|Gel/.test(product.doseForm) ||
    ['topical', 'eye', 'ear'].includes(getRoute(product.doseForm)) ||
    (getRoute(product.doseForm) === 'nasal' && hasSubstance(product, NASAL_LABELED_IN_PERCENT));
  if (unit === 'MG/ML' && isLabeledInPercent) return { factor: 0.1, suffix: '%' };
  const volumeMl = getLabelVolumeMl(product);
  const numerator = unit === 'MG/ML' ? getMassUnit(product, amount * volumeMl) : { factor: 1, suffix: ' mEq' };
  return divideBy(numerator, volumeMl, volumeMl === 1 ? 'mL' : `${volumeMl} mL`);
}

function getReleaseRateUnit(product: ParsedProduct): LabelUnit | undefined {
  // These are labeled with their total content, which the name does not give.
  if (/Intrauterine|Implant/.test(product.doseForm)) return undefined;
  if (hasSubstance(product, /^(fentanyl|buprenorphine)/)) return divideBy(MCG, 1, 'hr');
  if (hasSubstance(product, /^scopolamine/)) return divideBy(MG, 72, '3 days');
  const { quantity } = product;
  const isWornAllDay = quantity?.unit === 'DAY' || (quantity?.unit === 'HR' && quantity.amount >= 24);
  return isWornAllDay && !hasSubstance(product, /^nitroglycerin/) ? divideBy(MG, 24, 'day') : divideBy(MG, 1, 'hr');
}

function getActuationUnit({ components, doseForm }: ParsedProduct): LabelUnit {
  if (getForm(doseForm) !== 'inhaler' && getRoute(doseForm) !== 'nasal') return divideBy(MG, 1, 'actuation');
  return components.every(({ amount }) => amount < 1) ? MCG : MG;
}

function getLabelUnit(product: ParsedProduct, component: Component): LabelUnit | undefined {
  switch (component.unit) {
    case 'MG':
      return getMassUnit(product, component.amount);
    case 'MG/ML':
    case 'MEQ/ML':
      return getConcentrationUnit(product, component);
    case 'MG/HR':
      return getReleaseRateUnit(product);
    case 'MG/ACTUAT':
      return getActuationUnit(product);
    default:
      return FIXED_UNITS[component.unit];
  }
}

/** Removes floating-point error. */
function roundNoise(value: number): number {
  return Number(value.toPrecision(10));
}

function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/**
 * RxNorm divides a label's amount by its volume or duration and rounds to three digits (20 mEq/15 mL is 1.33 MEQ/ML).
 * Returns the roundest number within that rounding error. A change of unit prefix alone is exact.
 */
function convertAmount(amount: number, factor: number): number {
  const exactValue = roundNoise(amount * factor);
  if (Number.isInteger(roundNoise(Math.log10(factor)))) return exactValue;
  // Some concentrations have only two digits: 10 mg/15 mL is 0.67 MG/ML, and 2.5 mg/3 mL is 0.83 MG/ML.
  const roundestValue = [roundToDigits(exactValue, 1), roundToDigits(exactValue * 2, 1) / 2].find(
    (value) => roundNoise(Math.abs(exactValue / value - 1)) <= MAX_TWO_DIGIT_ERROR,
  );
  if (roundestValue !== undefined) return roundestValue;

  const lastDigitValue = 10 ** (Math.floor(Math.log10(amount)) + 1 - RXNORM_SIGNIFICANT_DIGITS);
  const maxError = roundNoise((lastDigitValue / 2) * factor);
  const multipleOfFive = roundToDigits(exactValue * 2, 2) / 2;
  const candidates = [roundToDigits(exactValue, 2), multipleOfFive, roundToDigits(exactValue, 3)];
  return candidates.find((value) => roundNoise(Math.abs(value - exactValue)) <= maxError) ?? exactValue;
}

function formatVitaminDUnits({ components: [component, ...others] }: ParsedProduct): string {
  if (component?.unit !== 'MG' || others.length > 0 || !VITAMIN_D.test(component.substance)) return '';
  return ` (${roundNoise(component.amount * VITAMIN_D_UNITS_PER_MG)} units)`;
}

/** Returns the strength as pharmacy labels print it, in the order of `product.components`, or '' when unsure. */
export function formatLabelStrength(product: ParsedProduct): string {
  if (product.components.length > MAX_COMPONENT_COUNT) return '';
  const parts = product.components.map((component) => {
    const unit = getLabelUnit(product, component);
    return unit && { value: convertAmount(component.amount, unit.factor), suffix: unit.suffix };
  });
  if (!parts.every((part) => part !== undefined)) return '';
  const suffix = parts[0]?.suffix ?? '';
  if (parts.some((part) => part.suffix !== suffix))
    return parts.map((part) => `${part.value}${part.suffix}`).join(', ');
  return `${parts.map((part) => part.value).join('-')}${suffix}${formatVitaminDUnits(product)}`;
}
