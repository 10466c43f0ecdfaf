import { createMedicationInput } from '../../dev/samples/addHousehold';
import { logDoses } from '../../src/actions/doseActions';
import { eraseAllData } from '../../src/actions/eraseAllData';
import { deleteMedication } from '../../src/actions/medicationActions';
import { deletePerson } from '../../src/actions/personActions';
import { removeStaleFiles } from '../../src/actions/removeStaleFiles';
import { saveMedication } from '../../src/actions/saveMedication';
import { migrate } from '../../src/database/migrate';
import { MIGRATIONS } from '../../src/database/migrations';
import { addPhotoFile, addSmallHousehold, createBackupBytes, readAllData, restoreBytes } from '../backupBuilders';
import { addMedication, getDoses } from '../builders';
import { createTestServices, restartServices } from '../createTestServices';

const SQL_STATEMENTS = { getCount: 'getSqlStatementCount', injectFailure: 'failSqlStatement' };
const FILE_OPERATIONS = { getCount: 'getFileOperationCount', injectFailure: 'failFileOperation' };

/** Each takes the household, prepares what it needs, and returns the operation. */
const OPERATIONS = {
  'adding a medication':
    (services, { personId }) =>
    async () => {
      const sample = { details: { name: 'Warfarin', form: 'tablet' }, slots: [{ time: '18:00' }], ageDayCount: 0 };
      const input = createMedicationInput(services, personId, sample);
      await saveMedication(services, input, { supplyCount: 9, photos: [await addPhotoFile(services, 'new')] });
    },
  'editing a medication':
    (services, { medication, photos }) =>
    async () => {
      const { id, personId, schedule } = medication;
      const input = {
        id,
        personId,
        details: { ...medication, strength: '20 mg' },
        schedule,
        shouldFillEarlierDays: false,
      };
      await saveMedication(services, input, {
        supplyCount: 9,
        photos: [photos[1], await addPhotoFile(services, 'new')],
      });
    },
  'editing a medication and marking it as past':
    (services, { medication, photos }) =>
    async () => {
      const { id, personId, schedule } = medication;
      const details = { ...medication, notes: 'Stopped by Dr. Lee' };
      const input = { id, personId, details, schedule, shouldFillEarlierDays: false };
      await saveMedication(services, input, { photos: [photos[1]], shouldMarkPast: true });
    },
  async 'logging doses'(services, { personId }) {
    await addMedication(services, personId, { name: 'Metformin' });
    await addMedication(services, personId, { name: 'Warfarin' });
    const doses = await getDoses(services, '2027-01-14');
    return () => logDoses(services, doses, { status: 'taken' });
  },
  'deleting a medication':
    (services, { medication }) =>
    () =>
      deleteMedication(services, medication.id),
  'deleting a person':
    (services, { personId }) =>
    () =>
      deletePerson(services, personId),
  async restoring(services) {
    const otherPhone = createTestServices();
    await addSmallHousehold(otherPhone, 'Leo', 'Amoxicillin');
    const bytes = await createBackupBytes(otherPhone);
    return () => restoreBytes(services, bytes);
  },
  erasing: (services) => () => eraseAllData(services),
};

async function prepare(operationName) {
  const services = createTestServices();
  const runOperation = await OPERATIONS[operationName](services, await addSmallHousehold(services));
  return { services, runOperation };
}

/** Returns the data after a restart, with the number of photo files that the cleanup at start leaves. */
async function readStateAfterRestart(services) {
  const restartedServices = restartServices(services);
  await removeStaleFiles(restartedServices);
  return {
    data: await readAllData(restartedServices),
    photoFileCount: (await services.files.listFiles('photos')).length,
  };
}

describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
  const failureKinds = [['SQL statement', SQL_STATEMENTS]];
  if (operationName !== 'logging doses') failureKinds.push(['file operation', FILE_OPERATIONS]);

  it.each(failureKinds)('leaves all old or all new data when any %s fails', async (_, { getCount, injectFailure }) => {
    const oldState = await readStateAfterRestart((await prepare(operationName)).services);
    const control = await prepare(operationName);
    const initialCount = control.services.failures[getCount]();
    await control.runOperation();
    const stepCount = control.services.failures[getCount]() - initialCount;
    const newState = await readStateAfterRestart(control.services);
    expect(stepCount).toBeGreaterThan(0);
    expect(newState).not.toEqual(oldState);
    expect(newState.data.photo).not.toContainEqual(expect.objectContaining({ content: null }));

    for (let ordinal = 1; ordinal <= stepCount; ordinal++) {
      const { services, runOperation } = await prepare(operationName);
      services.failures[injectFailure](ordinal);

      const [{ status }] = await Promise.allSettled([runOperation()]);

      // An erasure also rejects when it leaves a file behind, by which time the database is gone.
      const expectedState = status === 'fulfilled' || operationName === 'erasing' ? newState : oldState;
      expect({ ordinal, ...(await readStateAfterRestart(services)) }).toEqual({ ordinal, ...expectedState });
    }
  });
});

describe('migrating', () => {
  const NEXT_MIGRATION = [
    "ALTER TABLE person ADD COLUMN nickname TEXT NOT NULL DEFAULT ''",
    'UPDATE person SET nickname = name',
    'DROP INDEX photo_by_medication',
  ];

  async function readSchemaAndPeople(sql) {
    const schema = await sql.execute('SELECT name, sql FROM sqlite_master');
    const people = schema.length === 0 ? [] : await sql.execute('SELECT * FROM person');
    return { version: await sql.execute('PRAGMA user_version'), schema, people };
  }

  it.each([
    ['an empty file', async () => {}, MIGRATIONS],
    ['a database with data', addSmallHousehold, [...MIGRATIONS, NEXT_MIGRATION]],
  ])('leaves %s unchanged when any statement fails', async (_, addData, migrations) => {
    const services = createTestServices();
    await addData(services);
    const sql = await services.sqlStorage.open();
    const oldState = await readSchemaAndPeople(sql);
    // Besides the pending statements: reading the version, BEGIN, writing the version and COMMIT.
    const statementCount = migrations.slice(oldState.version[0].user_version).flat().length + 4;

    for (let ordinal = 1; ordinal <= statementCount; ordinal++) {
      services.failures.failSqlStatement(ordinal);

      await expect(migrate(sql, migrations)).rejects.toThrow('Injected failure');

      expect(await readSchemaAndPeople(sql)).toEqual(oldState);
    }
    await migrate(sql, migrations);
    expect(await sql.execute('PRAGMA user_version')).toEqual([{ user_version: migrations.length }]);
  });
});
