import { screen } from '@testing-library/react-native';
import { loadReportHousehold } from '../../dev/samples/reportHousehold';
import { logDoses } from '../../src/actions/doseActions';
import { acceptDisclaimer, getDoses } from '../builders';
import { createPhoneServices, renderApp } from '../renderApp';
import { choosePickerValue, press } from '../screenActions';

async function openReports(options = {}) {
  const services = createPhoneServices({ now: '2027-01-14T08:04', ...options });
  await loadReportHousehold(services);
  const app = await renderApp(services);
  await press('Reports', 'tab');
  await screen.findByText('5 of 5 doses taken');
  await app.waitUntilIdle();
  return app;
}

async function chooseDate(label, date) {
  await press(label);
  await choosePickerValue(date);
}

describe('Reports', () => {
  it('summarizes the last 30 days and defines the figure', async () => {
    await openReports();

    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.getByText('Dec 16 – Jan 14')).toBeOnTheScreen();
    expect(screen.getByText(/out of scheduled doses that have come due/)).toBeOnTheScreen();
  });

  it('counts a dose as due once its time has come', async () => {
    const app = await openReports();

    await app.setNow('2027-01-14T20:00');

    expect(screen.getByText('5 of 6 doses taken')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /Jan 14: 1 due now/ })).toBeOnTheScreen();
  });

  it('counts a dose as not logged after the late threshold', async () => {
    const app = await openReports();

    await app.setNow('2027-01-14T21:01');

    expect(screen.getByText('5 of 6 doses taken')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /Jan 14: 1 not logged/ })).toBeOnTheScreen();
  });

  it('summarizes a custom range', async () => {
    await openReports();

    await press('Custom', 'radio');
    await chooseDate(/^First day/, '2027-01-12');

    expect(await screen.findByText('2 of 2 doses taken')).toBeOnTheScreen();
  });

  it('states the limit and offers no export for a range above it', async () => {
    await openReports();

    await press('Custom', 'radio');
    await chooseDate(/^First day/, '2001-01-01');

    expect(await screen.findByText(/up to 11 years. Choose a later first day/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
  });

  it('offers no export for a person with no medication', async () => {
    await openReports();

    await press('Noor', 'radio');

    expect(await screen.findByText('Nothing to report')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate PDF' })).toBeNull();
  });

  it('disables Generate PDF when the included sections are empty', async () => {
    await openReports();

    await press('Current medications', 'switch');
    await press('Dose history', 'switch');

    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
  });

  it('offers to add a person when there is none', async () => {
    const services = createPhoneServices();
    await acceptDisclaimer(services);
    await renderApp(services);

    await press('Reports', 'tab');

    expect(await screen.findByRole('button', { name: 'Add a person' })).toBeOnTheScreen();
  });

  it('loads the summary on Retry after a failed read', async () => {
    const { services } = await openReports();
    services.failures.setSqlReadsFailing(true);
    await press('7 days', 'radio');
    await screen.findByRole('button', { name: 'Retry' });

    services.failures.setSqlReadsFailing(false);
    await press('Retry');

    expect(await screen.findByText('Jan 8 – Jan 14')).toBeOnTheScreen();
  });

  it('reads a change only when its tab is in front again', async () => {
    const app = await openReports();
    await press('Settings', 'tab');

    await app.runEvent(async () =>
      logDoses(app.services, await getDoses(app.services, '2027-01-14'), { status: 'missed' }),
    );

    expect(screen.getByText('5 of 5 doses taken', { includeHiddenElements: true })).toBeTruthy();
    await press('Reports', 'tab');
    expect(await screen.findByText('5 of 6 doses taken')).toBeOnTheScreen();
  });

  it('shares the dose history as CSV', async () => {
    const app = await openReports();

    await press('Export CSV');
    await app.waitUntilIdle();

    expect(app.services.recorded.shares).toMatchObject([
      { path: 'exports/Ada-dose-history-2027-01-14.csv', fileType: 'csv' },
    ]);
  });

  it('says when the CSV file cannot be written', async () => {
    const { services } = await openReports();
    services.failures.setFileWritesFailing(true);

    await press('Export CSV');

    expect(await screen.findByText('The CSV file couldn’t be shared')).toBeOnTheScreen();
  });
});

describe('Report preview', () => {
  it('shares exactly the document that it shows', async () => {
    const app = await openReports();
    await press('Generate PDF');
    const { html } = (await screen.findByLabelText('Medication report')).props;
    await app.setNow('2027-01-14T21:00');

    await press('Share PDF');
    await app.waitUntilIdle();

    expect(app.services.recorded.prints).toMatchObject([{ html }]);
    expect(app.services.recorded.shares).toMatchObject([{ fileType: 'pdf' }]);
  });

  it('leaves out a section that is switched off', async () => {
    await openReports();

    await press('Dose history', 'switch');
    await press('Generate PDF');

    expect((await screen.findByLabelText('Medication report')).props.html).not.toContain('Dose history');
  });

  it('ignores Share PDF while the share sheet is open', async () => {
    const shareFile = jest.fn(() => new Promise(() => {}));
    const app = await openReports({ fileExchange: { shareFile } });
    await press('Generate PDF');

    await press('Share PDF');
    await press('Share PDF');
    await app.waitUntilIdle();

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('says when printing fails, and shares nothing', async () => {
    const { services } = await openReports();
    services.failures.setPrinterFailing(true);
    await press('Generate PDF');

    await press('Share PDF');

    expect(await screen.findByText(/The PDF couldn’t be shared/)).toBeOnTheScreen();
    expect(services.recorded.shares).toEqual([]);
  });
});
