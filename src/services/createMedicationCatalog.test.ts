import { createMedicationCatalog } from './createMedicationCatalog';

const ASSET = { releaseDate: '2026-11-02', commonCount: 1, records: [{ ui: '29046', name: 'lisinopril' }] };

it('does not load the asset before the first use', () => {
  const loadAsset = jest.fn(() => ASSET);

  createMedicationCatalog(loadAsset);

  expect(loadAsset).not.toHaveBeenCalled();
});

it('loads the asset once for several searches', async () => {
  const loadAsset = jest.fn(() => ASSET);
  const catalog = createMedicationCatalog(loadAsset);

  await catalog.search('lis');
  await catalog.search('lisi');

  expect(loadAsset).toHaveBeenCalledTimes(1);
});

it('loads again after a failure', async () => {
  const catalog = createMedicationCatalog(jest.fn().mockReturnValueOnce('corrupt').mockReturnValue(ASSET));

  await expect(catalog.search('lisi')).rejects.toThrow('Catalog asset');

  expect(await catalog.search('lisi')).toMatchObject([{ catalogId: '29046', name: 'Lisinopril' }]);
});

it('returns the release date', async () => {
  expect(await createMedicationCatalog(() => ASSET).getReleaseDate()).toBe('2026-11-02');
});
