import fc from 'fast-check';
import { addMedication, addPerson } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { deleteRecord, doseRecordTable } from './doseRecordRepository';
import { INTAKE_PERIOD_MS } from './migrations';
import { getSupplyBalances, supplyEventTable } from './supplyRepository';

const COUNTED_QUANTITY = 100;
const PERIOD_START = 690 * INTAKE_PERIOD_MS;

async function createMedication() {
  const services = createTestServices();
  const personId = await addPerson(services);
  const { id: medicationId } = await addMedication(services, personId);
  return { services, medicationId, personId };
}

function buildRecord({ medicationId, personId }, { id, takenAt, quantity }) {
  const facts = { slotId: null, date: '2026-09-01', time: '08:00', scheduledAt: 0, name: 'Warfarin', strength: '' };
  const status = takenAt === null ? 'missed' : 'taken';
  const outcome = { status, takenAt, utcOffsetMinutes: 0, note: '', updatedAt: 0 };
  return { ...facts, ...outcome, id, medicationId, personId, quantity, unit: 'tablet' };
}

function addCount(sql, { medicationId }, occurredAt) {
  const count = { id: 'count', medicationId, kind: 'count', quantity: COUNTED_QUANTITY, occurredAt };
  return supplyEventTable.upsert(sql, count);
}

it('subtracts exactly the doses taken since the count, after any inserts, updates and deletes', async () => {
  const subject = await createMedication();
  const instant = fc
    .tuple(fc.integer({ min: 0, max: 3 }), fc.constantFrom(-1, 0, 1, 86_400_000))
    .map(([periodCount, offsetMs]) => PERIOD_START + periodCount * INTAKE_PERIOD_MS + offsetMs);
  const write = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    takenAt: fc.option(instant),
    quantity: fc.constantFrom(0.1, 0.5, 2),
    isDeletion: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(write), instant, (writes, countedAt) =>
    subject.services.database.write(async (sql) => {
      await addCount(sql, subject, countedAt);
      for (const { isDeletion, ...record } of writes) {
        await (isDeletion ? deleteRecord(sql, record.id) : doseRecordTable.upsert(sql, buildRecord(subject, record)));
      }

      const takenRecords = await doseRecordTable.select(sql, 'WHERE taken_at >= ?', [countedAt]);
      const expectedBalance = takenRecords.reduce((balance, { quantity }) => balance - quantity, COUNTED_QUANTITY);
      expect((await getSupplyBalances(sql)).get(subject.medicationId)).toBeCloseTo(expectedBalance, 6);
    }),
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
