import { parseCatalogAsset } from './catalogAsset';
import { createCatalogEntry } from './catalogEntry';
import type { CatalogIndex } from './catalogMatch';
import { toSearchKey } from './searchKey';

export function createCatalogIndex(asset: unknown): CatalogIndex {
  const { records } = parseCatalogAsset(asset);
  const terms = records.flatMap((record) =>
    [record.name, record.labelName ?? record.name, ...(record.aliases ?? []), ...(record.synonyms ?? [])].map(
      (text) => ({ record, text, key: toSearchKey(text) }),
    ),
  );
  const termsByKey = new Map([...terms].reverse().map((term) => [term.key, term]));
  return {
    search: (query) => {
      const key = toSearchKey(query);
      const matches = terms.filter((term) => key !== '' && term.key.includes(key));
      return matches
        .filter((term, index) => matches[index - 1]?.record !== term.record)
        .slice(0, 20)
        .map(({ record, text }) => ({ ...createCatalogEntry(record, text), isCorrection: false }));
    },
    findByName: (name) => {
      const term = termsByKey.get(toSearchKey(name));
      return term ? createCatalogEntry(term.record, term.text) : null;
    },
  };
}
