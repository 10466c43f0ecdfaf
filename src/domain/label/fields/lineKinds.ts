const CAPTION =
  /\b(?:rx|qty|quantity|re?fills?|ref left|prs[a-z]{2,4}|prescriber|prescribed by|rph|pharmacist|date|filled|discard (?:after|by)|use (?:before|by)|exp|expires?|ndc|din|m[fe][gr]|manufacturer|tel|phone|fax|orig|store ?#|days? supply|lot)\b|\bdr\b\.? [a-z]|\d{3}[-) .]{1,2}\d{3}[-.]\d{4}|\d{6}|\d\d?[/-]\d\d?[/-]\d\d|^\W{0,4}[a-z]{2,3}: ?\d+\W{0,3}$/i;
const ADDRESS =
  /\b[A-Z]{2},? \d{5}\b|^\W{0,4}\d{2,5} (?:[a-z.]{1,20} ){1,3}(?:st|street|ave|avenue|rd|road|blvd|hwy|lane|ln)\b/i;
const BRAND_REFERENCE =
  /substitut|generic (?:for|equiv|of)|equivalent|common brand|brand ?(?:name|:)|compare to|same as|\bsub(?:st)? for/i;
const MANUFACTURER = /^(?:\S{1,3} ){0,2}\W{0,2}(?:[mw][fe][gr]|manufacture[rd])\b/i;
const NOTICE =
  /\b(?:caution|warning|federal|important|information|pharmacy|walgreens|cvs|imprint(?:ed)?|keep out|reach of|side [12]|(?:round|oval|oblong)\b)|\bthis (?:is a|medic|drug)|^\W{0,4}may cause/i;

/** Returns true for a line with a captioned field, a date, a telephone number or an address. */
export function isFieldLine(text: string): boolean {
  return CAPTION.test(text) || ADDRESS.test(text);
}

export function isManufacturerLine(text: string): boolean {
  return MANUFACTURER.test(text);
}

/** Returns the index at which `text` starts to name the brand that a generic replaces, or -1. */
export function findBrandReference(text: string): number {
  return text.search(BRAND_REFERENCE);
}

/** Returns true for a warning, a pill description or a pharmacy's name. */
export function isNoticeLine(text: string): boolean {
  return NOTICE.test(text);
}
