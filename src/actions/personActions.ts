import { deletePersonRow, findPerson, personTable } from '../database/personRepository';
import { listPhotos } from '../database/photoRepository';
import { createPersonDetailsSchema, type PersonDetails } from '../domain/person/personSchema';
import type { CoreServices } from '../services/services';
import { deletePhotoFiles } from './photoFiles';

/** Adds the person, or updates the one that has `personId`. */
export async function savePerson(
  { clock, database }: CoreServices,
  personId: string,
  input: PersonDetails,
): Promise<void> {
  const now = clock.getNow();
  const details = createPersonDetailsSchema(new Date(now).getFullYear()).parse(input);
  await database.write(async (sql) => {
    const createdAt = (await findPerson(sql, personId))?.createdAt ?? now;
    await personTable.upsert(sql, { ...details, id: personId, createdAt });
  });
}

/** Deletes the person with their medications, records and photos. */
export async function deletePerson({ database, files }: CoreServices, personId: string): Promise<void> {
  const photos = await database.write(async (sql) => {
    const personPhotos = await listPhotos(sql, { personId });
    await deletePersonRow(sql, personId);
    return personPhotos;
  });
  await deletePhotoFiles(files, photos);
}
