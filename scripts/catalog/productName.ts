export interface Component {
  /** The ingredient as the product names it, usually with its salt: "metformin hydrochloride". */
  substance: string;
  amount: number;
  /** As RxNorm writes it: "MG", "MG/ML", "UNT". */
  unit: string;
}

export interface ParsedProduct {
  components: Component[];
  doseForm: string;
  brandName: string | null;
  /** The leading quantity, such as the 24 HR of an extended-release tablet or the 0.5 ML of a syringe. */
  quantity: { amount: number; unit: string } | null;
}

interface ParsedPack {
  name: string;
  /** The distinct products in the pack, without the placebo and iron tablets of a contraceptive. */
  products: ParsedProduct[];
}

const PRODUCT_PATTERN = /^([^[]* [\d.]+ [A-Z%][A-Z/-]*) ([A-Z][a-z][^[]*?)(?: \[(.+)\])?$/;
const QUANTITY_PATTERN = /^(?:.*? )?([\d.]+) (ML|HR|DAY|ACTUAT|MG) (?!Dose|\/)(.+ [\d.]+ \S+)$/;
const COMPONENT_PATTERN = /^(.+) ([\d.]+) (\S+)$/;
const PACK_PATTERN = /^\{(.+)\} Pack \[(.+)\]$/;
const PLACEBO_PATTERN = /^(inert ingredients|ferrous (fumarate|bisglycinate)) /;

function parseComponent(text: string): Component | null {
  const [, substance, amount, unit] = COMPONENT_PATTERN.exec(text) ?? [];
  return substance && unit ? { substance, amount: Number(amount), unit } : null;
}

/** Parses a normalized name such as "24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet [Glumetza]". */
export function parseProductName(name: string): ParsedProduct | null {
  const [, componentsText, doseForm, brandName = null] = PRODUCT_PATTERN.exec(name) ?? [];
  if (!componentsText || !doseForm) return null;
  const [firstText = '', ...otherTexts] = componentsText.split(' / ');
  const [, amount, unit, firstComponentText = firstText] = QUANTITY_PATTERN.exec(firstText) ?? [];
  const components = [firstComponentText, ...otherTexts].map(parseComponent);
  if (!components.every((component) => component !== null)) return null;
  return { components, doseForm, brandName, quantity: unit ? { amount: Number(amount), unit } : null };
}

/** Parses a name such as "{21 (A 1 MG Oral Tablet) / 7 (inert ingredients 1 MG Oral Tablet) } Pack [Brand]". */
export function parsePackName(name: string): ParsedPack | null {
  const [, contents, packName] = PACK_PATTERN.exec(name) ?? [];
  if (!contents || !packName) return null;
  const productNames = contents.replace(/^\d+ \(|\) $/g, '').split(/\) \/ \d+ \(/);
  const products = [...new Set(productNames)].filter((text) => !PLACEBO_PATTERN.test(text)).map(parseProductName);
  return { name: packName, products: products.every((product) => product !== null) ? products : [] };
}
