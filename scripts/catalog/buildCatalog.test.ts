import { createCatalogIndex } from '../../src/domain/catalog/createCatalogIndex';
import { buildCatalog } from './buildCatalog';
import { parseCommonNames } from './commonNames';
import type { Concept } from './rxnormFile';

type Row = [Concept['termType'], string];

function build(rows: Row[], commonNamesText = '', isCommonOnly = false) {
  const concepts = rows.map(([termType, name], index) => ({ rxcui: String(index + 1), termType, name }));
  return buildCatalog(concepts, { commonNames: parseCommonNames(commonNamesText), isCommonOnly });
}

function findEntry(name: string, rows: Row[], commonNamesText = '') {
  return createCatalogIndex({ releaseDate: null, ...build(rows, commonNamesText) }).findByName(name);
}

function listProducts(name: string, rows: Row[], commonNamesText = '') {
  return findEntry(name, rows, commonNamesText)?.products.map((product) =>
    `${product.name} ${product.strength}`.trim(),
  );
}

const NORCO: Row[] = [
  ['IN', 'acetaminophen'],
  ['IN', 'hydrocodone'],
  ['MIN', 'acetaminophen / hydrocodone'],
  ['BN', 'Norco'],
  ['SBD', 'acetaminophen 325 MG / hydrocodone bitartrate 5 MG Oral Tablet [Norco]'],
];

it('ranks the common names first, in the order of the list', () => {
  const { records, commonCount } = build(NORCO, 'Norco\nhydrocodone');

  expect(records.slice(0, commonCount).map(({ name }) => name)).toEqual(['Norco', 'hydrocodone']);
});

it('keeps only the common names when isCommonOnly is true', () => {
  expect(build(NORCO, 'Norco', true).records).toHaveLength(1);
});

it('reports a common name that the release lacks', () => {
  expect(build(NORCO, 'Norco\nVicodin').missingNames).toEqual(['Vicodin']);
});

it("orders a brand's strength like its displayed ingredients", () => {
  expect(findEntry('Norco', NORCO, 'hydrocodone / acetaminophen')).toMatchObject({
    ingredientName: 'Hydrocodone / acetaminophen',
    products: [{ strength: '5-325 mg' }],
  });
});

it("keeps RxNorm's order for a combination that is not in the list", () => {
  expect(listProducts('hydrocodone / acetaminophen', NORCO)).toEqual(['Acetaminophen / hydrocodone 325-5 mg']);
});

it("omits an ingredient's only salt", () => {
  const products = listProducts('metformin', [
    ['IN', 'metformin'],
    ['SCD', 'Osmotic 24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet'],
    ['SCD', 'metformin hydrochloride 850 MG Oral Tablet'],
  ]);

  expect(products).toEqual(['Metformin 850 mg', 'Metformin ER 500 mg']);
});

it('names the salt when an ingredient has several', () => {
  const products = listProducts('metoprolol', [
    ['IN', 'metoprolol'],
    ['SCD', 'metoprolol tartrate 25 MG Oral Tablet'],
    ['SCD', '24 HR metoprolol succinate 25 MG Extended Release Oral Tablet'],
  ]);

  expect(products).toEqual(['Metoprolol tartrate 25 mg', 'Metoprolol succinate ER 25 mg']);
});

it('tells 12-hour from 24-hour release', () => {
  const products = listProducts('bupropion', [
    ['IN', 'bupropion'],
    ['SCD', '12 HR bupropion hydrochloride 150 MG Extended Release Oral Tablet'],
    ['SCD', '24 HR bupropion hydrochloride 150 MG Extended Release Oral Tablet'],
  ]);

  expect(products).toEqual(['Bupropion ER (12 hour) 150 mg', 'Bupropion ER (24 hour) 150 mg']);
});

it('adds up mixed amphetamine salts', () => {
  const salts = [
    'amphetamine aspartate',
    'amphetamine sulfate',
    'dextroamphetamine saccharate',
    'dextroamphetamine sulfate',
  ];

  const products = listProducts('Adderall', [
    ['IN', 'amphetamine'],
    ['IN', 'dextroamphetamine'],
    ['BN', 'Adderall'],
    ['SBD', `${salts.map((salt) => `${salt} 2.5 MG`).join(' / ')} Oral Tablet [Adderall]`],
  ]);

  expect(products).toEqual(['Adderall 10 mg']);
});

it('does not list a salt under its counter-ion', () => {
  const products = listProducts('lithium', [
    ['IN', 'lithium'],
    ['SCD', 'lithium orotate 5 MG Oral Capsule'],
  ]);

  expect(products).toEqual([]);
});

it('gives a pack the strength of its only active tablet', () => {
  const contents = '21 (norethindrone 0.35 MG Oral Tablet) / 7 (inert ingredients 1 MG Oral Tablet)';

  expect(listProducts('Example', [['BPCK', `{${contents} } Pack [Example 28 Day]`]])).toEqual(['Example 0.35 mg']);
});

it('omits a pack that has the name of a brand', () => {
  const { records } = build([
    ['BN', 'Ingrezza'],
    ['BPCK', '{7 (valbenazine 40 MG Oral Capsule [Ingrezza]) } Pack [Ingrezza]'],
  ]);

  expect(records.map(({ ui }) => ui)).toEqual(['1']);
});

it('gives a pack of different tablets no strength', () => {
  const contents = '20 (nirmatrelvir 150 MG Oral Tablet) / 10 (ritonavir 100 MG Oral Tablet)';

  expect(listProducts('Paxlovid', [['BPCK', `{${contents} } Pack [Paxlovid 5-Day]`]])).toEqual(['Paxlovid']);
});
