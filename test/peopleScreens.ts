import { acceptDisclaimer, addMedication, addPerson } from './builders';
import { createPhoneServices, renderApp } from './renderApp';
import { press } from './screenActions';

/** Returns services that hold Mom, with the disclaimer accepted and notifications allowed. It is Jan 14, 2027, 08:04. */
export async function createHousehold(personDetails = {}) {
  const services = createPhoneServices();
  services.notificationSystem.setPermissions({ notifications: 'granted' });
  await acceptDisclaimer(services);
  return { services, personId: await addPerson(services, personDetails) };
}

export async function openTab(services, name) {
  const app = await renderApp(services);
  await press(name, 'tab');
  await app.waitUntilIdle();
  return app;
}

export async function openProfile(services) {
  const app = await openTab(services, 'People');
  await press('Mom');
  await app.waitUntilIdle();
  return app;
}

/** Adds Mom's Lisinopril with `options`, runs `prepare(services, medication)` and opens Medication Detail. */
export async function openMedication(options = {}, prepare = async () => {}) {
  const { services, personId } = await createHousehold();
  const medication = await addMedication(services, personId, options);
  await prepare(services, medication);
  const app = await openProfile(services);
  await press(/^Lisinopril/);
  await app.waitUntilIdle();
  return { app, services, medication };
}

/** Writes the files of `count` photos and returns them for `addMedication`. */
export async function createPhotos({ files, device }, count) {
  const photos = Array.from({ length: count }, () => ({ filePath: `photos/${device.createId()}.jpg`, kind: 'bottle' }));
  for (const { filePath } of photos) await files.writeFile(filePath, new Uint8Array([0xff, 0xd8]));
  return photos;
}
