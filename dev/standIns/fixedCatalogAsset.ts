import type { CatalogAsset, CatalogRecord } from '../../src/domain/catalog/catalogAsset';

const records: CatalogRecord[] = [
  { ui: '83367', name: 'atorvastatin', products: '~|tablet|oral|10 mg;20 mg;40 mg;80 mg' },
  { ui: '10582', name: 'levothyroxine', products: '~|tablet|oral|25 mcg;50 mcg;75 mcg;88 mcg;100 mcg' },
  { ui: '6809', name: 'metformin', products: '~|tablet|oral|500 mg;850 mg;1000 mg\n~ ER|tablet|oral|500 mg;750 mg' },
  { ui: '29046', name: 'lisinopril', products: '~|tablet|oral|2.5 mg;5 mg;10 mg;20 mg;40 mg' },
  { ui: '17767', name: 'amlodipine', products: '~|tablet|oral|2.5 mg;5 mg;10 mg' },
  {
    ui: '6918',
    name: 'metoprolol',
    aliases: ['metoprolol succinate', 'metoprolol tartrate'],
    products: '~ tartrate|tablet|oral|25 mg;50 mg;100 mg\n~ succinate ER|tablet|oral|25 mg;50 mg;100 mg',
  },
  { ui: '435', name: 'albuterol', products: '~|inhaler|inhaled|90 mcg' },
  { ui: '7646', name: 'omeprazole', products: '~ DR|capsule|oral|10 mg;20 mg;40 mg' },
  { ui: '25480', name: 'gabapentin', products: '~|capsule|oral|100 mg;300 mg;400 mg' },
  { ui: '36437', name: 'sertraline', products: '~|tablet|oral|25 mg;50 mg;100 mg' },
  { ui: '161', name: 'acetaminophen', products: '~|tablet|oral|325 mg;500 mg\n~|liquid|oral|160 mg/5 mL' },
  { ui: '5640', name: 'ibuprofen', products: '~|tablet|oral|200 mg;400 mg;600 mg;800 mg\n~|liquid|oral|100 mg/5 mL' },
  { ui: '723', name: 'amoxicillin', products: '~|capsule|oral|250 mg;500 mg\n~|liquid|oral|250 mg/5 mL;400 mg/5 mL' },
  { ui: '8640', name: 'prednisone', products: '~|tablet|oral|5 mg;10 mg;20 mg' },
  { ui: '11289', name: 'warfarin', products: '~|tablet|oral|1 mg;2 mg;2.5 mg;5 mg' },
  { ui: '43611', name: 'latanoprost', products: '~|drops|eye|0.005%' },
  {
    ui: '2418',
    name: 'cholecalciferol',
    synonyms: ['vitamin D3'],
    products: '~|capsule|oral|25 mcg (1000 units);50 mcg (2000 units)',
  },
  { ui: '103990', name: 'carbidopa / levodopa', products: '~|tablet|oral|10-100 mg;25-100 mg;25-250 mg' },
  { ui: '202433', name: 'Tylenol', ingredient: 'acetaminophen', products: '~|tablet|oral|325 mg;500 mg' },
  { ui: '153165', name: 'Lipitor', ingredient: 'atorvastatin', products: '~|tablet|oral|10 mg;20 mg;40 mg;80 mg' },
  { ui: '1364436', name: 'Eliquis', ingredient: 'apixaban', products: '~|tablet|oral|2.5 mg;5 mg' },
  { ui: '6711', name: 'melatonin', products: '~|tablet|oral|3 mg;5 mg' },
];

/** A small catalog with real RxNorm identifiers, for the preview's fixed catalog and for tests. */
export const FIXED_CATALOG_ASSET: CatalogAsset = { releaseDate: '2026-11-02', commonCount: records.length, records };
