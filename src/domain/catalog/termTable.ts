import type { CatalogAsset, CatalogRecord } from './catalogAsset';
import { normalizeText } from './searchKey';

/**
 * A term is one text that finds a record: its name, label name, synonym or alias. The arrays are parallel and in rank
 * order, so a lower term index means a more common medication.
 */
export interface TermTable {
  records: CatalogRecord[];
  texts: string[];
  /** The normalized words of each text, separated by spaces. */
  phrases: string[];
  /** Each phrase without its spaces. */
  keys: string[];
  /** The number of leading terms that belong to common names. */
  commonCount: number;
}

export function createTermTable(asset: CatalogAsset): TermTable {
  const records: CatalogRecord[] = [];
  const texts: string[] = [];
  let commonCount = 0;
  asset.records.forEach((record, recordIndex) => {
    texts.push(record.name);
    if (record.labelName) texts.push(record.labelName);
    if (record.synonyms) texts.push(...record.synonyms);
    if (record.aliases) texts.push(...record.aliases);
    while (records.length < texts.length) records.push(record);
    if (recordIndex < asset.commonCount) commonCount = texts.length;
  });
  // One pass over the joined texts is several times faster than one pass for each text.
  const joinedPhrases = normalizeText(texts.join('\n'));
  const keys = joinedPhrases.replaceAll(' ', '').split('\n');
  return { records, texts, phrases: joinedPhrases.split('\n'), keys, commonCount };
}
