import fc from 'fast-check';
import asset from '../../../assets/catalog/rxnorm-names.json';
import { createCatalogIndex } from './createCatalogIndex';

const index = createCatalogIndex(asset);
const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };

const searchNames = (query: string) => index.search(query).map(({ name }) => name);

describe('search', () => {
  it.each([
    ['lisi', 'Lisinopril'],
    ['  MÉTFORMIN  ', 'Metformin'],
    ['metformin er 500', 'Metformin'],
    ['Tylenol 500mg', 'Tylenol'],
    ['tylenol500mg', 'Tylenol'],
    ['Children’s Tylenol', 'Tylenol'],
    ['Toprol XL', 'Toprol'],
    ['klorcon', 'Klor-Con'],
    ['carbidopa-levodopa', 'Carbidopa / levodopa'],
    ['levodopa/carbidopa 25-100', 'Carbidopa / levodopa'],
    ['losartan potassium-HCTZ', 'Losartan / hydrochlorothiazide'],
    ['metoprolol succinate', 'Metoprolol'],
    ['vit D3 2000 IU', 'Vitamin D3'],
    ['vitamin B-12', 'Vitamin B12'],
    ['fish oil', 'Fish oil'],
    ['glargine', 'Insulin glargine'],
    ['Coumadin', 'Warfarin'],
    ['Sprintec', 'Sprintec'],
    ['Lantus SoloStar', 'Lantus'],
    ['Tylenol #3', 'Acetaminophen / codeine'],
    ['B complex', 'Vitamin B complex'],
  ])('finds "%s" as %s without a correction', (query, name) => {
    expect(index.search(query)[0]).toMatchObject({ name, isCorrection: false });
  });

  it.each([
    ['metfromin', 'Metformin'],
    ['lysinapril', 'Lisinopril'],
    ['sefalexin', 'Cephalexin'],
    ['zanax', 'Xanax'],
    ['amoxicilin 500 mg', 'Amoxicillin'],
    ['atorvsta', 'Atorvastatin'],
    ['tylenol sinus', 'Tylenol'],
  ])('suggests a correction of "%s" to %s', (query, name) => {
    expect(index.search(query)[0]).toMatchObject({ name, isCorrection: true });
  });

  it('names the alias through which another drug was found', () => {
    const aliases = index.search('tylenol').map(({ name, matchedAlias }) => [name, matchedAlias]);

    expect(aliases.slice(0, 2)).toEqual([
      ['Tylenol', undefined],
      ['Acetaminophen / codeine', 'Tylenol 3'],
    ]);
  });

  it.each(['multivitamin', 'prenatal vitamins', 'probiotics', 'birth control', 'water pill'])(
    'suggests no other drug for "%s", which RxNorm lacks',
    (query) => {
      expect(searchNames(query)).toEqual([]);
    },
  );

  it('ranks names with the same prefix by how common they are', () => {
    expect(searchNames('met').slice(0, 2)).toEqual(['Metformin', 'Metoprolol']);
  });

  it('offers no similar name beside an exact one', () => {
    expect(searchNames('hydroxyzine')).toEqual(['Hydroxyzine']);
  });

  it('does not read a trailing release marker as the start of another ingredient', () => {
    const records = [
      { ui: '1', name: 'ertugliflozin / metformin' },
      { ui: '2', name: 'metformin' },
    ];

    const [match] = createCatalogIndex({ releaseDate: null, commonCount: 2, records }).search('metformin er');

    expect(match?.name).toBe('Metformin');
  });

  it('shows the ingredient of a brand', () => {
    expect(index.search('eliquis')[0]).toMatchObject({ kind: 'brand', ingredientName: 'Apixaban' });
  });

  it('gives a synonym the identifier and RxNorm name of its ingredient', () => {
    expect(index.search('vitamin d3')[0]).toMatchObject({ catalogId: '2418', ingredientName: 'Cholecalciferol' });
  });

  it.each(['', '   ', '%_\\', '💊', 'qqqqwwww', '500 mg', 'metformin '.repeat(100_000)])(
    'returns nothing for text that names no medication (%#)',
    (query) => {
      expect(index.search(query)).toEqual([]);
    },
  );

  it('returns at most 20 distinct entries for arbitrary text', () => {
    const query = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z0-9 /-]{0,12}$/));

    fc.assert(
      fc.property(query, (text) => {
        const ids = index.search(text).map(({ catalogId }) => catalogId);
        return ids.length <= 20 && new Set(ids).size === ids.length;
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts an exact name first, in any case and with stray spaces', () => {
    fc.assert(
      fc.property(fc.constantFrom(...asset.records), fc.boolean(), ({ ui, name }, isUpperCase) => {
        const query = ` ${isUpperCase ? name.toUpperCase() : name} `;
        expect(index.search(query)[0]).toMatchObject({ catalogId: ui, isCorrection: false });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findByName', () => {
  it('ignores case, punctuation and the order of ingredients', () => {
    expect(index.findByName('ACETAMINOPHEN-HYDROCODONE')?.name).toBe('Hydrocodone / acetaminophen');
  });

  it.each(['metfor', 'metfromin', ''])('returns null for "%s", which is not a whole name', (name) => {
    expect(index.findByName(name)).toBeNull();
  });
});

describe('the committed asset', () => {
  it('has at least 800 names', () => {
    expect(asset.records.length).toBeGreaterThanOrEqual(800);
  });

  it.each([
    ['metformin', 'Metformin ER', '500 mg', 'tablet', 'oral'],
    ['metoprolol', 'Metoprolol succinate ER', '25 mg', 'tablet', 'oral'],
    ['levothyroxine', 'Levothyroxine', '50 mcg', 'tablet', 'oral'],
    ['amoxicillin', 'Amoxicillin', '400 mg/5 mL', 'liquid', 'oral'],
    ['latanoprost', 'Latanoprost', '0.005%', 'drops', 'eye'],
    ['Percocet', 'Percocet', '5-325 mg', 'tablet', 'oral'],
    ['vitamin D3', 'Vitamin D3', '50 mcg (2000 units)', 'capsule', 'oral'],
    ['Paxlovid', 'Paxlovid', '', 'tablet', 'oral'],
  ])('offers %s as %s %s', (entryName, name, strength, form, route) => {
    expect(index.findByName(entryName)?.products).toContainEqual({ name, strength, form, route });
  });
});

it.each([
  [null, 'records'],
  [{ releaseDate: null, commonCount: 0, records: [] }, 'records'],
  [{ releaseDate: null, commonCount: 0, records: [{ ui: 1, name: 'a' }] }, 'records'],
  [{ releaseDate: null, records: [{ ui: '1', name: 'a' }] }, 'commonCount'],
  [{ releaseDate: 'soon', commonCount: 0, records: [{ ui: '1', name: 'a' }] }, 'releaseDate'],
])('rejects the malformed asset %j', (malformedAsset, fieldName) => {
  expect(() => createCatalogIndex(malformedAsset)).toThrow(fieldName);
});
