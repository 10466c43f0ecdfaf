import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '../../dev/standIns/pickedFile';
import { addSmallHousehold, createBackupBytes, editBackup, readAllData } from '../backupBuilders';
import { acceptDisclaimer } from '../builders';
import { createPhoneServices, renderApp } from '../renderApp';
import { press } from '../screenActions';

let services;

beforeEach(() => {
  services = createPhoneServices();
});

async function openSettings() {
  const app = await renderApp(services);
  await press('Settings', 'tab');
  return app;
}

async function createOtherPhoneBackup() {
  const otherPhone = createPhoneServices({ now: '2027-01-03T21:15' });
  await addSmallHousehold(otherPhone, 'Leo', 'Amoxicillin');
  return createBackupBytes(otherPhone);
}

describe('Back up', () => {
  async function openBackup() {
    await addSmallHousehold(services);
    await openSettings();
    await press('Back up, No backup yet');
  }

  it('says that the file holds health data before it is shared', async () => {
    await openBackup();

    expect(await screen.findByText('The file holds health data')).toBeOnTheScreen();
    expect(services.recorded.shares).toEqual([]);
  });

  it('shares the file, and Settings then shows its date', async () => {
    await openBackup();

    await press('Make a backup');
    await press('Done');

    expect(services.recorded.shares).toMatchObject([{ fileType: 'zip' }]);
    expect(await screen.findByRole('button', { name: 'Back up, Last backup: Jan 14, 2027' })).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    await openBackup();
    services.failures.setFileWritesFailing(true);
    await press('Make a backup');
    await screen.findByText('The backup didn’t finish');

    services.failures.setFileWritesFailing(false);
    await press('Retry');

    expect(await screen.findByText('Backup made')).toBeOnTheScreen();
  });

  it('shows progress, and shares nothing when it is canceled', async () => {
    await openBackup();
    const { readBytes } = services.files;
    let resumeReading;
    const pause = new Promise((resolve) => (resumeReading = resolve));
    services.files.readBytes = (path) => pause.then(() => readBytes(path));
    await press('Make a backup');
    await screen.findByRole('progressbar', { name: 'Making your backup' });

    await press('Cancel');
    resumeReading();

    await screen.findByRole('button', { name: 'Make a backup' });
    expect(services.recorded.shares).toEqual([]);
  });

  it('offers no backup of an empty app', async () => {
    await acceptDisclaimer(services);
    await openSettings();

    await press(/^Back up/);

    expect(await screen.findByText('Nothing to back up yet')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  async function chooseFile(bytes) {
    await addSmallHousehold(services);
    const app = await openSettings();
    services.responses.pickedFile = bytes;
    await press(/^Restore,/);
    await press('Choose a backup');
    return app;
  }

  it('shows what the backup holds and what it replaces', async () => {
    await chooseFile(await createOtherPhoneBackup());

    expect(await screen.findByRole('heading', { name: 'Backup from Jan 3, 2027' })).toBeOnTheScreen();
    expect(screen.getByText('Leo')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 photos')).toBeOnTheScreen();
    expect(
      screen.getByText(/^1\sperson, 1\smedication, 1\slogged dose and 2\sphotos will be removed/),
    ).toBeOnTheScreen();
  });

  it('changes nothing when the confirmation is canceled', async () => {
    const app = await chooseFile(await createOtherPhoneBackup());

    await press('Restore this backup');
    await press('Cancel');

    await app.waitUntilIdle();
    expect((await readAllData(services)).person).toMatchObject([{ name: 'Mom' }]);
  });

  it("opens Today with the backup's doses and reschedules the reminders", async () => {
    services.notificationSystem.setPermissions({ notifications: 'granted', canScheduleExactAlarms: true });
    const app = await chooseFile(await createOtherPhoneBackup());

    await press('Restore this backup');
    await press('Replace');
    await press('OK');

    expect((await screen.findAllByText(/Amoxicillin/))[0]).toBeOnTheScreen();
    await app.waitUntilIdle();
    await waitFor(() => expect(JSON.stringify(services.notificationSystem.listPending())).toContain('Amoxicillin'));
    expect(JSON.stringify(services.notificationSystem.listPending())).not.toContain('Lisinopril');
  });

  it('case 19: names a malformed entry', async () => {
    const bytes = editBackup(
      await createOtherPhoneBackup(),
      (files) => delete files['data/medications-0001.json'][0].form,
    );

    await chooseFile(bytes);

    expect(await screen.findByText(/^Medication 1, “Amoxicillin”, has a missing or invalid “form”/)).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    await chooseFile(await createOtherPhoneBackup());
    services.failures.setFileWritesFailing(true);
    await press('Restore this backup');
    await press('Replace');
    await screen.findByRole('heading', { name: 'Nothing was changed' });

    services.failures.setFileWritesFailing(false);
    await press('Retry');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  it('closes the picked file when the screen is left', async () => {
    const file = { ...createPickedFile(await createOtherPhoneBackup()), close: jest.fn(async () => {}) };
    services.fileExchange.pickFile = async () => file;
    await chooseFile(null);
    await screen.findByRole('button', { name: 'Restore this backup' });

    await press('Back');

    await waitFor(() => expect(file.close).toHaveBeenCalledTimes(1));
  });

  it('at first launch, restores without a confirmation and asks for notifications', async () => {
    services.responses.pickedFile = await createOtherPhoneBackup();
    await renderApp(services);

    await press('Restore from a backup');
    await press('Choose a backup');
    await press('Restore this backup');
    await press('OK');

    expect(await screen.findByText('Get a reminder for each dose?')).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  beforeEach(async () => {
    await addSmallHousehold(services);
    await openSettings();
    await press('Erase all data');
  });

  it('states what will be removed', async () => {
    expect(await screen.findByText(/removes 1\sperson, 1\smedication, 1\slogged dose and 2\sphotos/)).toBeOnTheScreen();
  });

  it('returns to first launch, and shows nothing of the old data afterward', async () => {
    await press('Erase everything');
    await press('I understand');

    await screen.findByRole('tab', { name: 'Today' });
    expect(screen.queryByText(/Lisinopril|Mom/, { includeHiddenElements: true })).toBeNull();
  });

  it('offers to finish when a file could not be deleted', async () => {
    services.failures.failFileOperation(2);
    await press('Erase everything');

    await press('Try again');

    await screen.findByText('All data was erased.');
    expect(services.files.contents.size).toBe(0);
  });
});
