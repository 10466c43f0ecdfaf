import { capitalize } from '../../text/phrases';
import { isUpperCase } from '../labelLine';
import { createWordSet } from '../spelling';

export const RELEASE_MARKERS = createWordSet('er xr xl sr cr dr ec la cd odt ir sa sl');

export const SALTS = createWordSet(`
  hcl hci hydrochloride hbr hydrobromide sodium sod na potassium pot calcium magnesium mag besylate bes maleate mesylate
  tartrate tart succinate succ sulfate sulf fumarate citrate acetate phosphate phos hyclate hyc monohydrate mono oxalate
  propionate prop acetonide acet pamoate pam medoxomil axetil bisulfate dihydrochloride bromide valerate micro hfa`);

export const FORM_WORDS = createWordSet(`
  tablet tablets tab tabs tb capsule capsules cap caps caplet caplets softgel softgels syrup solution soln sol suspension
  susp liquid liq elixir cream crm ointment oint gel lotion patch patches inhaler inh spray drops injection inj pen oral
  ophthalmic ophth opth oph otic nasal topical chewable chew usp coated powder suppository suppositories`);

/** Generic manufacturers' prefixes, as Canadian labels print them. */
export const MANUFACTURER_PREFIXES = createWordSet(
  'apo teva sandoz myl mylan pms jamp novo ratio auro mint mar act ran taro riva sanis gen nat ach',
);

const ACRONYMS = createWordSet('dm ds hctz hfa apap smx smz tmp pm cf ac hc np fe k d b c e');
const MIN_NAME_WORD_LENGTH = 4;

function isNameToken(token: string): boolean {
  return /^[a-z][a-z/&.'-]*$|^[a-z]-?\d{1,2}$|^[a-z0-9]{0,2}[a-z]{3}[a-z015]*$|^\/$|^#\d$/i.test(token);
}

export function isQualifier(word: string): boolean {
  const key = word.toLowerCase();
  return RELEASE_MARKERS.has(key) || SALTS.has(key) || ACRONYMS.has(key);
}

/** Removes the recognizer's stray characters, which are short or differ in case from an upper-case name. */
function removeStrayWords(words: string[]): string[] {
  const isUpperCaseName = words.some((word) => word.length > MIN_NAME_WORD_LENGTH && isUpperCase(word));
  const styledWords = words.filter(
    (word) => !isUpperCaseName || !/[a-z]{2}|^[a-z]$/.test(word) || SALTS.has(word.toLowerCase()),
  );
  const startIndex = styledWords.findIndex(
    (word) => word.length >= MIN_NAME_WORD_LENGTH || /^(?:NP|VIT|SMZ|SMX|TRI)$/i.test(word),
  );
  return startIndex === -1 ? [] : styledWords.slice(startIndex);
}

/** Returns the runs of words in `text` that could be a medication's name, without dosage forms. */
export function listNameRuns(text: string): string[][] {
  const runs: string[][] = [[]];
  const spacedText = text.replace(/extended[ -]release/i, 'ER').replace(/delayed[ -]release/i, 'DR');
  for (const rawToken of spacedText.split(' ')) {
    const token = rawToken.replace(/^[^a-z0-9/#]{1,3}|[,.;|!'’”)-]{1,3}$/gi, '');
    if (FORM_WORDS.has(token.toLowerCase())) continue;
    if (isNameToken(token)) runs.at(-1)?.push(token);
    else runs.push([]);
  }
  return runs.map(removeStrayWords).filter((words) => words.length > 0 && !words.every(isQualifier));
}

function formatNameWord(word: string): string {
  if (word === 'hcl' || word === 'hci') return 'HCl';
  if (word === 'hbr') return 'HBr';
  return RELEASE_MARKERS.has(word) || ACRONYMS.has(word) ? word.toUpperCase() : word;
}

/** Returns "Metformin HCl ER" for "METFORMIN HCL ER" or "metFORMIN HCl ER". */
export function formatName(name: string): string {
  return capitalize(name.toLowerCase().replace(/[a-z]+/g, formatNameWord));
}
