import fc from 'fast-check';
import { createPickedFile } from '../../dev/standIns/pickedFile';
import { inspectBackup } from '../../src/actions/backup/inspectBackup';
import { eraseAllData } from '../../src/actions/eraseAllData';
import { BackupError } from '../../src/domain/backup/backupErrors';
import { addSmallHousehold, createBackupBytes, readAllData, restoreBytes } from '../backupBuilders';
import { createTestServices } from '../createTestServices';
import { addRandomHousehold } from './randomHousehold';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

it.each(SEEDS)('back up, erase and restore returns equal data for random household %i', async (seed) => {
  const services = createTestServices();
  await addRandomHousehold(services, seed);
  const data = await readAllData(services);

  const bytes = await createBackupBytes(services);
  await eraseAllData(services);
  await restoreBytes(services, bytes);

  expect(await readAllData(services)).toEqual(data);
});

describe('a corrupted backup', () => {
  let bytes;
  let data;

  beforeAll(async () => {
    const services = createTestServices();
    await addSmallHousehold(services);
    bytes = await createBackupBytes(services);
    data = await readAllData(services);
  });

  it('is refused when it is cut at any length', async () => {
    for (let byteCount = 0; byteCount < bytes.length; byteCount += 7) {
      await expect(inspectBackup(createPickedFile(bytes.slice(0, byteCount)))).rejects.toThrow(BackupError);
    }
  });

  it('is refused with a cause, or restores the same data, when any byte is changed', async () => {
    const services = createTestServices();
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (offset, mask) =>
      restoreBytes(services, bytes.with(offset, bytes[offset] ^ mask)).then(
        async () => expect(await readAllData(services)).toEqual(data),
        (error) => expect(error).toBeInstanceOf(BackupError),
      ),
    );

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
